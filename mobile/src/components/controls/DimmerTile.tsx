import { BRIGHTNESS_RANGE } from '@stayfob/contracts';
import { useTranslation } from '../../context/LanguageContext';
import { DeviceTile } from './DeviceTile';
import { PercentageSlider } from './PercentageSlider';
import { useDeviceControl, type TileProps } from './useDeviceControl';
import { useRequestedValue } from './useRequestedValue';

export function DimmerTile(props: TileProps) {
  const { t } = useTranslation();
  const control = useDeviceControl(props);
  const { device, isDisabled, sendParams } = control;
  const requestedBrightness = useRequestedValue({
    reportedValue: device.state.brightness,
    disabled: isDisabled,
    // A change of brightness has no visible effect on a light that stays off.
    sendValue: (brightness) =>
      sendParams(brightness > 0 && !device.state.on ? { on: true, brightness } : { brightness }),
  });
  return (
    <DeviceTile
      control={control}

      hasPendingValue={requestedBrightness.isPending}
    >
      <PercentageSlider
        label={t('controls.brightness', { name: device.name })}
        range={BRIGHTNESS_RANGE}
        requestedValue={requestedBrightness}
        inactive={device.state.on === false}
        disabled={isDisabled}
      />
    </DeviceTile>
  );
}
