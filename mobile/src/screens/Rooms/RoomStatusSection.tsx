import { ROOM_STATUSES, type Room, type RoomStatus } from '@stayfob/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import { roomsApi } from '../../api/roomsApi';
import { Card, ChipGroup, Heading, ListItem, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { usePropertyWrite } from '../../hooks/usePropertyWrite';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createRoomQuery } from '../../queries/staffQueries';
import { RoomStatusBadge } from './RoomStatusBadge';

const MANUAL_STATUSES = ROOM_STATUSES.filter((status) => status !== 'occupied');

/** The guest of an occupied room, or the status selector of any other room. */
export function RoomStatusSection({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { formatDate } = useCalendarFormatter();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const { saveRecord } = usePropertyWrite();
  const statusUpdate = useMutation({
    mutationFn: (status: RoomStatus) => saveRecord(roomsApi.updateRoom(room.id, { status })),
    onSuccess: (savedRoom) =>
      queryClient.setQueryData(createRoomQuery(room.id).queryKey, savedRoom),
  });
  const { stay } = room;

  return (
    <>
      <Heading
        title={t('staff.rooms.status')}
        action={stay && <RoomStatusBadge status={room.status} />}
      />
      {stay ? (
        <>
          <Card>
            <ListItem
              icon={UserRound}
              title={stay.surname}
              subtitle={t('access.until', { time: formatDate(stay.ends_on) })}
              onPress={() => navigation.navigate('StayDetail', { stayId: stay.id })}
            />
          </Card>
          <Text variant="secondary">{t('staff.rooms.occupiedHint')}</Text>
        </>
      ) : (
        <ChipGroup<RoomStatus>
          label={t('staff.rooms.status')}
          options={MANUAL_STATUSES.map((value) => ({
            value,
            label: t(`staff.rooms.statuses.${value}`),
          }))}
          value={statusUpdate.isPending ? statusUpdate.variables : room.status}
          disabled={statusUpdate.isPending}
          onChange={(status) => statusUpdate.mutate(status)}
        />
      )}
    </>
  );
}
