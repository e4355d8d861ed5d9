import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

export const STEP_DEBOUNCE_MS = 700;

interface ValueRequest {
  value: number;
  delayMs: number;
}

interface RequestedValueOptions {
  reportedValue: number | undefined;
  /** Discards a request that has not been sent, so that it is not sent after a reconnection. */
  disabled: boolean;
  sendValue: (value: number) => Promise<unknown>;
}

/**
 * The value of a slider or stepper: the user's input until its command has settled, and
 * `reportedValue` otherwise.
 */
export function useRequestedValue({ reportedValue, disabled, sendValue }: RequestedValueOptions) {
  const [request, setRequest] = useState<ValueRequest | null>(null);
  if (disabled && request) setRequest(null);

  const sendRequest = useEffectEvent(async (dueRequest: ValueRequest) => {
    await sendValue(dueRequest.value);
    setRequest((current) => (current === dueRequest ? null : current));
  });

  useEffect(() => {
    if (!request) return;
    const flushRequest = () => {
      cancelRequest();
      void sendRequest(request);
    };
    const timer = setTimeout(flushRequest, request.delayMs);
    // Timers pause in the background, which would defer the command until the app returns.
    const unsubscribe = focusManager.subscribe(flushRequest);
    function cancelRequest() {
      clearTimeout(timer);
      unsubscribe();
    }
    return cancelRequest;
  }, [request]);

  return {
    value: request?.value ?? reportedValue,
    isPending: request !== null,
    submitValue: (value: number) => setRequest({ value, delayMs: 0 }),
    /** Sends only the last of the values that are less than STEP_DEBOUNCE_MS apart. */
    debounceValue: (value: number) => setRequest({ value, delayMs: STEP_DEBOUNCE_MS }),
    discardValue: () => setRequest(null),
  };
}

export type RequestedValue = ReturnType<typeof useRequestedValue>;
