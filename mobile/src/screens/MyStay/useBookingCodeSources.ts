import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useServices } from '../../context/ServicesContext';
import type { GuestTabParamList } from '../../navigation/types';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { findBookingCode } from '../../utils/bookingCode';

/** Calls `onCode` with each pasted or scanned code. `scanCode` is undefined without a scanner. */
export function useBookingCodeSources(onCode: (code: string) => void) {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const stackNavigation = useStackNavigation();
  const tabNavigation = useNavigation<NavigationProp<GuestTabParamList, 'MyStay'>>();
  const scannedCode = useRoute<RouteProp<GuestTabParamList, 'MyStay'>>().params?.scannedCode;

  const consumeScannedCode = useEffectEvent((code: string) => {
    tabNavigation.setParams({ scannedCode: undefined });
    onCode(code);
  });
  useEffect(() => {
    if (scannedCode) consumeScannedCode(scannedCode);
  }, [scannedCode]);

  async function pasteCode() {
    // The call rejects if access to the clipboard is refused.
    const code = findBookingCode(await getStringAsync().catch(() => ''));
    if (code) onCode(code);
    else showToast(t('stay.booking.pasteFailed'), 'error');
  }

  function scanCode() {
    Keyboard.dismiss();
    stackNavigation.navigate('Scan');
  }

  return { pasteCode, scanCode: QrScanner && scanCode };
}
