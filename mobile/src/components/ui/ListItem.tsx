import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { minContentStyle, sizes, spacing, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** From this font scale on, trailing content moves below the text and the icon is omitted. */
export const STACKED_FONT_SCALE = 1.4;
/** In a narrower window the text takes the space of the decorative icon. */
const MIN_ICON_WINDOW_WIDTH = 350;

interface ListItemProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Drawn in an IconBadge. */
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Replaces the IconBadge. */
  leading?: ReactNode;
  /** Short trailing text, such as a time. */
  value?: string;
  /** Trailing content that is not interactive, such as a Badge. */
  accessory?: ReactNode;
  /** A trailing control. It is a sibling of the pressable area, so screen readers reach both. */
  action?: ReactNode;
  /** Default: shown if the row has `onPress` and no `action`. */
  chevron?: boolean;
  /** Replaces the chevron, and stays at the end of the row at every font scale. */
  indicator?: ReactNode;
}

export function ListItem({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  icon,
  iconColor,
  leading,
  value,
  accessory,
  action,
  chevron,
  indicator,
  ...touchableProps
}: ListItemProps) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = fontScale >= STACKED_FONT_SCALE;
  const isPressable = Boolean(touchableProps.onPress);
  const trailing = (
    <>
      {value ? (
        <Text
          variant="secondary"
          align={isStacked ? undefined : 'right'}
          style={!isStacked && styles.value}
        >
          {value}
        </Text>
      ) : null}
      {accessory}
    </>
  );
  const content = (
    <>
      {leading ??
        (icon && !isStacked && width >= MIN_ICON_WINDOW_WIDTH && (
          <IconBadge icon={icon} color={iconColor} />
        ))}
      <View style={styles.texts}>
        <Text color={titleColor}>{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {indicator ??
        ((chevron ?? (isPressable && !action)) && <Icon icon={ChevronRight} size={18} />)}
    </>
  );
  const mainStyle = [styles.main, !isStacked && styles.flexible];

  return (
    <View style={!isStacked && styles.row}>
      {isPressable ? (
        <Touchable style={mainStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {action ? (
        <View style={isStacked ? styles.stackedAction : styles.action}>{action}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  flexible: { ...minContentStyle, flex: 1 },
  texts: { flex: 1 },
  value: { maxWidth: '50%', fontVariant: ['tabular-nums'] },
  action: { maxWidth: '62%', paddingVertical: spacing.xs },
  stackedTrailing: { alignItems: 'flex-start', gap: spacing.xxs },
  stackedAction: { alignItems: 'flex-start', paddingBottom: spacing.sm },
});
