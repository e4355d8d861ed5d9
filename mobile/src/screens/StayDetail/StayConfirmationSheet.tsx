import type { Stay } from '@stayfob/contracts';
import { staysApi } from '../../api/staysApi';
import { ConfirmationSheet, showToast } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useStayMutation } from '../../hooks/useStayMutation';

export type ConfirmedAction = 'cancel' | 'checkOut' | 'signOut';

const REQUESTS: Record<ConfirmedAction, (stayId: string) => Promise<unknown>> = {
  cancel: staysApi.cancelStay,
  checkOut: staysApi.checkOutStay,
  signOut: staysApi.deleteSessions,
};

interface StayConfirmationSheetProps {
  action: ConfirmedAction;
  stay: Stay;
  onClose: () => void;
}

export function StayConfirmationSheet({ action, stay, onClose }: StayConfirmationSheetProps) {
  const { t } = useTranslation();
  const { mutateAsync: sendRequest } = useStayMutation(stay.id, REQUESTS[action]);
  const params = { surname: stay.surname, email: stay.guest_email, room: stay.room_number ?? '' };
  return (
    <ConfirmationSheet
      title={t(`staffStays.${action}.title`, params)}
      message={t(`staffStays.${action}.message`, params)}
      confirmLabel={t(`staffStays.${action}.action`)}
      cancelLabel={action === 'cancel' ? t('staffStays.cancel.keep') : undefined}
      onConfirm={async () => {
        await sendRequest(stay.id);
        showToast(t(`staffStays.${action}.done`, params));
      }}
      onClose={onClose}
    />
  );
}
