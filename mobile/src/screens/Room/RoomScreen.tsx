import { Screen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';

export function RoomScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Room')} />;
}
