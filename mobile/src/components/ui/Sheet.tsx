import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { FillContext } from './FillContext';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { ToastHost } from './Toast';

const SLIDE_DISTANCE = 320;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False if `children` has an IsolatedList, which then also applies the gutter. */
  scrollable?: boolean;
  fullHeight?: boolean;
}

/** Open while mounted: `{sheet.isOpen && <Sheet onClose={sheet.close} />}`. */
export function Sheet({
  title,
  onClose,
  footer,
  scrollable = true,
  fullHeight,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, SLIDE_TIMING)), [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the panel's bottom inset.
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              fullHeight && styles.fullHeight,
              { paddingBottom: insets.bottom + spacing.md },
              slideStyle,
            ]}
          >
            <FillContext value="field">
              <View style={styles.header}>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  numberOfLines={4}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              </View>
              {scrollable ? (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              ) : (
                children
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </FillContext>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
