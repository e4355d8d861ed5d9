import { STATE_KEYS_BY_DEVICE_TYPE } from '@stayfob/contracts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { useCommandFeedback } from '../../hooks/useCommandFeedback';
import { spacing } from '../../theme';
import { StatusLine } from '../access/StatusLine';
import { DEVICE_ICONS } from '../devices/deviceIcons';
import { Badge, ListItem, Spinner, Switch } from '../ui';
import { describeDeviceState } from './deviceStateText';
import type { DeviceControl } from './useDeviceControl';

interface DeviceTileProps extends PropsWithChildren {
  control: DeviceControl;
  /** True while a slider or stepper displays a value that the device has not reported. */
  hasPendingValue?: boolean;
}

/** What every tile shares: name, reported state, power switch, pending mark, badge and failure. */
export function DeviceTile({ control, hasPendingValue, children }: DeviceTileProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { device, state, isDisabled, sendParams } = control;
  const stateText = describeDeviceState(device.state, translator);
  const isPending = Boolean(hasPendingValue) || state.status === 'pending';
  const failure = useCommandFeedback(state, device.type, {
    pending: t('controls.pending'),
    acked: `${device.name}: ${stateText}`,
  });

  return (
    <View role="group" aria-label={device.name}>
      <ListItem
        icon={DEVICE_ICONS[device.type]}
        iconColor={device.online && device.state.on !== false ? 'accent' : 'outline'}
        title={device.name}
        titleColor={device.online ? 'text' : 'secondaryText'}
        subtitle={device.online ? stateText : t('access.area.notResponding')}
        action={
          <View style={styles.action}>
            {device.online ? (
              <View style={styles.pendingMark}>
                {isPending && <Spinner label={t('controls.pending')} />}
              </View>
            ) : (
              <Badge label={t('common.offline')} color="warning" />
            )}
            {STATE_KEYS_BY_DEVICE_TYPE[device.type].includes('on') && (
              <Switch
                label={device.name}
                value={device.state.on ?? false}
                disabled={isDisabled}
                onChange={(on) => void sendParams({ on })}
              />
            )}
          </View>
        }
      />
      {children}
      {failure && device.online && (
        <View style={styles.failure}>
          <StatusLine
            icon={CircleAlert}
            color={state.status === 'unknown' ? 'warning' : 'danger'}
            {...failure}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The space is reserved, so that the mark does not move the controls below it during input.
  pendingMark: { width: spacing.lg, height: spacing.lg },
  failure: { paddingBottom: spacing.md },
});
