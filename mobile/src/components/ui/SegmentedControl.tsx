import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme';
import { useFillStyle } from './FillContext';
import { STACKED_FONT_SCALE } from './ListItem';
import type { ChoiceProps, OptionValue } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const hasTwoColumns = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, useFillStyle()]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasTwoColumns && styles.halfWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Segments wrap onto a second line instead of truncating their labels.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: sizes.touchTarget / 2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.xxs + 2,
    borderRadius: sizes.touchTarget / 2,
  },
  halfWidth: { minWidth: '50%' },
  selected: { backgroundColor: colors.accent },
}));
