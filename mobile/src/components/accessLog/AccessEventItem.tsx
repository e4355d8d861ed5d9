import type { AccessEvent, CommandStatus, Role } from '@stayfob/contracts';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { memo } from 'react';
import { useTranslation } from '../../context/LanguageContext';
import { getLocalTime } from '../../utils/localDate';
import { Icon, ListItem, type IconProps } from '../ui';
import { describeResult, describeTarget, describeUser } from './accessEventText';

const ICON_BY_STATUS: Record<CommandStatus | 'denied', IconProps> = {
  pending: { icon: CircleEllipsis, color: 'secondaryText' },
  acked: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleAlert, color: 'warning' },
  timeout: { icon: ClockAlert, color: 'warning' },
  denied: { icon: Ban, color: 'danger' },
};

export interface AccessEventItemProps {
  event: AccessEvent;
  viewerRole: Role;
  timeZone: string;
  onSelect?: (eventId: string) => void;
}

export const AccessEventItem = memo(function AccessEventItem({
  event,
  viewerRole,
  timeZone,
  onSelect,
}: AccessEventItemProps) {
  const translator = useTranslation();
  const { t } = translator;
  const result = describeResult(event, viewerRole, translator);
  return (
    <ListItem
      leading={<Icon {...ICON_BY_STATUS[event.command_status ?? 'denied']} size={24} />}
      title={describeTarget(event, t)}
      subtitle={viewerRole === 'staff' ? `${describeUser(event, t)} · ${result}` : result}
      value={getLocalTime(event.at, timeZone)}
      chevron={false}
      onPress={onSelect && (() => onSelect(event.id))}
    />
  );
});
