import { ROOM_STATUSES, type Room, type RoomStatus } from '@stayfob/contracts';
import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { roomsApi } from '../../api/roomsApi';
import { ListItem, OptionSheet, Spinner } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePropertyWrite } from '../../hooks/usePropertyWrite';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { RoomStatusBadge } from './RoomStatusBadge';

const MANUAL_STATUSES = ROOM_STATUSES.filter((status) => status !== 'occupied');

/** The guest of an occupied room, or the status selector of any other room. */
export function RoomStatusItem({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { formatDate } = useCalendarFormatter();
  const navigation = useStackNavigation();
  const statusSheet = useDisclosure();
  const { saveRecord } = usePropertyWrite();
  const statusUpdate = useMutation({
    mutationFn: (status: RoomStatus) => saveRecord(roomsApi.updateRoom(room.id, { status })),
  });
  const { stay } = room;

  if (stay) {
    return (
      <ListItem
        icon={UserRound}
        title={stay.surname}
        subtitle={`${t('staff.rooms.statuses.occupied')} · ${t('access.until', { time: formatDate(stay.ends_on) })}`}
        onPress={() => navigation.navigate('StayDetail', { stayId: stay.id })}
      />
    );
  }
  return (
    <>
      <ListItem
        icon={Sparkles}
        title={t('staff.rooms.status')}
        accessory={statusUpdate.isPending ? <Spinner /> : <RoomStatusBadge status={room.status} />}
        aria-busy={statusUpdate.isPending}
        disabled={statusUpdate.isPending}
        onPress={statusSheet.open}
      />
      {statusSheet.isOpen && (
        <OptionSheet<RoomStatus>
          title={t('staff.rooms.status')}
          options={MANUAL_STATUSES.map((value) => ({
            value,
            label: t(`staff.rooms.statuses.${value}`),
            description: t(
              value === 'vacant_clean' ? 'staff.rooms.assignable' : 'staff.rooms.notAssignable',
            ),
          }))}
          value={room.status}
          onChange={(status) => statusUpdate.mutate(status)}
          onClose={statusSheet.close}
        />
      )}
    </>
  );
}
