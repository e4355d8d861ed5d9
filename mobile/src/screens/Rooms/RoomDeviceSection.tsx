import { HEARTBEAT_INTERVAL_MS, type Device } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { DeviceItem } from '../../components/devices/DeviceItem';
import { Card, EmptyState, Heading, IconButton, QueryView } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { createDevicesQuery } from '../../queries/staffQueries';
import { DeviceFormSheet } from './DeviceFormSheet';

export function RoomDeviceSection({ roomId, timeZone }: { roomId: string; timeZone: string }) {
  const { t } = useTranslation();
  const [formProps, setFormProps] = useState<{ device?: Device }>();
  // A heartbeat changes `last_seen` without an event.
  const query = useQuery({
    ...createDevicesQuery({ room_id: roomId }),
    refetchInterval: HEARTBEAT_INTERVAL_MS,
  });
  const addDevice = () => setFormProps({});

  return (
    <>
      <Heading
        title={t('staff.devices.title')}
        action={
          <IconButton
            icon={Plus}
            color="accent"
            label={t('staff.devices.add')}
            onPress={addDevice}
          />
        }
      />
      <QueryView query={query}>
        {(devices) => (
          <Card>
            {devices.map((device) => (
              <DeviceItem
                key={device.id}
                device={device}
                timeZone={timeZone}
                onPress={() => setFormProps({ device })}
              />
            ))}
            {devices.length === 0 && (
              <EmptyState
                icon={LockKeyhole}
                title={t('staff.devices.emptyTitle')}
                message={t('staff.devices.emptyMessage')}
                action={{ label: t('staff.setup.lock.title'), onPress: addDevice }}
              />
            )}
          </Card>
        )}
      </QueryView>
      {formProps && (
        <DeviceFormSheet roomId={roomId} {...formProps} onClose={() => setFormProps(undefined)} />
      )}
    </>
  );
}
