import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showToast } from '../components/ui/Toast';
import { useTranslation } from '../context/LanguageContext';
import { translateError } from '../utils/translateError';

/**
 * Runs an action whose error the caller displays inline. A mutation inside the action sets
 * `meta.isErrorHandled`, or its error also appears as a toast.
 */
export function useSubmission() {
  const translator = useTranslation();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (action: () => unknown) => Promise.resolve(action()),
    meta: { isErrorHandled: true },
    onError: (actionError) => {
      if (!isMounted.current) showToast(translateError(actionError, translator), 'error');
    },
  });

  return {
    submit: (action: () => unknown, onSuccess?: () => void) => {
      if (!isPending) mutate(action, { onSuccess: () => onSuccess?.() });
    },
    isPending,
    errorMessage: error ? translateError(error, translator) : undefined,
    clearError: () => {
      if (error) reset();
    },
  };
}
