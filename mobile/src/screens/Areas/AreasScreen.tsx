import { MINUTE_MS } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import { AREA_ICONS } from '../../components/access/areaIcons';
import { OfflineBadge } from '../../components/devices/OfflineBadge';
import { EmptyState, ListItem, ListScreen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHotelTimeQuery } from '../../hooks/useHotelTimeQuery';
import { useTabAction } from '../../navigation/TabActionContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { areasQuery } from '../../queries/staffQueries';
import { describeOpeningStatus } from '../../utils/openingHoursText';
import { serverClock } from '../../utils/serverClock';
import { AreaFormSheet } from './AreaFormSheet';

export function AreasScreen() {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useStackNavigation();
  const formSheet = useDisclosure();
  // No event announces an opening or closing time.
  const { query, timeZone } = useHotelTimeQuery(
    useQuery({ ...areasQuery, refetchInterval: MINUTE_MS }),
  );
  useTabAction(t('staff.areas.add'), formSheet.open);

  return (
    <>
      <ListScreen
        title={t('common.tabs.Areas')}
        query={query}
        items={query.data}
        renderItem={(area) => (
          <ListItem
            icon={AREA_ICONS[area.kind]}
            title={area.name}
            subtitle={describeOpeningStatus(area, translator, timeZone, serverClock.getTime())}
            accessory={<OfflineBadge device={area.device} />}
            onPress={() => navigation.navigate('AreaDetail', { areaId: area.id })}
          />
        )}
        empty={
          <EmptyState
            icon={AREA_ICONS.gym}
            title={t('staff.areas.emptyTitle')}
            message={t('staff.areas.emptyMessage')}
            action={{ label: t('staff.setup.area.title'), onPress: formSheet.open }}
          />
        }
      />
      {formSheet.isOpen && <AreaFormSheet onClose={formSheet.close} />}
    </>
  );
}
