import type { Hotel } from '@stayfob/contracts';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from '../../context/LanguageContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card, ListItem } from '../ui';
import { HelpItem } from './HelpItem';

export function ExpiredAccessActions({ hotel }: { hotel: Hotel }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card>
      <ListItem
        icon={LogOut}
        title={t('access.expired.checkOut')}
        subtitle={t('access.expired.checkOutHint')}
        onPress={() => navigation.navigate('CheckOut')}
      />
      <HelpItem hotel={hotel} title={t('access.expired.needMoreTime')} />
    </Card>
  );
}
