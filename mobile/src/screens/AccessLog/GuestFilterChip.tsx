import type { Stay } from '@stayfob/contracts';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Option } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useSearchParam } from '../../hooks/useSearchParam';
import { createStayQuery, createStaysQuery } from '../../queries/staffQueries';
import type { FilterProps } from './accessLogFilter';
import { FilterChip } from './FilterChip';

/** Returns one option per user. A stay has no user, and so no events, before check-in. */
function getGuestOptions(stays: Stay[]): Option<string>[] {
  const optionsByUserId = new Map<string, Option<string>>();
  for (const { guest_user_id: value, surname, guest_email } of stays) {
    if (value && !optionsByUserId.has(value))
      optionsByUserId.set(value, { value, label: surname, description: guest_email });
  }
  return [...optionsByUserId.values()];
}

/** Filters by user rather than by stay, which includes the denials after a check-out. */
export function GuestFilterChip({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const [searchTerm, setSearchTerm] = useState('');
  const search = useSearchParam(searchTerm);
  const staysQuery = useInfiniteQuery({
    ...createStaysQuery(search ? { search } : { status: 'checked_in' }),
    placeholderData: keepPreviousData,
  });
  const { data: filteredStay } = useQuery({
    ...createStayQuery(filter.stay_id ?? ''),
    enabled: filter.stay_id !== undefined,
  });
  const options = getGuestOptions(staysQuery.data ?? []);

  return (
    <FilterChip
      label={t('accessLog.filters.guest')}
      options={options}
      value={filter.user_id ?? filter.stay_id}
      valueLabel={filter.userName ?? filteredStay?.surname}
      query={staysQuery}
      onSearch={setSearchTerm}
      onChange={(user_id) =>
        onChange({
          ...filter,
          user_id,
          userName: options.find((option) => option.value === user_id)?.label,
          stay_id: undefined,
        })
      }
    />
  );
}
