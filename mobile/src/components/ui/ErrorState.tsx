import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from '../../context/LanguageContext';
import { translateError } from '../../utils/translateError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({ error, onRetry, retrying }: ErrorStateProps) {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('errors.loadTitle')}
      message={translateError(error, translator)}
      action={{ label: t('common.retry'), onPress: onRetry, loading: retrying }}
    />
  );
}
