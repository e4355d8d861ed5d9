import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  action?: ReactNode;
}

/** The heading above a card. */
export function Heading({ title, action }: HeadingProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
