import type { ValueRange } from '@stayfob/contracts';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';
import { Slider } from '../ui';
import { formatPercentage } from './deviceStateText';
import type { RequestedValue } from './useRequestedValue';

interface PercentageSliderProps {
  label: string;
  range: ValueRange;
  requestedValue: RequestedValue;
  inactive?: boolean;
  disabled: boolean;
}

export function PercentageSlider({ requestedValue, ...props }: PercentageSliderProps) {
  const translator = useTranslation();
  return (
    <View style={styles.container}>
      <Slider
        value={requestedValue.value}
        formatValue={(value) =>
          value === undefined
            ? translator.t('controls.state.unknown')
            : formatPercentage(value, translator)
        }
        onRelease={requestedValue.submitValue}
        onStep={requestedValue.debounceValue}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the padding of the row above.
  container: { marginTop: -spacing.xs, marginBottom: spacing.xxs },
});
