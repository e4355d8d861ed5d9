import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

/**
 * A FlatList for a sheet, which can be a React descendant of another vertical list. A list defers
 * scrolling to its nearest ancestor list if their orientations match, hence the horizontal wrapper.
 */
export function IsolatedList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      horizontal
      scrollEnabled={false}
      keyboardShouldPersistTaps="handled"
      data={null}
      renderItem={null}
      contentContainerStyle={styles.fullWidth}
      ListHeaderComponentStyle={styles.fullWidth}
      ListHeaderComponent={<FlatList {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
