import { POSITION_RANGE } from '@stayfob/contracts';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';
import { Button } from '../ui';
import { DeviceTile } from './DeviceTile';
import { PercentageSlider } from './PercentageSlider';
import { useDeviceControl, type TileProps } from './useDeviceControl';
import { useRequestedValue } from './useRequestedValue';

const BUTTON_NAMES = ['close', 'stop', 'open'] as const;

export function CurtainTile(props: TileProps) {
  const { t } = useTranslation();
  const control = useDeviceControl(props);
  const { device, isDisabled, sendParams, sendCommand } = control;
  const requestedPosition = useRequestedValue({
    reportedValue: device.state.position,
    disabled: isDisabled,
    sendValue: (position) => sendParams({ position }),
  });
  const handlerByButtonName = {
    close: () => requestedPosition.submitValue(POSITION_RANGE.min),
    open: () => requestedPosition.submitValue(POSITION_RANGE.max),
    stop: () => {
      requestedPosition.discardValue();
      void sendCommand('stop');
    },
  };

  return (
    <DeviceTile control={control} hasPendingValue={requestedPosition.isPending}>
      <PercentageSlider
        label={t('controls.position', { name: device.name })}
        range={POSITION_RANGE}
        requestedValue={requestedPosition}
        disabled={isDisabled}
      />
      <View style={styles.buttons}>
        {BUTTON_NAMES.map((buttonName) => (
          <Button
            key={buttonName}
            compact
            variant="secondary"
            label={t(`controls.curtain.${buttonName}`)}
            aria-label={`${t(`controls.curtain.${buttonName}`)}: ${device.name}`}
            disabled={isDisabled}
            onPress={handlerByButtonName[buttonName]}
            style={styles.button}
          />
        ))}
      </View>
    </DeviceTile>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingBottom: spacing.md },
  button: { flexGrow: 1, minWidth: 60, maxWidth: '100%', paddingHorizontal: spacing.xxs + 2 },
});
