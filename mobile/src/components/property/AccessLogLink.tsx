import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from '../../context/LanguageContext';
import type { StaffStackParamList } from '../../navigation/types';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListItem } from '../ui';

export function AccessLogLink({ filter }: { filter?: StaffStackParamList['AccessLog'] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListItem
      icon={ScrollText}
      title={t('accessLog.title')}
      onPress={() => navigation.navigate('AccessLog', filter)}
    />
  );
}
