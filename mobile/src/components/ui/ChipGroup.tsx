import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { ChoiceProps, OptionValue } from './options';

interface ChipListProps extends PropsWithChildren {
  label: string;
  role?: 'group' | 'radiogroup';
  /** One line that scrolls across the gutters, for filters. The default is to wrap. */
  scrollable?: boolean;
}

export function ChipList({ label, role = 'group', scrollable, children }: ChipListProps) {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, scrollable ? styles.line : styles.wrapped]}
    >
      {children}
    </View>
  );
  if (!scrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  scrollable?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  disabled,
  ...listProps
}: ChipGroupProps<Value>) {
  return (
    <ChipList role="radiogroup" {...listProps}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipList>
  );
}

interface MultiChipGroupProps<Value extends OptionValue> extends Omit<
  ChipGroupProps<Value>,
  'value' | 'onChange'
> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  value: selectedValues,
  onChange,
  disabled,
  ...listProps
}: MultiChipGroupProps<Value>) {
  const toggleValue = (value: Value) =>
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );
  return (
    <ChipList {...listProps}>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          role="checkbox"
          label={label}
          selected={selectedValues.includes(value)}
          disabled={disabled}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipList>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.xs },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: spacing.gutter },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
});
