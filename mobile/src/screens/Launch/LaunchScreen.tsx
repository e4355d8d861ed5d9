import { View } from 'react-native';
import { Logo } from '../../components/brand/Logo';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';

/** Shown until the font and the session have loaded. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={useStyles().screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
