import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ScreenFrame, type ScreenOptions } from './ScreenFrame';

/** A scrolling screen that spaces its children evenly. */
export function Screen({ children, ...options }: PropsWithChildren<ScreenOptions>) {
  return (
    <ScreenFrame {...options}>
      {({ contentContainerStyle, ...scrollProps }, largeTitle) => (
        <ScrollView
          contentContainerStyle={[contentContainerStyle, styles.content]}
          {...scrollProps}
        >
          {largeTitle}
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
});
