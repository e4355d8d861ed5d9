import { useQuery } from '@tanstack/react-query';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Router from 'lucide-react-native/icons/router';
import Tags from 'lucide-react-native/icons/tags';
import { Card, Heading, ListItem, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import {
  areasQuery,
  createDevicesQuery,
  roomsQuery,
  roomTypesQuery,
} from '../../queries/staffQueries';

/** The steps that remain before a hotel's first stay. */
export function SetupChecklist({ onCreateStay }: { onCreateStay: () => void }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const roomTypes = useQuery(roomTypesQuery).data;
  const rooms = useQuery(roomsQuery).data;
  const devices = useQuery(createDevicesQuery({})).data;
  const areas = useQuery(areasQuery).data;
  if (!roomTypes || !rooms || !devices || !areas) return null;

  const [firstRoom] = rooms;
  const openRooms = () => navigation.navigate('StaffTabs', { screen: 'Rooms' });
  const steps = [
    {
      name: 'roomType',
      icon: Tags,
      isDone: roomTypes.length > 0,
      onPress: () => navigation.navigate('RoomTypes'),
    },
    { name: 'room', icon: BedDouble, isDone: rooms.length > 0, onPress: openRooms },
    {
      name: 'lock',
      icon: LockKeyhole,
      isDone: devices.some(({ type }) => type === 'door_lock'),
      onPress: firstRoom
        ? () => navigation.navigate('RoomDetail', { roomId: firstRoom.id })
        : openRooms,
    },
    {
      name: 'area',
      icon: Dumbbell,
      isDone: areas.length > 0,
      onPress: () => navigation.navigate('StaffTabs', { screen: 'Areas' }),
    },
    {
      name: 'gateway',
      icon: Router,
      isDone: devices.some(({ last_seen }) => last_seen !== null),
      onPress: devices.length > 0 ? () => navigation.navigate('OfflineDevices') : undefined,
    },
    { name: 'stay', icon: CalendarPlus, isDone: false, onPress: onCreateStay },
  ] as const;
  const remainingSteps = steps.filter((step) => !step.isDone);

  return (
    <>
      <Heading
        title={t('staff.setup.title')}
        action={
          <Text variant="secondary">
            {t('staff.setup.progress', {
              done: steps.length - remainingSteps.length,
              total: steps.length,
            })}
          </Text>
        }
      />
      <Card role="group" aria-label={t('staff.setup.title')}>
        {remainingSteps.map(({ name, icon, onPress }) => (
          <ListItem
            key={name}
            icon={icon}
            title={t(`staff.setup.${name}.title`)}
            subtitle={t(`staff.setup.${name}.hint`)}
            onPress={onPress}
          />
        ))}
      </Card>
    </>
  );
}
