import {
  commandSchemaByDeviceType,
  MINUTE_MS,
  SECOND_MS,
  type CommandAction,
  type CommandParams,
  type DeviceSummary,
} from '@stayfob/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ApiError, type ApiErrorReason } from '../api/ApiError';
import { useConnection } from '../context/ConnectionContext';
import { queryKeys } from '../queries/queryKeys';
import { runCommand, type CommandOutcome } from '../realtime/runCommand';
import { useLiveDevice } from './useLiveDevice';

const SUCCESS_DISPLAY_MS = 4 * SECOND_MS;
const FAILURE_DISPLAY_MS = 2 * MINUTE_MS;
/** An older outcome arrives only after the app was suspended, when the door has long relocked. */
const MAX_OUTCOME_AGE_MS = 30 * SECOND_MS;

/** `deviceId`, `action` and `params` are those of the newest command, and are absent while idle. */
export type CommandState = { deviceId?: string; action?: CommandAction; params?: CommandParams } & (
  | { status: 'idle' }
  | { status: 'pending' }
  | { status: 'rate_limited'; secondsLeft: number }
  | CommandOutcome
);

const IDLE_STATE: CommandState = { status: 'idle' };

function createRefusal(reason: ApiErrorReason, message: string): CommandOutcome {
  return { status: 'refused', error: new ApiError({ reason, message }) };
}

function convertToState(outcome: CommandOutcome): CommandState {
  const secondsLeft = outcome.status === 'refused' && outcome.error.retryAfterSeconds;
  return secondsLeft ? { status: 'rate_limited', secondsLeft } : outcome;
}

/** Returns the state that follows `state` without user input, and its delay. */
function getTimedTransition(state: CommandState): [CommandState, number] | null {
  if (state.status === 'idle' || state.status === 'pending') return null;
  if (state.status !== 'rate_limited') {
    return [IDLE_STATE, state.status === 'acked' ? SUCCESS_DISPLAY_MS : FAILURE_DISPLAY_MS];
  }
  const secondsLeft = state.secondsLeft - 1;
  return [secondsLeft > 0 ? { ...state, secondsLeft } : IDLE_STATE, SECOND_MS];
}

/**
 * Sends commands to a device and tracks the newest one. It does not use a react-query mutation:
 * a command is never queued, persisted or replayed.
 */
export function useCommand<Device extends DeviceSummary>(fetchedDevice: Device) {
  const queryClient = useQueryClient();
  const { socket, isConnected } = useConnection();
  const device = useLiveDevice(fetchedDevice);
  const [state, setState] = useState<CommandState>(IDLE_STATE);
  const newestCommandId = useRef<string>(null);

  useEffect(() => {
    const transition = getTimedTransition(state);
    if (!transition) return;
    const [nextState, delayMs] = transition;
    const timer = setTimeout(() => setState(nextState), delayMs);
    return () => clearTimeout(timer);
  }, [state]);

  async function submitCommand(id: string, action: CommandAction, params: CommandParams) {
    const { error } = commandSchemaByDeviceType[device.type].safeParse({ action, params });
    if (error) return createRefusal('invalid_request', error.message);
    if (!socket?.connected) return { status: 'undelivered' } as const;
    const outcome = await runCommand(socket, device.id, { id, action, params });
    // The refusal of an enabled control means that the cached stay may be outdated.
    if (outcome.status === 'refused' && outcome.error.reason !== 'rate_limited') {
      void queryClient.invalidateQueries({ queryKey: queryKeys.guestStay });
    }
    return outcome;
  }

  /** Resolves to this command's outcome, also if a newer command has replaced it in `state`. */
  async function sendCommand(
    action: CommandAction,
    params: CommandParams = {},
  ): Promise<CommandOutcome> {
    const id = createUuid({ random: getRandomBytes(16) });
    // The wall clock, because the monotonic clock pauses while the phone sleeps.
    const sentAt = Date.now();
    newestCommandId.current = id;
    const request = { deviceId: device.id, action, params };
    setState({ status: 'pending', ...request });
    const outcome = await submitCommand(id, action, params);
    if (newestCommandId.current === id) {
      const isOutdated = Date.now() - sentAt > MAX_OUTCOME_AGE_MS;
      setState(isOutdated ? IDLE_STATE : { ...convertToState(outcome), ...request });
    }
    return outcome;
  }

  const clearRefusal = useCallback(
    () => setState((current) => (current.status === 'refused' ? IDLE_STATE : current)),
    [],
  );

  return {
    /** `fetchedDevice` with its live `online` and `state`. */
    device,
    /** False while the socket is disconnected or the device is offline. */
    isAvailable: isConnected && device.online,
    state: state.deviceId === device.id ? state : IDLE_STATE,
    sendCommand,
    clearRefusal,
  };
}
