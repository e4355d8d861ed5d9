import { SIGN_IN_CODE_LENGTH } from '@stayfob/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasReason } from '../../api/ApiError';
import { Button, Notice, Screen, Spinner, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';
import { useSubmission } from '../../hooks/useSubmission';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function SignInCodeScreen({ route }: StackScreenProps<'SignInCode'>) {
  const { email, resendDelaySeconds } = route.params;
  const { t } = useTranslation();
  const { verifyCode } = useAuth();
  const { submit, isPending, errorMessage, clearError } = useSubmission();
  const [code, setCode] = useState('');
  const hasFailed = errorMessage !== undefined;

  function submitCode(completeCode: string) {
    submit(() =>
      verifyCode({ email, code: completeCode }).catch((error: unknown) => {
        // After any other failure the code may be right, so it is kept for Retry.
        if (hasReason(error, 'invalid_code')) setCode('');
        throw error;
      }),
    );
  }

  function changeCode(nextCode: string) {
    if (isPending) return;
    if (nextCode.length < SIGN_IN_CODE_LENGTH) clearError();
    else if (nextCode !== code) submitCode(nextCode);
    setCode(nextCode);
  }

  return (
    <Screen>
      <View style={styles.introduction}>
        <Text role="heading" variant="title" style={styles.title}>
          {t('auth.codeTitle')}
        </Text>
        <Text color="secondaryText">{t('auth.codeSentTo', { length: SIGN_IN_CODE_LENGTH })}</Text>
        <Text variant="bodyStrong">{email}</Text>
      </View>
      <CodeInput value={code} onChange={changeCode} invalid={hasFailed && code === ''} />
      <Notice variant="error" message={errorMessage} />
      {hasFailed && code !== '' && (
        <Button label={t('common.retry')} onPress={() => submitCode(code)} />
      )}
      <ResendButton
        email={email}
        initialDelaySeconds={resendDelaySeconds}
        onSent={() => changeCode('')}
      />
      {isPending && <Spinner label={t('auth.verifying')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, marginTop: spacing.lg, marginBottom: spacing.md },
  title: { marginBottom: spacing.xs },
});
