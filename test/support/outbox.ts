import { queuedEmails } from '../../backend/src/models/QueuedEmail';
import { sendQueuedEmails } from '../../backend/src/services/outboxService';
import type { TestSystem } from './testSystem';
import { waitUntil } from './waitUntil';

/** Empties the outbox, then removes and returns every message that the mailer has recorded. */
export async function takeSentEmails({ context, mailer }: TestSystem) {
  await sendQueuedEmails(context);
  // The scheduler's own run may still hold a message.
  await waitUntil(async () => (await context.database.pool.$count(queuedEmails)) === 0);
  return mailer.messages.splice(0);
}
