import type { ValueRange } from '@stayfob/contracts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { IconButton } from './IconButton';
import { Text, type TextProps } from './Text';

export interface StepperProps {
  /** Names the group and its buttons: "Increase <label>". */
  label: string;
  value: number;
  range: ValueRange;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  valueVariant?: TextProps['variant'];
  valueColor?: TextProps['color'];
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  range,
  onChange,
  formatValue = String,
  valueVariant = 'figure',
  valueColor,
  disabled,
}: StepperProps) {
  const { t } = useTranslation();

  function changeValue(delta: number) {
    const nextValue = clampValue(value + delta, range);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={disabled || value <= range.min}
        onPress={() => changeValue(-range.step)}
      />
      <Text variant={valueVariant} color={valueColor} align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={disabled || value >= range.max}
        onPress={() => changeValue(range.step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexGrow: 1, flexShrink: 1, minWidth: spacing.xxl },
});
