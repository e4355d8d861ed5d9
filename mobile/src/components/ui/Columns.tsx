import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { minContentStyle, spacing } from '../../theme';

const MIN_COLUMN_WIDTH = 128;

/** Two columns of equal width, or one if their content does not fit side by side. */
export function Columns({ children }: Pick<ViewProps, 'children'>) {
  const { fontScale } = useWindowDimensions();
  const scaledStyle = fontScale > 1 && { minWidth: MIN_COLUMN_WIDTH * Math.min(fontScale, 2) };
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, scaledStyle]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { ...minContentStyle, flexBasis: '40%', flexGrow: 1 },
});
