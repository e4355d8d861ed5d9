import type { RoomStatus } from '@stayfob/contracts';
import { Badge } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import type { ColorName } from '../../theme';

const COLOR_BY_STATUS: Record<RoomStatus, ColorName> = {
  vacant_clean: 'success',
  occupied: 'text',
  needs_cleaning: 'warning',
  out_of_service: 'danger',
};

export function RoomStatusBadge({ status }: { status: RoomStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`staff.rooms.statuses.${status}`)} color={COLOR_BY_STATUS[status]} />;
}
