import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

const TEXT_PROPS_BY_LEVEL = {
  2: { variant: 'heading' },
  3: { variant: 'secondaryStrong', color: 'secondaryText' },
} as const;

interface HeadingProps {
  title: string;
  /** Level 3 is a smaller heading for the subsections of a level 2. */
  level?: 2 | 3;
  action?: ReactNode;
}

/** The heading above a card. */
export function Heading({ title, level = 2, action }: HeadingProps) {
  return (
    <View style={[styles.row, level === 3 && styles.subsection]}>
      <Text role="heading" aria-level={level} {...TEXT_PROPS_BY_LEVEL[level]} style={styles.title}>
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
  subsection: { marginTop: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
