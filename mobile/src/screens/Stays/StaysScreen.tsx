import { STAY_STATUSES, type StayStatus } from '@stayfob/contracts';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ChipGroup, EmptyState, ListScreen, SearchField } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSearchParam } from '../../hooks/useSearchParam';
import { useTabAction } from '../../navigation/TabActionContext';
import { createStaysQuery } from '../../queries/staffQueries';
import { StayFormSheet } from './StayFormSheet';
import { StayItem } from './StayItem';

export function StaysScreen() {
  const { t } = useTranslation();
  const formSheet = useDisclosure();
  const [status, setStatus] = useState<StayStatus | null>(null);
  const [searchTerm, setSearchTerm] = useState('');
  const search = useSearchParam(searchTerm);
  const stays = useInfiniteQuery({
    ...createStaysQuery({ status: status ?? undefined, search: search || undefined }),
    placeholderData: keepPreviousData,
  });
  useTabAction(t('staffStays.create'), formSheet.open);

  function clearFilters() {
    setSearchTerm('');
    setStatus(null);
  }

  const emptyState =
    search || status ? (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatches')}
        message={t(search ? 'staffStays.list.noSearchMatches' : 'staffStays.list.noStatusMatches')}
        action={{ label: t('staffStays.list.showAll'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon={CalendarDays}
        title={t('staffStays.list.emptyTitle')}
        message={t('staffStays.list.emptyMessage')}
        action={{ label: t('staffStays.list.emptyAction'), onPress: formSheet.open }}
      />
    );
  // The previous filter's empty result must not appear as the result of the current one.
  const isEmptyPlaceholder = stays.isPlaceholderData && stays.data.length === 0;

  return (
    <>
      <ListScreen
        title={t('common.tabs.Stays')}
        query={isEmptyPlaceholder ? { ...stays, data: undefined } : stays}
        items={stays.data}
        renderItem={(stay) => <StayItem stay={stay} showEmail={search !== ''} />}
        empty={emptyState}
        header={
          <>
            <SearchField
              label={t('staffStays.list.search')}
              placeholder={t('staffStays.list.searchPlaceholder')}
              value={searchTerm}
              onChangeText={setSearchTerm}
            />
            <ChipGroup
              scrollable
              label={t('staffStays.list.statusFilter')}
              options={[
                { value: null, label: t('common.all') },
                ...STAY_STATUSES.map((value) => ({
                  value,
                  label: t(`staffStays.status.${value}`),
                })),
              ]}
              value={status}
              onChange={setStatus}
            />
          </>
        }
      />
      {formSheet.isOpen && <StayFormSheet onClose={formSheet.close} />}
    </>
  );
}
