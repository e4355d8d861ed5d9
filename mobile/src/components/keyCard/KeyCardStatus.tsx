import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { CommandMessage } from '../../utils/describeCommandFailure';
import { Text } from '../ui';

export function KeyCardStatus({
  title,
  hint,
  children,
}: PropsWithChildren<Partial<CommandMessage>>) {
  return (
    <View accessible role="status" style={styles.status}>
      <Text variant="bodyStrong" color="keyCardText" align="center">
        {title}
      </Text>
      {hint ? (
        <Text variant="secondary" color="keyCardSecondaryText" align="center">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.xxs },
});
