import { POSITION_RANGE, type DeviceState } from '@stayfob/contracts';
import type { Translator } from '../../locales';

export function formatPercentage(value: number, { locale }: Translator): string {
  return (value / 100).toLocaleString(locale, { style: 'percent' });
}

export function formatTemperature(celsius: number, { locale }: Translator): string {
  const options = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return `${celsius.toLocaleString(locale, options)}\u00a0°C`;
}

function describePosition(position: number, translator: Translator): string {
  const { t } = translator;
  if (position === POSITION_RANGE.min) return t('controls.state.closed');
  if (position === POSITION_RANGE.max) return t('controls.state.open');
  return t('controls.state.partlyOpen', { percentage: formatPercentage(position, translator) });
}

/** Summarizes the keys that a light, air conditioner or curtain has reported, such as "On, 60%". */
export function describeDeviceState(state: DeviceState, translator: Translator): string {
  const { t } = translator;
  const { on, brightness, target_temperature, position } = state;
  if (on === false) return t('controls.state.off');
  const parts = [
    on && t('controls.state.on'),
    brightness !== undefined && formatPercentage(brightness, translator),
    target_temperature !== undefined && formatTemperature(target_temperature, translator),
    position !== undefined && describePosition(position, translator),
  ];
  return parts.filter(Boolean).join(', ') || t('controls.state.unknown');
}
