import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useRef } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

/** Scrolls the enclosing Screen down by `distance`. */
export const ScrollByContext = createContext<((distance: number) => void) | null>(null);

/** A view that scrolls itself above the tab bar when it appears or its layout changes. */
export function ScrollIntoView(props: Omit<ViewProps, 'onLayout'>) {
  const viewRef = useRef<View>(null);
  const scrollBy = use(ScrollByContext);
  const visibleHeight = useWindowDimensions().height - (use(BottomTabBarHeightContext) ?? 0);

  function handleLayout() {
    viewRef.current?.measureInWindow((_x, y, _width, height) => {
      const hiddenHeight = y + height + spacing.xl - visibleHeight;
      // A view further down was scrolled away by the user.
      if (hiddenHeight > 0 && y - visibleHeight < visibleHeight / 5) scrollBy?.(hiddenHeight);
    });
  }

  return <View ref={viewRef} onLayout={handleLayout} {...props} />;
}
