import { roomCreateSchema } from '@stayfob/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { enterText, pressControl, renderWithProviders } from '../../../test/render';
import { ApiError } from '../../api/ApiError';
import { useZodForm } from '../../hooks/useZodForm';
import { FormIntegerField, FormSelectField, FormSheet, FormTextField, showToast } from '.';

jest.useFakeTimers();

const roomTypes = Array.from({ length: 10 }, (_, index) => ({
  value: `00000000-0000-4000-8000-00000000000${index}`,
  label: `Supérieure ${index}`,
}));
const occupiedError = new ApiError({
  reason: 'in_use',
  message: 'room is occupied',
  detail: { code: 'room_occupied', room_number: '305' },
});
const saveRoom = jest.fn();
const deleteRoom = jest.fn();

function RoomSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const form = useZodForm(roomCreateSchema, {
    number: '305',
    floor: 3,
    room_type_id: roomTypes[0]!.value,
  });
  const deletion = {
    title: 'Delete room 305?',
    message: 'This is permanent.',
    confirmLabel: 'Delete room',
    onConfirm: deleteRoom,
  };
  if (!isOpen) return null;
  return (
    <FormSheet
      title="Edit room"
      form={form}
      onSubmit={saveRoom}
      deletion={deletion}
      onClose={() => setIsOpen(false)}
    >
      <FormTextField control={form.control} name="number" label="Number" />
      <FormIntegerField control={form.control} name="floor" label="Floor" signed />
      <FormSelectField
        control={form.control}
        name="room_type_id"
        label="Type"
        options={roomTypes}
      />
    </FormSheet>
  );
}

const queryTitle = () => screen.queryByText('Edit room', { includeHiddenElements: true });

beforeEach(() => renderWithProviders(<RoomSheet />));

it('closes without a question while nothing is changed', async () => {
  await pressControl('Close');
  expect(queryTitle()).toBeNull();
});

it('asks before the close button or the back button discards typed text', async () => {
  await enterText('Number', '306');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('306');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pressControl('Discard');
  expect(queryTitle()).toBeNull();
  expect(saveRoom).not.toHaveBeenCalled();
});

it.each([
  ['Number', '  ', 'This field is required'],
  ['Floor', '', 'This field is required'],
  ['Floor', '2,5', 'Enter a whole number'],
  ['Floor', '-21', 'Enter -20 or more'],
])('refuses %s=%p with "%s"', async (label, text, expectedMessage) => {
  await enterText(label, text);
  await pressControl('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
  expect(saveRoom).not.toHaveBeenCalled();
});

it('submits parsed values, closes, and keeps a toast that was shown in the sheet', async () => {
  saveRoom.mockImplementationOnce(() => showToast('Room saved'));
  await enterText('Floor', '−2');
  await pressControl('Type, Supérieure 0');
  await enterText('Search', 'SUPERIEURE 9');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  await pressControl('Supérieure 9', 'radio');
  await pressControl('Save');
  expect(saveRoom.mock.calls).toEqual([
    [{ number: '305', floor: -2, room_type_id: roomTypes[9]!.value }],
  ]);
  expect(queryTitle()).toBeNull();
  expect(screen.getByText('Room saved')).toBeOnTheScreen();
});

it('shows a refused save once and keeps the input', async () => {
  saveRoom.mockRejectedValueOnce(occupiedError);
  await enterText('Number', '306');
  await pressControl('Save');
  expect(screen.getAllByText('Room 305 has a guest. Check them out first.')).toHaveLength(1);
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('306');
});

it('deletes only after a confirmation, which shows a refusal and can be repeated', async () => {
  deleteRoom.mockRejectedValueOnce(occupiedError);
  await pressControl('Delete room');
  expect(deleteRoom).not.toHaveBeenCalled();
  await pressControl('Delete room');
  expect(screen.getByText(/Room 305 has a guest/)).toBeOnTheScreen();
  await pressControl('Delete room');
  expect(queryTitle()).toBeNull();
});
