import type { Hotel } from '@stayfob/contracts';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from '../../context/LanguageContext';
import { useCallHotel } from '../../hooks/useCallHotel';
import { ListItem } from '../ui';

/** The row that calls the hotel, or that refers to the front desk if there is no number. */
export function HelpItem({ hotel, title }: { hotel: Hotel; title: string }) {
  const { t } = useTranslation();
  const callHotel = useCallHotel(hotel);
  return (
    <ListItem
      icon={callHotel ? Phone : ConciergeBell}
      title={title}
      subtitle={t(callHotel ? 'access.help.call' : 'access.help.askFrontDesk')}
      onPress={callHotel}
    />
  );
}
