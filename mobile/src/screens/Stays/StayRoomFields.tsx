import type { RoomType, StayCreate } from '@stayfob/contracts';
import { useController } from 'react-hook-form';
import { SelectField } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { RoomField } from './RoomField';

/** Keeps the room type and the fixed room consistent. */
export function StayRoomFields({ roomTypes }: { roomTypes: RoomType[] }) {
  const { t } = useTranslation();
  const roomType = useController<StayCreate, 'room_type_id'>({ name: 'room_type_id' });
  const fixedRoom = useController<StayCreate, 'room_id'>({ name: 'room_id' });
  return (
    <>
      <SelectField
        label={t('staffStays.form.roomType')}
        options={roomTypes.map(({ id, name }) => ({ value: id, label: name }))}
        value={roomType.field.value}
        error={roomType.fieldState.error?.message}
        onChange={(roomTypeId) => {
          if (roomTypeId !== roomType.field.value) fixedRoom.field.onChange(null);
          roomType.field.onChange(roomTypeId);
        }}
      />
      <RoomField
        optional
        label={t('staffStays.form.fixedRoom')}
        hint={fixedRoom.field.value ? undefined : t('staffStays.form.anyRoomHint')}
        roomTypeId={roomType.field.value}
        roomId={fixedRoom.field.value ?? null}
        onChange={(room) => {
          fixedRoom.field.onChange(room?.id ?? null);
          if (room) roomType.field.onChange(room.room_type_id);
        }}
      />
    </>
  );
}
