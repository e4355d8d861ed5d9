import type { StayStatus } from '@stayfob/contracts';
import { Badge } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import type { ColorName } from '../../theme';

const STATUS_COLORS: Record<StayStatus, ColorName> = {
  booked: 'warning',
  checked_in: 'success',
  checked_out: 'secondaryText',
  cancelled: 'danger',
};

export function StayStatusBadge({ status }: { status: StayStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`staffStays.status.${status}`)} color={STATUS_COLORS[status]} />;
}
