import type { Executor } from '../database/Database';
import { defineStatement } from '../database/statements';
import type { EventPublisher, ServerEvent } from '../services/events';

export const NOTIFICATION_CHANNEL = 'stayfob_events';

/** A NOTIFY payload of 8,000 bytes aborts its transaction. No single event is near this size. */
const MAX_PAYLOAD_BYTES = 7900;

const notify = defineStatement<{ payloads: string }, never>(
  'notify',
  `select pg_notify('${NOTIFICATION_CHANNEL}', payload) from string_to_table($payloads, E'\\n') as payload`,
);

/**
 * Sends `events` in order. A payload is `origin` followed by tab-separated JSON events; JSON text
 * contains no raw tab or newline. The instance named by `origin` has already delivered them.
 */
export async function sendNotifications(
  executor: Executor,
  origin: string,
  events: ServerEvent[],
): Promise<void> {
  if (events.length === 0) return;
  let payloads = origin;
  let payloadBytes = 0;
  for (const event of events) {
    const field = `\t${JSON.stringify(event)}`;
    const fieldBytes = Buffer.byteLength(field);
    if (payloadBytes + fieldBytes > MAX_PAYLOAD_BYTES) {
      payloads += `\n${origin}`;
      payloadBytes = 0;
    }
    payloads += field;
    payloadBytes += fieldBytes;
  }
  await notify(executor, { payloads });
}

/** Returns no events if the payload's origin is `instanceId`. */
export function parseNotification(payload: string, instanceId: string): ServerEvent[] {
  if (payload.startsWith(instanceId)) return [];
  const [, ...fields] = payload.split('\t');
  return fields.map((field) => JSON.parse(field) as ServerEvent);
}

export const publishOnCommit: EventPublisher['publishOnCommit'] = (transaction, events) =>
  sendNotifications(transaction, '', events);
