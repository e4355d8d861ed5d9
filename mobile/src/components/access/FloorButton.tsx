import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { CommandState } from '../../hooks/useCommand';
import { radii, spacing } from '../../theme';
import { formatFloor } from '../../utils/formatFloor';
import { Text, Touchable } from '../ui';

interface FloorButtonProps {
  floor: number;
  size: number;
  status: CommandState['status'];
  isOwnFloor: boolean;
  isClosed: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function FloorButton({
  floor,
  size,
  status,
  isOwnFloor,
  isClosed,
  disabled,
  onPress,
}: FloorButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPending = status === 'pending';
  const isReady = status === 'acked';
  const labelParts = [
    t('access.floor', { floor: formatFloor(floor) }),
    isOwnFloor && t('access.lift.ownFloor'),
    isClosed && t('access.hours.closed'),
  ];
  const idleColor = isClosed ? 'secondaryText' : 'text';

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={onPress}
      style={{ width: size }}
    >
      <View
        style={[
          styles.circle,
          { height: size },
          isOwnFloor && styles.ownFloor,
          isClosed && styles.closed,
          isPending && styles.pending,
          isReady && styles.ready,
        ]}
      >
        <Text
          variant="heading"
          maxFontSizeMultiplier={1.3}
          color={isReady ? 'onAccent' : idleColor}
        >
          {formatFloor(floor)}
        </Text>
      </View>
      {isOwnFloor && (
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.5} style={styles.caption}>
          {t('access.lift.ownFloor')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  ownFloor: { borderColor: colors.accent },
  closed: { borderStyle: 'dashed', borderColor: colors.border, backgroundColor: 'transparent' },
  pending: { backgroundColor: colors.border },
  ready: { borderColor: colors.accent, backgroundColor: colors.accent },
  caption: { marginTop: spacing.xxs, marginHorizontal: -spacing.sm },
}));
