import type { Hotel } from '@stayfob/contracts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { useCallHotel } from '../../hooks/useCallHotel';
import type { CommandState } from '../../hooks/useCommand';
import { spacing } from '../../theme';
import type { CommandMessage } from '../../utils/describeCommandFailure';
import { Badge, Button, Text } from '../ui';
import { StatusLine } from './StatusLine';

interface AreaFailureProps {
  hotel: Hotel;
  state: CommandState;
  failure: CommandMessage | null;
  isDeviceOnline: boolean;
}

/** Explains an offline device or a failed command, and offers a call unless waiting resolves it. */
export function AreaFailure({ hotel, state, failure, isDeviceOnline }: AreaFailureProps) {
  const { t } = useTranslation();
  const callHotel = useCallHotel(hotel);
  if (isDeviceOnline && !failure) return null;

  const isTemporary =
    isDeviceOnline &&
    (state.status === 'rate_limited' ||
      (state.status === 'refused' && state.error.reason === 'outside_hours'));
  return (
    <View style={styles.container}>
      {isDeviceOnline && failure ? (
        <StatusLine
          icon={isTemporary ? Timer : CircleAlert}
          color={isTemporary || state.status === 'unknown' ? 'warning' : 'danger'}
          {...failure}
        />
      ) : (
        <View accessible style={styles.offlineLine}>
          <Badge label={t('common.offline')} color="warning" />
          <Text variant="secondary">{t('access.area.notResponding')}</Text>
        </View>
      )}
      {callHotel && !isTemporary && (
        <Button
          compact
          variant="secondary"
          icon={Phone}
          label={t('access.help.call')}
          onPress={callHotel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.md },
  offlineLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
