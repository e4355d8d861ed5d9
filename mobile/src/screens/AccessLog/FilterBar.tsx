import { ACCESS_RESULTS } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import { Chip, ChipList } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { areasQuery, roomsQuery } from '../../queries/staffQueries';
import { isFilterActive, type FilterProps } from './accessLogFilter';
import { FilterChip } from './FilterChip';
import { GuestFilterChip } from './GuestFilterChip';

/** An event has one target, so the room and area filters replace each other. */
export function FilterBar({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const rooms = useQuery(roomsQuery);
  const areas = useQuery(areasQuery);
  return (
    <ChipList scrollable label={t('accessLog.filters.label')}>
      <Chip
        label={t('common.all')}
        selected={!isFilterActive(filter)}
        onPress={() => onChange({})}
      />
      <FilterChip
        label={t('accessLog.filters.room')}
        query={rooms}
        options={(rooms.data ?? []).map(({ id, number }) => ({
          value: id,
          label: t('access.roomNumber', { room: number }),
        }))}
        value={filter.room_id}
        onChange={(room_id) =>
          onChange({ ...filter, room_id, ...(room_id && { area_id: undefined }) })
        }
      />
      <FilterChip
        label={t('accessLog.filters.area')}
        query={areas}
        options={(areas.data ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.area_id}
        onChange={(area_id) =>
          onChange({ ...filter, area_id, ...(area_id && { room_id: undefined }) })
        }
      />
      <GuestFilterChip filter={filter} onChange={onChange} />
      <FilterChip
        label={t('accessLog.filters.result')}
        options={ACCESS_RESULTS.map((result) => ({
          value: result,
          label: t(`accessLog.filters.${result}`),
        }))}
        value={filter.result}
        onChange={(result) => onChange({ ...filter, result })}
      />
    </ChipList>
  );
}
