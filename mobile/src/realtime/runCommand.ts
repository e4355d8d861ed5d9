import {
  COMMAND_TIMEOUT_MS,
  SECOND_MS,
  YEAR_RANGE,
  type Command,
  type CommandAction,
  type CommandParams,
  type CommandUpdateEvent,
  type Instant,
} from '@stayfob/contracts';
import { ApiError, hasReason } from '../api/ApiError';
import { commandsApi } from '../api/commandsApi';
import { serverClock } from '../utils/serverClock';
import type { AppSocket } from './appSocket';

/** The server refuses a request that arrives later than this after the user's action. */
const DELIVERY_WINDOW_MS = 4 * SECOND_MS;
/** Allowance for the server's commit and for the delay of its timeout job. */
const SERVER_MARGIN_MS = 1.5 * SECOND_MS;
const POLL_INTERVAL_MS = 2 * SECOND_MS;
const POLL_TIMEOUT_MS = 3 * SECOND_MS;

interface CommandSubmission {
  id: string;
  action: CommandAction;
  params: CommandParams;
}

export type CommandOutcome =
  | { status: 'acked' }
  /** `gatewayError` is the gateway's free text. */
  | { status: 'failed'; gatewayError: string | null }
  | { status: 'timeout' }
  | { status: 'refused'; error: ApiError }
  /** The request did not reach the server in time, so the device never receives it. */
  | { status: 'undelivered' }
  /** The device may have executed the command. It can no longer do so. */
  | { status: 'unknown' };

function getOutcome({ status, error }: Pick<Command, 'status' | 'error'>): CommandOutcome | null {
  if (status === 'pending') return null;
  return status === 'failed' ? { status, gatewayError: error } : { status };
}

function formatDeadline(monotonicDeadline: number): Instant {
  // An unsynchronized estimate may be ahead, which would extend the delivery window. A deadline in
  // the past makes the server refuse the request and supply its time.
  const time = serverClock.isSynchronized
    ? serverClock.getTime(monotonicDeadline)
    : Date.UTC(YEAR_RANGE.min, 0);
  return new Date(time).toISOString();
}

async function postCommand(
  deviceId: string,
  submission: CommandSubmission,
  deliveryDeadline: number,
): Promise<Command> {
  const sendRequest = () =>
    commandsApi.createCommand(
      deviceId,
      { ...submission, deadline: formatDeadline(deliveryDeadline) },
      { timeout: Math.ceil(deliveryDeadline + SERVER_MARGIN_MS - performance.now()) },
    );
  try {
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof ApiError) || error.detail?.code !== 'server_time') throw error;
    serverClock.synchronize(error.detail.server_time);
    // A refusal inside the window proves that the estimate was wrong and nothing was dispatched.
    if (performance.now() >= deliveryDeadline) throw error;
    return sendRequest();
  }
}

/**
 * Sends one command and resolves to its outcome; never rejects. The outcome normally arrives as a
 * `command:update` event. Polling covers a socket that has stalled or dropped, and a lost response.
 */
export function runCommand(
  socket: AppSocket,
  deviceId: string,
  submission: CommandSubmission,
): Promise<CommandOutcome> {
  const deliveryDeadline = performance.now() + DELIVERY_WINDOW_MS;
  let latestAcceptTime = deliveryDeadline;

  return new Promise((resolve) => {
    let isSettled = false;
    let pollTimer = setTimeout(() => void pollCommand(), POLL_INTERVAL_MS);

    function settleOutcome(outcome: CommandOutcome | null) {
      if (!outcome) return;
      isSettled = true;
      clearTimeout(pollTimer);
      socket.off('command:update', handleUpdate);
      resolve(outcome);
    }

    function handleUpdate(update: CommandUpdateEvent) {
      if (update.command_id === submission.id) settleOutcome(getOutcome(update));
    }

    async function pollCommand() {
      const requestTime = performance.now();
      const isExpiredAt = (time: number) =>
        time >= latestAcceptTime + COMMAND_TIMEOUT_MS + SERVER_MARGIN_MS;
      try {
        const command = await commandsApi.getCommand(submission.id, { timeout: POLL_TIMEOUT_MS });
        settleOutcome(
          getOutcome(command) ?? (isExpiredAt(requestTime) ? { status: 'unknown' } : null),
        );
      } catch (error) {
        // Until the delivery deadline, a 404 can mean that the POST is still in transit.
        if (hasReason(error, 'not_found') && requestTime >= deliveryDeadline + SERVER_MARGIN_MS) {
          settleOutcome({ status: 'undelivered' });
        } else if (isExpiredAt(performance.now())) {
          settleOutcome({ status: 'unknown' });
        }
      }
      if (!isSettled) pollTimer = setTimeout(() => void pollCommand(), POLL_INTERVAL_MS);
    }

    // Subscribed before the POST, because the update can arrive before its response.
    socket.on('command:update', handleUpdate);
    postCommand(deviceId, submission, deliveryDeadline).then(
      (command) => {
        latestAcceptTime = Math.min(latestAcceptTime, performance.now());
        settleOutcome(getOutcome(command));
      },
      (error: unknown) => {
        // After a network failure or a 5xx the command may exist, so polling decides.
        if (!(error instanceof ApiError) || !error.isRefusal) return;
        settleOutcome(
          error.reason === 'deadline_exceeded'
            ? { status: 'undelivered' }
            : { status: 'refused', error },
        );
      },
    );
  });
}
