import type { Hotel } from '@stayfob/contracts';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from '../../context/LanguageContext';
import { useCallHotel } from '../../hooks/useCallHotel';
import { ListItem } from '../ui';

/** For a hotel that has a phone number. */
export function CallHotelItem({ hotel }: { hotel: Hotel }) {
  const { t } = useTranslation();
  return (
    <ListItem
      icon={Phone}
      title={t('access.help.call')}
      subtitle={hotel.phone ?? undefined}
      onPress={useCallHotel(hotel)}
    />
  );
}
