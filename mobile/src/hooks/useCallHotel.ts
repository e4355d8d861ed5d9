import type { Hotel } from '@stayfob/contracts';
import { Linking } from 'react-native';
import { showToast } from '../components/ui';
import { useTranslation } from '../context/LanguageContext';

/** Omits the trunk prefix of an international number such as +49 (0)30, which is not dialled. */
function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^((?:\+|00)[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** Returns a function that dials the hotel, or undefined if the hotel has no phone number. */
export function useCallHotel({ phone }: Hotel): (() => void) | undefined {
  const { t } = useTranslation();
  if (!phone) return undefined;
  return () => {
    Linking.openURL(createPhoneUrl(phone)).catch(() =>
      showToast(t('access.help.callFailed', { phone }), 'error'),
    );
  };
}
