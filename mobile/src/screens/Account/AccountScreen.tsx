import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { authApi } from '../../api/authApi';
import { Card, ConfirmationSheet, ListItem, Screen, showToast } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';
import { AccountDeletionSheet } from './AccountDeletionSheet';
import { NameSheet } from './NameSheet';

export function AccountScreen() {
  const { t } = useTranslation();
  const { user } = useAuth();
  const [sheet, setSheet] = useState<'name' | 'otherPhones' | 'deletion'>();
  const closeSheet = () => setSheet(undefined);
  if (!user) return null;

  async function signOutOtherPhones() {
    await authApi.deleteOtherSessions();
    showToast(t('profile.otherPhones.done'));
  }

  return (
    <Screen title={t('profile.account')}>
      <Card>
        <ListItem
          icon={UserRound}
          title={t('profile.name')}
          subtitle={user.display_name || t('profile.addName')}
          onPress={() => setSheet('name')}
        />
        <ListItem icon={Mail} title={t('auth.email')} subtitle={user.email} />
      </Card>
      <Card>
        <ListItem
          icon={Smartphone}
          title={t('profile.otherPhones.action')}
          subtitle={t('profile.otherPhones.hint')}
          chevron={false}
          onPress={() => setSheet('otherPhones')}
        />
        {user.role === 'guest' && (
          <ListItem
            icon={Trash}
            iconColor="danger"
            title={t('profile.deletion.action')}
            titleColor="danger"
            chevron={false}
            onPress={() => setSheet('deletion')}
          />
        )}
      </Card>
      {sheet === 'name' && <NameSheet name={user.display_name} onClose={closeSheet} />}
      {sheet === 'otherPhones' && (
        <ConfirmationSheet
          title={t('profile.otherPhones.title')}
          message={t('profile.otherPhones.message')}
          confirmLabel={t('profile.otherPhones.action')}
          onConfirm={signOutOtherPhones}
          onClose={closeSheet}
        />
      )}
      {sheet === 'deletion' && <AccountDeletionSheet onClose={closeSheet} />}
    </Screen>
  );
}
