import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import type { CommandState } from '../../hooks/useCommand';
import { spacing } from '../../theme';
import type { CommandMessage } from '../../utils/describeCommandFailure';
import { StatusLine } from '../access/StatusLine';
import { describeGatewayError } from './describeGatewayError';

interface CommandFailureProps {
  state: CommandState;
  failure: CommandMessage | null;
}

/** The failure of a test command. The gateway's error replaces the advice written for guests. */
export function CommandFailure({ state, failure }: CommandFailureProps) {
  const { t } = useTranslation();
  if (!failure) return null;
  const isWarning = state.status === 'unknown' || state.status === 'rate_limited';
  return (
    <View style={styles.container}>
      <StatusLine
        icon={CircleAlert}
        color={isWarning ? 'warning' : 'danger'}
        title={failure.title}
        hint={
          state.status === 'failed' ? describeGatewayError(state.gatewayError, t) : failure.hint
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
