import { useQuery } from '@tanstack/react-query';
import BedDouble from 'lucide-react-native/icons/bed-double';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { AccessLogLink } from '../../components/property/AccessLogLink';
import { RecordScreen } from '../../components/property/RecordScreen';
import { Card, ListItem } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import type { StackScreenProps } from '../../navigation/types';
import { createRoomQuery, roomTypesQuery } from '../../queries/staffQueries';
import { formatFloor } from '../../utils/formatFloor';
import { RoomDeviceSection } from './RoomDeviceSection';
import { RoomFormSheet } from './RoomFormSheet';
import { RoomStatusItem } from './RoomStatusItem';

export function RoomDetailScreen({ route, navigation }: StackScreenProps<'RoomDetail'>) {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const query = useQuery(createRoomQuery(roomId));
  const roomTypes = useQuery(roomTypesQuery).data;
  return (
    <RecordScreen
      title={query.data && t('access.roomNumber', { room: query.data.number })}
      query={query}
      editLabel={t('staff.rooms.edit')}
      renderForm={(room, sheetProps) => <RoomFormSheet room={room} {...sheetProps} />}
    >
      {(room, timeZone) => (
        <>
          <Card>
            <ListItem
              icon={BedDouble}
              title={t('access.floor', { floor: formatFloor(room.floor) })}
              subtitle={roomTypes?.find(({ id }) => id === room.room_type_id)?.name}
            />
            <RoomStatusItem room={room} />
          </Card>
          <Card>
            <ListItem
              icon={SlidersHorizontal}
              title={t('staff.test.devices')}
              onPress={() => navigation.navigate('DeviceTest', { roomId })}
            />
            <AccessLogLink filter={{ room_id: roomId }} />
          </Card>
          <RoomDeviceSection roomId={roomId} timeZone={timeZone} />
        </>
      )}
    </RecordScreen>
  );
}
