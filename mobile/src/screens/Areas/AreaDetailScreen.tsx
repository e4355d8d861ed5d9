import { HEARTBEAT_INTERVAL_MS, type Area } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { AREA_ICONS } from '../../components/access/areaIcons';
import { WeeklyHours } from '../../components/access/WeeklyHours';
import { DeviceItem } from '../../components/devices/DeviceItem';
import { DoorControl } from '../../components/devices/DoorControl';
import { LiftControl } from '../../components/devices/LiftControl';
import { AccessLogLink } from '../../components/property/AccessLogLink';
import { RecordScreen } from '../../components/property/RecordScreen';
import { Card, Heading, ListItem } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useHotelDate } from '../../hooks/useServerClock';
import type { StackScreenProps } from '../../navigation/types';
import { createAreaQuery, roomTypesQuery } from '../../queries/staffQueries';
import { joinNames } from '../../utils/joinNames';
import { describeOpeningStatus } from '../../utils/openingHoursText';
import { serverClock } from '../../utils/serverClock';
import { AreaFormSheet } from './AreaFormSheet';

function AreaDetails({ area, timeZone }: { area: Area; timeZone: string }) {
  const translator = useTranslation();
  const { t } = translator;
  const today = useHotelDate(timeZone);
  const roomTypes = useQuery(roomTypesQuery).data;
  return (
    <>
      <Card>
        <ListItem
          icon={AREA_ICONS[area.kind]}
          title={describeOpeningStatus(area, translator, timeZone, serverClock.getTime())}
          subtitle={t(`staff.areas.kinds.${area.kind}`)}
        />
        {roomTypes && (
          <ListItem
            icon={BedDouble}
            title={t('staff.areas.roomTypes')}
            subtitle={
              joinNames(roomTypes, area.default_room_type_ids) || t('staff.areas.noRoomTypes')
            }
          />
        )}
        <AccessLogLink filter={{ area_id: area.id }} />
      </Card>
      <Heading title={t('staff.areas.device')} />
      <Card>
        <DeviceItem device={area.device} timeZone={timeZone} />
        {area.kind === 'lift' ? (
          <LiftControl device={area.device} floors={area.floors} />
        ) : (
          <DoorControl device={area.device} title={t('staff.test.door')} />
        )}
      </Card>
      <Heading title={t('access.hours.week')} />
      <WeeklyHours hours={area.hours} today={today} />
    </>
  );
}

export function AreaDetailScreen({ route }: StackScreenProps<'AreaDetail'>) {
  const { t } = useTranslation();
  const query = useQuery({
    ...createAreaQuery(route.params.areaId),
    refetchInterval: HEARTBEAT_INTERVAL_MS,
  });
  return (
    <RecordScreen
      title={query.data?.name}
      query={query}
      editLabel={t('staff.areas.edit')}
      renderForm={(area, sheetProps) => <AreaFormSheet area={area} {...sheetProps} />}
    >
      {(area, timeZone) => <AreaDetails area={area} timeZone={timeZone} />}
    </RecordScreen>
  );
}
