import { AUTOMATIC_CHECKOUT_DELAY_MS, type GuestStay } from '@stayfob/contracts';
import { CallHotelItem } from '../../components/stay/CallHotelItem';
import { StayOverview } from '../../components/stay/StayOverview';
import { Button, Notice } from '../../components/ui';
import { useConnection } from '../../context/ConnectionContext';
import { useTranslation } from '../../context/LanguageContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useHasPassed } from '../../hooks/useServerClock';
import { useStackNavigation } from '../../navigation/useStackNavigation';

export function ActiveStay({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isConnected } = useConnection();
  const { hotel, access_ends_at } = stay;
  const { formatTime } = useDateFormatter(hotel.timezone);
  const isExpired = useHasPassed(access_ends_at);
  return (
    <>
      {isExpired && (
        <Notice
          variant="warning"
          message={t('stay.accessEnded', {
            time: formatTime(access_ends_at),
            checkOutTime: formatTime(Date.parse(access_ends_at) + AUTOMATIC_CHECKOUT_DELAY_MS),
          })}
        />
      )}
      <StayOverview stay={stay} endTitle={t('stay.checkOut.title')}>
        {hotel.phone ? <CallHotelItem hotel={hotel} /> : null}
      </StayOverview>
      <Button
        label={t('stay.checkOut.action')}
        disabled={!isConnected}
        onPress={() => navigation.navigate('CheckOut')}
      />
    </>
  );
}
