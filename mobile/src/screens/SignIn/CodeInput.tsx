import { SIGN_IN_CODE_LENGTH, typedCodeSchema } from '@stayfob/contracts';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text, useInputBoxStyle } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';

const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** A complete code in pasted or autofilled text replaces the digits in `previousCode`. */
function extractCode(text: string, previousCode: string): string {
  const normalizedText = typedCodeSchema.parse(text);
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  return (
    CODE_PATTERN.exec(insertedText)?.[0] ??
    normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}

function DigitBox({ digit, ...state }: { digit?: string; focused: boolean; invalid: boolean }) {
  return (
    <View style={[useInputBoxStyle(state), styles.box]}>
      <Text variant="figure">{digit}</Text>
    </View>
  );
}

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  invalid: boolean;
}

/** One invisible input covers the boxes, so that paste, autofill and screen readers see one field. */
export function CodeInput({ value, onChange, invalid }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={value[index]}
            focused={isFocused && index === value.length}
            invalid={invalid}
          />
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code', { length: SIGN_IN_CODE_LENGTH })}
        aria-invalid={invalid}
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 400 },
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: { flex: 1, justifyContent: 'center', minHeight: 58, paddingHorizontal: 0 },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
