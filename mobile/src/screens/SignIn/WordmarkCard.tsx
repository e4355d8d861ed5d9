import { View } from 'react-native';
import { Logo } from '../../components/brand/Logo';
import { Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

/** Takes the free height of the screen, and so shrinks when the keyboard opens. */
export function WordmarkCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.logo}>
        <Logo size="66%" />
      </View>
      <Text variant="display" color="keyCardText" allowFontScaling={false} style={styles.wordmark}>
        Stayfob
      </Text>
      <Text color="keyCardSecondaryText" maxFontSizeMultiplier={1.3}>
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    maxHeight: 300,
    padding: spacing.xl,
    paddingTop: 56,
    borderRadius: radii.keyCard,
    backgroundColor: colors.keyCard,
  },
  logo: { position: 'absolute', inset: spacing.xxs, alignItems: 'flex-end' },
  wordmark: { fontSize: 40, lineHeight: 50 },
}));
