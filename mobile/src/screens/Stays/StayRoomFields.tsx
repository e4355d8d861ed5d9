import type { Room, StayCreate } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ListSkeleton, QueryView, SelectField } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { roomTypesQuery } from '../../queries/staffQueries';
import { RoomField } from './RoomField';

/** Keeps the room type and the fixed room consistent. */
export function StayRoomFields() {
  const { t } = useTranslation();
  const query = useQuery(roomTypesQuery);
  const { resetField } = useFormContext<StayCreate>();
  const roomType = useController<StayCreate, 'room_type_id'>({ name: 'room_type_id' });
  const fixedRoom = useController<StayCreate, 'room_id'>({ name: 'room_id' });
  const isListed = (room: Room) =>
    !roomType.field.value ||
    room.room_type_id === roomType.field.value ||
    room.id === fixedRoom.field.value;

  const defaultRoomType = !roomType.field.value && query.data?.length === 1 ? query.data[0] : null;
  useEffect(() => {
    if (defaultRoomType) resetField('room_type_id', { defaultValue: defaultRoomType.id });
  }, [defaultRoomType, resetField]);

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(roomTypes) => (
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
            selectRooms={(rooms) => rooms.filter(isListed)}
            roomId={fixedRoom.field.value ?? null}
            onChange={(room) => {
              fixedRoom.field.onChange(room?.id ?? null);
              if (room) roomType.field.onChange(room.room_type_id);
            }}
          />
        </>
      )}
    </QueryView>
  );
}
