import ScrollText from 'lucide-react-native/icons/scroll-text';
import { Card, ListItem, Screen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen title={t('common.tabs.Dashboard')}>
      <Card>
        <ListItem
          icon={ScrollText}
          title={t('accessLog.title')}
          onPress={() => navigation.navigate('AccessLog')}
        />
      </Card>
    </Screen>
  );
}
