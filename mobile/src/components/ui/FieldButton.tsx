import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';
import { useInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  valueText: string | undefined;
  icon: LucideIcon;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** An input box that opens a picker. Its accessible name is "<label>, <valueText>". */
export function FieldButton({
  label,
  valueText,
  icon,
  invalid,
  disabled,
  onPress,
}: FieldButtonProps) {
  const { t } = useTranslation();
  const text = valueText ?? t('common.choose');
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={useInputBoxStyle({ invalid })}
    >
      <Text color={valueText ? 'text' : 'secondaryText'} style={styles.text}>
        {text}
      </Text>
      <Icon icon={icon} color="secondaryText" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
