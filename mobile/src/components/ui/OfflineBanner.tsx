import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useConnection } from '../../context/ConnectionContext';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOffline } = useConnection();
  const message = useIsFocused() && isOffline ? t('common.offlineBanner') : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon icon={WifiOff} color="onInverseSurface" size={15} />
      <Text
        variant="captionStrong"
        color="onInverseSurface"
        maxFontSizeMultiplier={1.6}
        style={styles.text}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  text: { flexShrink: 1 },
}));
