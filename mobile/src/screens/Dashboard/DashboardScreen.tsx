import { MINUTE_MS } from '@stayfob/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import Unplug from 'lucide-react-native/icons/unplug';
import { AccessLogLink } from '../../components/property/AccessLogLink';
import { Card, Columns, IconButton, QueryView, Screen, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTabAction } from '../../navigation/TabActionContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createStaysQuery, dashboardQuery, hotelQuery } from '../../queries/staffQueries';
import { StayFormSheet } from '../Stays/StayFormSheet';
import { CountSkeleton, CountTile } from './CountTile';
import { SetupChecklist } from './SetupChecklist';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { formatDate } = useCalendarFormatter();
  const navigation = useStackNavigation();
  const staySheet = useDisclosure();
  const hotel = useQuery(hotelQuery).data;
  // No event announces midnight, or a failed command that leaves the one-hour window.
  const dashboard = useQuery({ ...dashboardQuery, refetchInterval: MINUTE_MS });
  const hasNoStays = useInfiniteQuery(createStaysQuery({ limit: 1 })).data?.length === 0;
  useTabAction(t('staffStays.create'), staySheet.open);

  return (
    <>
      <Screen
        title={t('common.tabs.Dashboard')}
        actions={
          <IconButton
            icon={Settings}
            label={t('staff.settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
        onRefresh={dashboard.refetch}
      >
        <QueryView query={dashboard} skeleton={<CountSkeleton />}>
          {(counts) => (
            <>
              <Text variant="secondary">
                {[hotel?.name, formatDate(counts.date)].filter(Boolean).join(' · ')}
              </Text>
              <Columns>
                <CountTile
                  icon={LogIn}
                  label={t('staff.dashboard.arrivals')}
                  period={t('common.today')}
                  count={counts.arrival_count}
                  onPress={() => navigation.navigate('TodayStays', { today: 'arrivals' })}
                />
                <CountTile
                  icon={LogOut}
                  label={t('staff.dashboard.departures')}
                  period={t('common.today')}
                  count={counts.departure_count}
                  onPress={() => navigation.navigate('TodayStays', { today: 'departures' })}
                />
                <CountTile
                  icon={Unplug}
                  label={t('staff.offlineDevices.title')}
                  period={t('staff.dashboard.now')}
                  count={counts.offline_device_count}
                  alertColor="warning"
                  onPress={() => navigation.navigate('OfflineDevices')}
                />
                <CountTile
                  icon={CircleAlert}
                  label={t('staff.failedCommands.title')}
                  period={t('staff.dashboard.lastHour')}
                  count={counts.failed_command_count}
                  alertColor="danger"
                  onPress={() => navigation.navigate('FailedCommands')}
                />
              </Columns>
              <Card>
                <AccessLogLink />
              </Card>
              {hasNoStays && <SetupChecklist onCreateStay={staySheet.open} />}
            </>
          )}
        </QueryView>
      </Screen>
      {staySheet.isOpen && <StayFormSheet onClose={staySheet.close} />}
    </>
  );
}
