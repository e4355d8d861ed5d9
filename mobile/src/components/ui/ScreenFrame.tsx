import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { columnStyle, spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';
import { BackTitleBar, LargeTitleBar, type TitleBarProps } from './TitleBar';

export interface ScreenOptions extends TitleBarProps {
  /** Default: `large` inside a tab navigator, otherwise `back`. */
  titleBar?: 'large' | 'back' | 'none';
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

interface ScreenFrameProps extends ScreenOptions {
  /** Renders the scroll view. `largeTitle` scrolls with the content. */
  children: (scrollProps: ScrollViewProps, largeTitle: ReactNode) => ReactNode;
}

/** What Screen and ListScreen share: safe areas, title bar, offline banner and footer. */
export function ScreenFrame({
  title,
  actions,
  titleBar,
  footer,
  onRefresh,
  children,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const titleBarVariant = titleBar ?? (tabBarHeight === undefined ? 'back' : 'large');
  const bottomInset = tabBarHeight ?? insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  const scrollProps: ScrollViewProps = {
    // Content without a control must still scroll by keyboard.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      columnStyle,
      {
        paddingTop: titleBarVariant === 'back' ? spacing.xs : spacing.md,
        paddingBottom: contentInset + bannerHeight + spacing.xl,
      },
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    ),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the footer's bottom inset.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[
        styles.fill,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.background,
        },
      ]}
    >
      {titleBarVariant === 'back' && <BackTitleBar title={title} actions={actions} />}
      <View style={styles.fill}>
        {children(
          scrollProps,
          titleBarVariant === 'large' && <LargeTitleBar title={title} actions={actions} />,
        )}
        <View
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
          style={[styles.banner, { bottom: contentInset + spacing.sm }]}
        >
          <OfflineBanner />
        </View>
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  footer: { ...columnStyle, gap: spacing.xs, paddingTop: spacing.xs },
});
