import type { DeviceSummary } from '@stayfob/contracts';
import { useTranslation } from '../../context/LanguageContext';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { Badge } from '../ui';

/** Renders nothing while `device` is online. */
export function OfflineBadge({ device }: { device: DeviceSummary }) {
  const { t } = useTranslation();
  return useLiveDevice(device).online ? null : (
    <Badge label={t('common.offline')} color="warning" />
  );
}
