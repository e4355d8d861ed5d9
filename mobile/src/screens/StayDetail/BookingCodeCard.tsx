import type { Stay } from '@stayfob/contracts';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, showToast, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';
import { StayStatusBadge } from '../Stays/StayStatusBadge';

export function BookingCodeCard({ stay }: { stay: Stay }) {
  const { t } = useTranslation();

  async function copyCode() {
    const isCopied = await setStringAsync(stay.booking_code).catch(() => false);
    if (isCopied) showToast(t('staffStays.detail.codeCopied'));
    else showToast(t('staffStays.detail.copyFailed'), 'error');
  }

  return (
    <Card variant="content" style={styles.card}>
      <View style={styles.line}>
        <Text variant="secondary">{t('staffStays.detail.bookingCode')}</Text>
        <StayStatusBadge status={stay.status} />
      </View>
      <View style={styles.line}>
        <Text selectable variant="title" style={styles.code}>
          {stay.booking_code}
        </Text>
        <IconButton
          icon={Copy}
          color="accent"
          label={t('staffStays.detail.copyCode')}
          onPress={() => void copyCode()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  code: { flexShrink: 1, letterSpacing: 2 },
});
