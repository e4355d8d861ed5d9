import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme';

const MAX_INLINE_LENGTH = 320;
const PREVIEW_LINE_COUNT = 4;

/** Short terms in full; long ones as a preview that opens a sheet. */
export function HotelTerms({ terms }: { terms: string | null }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const text = terms || t('stay.checkIn.defaultTerms');
  const isLong = text.length > MAX_INLINE_LENGTH;
  return (
    <View style={[styles.container, isLong && styles.withButton]}>
      <Text role="heading" aria-level={2}>
        {t('stay.checkIn.terms')}
      </Text>
      <Text variant="secondary" numberOfLines={isLong ? PREVIEW_LINE_COUNT : undefined}>
        {isLong ? text.replace(/\s+/g, ' ') : text}
      </Text>
      {isLong && (
        <Button
          compact
          variant="plain"
          label={t('stay.checkIn.readTerms')}
          onPress={sheet.open}
          style={styles.button}
        />
      )}
      {sheet.isOpen && (
        <Sheet title={t('stay.checkIn.terms')} onClose={sheet.close}>
          <Text selectable>{text}</Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs, paddingVertical: spacing.sm },
  withButton: { paddingBottom: 0 },
  button: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
