import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../components/ui';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { columnStyle, floatingShadow, radii, sizes, spacing } from '../theme';
import type { TabActions } from './TabActionContext';
import { TabButton } from './TabButton';
import type { TabName } from './types';

/** Below this window width, four labels and the "+" button do not fit on one line. */
const MIN_INLINE_ACTION_WIDTH = 375;

interface TabBarProps extends BottomTabBarProps {
  actions?: TabActions;
}

export function TabBar({ state, navigation, insets, actions }: TabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const isNarrow = useWindowDimensions().width < MIN_INLINE_ACTION_WIDTH;
  const focusedRoute = state.routes[state.index];
  const action = focusedRoute && actions?.[focusedRoute.name];

  function selectRoute(route: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== focusedRoute && !event.defaultPrevented)
      navigation.navigate(route.name, route.params);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom + spacing.xxs, spacing.lg) },
      ]}
    >
      <BackgroundGradient />
      <View style={[styles.content, actions && styles.wide, !isNarrow && styles.inline]}>
        <View role="tablist" style={[styles.pill, !isNarrow && styles.flexible]}>
          {state.routes.map((route) => (
            <TabButton
              key={route.key}
              name={route.name as TabName}
              selected={route === focusedRoute}
              onPress={() => selectRoute(route)}
            />
          ))}
        </View>
        {action && (
          <IconButton
            icon={Plus}
            variant="primary"
            size={sizes.button}
            style={[floatingShadow, isNarrow && styles.stackedAction]}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

/** Fades the content that scrolls behind the bar. */
function BackgroundGradient() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, useStyles().gradient]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarGradient)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  gradient: { top: -spacing.sm, pointerEvents: 'none' },
  content: {
    ...columnStyle,
    flexDirection: 'column-reverse',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  wide: { paddingHorizontal: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    ...floatingShadow,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  flexible: { flex: 1 },
  stackedAction: { alignSelf: 'flex-end' },
}));
