import { signInCodeRequestSchema } from '@stayfob/contracts';
import { StyleSheet, View } from 'react-native';
import { Button, FormTextField, Notice, Screen, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';
import { useSubmission } from '../../hooks/useSubmission';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { useCodeRequest } from './useCodeRequest';
import { WordmarkCard } from './WordmarkCard';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { hasSessionExpired } = useAuth();
  const requestCode = useCodeRequest();
  const { submit, isPending, errorMessage } = useSubmission();
  const form = useZodForm(signInCodeRequestSchema, { email: '' });
  const submitForm = form.handleSubmit(({ email }) =>
    submit(async () => {
      const resendDelaySeconds = await requestCode(email);
      navigation.navigate('SignInCode', { email, resendDelaySeconds });
    }),
  );

  return (
    <Screen titleBar="none">
      <WordmarkCard />
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('auth.title')}
        </Text>
        <Text color="secondaryText">
          {t(hasSessionExpired ? 'auth.sessionExpired' : 'auth.instructions')}
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Notice variant="error" message={errorMessage} />
      <Button label={t('auth.sendCode')} loading={isPending} onPress={() => void submitForm()} />
      <Button
        label={t('privacy.title')}
        variant="plain"
        compact
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginTop: spacing.sm, marginBottom: spacing.xxs },
});
