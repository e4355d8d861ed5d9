import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { Card, ConfirmationSheet, ListItem } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';

export function ProfileSettings() {
  const { t } = useTranslation();
  const { user, signOut } = useAuth();
  const signOutSheet = useDisclosure();
  if (!user) return null;
  return (
    <>
      <Card>
        <ListItem
          icon={UserRound}
          title={user.display_name || user.email}
          subtitle={user.display_name && user.email}
        />
        <ListItem
          icon={LogOut}
          title={t('profile.signOut')}
          chevron={false}
          onPress={signOutSheet.open}
        />
      </Card>
      {signOutSheet.isOpen && (
        <ConfirmationSheet
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.signOut')}
          onConfirm={signOut}
          onClose={signOutSheet.close}
        />
      )}
    </>
  );
}
