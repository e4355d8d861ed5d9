import { SECOND_MS, SIGN_IN_RESEND_INTERVAL_MS } from '@stayfob/contracts';
import { ApiError } from '../../api/ApiError';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';

const RESEND_INTERVAL_SECONDS = SIGN_IN_RESEND_INTERVAL_MS / SECOND_MS;

/** Returns a function that requests a code and resolves to the seconds until the next request. */
export function useCodeRequest() {
  const { requestCode } = useAuth();
  const { locale } = useTranslation();
  return async (email: string): Promise<number> => {
    try {
      await requestCode({ email, locale });
      return RESEND_INTERVAL_SECONDS;
    } catch (error) {
      // A refusal within the resend interval means that the address has just received a valid code.
      const seconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
      if (seconds === undefined || seconds > RESEND_INTERVAL_SECONDS) throw error;
      return seconds;
    }
  };
}
