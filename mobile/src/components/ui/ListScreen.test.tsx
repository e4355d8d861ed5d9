import { useInfiniteQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { pressControl, renderWithProviders } from '../../../test/render';
import { createFakeBackend } from '../../../test/fakeBackend';
import { createPagedQuery } from '../../queries/pagination';
import { ListItem, ListScreen, Text } from '.';

jest.useFakeTimers();

const fetchPage = jest.fn();

function RoomList() {
  const query = useInfiniteQuery(createPagedQuery<{ id: string }>(['test'], fetchPage));
  return (
    <ListScreen
      query={query}
      items={query.data}
      getSectionTitle={({ id }) => `Floor ${id[0]}`}
      renderItem={({ id }) => <ListItem title={`Room ${id}`} />}
      empty={<Text>No rooms</Text>}
    />
  );
}

const renderList = async () => renderWithProviders(<RoomList />, await createFakeBackend());
const getListTexts = () => screen.getAllByText(/^(Floor|Room) /).map((text) => text.props.children);

it('offers Retry instead of the empty state after a failed load', async () => {
  fetchPage.mockRejectedValue(new Error('failed'));
  await renderList();
  expect(screen.queryByText('No rooms')).toBeNull();
  fetchPage.mockResolvedValue({ items: [], next_cursor: null });
  await pressControl('Retry');
  expect(screen.getByText('No rooms')).toBeOnTheScreen();
});

it('keeps its rows and shows a toast when a page fails, and continues a section across pages', async () => {
  fetchPage.mockResolvedValue({ items: [{ id: '101' }], next_cursor: '101' });
  await renderList();
  fetchPage
    .mockRejectedValueOnce(new Error('failed'))
    .mockResolvedValueOnce({ items: [{ id: '102' }, { id: '201' }], next_cursor: null });
  await pressControl('Show more');
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(getListTexts()).toEqual(['Floor 1', 'Room 101']);
  await pressControl('Show more');
  expect(getListTexts()).toEqual(['Floor 1', 'Room 101', 'Room 102', 'Floor 2', 'Room 201']);
  expect(screen.queryByText('Show more')).toBeNull();
});
