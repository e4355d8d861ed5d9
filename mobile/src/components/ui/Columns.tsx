import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

const MIN_COLUMN_WIDTH = 128;

/** Two columns of equal width, or one if the font scale leaves too little width for two. */
export function Columns({ children }: Pick<ViewProps, 'children'>) {
  const minWidth = MIN_COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { minWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
