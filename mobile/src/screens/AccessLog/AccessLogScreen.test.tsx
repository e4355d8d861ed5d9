import type { AccessEvent } from '@stayfob/contracts';
import { screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../../test/FakeApi';
import { advanceTime, createFakeBackend } from '../../../test/fakeBackend';
import { gym, hotel, SERVER_TIME, staffUser } from '../../../test/records';
import { enterText, pressControl } from '../../../test/render';
import { renderWithBackend } from '../../../test/renderWithBackend';
import { AccessLogScreen } from './AccessLogScreen';

jest.useFakeTimers();

const UNLOCK_EVENT: Partial<AccessEvent> = {
  id: 'event-1',
  user_name: 'Test',
  user_role: 'guest',
  target_type: 'room_door',
  target_name: '305',
  floor: null,
  at: SERVER_TIME,
  command_status: 'acked',
};

async function renderAccessLog(event: Partial<AccessEvent>, params?: object) {
  const backend = await createFakeBackend({ user: staffUser });
  const { api } = backend;
  api.setRoute('GET /hotel', () => hotel);
  api.setRoute('GET /rooms', () => ({ items: [{ id: 'room-1', number: '305' }] }));
  api.setRoute('GET /areas', () => ({ items: [gym] }));
  api.setRoute('GET /stays', () => ({ items: [], next_cursor: null }));
  api.setRoute('GET /stays/:id', () => ({ surname: 'Test' }));
  api.setRoute('GET /access-events', () => ({
    items: [{ ...UNLOCK_EVENT, ...event }],
    next_cursor: null,
  }));
  await renderWithBackend(<AccessLogScreen {...({ route: { params } } as any)} />, backend);
  await advanceTime(20);
  return api;
}

test.each([
  [{ room_id: 'room-1' }, 'Room: Room 305'],
  [{ area_id: gym.id }, 'Area: Gym'],
  [{ stay_id: 'stay-1' }, 'Guest: Test'],
])('starts with the filter %j from the route, which All clears', async (params, expectedLabel) => {
  const api = await renderAccessLog({}, params);
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  expect(api.getRequests('GET /access-events').at(-1)?.params).toEqual(params);
  await pressControl('All');
  expect(api.getRequests('GET /access-events').at(-1)?.params).toEqual({});
});

test.each<[Partial<AccessEvent>, string]>([
  [{ command_status: 'pending' }, 'Test · Waiting for a reply'],
  [{ command_status: 'failed', command_error: 'jammed' }, 'Test · Did not open: lock jammed'],
  [{ command_status: 'failed', command_error: 'E17' }, 'Test · Did not open'],
  [
    { command_status: 'timeout', target_type: 'lift_floor', floor: 3 },
    'Test · Lift did not respond',
  ],
  [
    { command_status: 'timeout', late_reply_at: '2027-06-11T18:00:11Z', late_reply_ok: false },
    'Test · No response in time; the door replied 3 seconds late that it had not opened',
  ],
  [{ command_status: null, reason: 'expired' }, 'Test · Denied: stay ended'],
  [{ user_role: 'staff', user_name: 'Front desk' }, 'Front desk (staff) · Opened'],
  [{ user_name: '', user_email: null }, 'Deleted account · Opened'],
])('describes %j as "%s"', async (event, expectedText) => {
  await renderAccessLog(event);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('normalizes a pasted guest search, and keeps it when the request fails', async () => {
  const api = await renderAccessLog({});
  await pressControl('Guest');
  api.setRoute('GET /stays', failWithNetworkError);
  await enterText('Search', ' van\tDijk');
  await advanceTime(3000);
  expect(screen.getByLabelText('Search').props.value).toBe(' van\tDijk');

  const stay = { guest_user_id: 'user-3', surname: 'van Dijk', guest_email: 'b@example.test' };
  api.setRoute('GET /stays', () => ({ items: [stay], next_cursor: null }));
  await pressControl('Retry');
  expect(api.getRequests('GET /stays').at(-1)?.params).toEqual({ search: 'van Dijk' });
  expect(screen.getByRole('radio', { name: /van Dijk/ })).toBeOnTheScreen();
});
