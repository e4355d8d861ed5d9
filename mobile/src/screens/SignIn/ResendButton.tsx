import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Button, showToast, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCountdown } from '../../hooks/useCountdown';
import { spacing } from '../../theme';
import { useCodeRequest } from './useCodeRequest';

interface ResendButtonProps {
  email: string;
  initialDelaySeconds: number;
  onSent: () => void;
}

export function ResendButton({ email, initialDelaySeconds, onSent }: ResendButtonProps) {
  const { t } = useTranslation();
  const { remainingSeconds, startCountdown } = useCountdown(initialDelaySeconds);
  const resend = useMutation({
    mutationFn: useCodeRequest(),
    onSuccess: (delaySeconds) => {
      startCountdown(delaySeconds);
      showToast(t('auth.resent'));
      onSent();
    },
  });

  if (remainingSeconds === 0) {
    return (
      <Button
        label={t('auth.resend')}
        variant="plain"
        compact
        loading={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
    );
  }
  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return (
    <Text variant="secondary" align="center" style={styles.countdown}>
      {t('auth.resendIn', { time })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.sm, fontVariant: ['tabular-nums'] },
});
