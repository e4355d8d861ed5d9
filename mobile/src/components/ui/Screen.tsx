import { useCallback, useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';
import { ScreenFrame, type ScreenOptions } from './ScreenFrame';
import { ScrollByContext } from './ScrollIntoView';

/** A scrolling screen that spaces its children evenly. */
export function Screen({ children, ...options }: PropsWithChildren<ScreenOptions>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const animated = !useReducedMotion();
  const scrollBy = useCallback(
    (distance: number) =>
      scrollViewRef.current?.scrollTo({ y: scrollOffset.current + distance, animated }),
    [animated],
  );
  return (
    <ScreenFrame {...options}>
      {({ contentContainerStyle, ...scrollProps }, largeTitle) => (
        <ScrollView
          ref={scrollViewRef}
          scrollEventThrottle={50}
          onScroll={(event) => {
            scrollOffset.current = event.nativeEvent.contentOffset.y;
          }}
          contentContainerStyle={[contentContainerStyle, styles.content]}
          {...scrollProps}
        >
          {largeTitle}
          <ScrollByContext value={scrollBy}>{children}</ScrollByContext>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
});
