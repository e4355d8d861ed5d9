import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  DEFAULT_LOCALE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  type SessionRequest,
  type SessionResponse,
  type SignInCodeRequest,
} from '@stayfob/contracts';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { getOnlyRow } from '../database/statements';
import { renderSignInMessage } from '../mail/templates';
import { attempts } from '../models/Attempt';
import { signInCodes } from '../models/SignInCode';
import { ApiError } from '../utils/ApiError';
import { addMilliseconds } from '../utils/clock';
import { describeError } from '../utils/logger';
import { enforceAttemptLimit, insertAttempt, runLimitedAttempt } from './attemptService';
import type { DatabaseContext, ServiceContext } from './context';
import { createSession } from './sessionService';
import { findUserByEmail, upsertUser } from './userService';

function hashCode(context: ServiceContext, email: string, code: string): string {
  return createHmac('sha256', context.secretKey).update(`sign-in ${email} ${code}`).digest('hex');
}

function storeCode(context: ServiceContext, { email, locale }: SignInCodeRequest, code: string) {
  return context.database.runTransaction(async (transaction) => {
    const key = { scope: 'code_request', email } as const;
    await enforceAttemptLimit(context, transaction, key);
    const rows = await transaction
      .insert(signInCodes)
      .values({
        email,
        code_hash: hashCode(context, email, code),
        locale: locale ?? (await findUserByEmail(transaction, email))?.locale ?? DEFAULT_LOCALE,
        expires_at: addMilliseconds(context.clock.now(), SIGN_IN_CODE_LIFETIME_MS).toISOString(),
      })
      .returning();
    return {
      storedCode: getOnlyRow(rows),
      attempt: await insertAttempt(context, transaction, key),
    };
  });
}

export async function sendSignInCode(
  context: ServiceContext,
  request: SignInCodeRequest,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const { storedCode, attempt } = await storeCode(context, request, code);
  try {
    await context.mailer.sendMail(renderSignInMessage(request.email, code, storedCode.locale));
  } catch (error) {
    context.logger.warn(describeError(error));
    // An unsent code does not replace the previous one, and does not count against the limit.
    await context.database.pool.delete(signInCodes).where(eq(signInCodes.id, storedCode.id));
    await context.database.pool.delete(attempts).where(eq(attempts.id, attempt.id));
    throw new ApiError('unavailable', 'the SMTP server did not accept the message');
  }
}

export async function verifySignInCode(
  context: ServiceContext,
  { email, code }: SessionRequest,
): Promise<SessionResponse> {
  const session = await runLimitedAttempt(
    context,
    { scope: 'wrong_code', email },
    async (transaction) => {
      const hasAddress = eq(signInCodes.email, email);
      const [newestCode] = await transaction
        .select()
        .from(signInCodes)
        .where(hasAddress)
        .orderBy(desc(signInCodes.id))
        .limit(1);
      const isValid =
        newestCode &&
        Date.parse(newestCode.expires_at) > context.clock.now().getTime() &&
        timingSafeEqual(
          Buffer.from(newestCode.code_hash),
          Buffer.from(hashCode(context, email, code)),
        );
      if (!isValid) return undefined;
      await transaction.delete(signInCodes).where(hasAddress);
      const user = await upsertUser(context, transaction, email, newestCode.locale);
      return { token: await createSession(context, transaction, user), user };
    },
  );
  if (!session)
    throw new ApiError('invalid_code', 'code is wrong, expired, replaced or already used');
  return session;
}

export async function resetSignInLimits(context: DatabaseContext, email: string) {
  const rows = await context.database.pool
    .delete(attempts)
    .where(and(eq(attempts.email, email), inArray(attempts.scope, ['code_request', 'wrong_code'])))
    .returning({ id: attempts.id });
  return { email, deleted_attempt_count: rows.length };
}
