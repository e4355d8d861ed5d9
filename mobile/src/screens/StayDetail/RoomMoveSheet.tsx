import { stayUpdateSchema, type Room, type Stay, type StayUpdate } from '@stayfob/contracts';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { staysApi } from '../../api/staysApi';
import { FormSheet, showToast, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useStayMutation } from '../../hooks/useStayMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { RoomField } from '../Stays/RoomField';
import { getStayChanges } from '../Stays/stayChanges';

/** Orders `vacant_clean` rooms first. */
const compareReadiness = (left: Room, right: Room) =>
  Number(right.status === 'vacant_clean') - Number(left.status === 'vacant_clean');

interface RoomMoveSheetProps {
  stay: Stay;
  onClose: () => void;
}

export function RoomMoveSheet({ stay, onClose }: RoomMoveSheetProps) {
  const { t } = useTranslation();
  // The texts must not change between the live update and the closing of the sheet.
  const [initialRoomNumber] = useState(stay.room_number);
  // The schema refuses the empty string, which makes a choice required.
  const form = useZodForm(stayUpdateSchema, { room_id: '', room_type_id: stay.room_type_id });
  const { field, fieldState } = useController({ control: form.control, name: 'room_id' });
  const { mutateAsync: updateStay } = useStayMutation(stay.id, (update: StayUpdate) =>
    staysApi.updateStay(stay.id, getStayChanges(stay, update)),
  );
  const isBooked = stay.status === 'booked';
  const title = t(initialRoomNumber ? 'staffStays.move.title' : 'staffStays.move.assignTitle');

  function selectRooms(rooms: Room[]) {
    const otherRooms = rooms.filter((room) => room.number !== initialRoomNumber);
    return isBooked ? otherRooms : otherRooms.sort(compareReadiness);
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={title}
      onSubmit={async (update) => {
        const { room_number: room } = await updateStay(update);
        showToast(room ? t('staffStays.move.done', { room }) : t('staffStays.form.saved'));
      }}
      onClose={onClose}
    >
      <Text color="secondaryText">
        {isBooked
          ? t('staffStays.move.bookedMessage')
          : t('staffStays.move.checkedInMessage', { room: initialRoomNumber ?? '' })}
      </Text>
      <RoomField
        label={t('staffStays.move.newRoom')}
        hint={t('staffStays.move.roomTypeHint')}
        error={fieldState.error?.message}
        optional={isBooked && initialRoomNumber !== null}
        selectRooms={selectRooms}
        roomId={field.value ?? null}
        onChange={(room) => {
          form.setValue('room_type_id', room?.room_type_id ?? stay.room_type_id);
          field.onChange(room?.id ?? null);
        }}
      />
    </FormSheet>
  );
}
