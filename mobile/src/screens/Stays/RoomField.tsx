import type { Room } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import {
  Field,
  QueryView,
  SelectField,
  Skeleton,
  type FieldProps,
  type Option,
} from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { roomsQuery, roomTypesQuery } from '../../queries/staffQueries';
import { sizes } from '../../theme';
import { formatFloor } from '../../utils/formatFloor';

interface RoomFieldProps extends FieldProps {
  roomId: string | null;
  /** Receives null for "Any free room". */
  onChange: (room: Room | null) => void;
  /** Offers "Any free room", which leaves the choice to check-in. */
  optional: boolean;
  /** Filters and orders the hotel's rooms. */
  selectRooms: (rooms: Room[]) => Room[];
}

export function RoomField({
  roomId,
  onChange,
  optional,
  selectRooms,
  ...fieldProps
}: RoomFieldProps) {
  const { t } = useTranslation();
  const query = useQuery(roomsQuery);
  const { data: roomTypes } = useQuery(roomTypesQuery);
  const anyRoomOptions = optional ? [{ value: null, label: t('staffStays.form.anyRoom') }] : [];

  function createOption(room: Room): Option<string> {
    const details = [
      t(`staff.rooms.statuses.${room.status}`),
      roomTypes?.find(({ id }) => id === room.room_type_id)?.name,
      t('access.floor', { floor: formatFloor(room.floor) }),
    ];
    return {
      value: room.id,
      label: t('access.roomNumber', { room: room.number }),
      description: details.filter(Boolean).join(' · '),
    };
  }

  return (
    <QueryView
      query={query}
      skeleton={
        <Field {...fieldProps}>
          <Skeleton height={sizes.field} />
        </Field>
      }
    >
      {(rooms) => (
        <SelectField<string | null>
          options={[...anyRoomOptions, ...selectRooms(rooms).map(createOption)]}
          value={roomId}
          onChange={(value) => onChange(rooms.find(({ id }) => id === value) ?? null)}
          {...fieldProps}
        />
      )}
    </QueryView>
  );
}
