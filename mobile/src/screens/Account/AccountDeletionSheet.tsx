import { ACCESS_LOG_RETENTION_DAYS } from '@stayfob/contracts';
import { ConfirmationSheet, Notice, showToast } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';
import { useGuestStay } from '../../hooks/useGuestStay';
import { useStackNavigation } from '../../navigation/useStackNavigation';

export function AccountDeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { deleteUser } = useAuth();
  const navigation = useStackNavigation();
  const { data: stay } = useGuestStay();

  if (stay) {
    return (
      <ConfirmationSheet
        title={t('profile.deletion.checkedInTitle')}
        message={t('profile.deletion.checkedInMessage', { room: stay.room.number })}
        confirmLabel={t('access.noStay.action')}
        variant="primary"
        onConfirm={() => navigation.popTo('GuestTabs', { screen: 'MyStay' })}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmationSheet
      title={t('profile.deletion.title')}
      message={t('profile.deletion.message')}
      confirmLabel={t('profile.deletion.action')}
      onConfirm={async () => {
        await deleteUser();
        showToast(t('profile.deletion.done'));
      }}
      onClose={onClose}
    >
      <Notice message={t('profile.deletion.retained', { days: ACCESS_LOG_RETENTION_DAYS })} />
    </ConfirmationSheet>
  );
}
