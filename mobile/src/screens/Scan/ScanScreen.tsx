import { useState } from 'react';
import { Button, Notice, Screen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useServices } from '../../context/ServicesContext';
import type { StackScreenProps } from '../../navigation/types';
import { isIssuedBookingCode } from '../../utils/bookingCode';
import { playHaptic } from '../../utils/haptics';

export function ScanScreen({ navigation }: StackScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const [hasUnrelatedCode, setHasUnrelatedCode] = useState(false);

  function handleScan(text: string) {
    // The camera reports a code on every frame, also while this screen is closing.
    if (!navigation.isFocused()) return;
    const isBookingCode = isIssuedBookingCode(text);
    setHasUnrelatedCode(!isBookingCode);
    if (!isBookingCode) return;
    playHaptic('success');
    navigation.popTo('GuestTabs', { screen: 'MyStay', params: { scannedCode: text } });
  }

  return (
    <Screen
      title={t('stay.scan.title')}
      footer={
        <>
          {hasUnrelatedCode && <Notice variant="warning" message={t('stay.scan.unrelatedCode')} />}
          <Button
            variant="secondary"
            label={t('stay.scan.typeInstead')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      {QrScanner && <QrScanner onScan={handleScan} />}
    </Screen>
  );
}
