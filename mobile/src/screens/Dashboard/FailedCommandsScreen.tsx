import { MINUTE_MS, type FailedCommand } from '@stayfob/contracts';
import { useInfiniteQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { describeGatewayError } from '../../components/devices/describeGatewayError';
import { DEVICE_ICONS } from '../../components/devices/deviceIcons';
import { EmptyState, ListItem, ListScreen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useHotelTimeQuery } from '../../hooks/useHotelTimeQuery';
import type { Translate } from '../../locales';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { failedCommandsQuery } from '../../queries/staffQueries';
import { formatFloor } from '../../utils/formatFloor';
import { getLocalTime } from '../../utils/localDate';
import { describeLocation, openLocation } from './deviceLocation';

function describeCause({ status, error, late_reply_at }: FailedCommand, t: Translate): string {
  if (status === 'timeout')
    return t(`staff.failedCommands.causes.${late_reply_at ? 'late' : 'timeout'}`);
  return describeGatewayError(error, t);
}

function describeAction({ action, params }: FailedCommand, t: Translate): string {
  return t(`staff.failedCommands.actions.${action}`, { floor: formatFloor(params.floor ?? 0) });
}

export function FailedCommandsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { query, timeZone } = useHotelTimeQuery(
    useInfiniteQuery({ ...failedCommandsQuery, refetchInterval: MINUTE_MS }),
  );
  return (
    <ListScreen
      title={t('staff.failedCommands.title')}
      query={query}
      items={query.data}
      getSectionTitle={() => t('staff.dashboard.lastHour')}
      renderItem={(command) => (
        <ListItem
          icon={DEVICE_ICONS[command.device_type]}
          iconColor="warning"
          title={describeLocation(command, t)}
          subtitle={`${command.device_name} · ${describeAction(command, t)}\n${describeCause(command, t)}`}
          value={getLocalTime(command.created_at, timeZone)}
          onPress={() => openLocation(command, navigation)}
        />
      )}
      empty={
        <EmptyState
          icon={CircleCheck}
          title={t('staff.failedCommands.emptyTitle')}
          message={t('staff.failedCommands.emptyMessage')}
          action={{ label: t('accessLog.refresh'), onPress: () => void query.refetch() }}
        />
      }
    />
  );
}
