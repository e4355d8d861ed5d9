import type { GuestArea } from '@stayfob/contracts';
import type { ReactNode } from 'react';
import { useConnection } from '../../context/ConnectionContext';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPassed, useHotelDate } from '../../hooks/useServerClock';
import { describeOpeningStatus, formatIntervals, getWeekday } from '../../utils/openingHoursText';
import { serverClock } from '../../utils/serverClock';
import { ListItem, Sheet, Text } from '../ui';
import { AREA_ICONS } from './areaIcons';
import { WeeklyHours } from './WeeklyHours';

interface AreaHeaderProps {
  area: GuestArea;
  timeZone: string;
  isGreyedOut: boolean;
  /** A line above the hours. It replaces them if the area is always open. */
  instruction?: string;
  action?: ReactNode;
}

/** An area's name, opening status and today's hours. A tap shows its week. */
export function AreaHeader({ area, timeZone, isGreyedOut, instruction, action }: AreaHeaderProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { isConnected } = useConnection();
  const today = useHotelDate(timeZone);
  const isStatusOutdated = useHasPassed(area.opens_at ?? area.closes_at) && !isConnected;
  const weekSheet = useDisclosure();

  const status = describeOpeningStatus(area, translator, timeZone, serverClock.getTime());
  const hours = formatIntervals(area.hours[getWeekday(today)] ?? []).join(',\n');
  const isAlwaysOpen = area.is_open && area.closes_at === null;
  const lines = isAlwaysOpen
    ? [instruction ?? status]
    : [
        instruction,
        !isStatusOutdated && status,
        t(hours ? 'access.hours.today' : 'access.hours.week', { hours }),
      ].filter(Boolean);

  return (
    <>
      <ListItem
        icon={AREA_ICONS[area.kind]}
        iconColor={isGreyedOut ? 'outline' : undefined}
        title={area.name}
        titleColor={isGreyedOut ? 'secondaryText' : undefined}
        subtitle={lines.join('\n') + (isAlwaysOpen ? '' : '\u00a0›')}
        aria-label={[area.name, ...lines].join(', ')}
        accessibilityHint={t('access.hours.weekHint')}
        chevron={false}
        action={action}
        onPress={weekSheet.open}
      />
      {weekSheet.isOpen && (
        <Sheet title={area.name} onClose={weekSheet.close}>
          <Text variant="secondary">{t('access.hours.hotelTime')}</Text>
          <WeeklyHours hours={area.hours} today={today} />
        </Sheet>
      )}
    </>
  );
}
