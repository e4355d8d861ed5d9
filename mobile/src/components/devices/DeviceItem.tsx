import type { Device, Instant } from '@stayfob/contracts';
import { useTranslation } from '../../context/LanguageContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { useHotelDate } from '../../hooks/useServerClock';
import { getLocalDate } from '../../utils/localDate';
import { ListItem } from '../ui';
import { describeReportedState } from './describeReportedState';
import { DEVICE_ICONS } from './deviceIcons';
import { OfflineBadge } from './OfflineBadge';

interface DeviceItemProps {
  device: Device;
  timeZone: string;
  onPress?: () => void;
}

/** A device's name, live state, gateway address and last heartbeat. */
export function DeviceItem({ device, timeZone, onPress }: DeviceItemProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { formatTime, formatDateTime } = useDateFormatter(timeZone);
  const today = useHotelDate(timeZone);
  const { online, state, gateway_address, last_seen } = useLiveDevice(device);

  function describeLastSeen(instant: Instant) {
    const formatInstant = getLocalDate(instant, timeZone) === today ? formatTime : formatDateTime;
    return t('staff.devices.lastSeen', { time: formatInstant(instant) });
  }

  const lines = [
    online ? `${describeReportedState(state, translator)} · ${gateway_address}` : gateway_address,
    last_seen ? describeLastSeen(last_seen) : t('staff.devices.neverSeen'),
  ];
  return (
    <ListItem
      icon={DEVICE_ICONS[device.type]}
      iconColor={online ? 'accent' : 'outline'}
      title={device.name}
      subtitle={lines.join('\n')}
      accessory={<OfflineBadge device={device} />}
      onPress={onPress}
    />
  );
}
