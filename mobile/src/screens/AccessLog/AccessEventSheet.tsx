import type { AccessEvent } from '@stayfob/contracts';
import {
  describeResult,
  describeTarget,
  describeUser,
} from '../../components/accessLog/accessEventText';
import { Button, Card, ListItem, Sheet } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { findGatewayErrorCode } from '../../utils/describeCommandFailure';
import type { AccessLogFilter } from './accessLogFilter';

interface AccessEventSheetProps {
  event: AccessEvent;
  timeZone: string;
  onFilter: (filter: AccessLogFilter) => void;
  onClose: () => void;
}

export function AccessEventSheet({ event, timeZone, onFilter, onClose }: AccessEventSheetProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { formatDateTime } = useDateFormatter(timeZone);
  const userName = describeUser(event, t);

  function filterByUser() {
    onFilter({ user_id: event.user_id, userName });
    onClose();
  }

  return (
    <Sheet
      title={describeTarget(event, t)}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('accessLog.details.filterByPerson')}
          onPress={filterByUser}
        />
      }
    >
      <Card>
        <ListItem
          title={t('accessLog.filters.result')}
          subtitle={describeResult(event, 'staff', translator)}
        />
        <ListItem
          title={t('accessLog.details.person')}
          subtitle={
            event.user_name && event.user_email ? `${userName}\n${event.user_email}` : userName
          }
        />
        <ListItem title={t('accessLog.details.time')} subtitle={formatDateTime(event.at)} />
        {event.command_error && !findGatewayErrorCode(event.command_error) ? (
          <ListItem title={t('accessLog.details.deviceMessage')} subtitle={event.command_error} />
        ) : null}
      </Card>
    </Sheet>
  );
}
