import type { Stay } from '@stayfob/contracts';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { AccessLogLink } from '../../components/property/AccessLogLink';
import { Button, Card, ListItem, Notice } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import type { StayAction } from './StayActionSheet';

interface StayActionsProps {
  stay: Stay;
  onAction: (action: StayAction) => void;
}

const FINISH_ACTIONS = {
  booked: 'cancel',
  checked_in: 'checkOut',
  checked_out: null,
  cancelled: null,
} as const;

export function StayActions({ stay, onAction }: StayActionsProps) {
  const { t } = useTranslation();
  const finishAction = FINISH_ACTIONS[stay.status];
  return (
    <>
      {stay.checked_in_at !== null && (
        <Card>
          <AccessLogLink filter={{ stay_id: stay.id }} />
          {stay.status === 'checked_in' && (
            <ListItem
              icon={Smartphone}
              title={t('staffStays.signOut.action')}
              subtitle={t('staffStays.signOut.hint')}
              onPress={() => onAction('signOut')}
            />
          )}
        </Card>
      )}
      {finishAction ? (
        <Button
          label={t(`staffStays.${finishAction}.action`)}
          variant="secondary"
          color="danger"
          onPress={() => onAction(finishAction)}
        />
      ) : (
        <Notice message={t('staffStays.detail.finished')} />
      )}
    </>
  );
}
