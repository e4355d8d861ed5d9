import type { Device, Room } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import { RoomControls } from '../../components/controls/RoomControls';
import { DEVICE_ICONS } from '../../components/devices/deviceIcons';
import { DoorControl } from '../../components/devices/DoorControl';
import { Card, EmptyState, Heading, Notice, QueryView, Screen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import type { StackScreenProps } from '../../navigation/types';
import { createDevicesQuery, createRoomQuery } from '../../queries/staffQueries';

function TestControls({ room, devices }: { room: Room; devices: Device[] }) {
  const { t } = useTranslation();
  const locks = devices.filter(({ type }) => type === 'door_lock');
  const confirmation = room.stay && {
    title: t('access.unlock.confirmTitle', { room: room.number }),
    message: t('staff.test.occupiedMessage', { surname: room.stay.surname }),
  };
  return (
    <>
      {room.stay && <Notice variant="warning" message={t('staff.test.occupiedWarning')} />}
      {locks.length > 0 && (
        <>
          <Heading title={t('staff.test.doors')} />
          <Card>
            {locks.map((lock) => (
              <DoorControl key={lock.id} device={lock} confirmation={confirmation} />
            ))}
          </Card>
        </>
      )}
      <RoomControls devices={devices} />
    </>
  );
}

export function DeviceTestScreen({ route, navigation }: StackScreenProps<'DeviceTest'>) {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const roomQuery = useQuery(createRoomQuery(roomId));
  const devicesQuery = useQuery(createDevicesQuery({ room_id: roomId }));
  return (
    <Screen
      title={roomQuery.data && t('staff.test.title', { room: roomQuery.data.number })}
      onRefresh={devicesQuery.refetch}
    >
      <QueryView query={roomQuery}>
        {(room) => (
          <QueryView query={devicesQuery}>
            {(devices) =>
              devices.length > 0 ? (
                <TestControls room={room} devices={devices} />
              ) : (
                <EmptyState
                  icon={DEVICE_ICONS.door_lock}
                  title={t('staff.devices.emptyTitle')}
                  action={{ label: t('staff.test.backToRoom'), onPress: () => navigation.goBack() }}
                />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
