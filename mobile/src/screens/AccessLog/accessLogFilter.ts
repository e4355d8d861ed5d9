import type { AccessEventFilter } from '../../queries/accessEventsQuery';

export interface AccessLogFilter extends AccessEventFilter {
  /** The label of `user_id`, which no route resolves to a name. */
  userName?: string;
}

export interface FilterProps {
  filter: AccessLogFilter;
  onChange: (filter: AccessLogFilter) => void;
}

export function isFilterActive(filter: AccessLogFilter): boolean {
  return Object.values(filter).some(Boolean);
}
