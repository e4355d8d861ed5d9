import { useEffect, useRef } from 'react';
import { showToast } from '../components/ui';
import { useTranslation } from '../context/LanguageContext';
import { useGuestStay } from './useGuestStay';

/** Explains the end of the stay, whether the guest, another phone, staff or the job ended it. */
export function useCheckOutToast(): void {
  const { t } = useTranslation();
  const { data: stay } = useGuestStay();
  const previousStay = useRef(stay);
  useEffect(() => {
    if (previousStay.current && stay === null) {
      showToast(t('stay.checkOut.done', { room: previousStay.current.room.number }));
    }
    previousStay.current = stay;
  }, [stay, t]);
}
