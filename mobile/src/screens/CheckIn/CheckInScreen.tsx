import type { Booking } from '@stayfob/contracts';
import { useEffect } from 'react';
import { Notice, Screen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useGuestStay } from '../../hooks/useGuestStay';
import { useHasPassed } from '../../hooks/useServerClock';
import type { StackScreenProps } from '../../navigation/types';
import { BookingSummary } from './BookingSummary';
import { CheckInForm } from './CheckInForm';

/** Returns why check-in is closed at the server's current time, or undefined while it is open. */
function useClosedMessage({ hotel, checkin_opens_at, access_ends_at }: Booking) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter(hotel.timezone);
  const hasOpened = useHasPassed(checkin_opens_at);
  const hasEnded = useHasPassed(access_ends_at);
  if (hasEnded) return t('errors.reasons.expired');
  return hasOpened
    ? undefined
    : t('errors.checkInOpens', { time: formatDateTime(checkin_opens_at) });
}

export function CheckInScreen({ navigation, route }: StackScreenProps<'CheckIn'>) {
  const { booking, claim } = route.params;
  const { t } = useTranslation();
  const closedMessage = useClosedMessage(booking);

  // The cached stay ends this screen, because the response to a check-in can be lost.
  const isCheckedIn = useGuestStay().data?.id === booking.id;
  useEffect(() => {
    if (isCheckedIn) navigation.popTo('GuestTabs', { screen: 'Room' });
  }, [isCheckedIn, navigation]);

  return (
    <Screen title={t('stay.checkIn.title')}>
      <Notice variant="warning" message={closedMessage} />
      <BookingSummary booking={booking} />
      <CheckInForm booking={booking} claim={claim} isClosed={Boolean(closedMessage)} />
    </Screen>
  );
}
