import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import type { CommandMessage } from '../../utils/describeCommandFailure';
import { Icon, ScrollIntoView, Spinner, Text } from '../ui';

interface StatusLineProps extends CommandMessage {
  /** A spinner is shown without one. */
  icon?: LucideIcon;
  color: ColorName;
}

/** The progress or result of a command, below its control. */
export function StatusLine({ icon, color, title, hint }: StatusLineProps) {
  return (
    <ScrollIntoView accessible role="alert" style={styles.line}>
      {icon ? <Icon icon={icon} color={color} size={20} /> : <Spinner color={color} />}
      <View style={styles.texts}>
        <Text variant="secondaryStrong" color={color}>
          {title}
        </Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1 },
});
