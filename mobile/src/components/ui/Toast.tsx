import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { createThemedStyles } from '../../context/ThemeContext';
import { floatingShadow, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const VISIBILITY_MS = { success: 3000, error: 6000 };

let visibleToast: ToastShowParams | undefined;

export function showToast(message: string, type: keyof typeof VISIBILITY_MS = 'success'): void {
  visibleToast = {
    type,
    text1: message,
    visibilityTime: VISIBILITY_MS[type],
    onHide: () => {
      visibleToast = undefined;
    },
  };
  Toast.show(visibleToast);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Moves the toast of a closing sheet to the host beneath it. */
function restoreVisibleToast(): void {
  if (visibleToast) Toast.show(visibleToast);
}

function ToastMessage({ type, text1 }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  return (
    <View role={type === 'error' ? 'alert' : 'status'} style={styles.toast}>
      <Icon icon={type === 'error' ? CircleAlert : CircleCheck} color="onInverseSurface" />
      <Text variant="secondaryStrong" color="onInverseSurface" style={styles.text}>
        {text1}
      </Text>
    </View>
  );
}

const renderToast: ToastConfig[string] = (params) =>
  params.isVisible && <ToastMessage {...params} />;
const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** The app root and each Sheet mount one; the most recently mounted host shows the toast. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => restoreVisibleToast, []);
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: sizes.column,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  text: { flexShrink: 1 },
}));
