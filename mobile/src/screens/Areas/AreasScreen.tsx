import { Screen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';

export function AreasScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Areas')} />;
}
