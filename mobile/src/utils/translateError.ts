import type { ErrorDetail } from '@stayfob/contracts';
import { ApiError } from '../api/ApiError';
import type { Translator } from '../locales';
import { createCalendarFormatter, createDateFormatter } from './dateFormatter';

/** Returns undefined if `detail` adds nothing to the text of its reason. */
function translateDetail(
  detail: ErrorDetail,
  translator: Translator,
  timeZone: string | undefined,
): string | undefined {
  const { t } = translator;
  const { formatDateRange, formatDuration } = createCalendarFormatter(translator);
  switch (detail.code) {
    case 'room_occupied':
      return t('errors.roomStatus.occupied', { room: detail.room_number });
    case 'room_status':
      return t(`errors.roomStatus.${detail.status}`, { room: detail.room_number });
    case 'room_reserved':
      return t('errors.roomReserved', {
        room: detail.room_number,
        dates: formatDateRange(detail.starts_on, detail.ends_on),
      });
    case 'occupied_requires_checkin':
      return t('errors.occupiedRequiresCheckIn');
    case 'room_type_in_use':
      return detail.room_count > 0
        ? t('errors.roomTypeHasRooms', { count: detail.room_count })
        : t('errors.roomTypeHasStays', { count: detail.stay_count });
    case 'area_device':
      return t('errors.areaDevice');
    case 'stay_status':
      return t(`errors.stayStatus.${detail.status}`);
    case 'duplicate_value':
      return t(`errors.duplicateValue.${detail.field}`);
    case 'checkin_opens':
      return (
        timeZone &&
        t('errors.checkInOpens', {
          time: createDateFormatter(translator, timeZone).formatDateTime(detail.checkin_opens_at),
        })
      );
    case 'retry_after':
      return t('errors.retryAfter', { duration: formatDuration(detail.seconds) });
    case 'server_time':
      return undefined;
  }
}

/** Returns the user-facing text of `error`. With the hotel's `timeZone` it can name an instant. */
export function translateError(error: unknown, translator: Translator, timeZone?: string): string {
  if (!(error instanceof ApiError)) return translator.t('errors.reasons.internal_error');
  const detailText = error.detail && translateDetail(error.detail, translator, timeZone);
  return detailText ?? translator.t(`errors.reasons.${error.reason}`);
}
