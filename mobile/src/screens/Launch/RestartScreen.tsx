import { reloadAppAsync } from 'expo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { columnStyle } from '../../theme';

/** Replaces the navigator after a render error, and so cannot use Screen. */
export function RestartScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('errors.crash.title'));
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          action={{ label: t('errors.crash.restart'), onPress: () => void reloadAppAsync() }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...columnStyle, flexGrow: 1, justifyContent: 'center' },
}));
