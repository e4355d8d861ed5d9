import { MINUTE_MS, SECOND_MS, type Locale } from '@stayfob/contracts';
import { eq, lte } from 'drizzle-orm';
import { getOnlyRow, updateRow } from '../database/statements';
import { MailError } from '../mail/Mailer';
import { renderBookingMessage, renderCheckOutMessage } from '../mail/templates';
import { hotels } from '../models/Hotel';
import { queuedEmails } from '../models/QueuedEmail';
import { stays } from '../models/Stay';
import { users } from '../models/User';
import { addMilliseconds } from '../utils/clock';
import type { ServiceContext } from './context';
import type { WriteScope } from './hotelScope';

type QueuedEmail = typeof queuedEmails.$inferSelect;

/** After a sender's crash, another instance takes over its message when the lease ends. */
const SEND_LEASE_MS = MINUTE_MS;
const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * MINUTE_MS;

const RENDERER_BY_TEMPLATE = {
  booking: renderBookingMessage,
  automatic_checkout: renderCheckOutMessage,
};

export async function queueEmail(
  { executor, now }: WriteScope,
  stayId: string,
  template: QueuedEmail['template'],
  defaultLocale: Locale,
): Promise<void> {
  await executor.insert(queuedEmails).values({
    stay_id: stayId,
    template,
    default_locale: defaultLocale,
    next_attempt_at: now.toISOString(),
    created_at: now.toISOString(),
  });
}

export async function discardQueuedEmails({ executor }: WriteScope, stayId: string): Promise<void> {
  await executor.delete(queuedEmails).where(eq(queuedEmails.stay_id, stayId));
}

async function leaseNextEmail({
  database,
  clock,
}: ServiceContext): Promise<QueuedEmail | undefined> {
  const now = clock.now();
  const nextId = database.backgroundPool
    .select({ id: queuedEmails.id })
    .from(queuedEmails)
    .where(lte(queuedEmails.next_attempt_at, now.toISOString()))
    .orderBy(queuedEmails.next_attempt_at, queuedEmails.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [email] = await database.backgroundPool
    .update(queuedEmails)
    .set({ next_attempt_at: addMilliseconds(now, SEND_LEASE_MS).toISOString() })
    .where(eq(queuedEmails.id, nextId))
    .returning();
  return email;
}

async function sendEmail({ database, mailer }: ServiceContext, email: QueuedEmail): Promise<void> {
  const rows = await database.backgroundPool
    .select({ stay: stays, hotel: hotels, locale: users.locale })
    .from(stays)
    .innerJoin(hotels, eq(hotels.id, stays.hotel_id))
    .leftJoin(users, eq(users.email, stays.guest_email))
    .where(eq(stays.id, email.stay_id));
  const { stay, hotel, locale } = getOnlyRow(rows);
  await mailer.sendMail(
    await RENDERER_BY_TEMPLATE[email.template](stay, hotel, locale ?? email.default_locale),
  );
}

function rescheduleEmail(
  { database, clock }: ServiceContext,
  email: QueuedEmail,
  isRejected: boolean,
): Promise<void> {
  const backoffMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** email.rejection_count,
    MAX_RETRY_DELAY_MS,
  );
  return updateRow(database.backgroundPool, queuedEmails, email.id, {
    rejection_count: email.rejection_count + Number(isRejected),
    next_attempt_at: addMilliseconds(clock.now(), isRejected ? backoffMs : 0).toISOString(),
  });
}

/** A rejected message is retried with exponential backoff. An outage ends the run with its error. */
export async function sendQueuedEmails(
  context: ServiceContext,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const email = await leaseNextEmail(context);
    if (!email) return;
    try {
      await sendEmail(context, email);
      await context.database.backgroundPool
        .delete(queuedEmails)
        .where(eq(queuedEmails.id, email.id));
    } catch (error) {
      const isRejected = error instanceof MailError && error.isRejection;
      await rescheduleEmail(context, email, isRejected);
      if (!isRejected) throw error;
      context.logger.warn({ stay_id: email.stay_id }, error.message);
    }
  }
}
