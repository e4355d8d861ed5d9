import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { Card, ConfirmationSheet, ListItem } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { LanguageItem } from './LanguageItem';

/** The signed-in user's settings, for guests and staff. */
export function ProfileSettings() {
  const { t } = useTranslation();
  const { user, signOut } = useAuth();
  const navigation = useStackNavigation();
  const signOutSheet = useDisclosure();
  if (!user) return null;
  return (
    <>
      <Card>
        <ListItem
          icon={UserRound}
          title={user.display_name || t('profile.account')}
          subtitle={user.email}
          onPress={() => navigation.navigate('Account')}
        />
        <LanguageItem />
        <ListItem
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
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
