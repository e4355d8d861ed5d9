import type { AccessEvent } from '@stayfob/contracts';
import type { ComponentProps } from 'react';
import { useCalendarFormatter } from '../../hooks/useDateFormatter';
import { useHotelDate } from '../../hooks/useServerClock';
import { getLocalDate } from '../../utils/localDate';
import { ListScreen } from '../ui';
import { AccessEventItem, type AccessEventItemProps } from './AccessEventItem';

type AccessEventListScreenProps = Omit<
  ComponentProps<typeof ListScreen<AccessEvent>>,
  'renderItem' | 'getSectionTitle'
> &
  Omit<AccessEventItemProps, 'event'>;

/** A paged list of access events, grouped by the hotel's calendar day. */
export function AccessEventListScreen({
  viewerRole,
  timeZone,
  onSelect,
  ...listProps
}: AccessEventListScreenProps) {
  const { formatRelativeDate } = useCalendarFormatter();
  const today = useHotelDate(timeZone);
  return (
    <ListScreen
      {...listProps}
      getSectionTitle={(event) => formatRelativeDate(getLocalDate(event.at, timeZone), today)}
      renderItem={(event) => (
        <AccessEventItem
          event={event}
          viewerRole={viewerRole}
          timeZone={timeZone}
          onSelect={onSelect}
        />
      )}
    />
  );
}
