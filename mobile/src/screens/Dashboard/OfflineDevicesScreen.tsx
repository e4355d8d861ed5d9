import type { Device } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { DeviceItem } from '../../components/devices/DeviceItem';
import { EmptyState, ListScreen, Notice } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useHotelTimeQuery } from '../../hooks/useHotelTimeQuery';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createDevicesQuery } from '../../queries/staffQueries';
import { describeLocation, openLocation } from './deviceLocation';

function sortByLocation(devices: Device[]): Device[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...devices].sort((left, right) =>
    collator.compare(left.location_name, right.location_name),
  );
}

export function OfflineDevicesScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { query, timeZone } = useHotelTimeQuery(
    useQuery({ ...createDevicesQuery({ online: false }), select: sortByLocation }),
  );
  return (
    <ListScreen
      title={t('staff.offlineDevices.title')}
      query={query}
      items={query.data}
      header={Boolean(query.data?.length) && <Notice message={t('staff.offlineDevices.hint')} />}
      getSectionTitle={(device) => describeLocation(device, t)}
      renderItem={(device) => (
        <DeviceItem
          device={device}
          timeZone={timeZone}
          onPress={() => openLocation(device, navigation)}
        />
      )}
      empty={
        <EmptyState
          icon={CircleCheck}
          title={t('staff.offlineDevices.emptyTitle')}
          message={t('staff.offlineDevices.emptyMessage')}
          action={{ label: t('accessLog.refresh'), onPress: () => void query.refetch() }}
        />
      }
    />
  );
}
