import type { DeviceSummary } from '@stayfob/contracts';
import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

interface LockSelectorProps {
  locks: DeviceSummary[];
  selectedId: string;
  disabled: boolean;
  onSelect: (lockId: string) => void;
}

/** Chooses among a room's doors. `ChipGroup` lacks contrast on the key card's fill. */
export function LockSelector({ locks, selectedId, disabled, onSelect }: LockSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('access.unlock.doors')} style={styles.group}>
      {locks.map(({ id, name }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(id)}
          style={[styles.option, id === selectedId && styles.selectedOption]}
        >
          <Text
            variant="secondaryStrong"
            align="center"
            color={id === selectedId ? 'keyCard' : 'keyCardText'}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.keyCard,
    backgroundColor: colors.keyCardField,
  },
  selectedOption: { backgroundColor: colors.keyCardSecondaryText },
}));
