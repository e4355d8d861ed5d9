import { AIRCON_MODES, FAN_SPEEDS, TEMPERATURE_RANGE } from '@stayfob/contracts';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';
import { Field, SegmentedControl, Stepper, Text } from '../ui';
import { formatTemperature } from './deviceStateText';
import { DeviceTile } from './DeviceTile';
import { useDeviceControl, type TileProps } from './useDeviceControl';
import { useRequestedValue } from './useRequestedValue';

/** The value from which the stepper counts if `target_temperature` was never reported. */
const INITIAL_TEMPERATURE = 22;

export function AirconTile(props: TileProps) {
  const translator = useTranslation();
  const { t } = translator;
  const control = useDeviceControl(props);
  const { device, isDisabled, sendParams } = control;
  const { current_temperature } = device.state;
  const requestedTemperature = useRequestedValue({
    reportedValue: device.state.target_temperature,
    disabled: isDisabled,
    sendValue: (target_temperature) => sendParams({ target_temperature }),
  });
  const formatTarget = (celsius: number) =>
    requestedTemperature.value === undefined && celsius === INITIAL_TEMPERATURE
      ? '– °C'
      : formatTemperature(celsius, translator);

  return (
    <DeviceTile control={control} hasPendingValue={requestedTemperature.isPending}>
      <View style={styles.settings}>
        <View>
          <Stepper
            label={t('controls.aircon.temperature')}
            value={requestedTemperature.value ?? INITIAL_TEMPERATURE}
            range={TEMPERATURE_RANGE}
            formatValue={formatTarget}
            valueVariant="title"
            valueColor={
              isDisabled || requestedTemperature.isPending || !device.state.on
                ? 'secondaryText'
                : 'text'
            }
            disabled={isDisabled}
            onChange={requestedTemperature.debounceValue}
          />
          {current_temperature !== undefined && device.online && (
            <Text variant="secondary" align="center">
              {t('controls.aircon.currentTemperature', {
                temperature: formatTemperature(current_temperature, translator),
              })}
            </Text>
          )}
        </View>
        <Field label={t('controls.aircon.mode')}>
          <SegmentedControl
            label={t('controls.aircon.mode')}
            options={AIRCON_MODES.map((value) => ({
              value,
              label: t(`controls.aircon.modes.${value}`),
            }))}
            value={device.state.mode}
            disabled={isDisabled}
            onChange={(mode) => void sendParams({ mode })}
          />
        </Field>
        <Field label={t('controls.aircon.fanSpeed')}>
          <SegmentedControl
            label={t('controls.aircon.fanSpeed')}
            options={FAN_SPEEDS.map((value) => ({
              value,
              label: t(`controls.aircon.fanSpeeds.${value}`),
            }))}
            value={device.state.fan_speed}
            disabled={isDisabled}
            onChange={(fan_speed) => void sendParams({ fan_speed })}
          />
        </Field>
      </View>
    </DeviceTile>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.sm, paddingTop: spacing.xxs, paddingBottom: spacing.md },
});
