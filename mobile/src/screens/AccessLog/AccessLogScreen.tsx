import { ACCESS_LOG_RETENTION_DAYS } from '@stayfob/contracts';
import { useInfiniteQuery } from '@tanstack/react-query';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { AccessEventListScreen } from '../../components/accessLog/AccessEventListScreen';
import { EmptyState } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useHotelTimeQuery } from '../../hooks/useHotelTimeQuery';
import type { StackScreenProps } from '../../navigation/types';
import { createAccessLogQuery } from '../../queries/accessEventsQuery';
import { AccessEventSheet } from './AccessEventSheet';
import { isFilterActive, type AccessLogFilter } from './accessLogFilter';
import { FilterBar } from './FilterBar';

export function AccessLogScreen({ route }: StackScreenProps<'AccessLog'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AccessLogFilter>(route.params ?? {});
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const { userName, ...queryFilter } = filter;
  const { query, timeZone } = useHotelTimeQuery(
    useInfiniteQuery(createAccessLogQuery(queryFilter)),
  );
  const selectedEvent = query.data?.find((event) => event.id === selectedEventId);
  const retention = { days: ACCESS_LOG_RETENTION_DAYS };

  const emptyState = isFilterActive(filter) ? (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatches')}
      message={t('accessLog.noMatchesMessage', retention)}
      action={{ label: t('accessLog.filters.clear'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon={ScrollText}
      title={t('accessLog.emptyTitle')}
      message={t('accessLog.emptyMessage', retention)}
      action={{ label: t('accessLog.refresh'), onPress: () => void query.refetch() }}
    />
  );

  return (
    <>
      <AccessEventListScreen
        title={t('accessLog.title')}
        viewerRole="staff"
        timeZone={timeZone}
        query={query}
        items={query.data}
        header={<FilterBar filter={filter} onChange={setFilter} />}
        empty={emptyState}
        onSelect={setSelectedEventId}
      />
      {selectedEvent && (
        <AccessEventSheet
          event={selectedEvent}
          timeZone={timeZone}
          onFilter={setFilter}
          onClose={() => setSelectedEventId(undefined)}
        />
      )}
    </>
  );
}
