import { MINUTE_MS, SECOND_MS } from '@stayfob/contracts';
import { useEffect } from 'react';
import { ApiError, hasReason } from '../api/ApiError';
import { useAuth } from '../context/AuthContext';
import { useTranslation } from '../context/LanguageContext';
import { translateError } from '../utils/translateError';
import { useCountdown } from './useCountdown';
import { useCalendarFormatter } from './useDateFormatter';

/** Each change of the message is announced, so the countdown has no seconds. */
const MIN_DISPLAYED_SECONDS = MINUTE_MS / SECOND_MS;

/** Returns the text of a failed claim or check-in. That of a lockout counts down and then ends. */
export function useBookingErrorMessage(error: unknown, timeZone?: string): string | undefined {
  const translator = useTranslation();
  const { t } = translator;
  const { user } = useAuth();
  const { formatDuration } = useCalendarFormatter();
  const { remainingSeconds, startCountdown } = useCountdown();
  const lockoutSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  useEffect(() => startCountdown(lockoutSeconds ?? 0), [lockoutSeconds, startCountdown]);

  if (!error) return undefined;
  if (lockoutSeconds) {
    const duration = formatDuration(Math.max(remainingSeconds, MIN_DISPLAYED_SECONDS));
    return remainingSeconds > 0 ? t('stay.booking.lockedOut', { duration }) : undefined;
  }
  const message = translateError(error, translator, timeZone);
  return user && hasReason(error, 'booking_not_found')
    ? `${message} ${t('stay.booking.signedInAs', { email: user.email })}`
    : message;
}
