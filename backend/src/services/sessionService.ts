import {
  DAY_MS,
  idSchema,
  SECOND_MS,
  SESSION_LIFETIME_DAYS,
  type Role,
  type User,
} from '@stayfob/contracts';
import { and, eq, gt, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { Transaction } from '../database/Database';
import { memoizeByExecutor, getOnlyRow } from '../database/statements';
import { sessions } from '../models/Session';
import { users } from '../models/User';
import { ApiError } from '../utils/ApiError';
import { addMilliseconds } from '../utils/clock';
import type { DatabaseContext, ServiceContext } from './context';
import { createRevocationEvent } from './events';

/** The authenticated user. Role and hotel come from the database, never from the token. */
export interface Caller {
  session_id: string;
  user_id: string;
  role: Role;
  /** Null for guests. */
  hotel_id: string | null;
}

export const callerColumns = {
  session_id: sessions.id,
  user_id: users.id,
  role: users.role,
  hotel_id: users.hotel_id,
};

export function isActiveSession(id: SQLWrapper, now: SQLWrapper): SQL | undefined {
  return and(eq(sessions.id, id), gt(sessions.expires_at, now));
}

const getCallerQuery = memoizeByExecutor((executor) =>
  executor
    .select({ ...callerColumns, expires_at: sessions.expires_at })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(isActiveSession(sql.placeholder('session_id'), sql.placeholder('now')))
    .prepare('select_caller'),
);

const tokenPayloadSchema = z.object({ session_id: idSchema });

export function createSessionEndedError(): ApiError {
  return new ApiError('unauthenticated', 'the session has ended');
}

/** Returns the session id of a correctly signed token. The session's row decides its expiry. */
export function verifyToken(context: ServiceContext, token: unknown): string {
  try {
    const payload = jwt.verify(typeof token === 'string' ? token : '', context.secretKey, {
      algorithms: ['HS256'],
      ignoreExpiration: true,
    });
    return tokenPayloadSchema.parse(payload).session_id;
  } catch {
    throw new ApiError('unauthenticated', 'the token is missing or invalid');
  }
}

export async function loadCaller(
  context: ServiceContext,
  sessionId: string,
  pool = context.database.pool,
) {
  const now = context.clock.now().toISOString();
  const [caller] = await getCallerQuery(pool).execute({ session_id: sessionId, now });
  if (!caller) throw createSessionEndedError();
  return caller;
}

/** Inserts a session for `user`, and returns its token. */
export async function createSession(
  context: ServiceContext,
  transaction: Transaction,
  user: User,
): Promise<string> {
  const now = context.clock.now();
  const lifetimeMs = SESSION_LIFETIME_DAYS[user.role] * DAY_MS;
  const session = getOnlyRow(
    await transaction
      .insert(sessions)
      .values({ user_id: user.id, expires_at: addMilliseconds(now, lifetimeMs).toISOString() })
      .returning(),
  );
  const claims = {
    session_id: session.id,
    role: user.role,
    hotel_id: user.hotel_id,
    iat: Math.floor(now.getTime() / SECOND_MS),
  };
  return jwt.sign(claims, context.secretKey, {
    subject: user.id,
    expiresIn: lifetimeMs / SECOND_MS,
  });
}

async function deleteSessions(
  context: DatabaseContext,
  transaction: Transaction,
  ...conditions: SQL[]
): Promise<void> {
  const rows = await transaction
    .delete(sessions)
    .where(and(...conditions))
    .returning();
  await context.events.publishOnCommit(transaction, rows.map(createRevocationEvent));
}

/** Ends every session of the user except `retainedSessionId`, and closes their sockets. */
export function endUserSessions(
  context: DatabaseContext,
  transaction: Transaction,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  const exclusions = retainedSessionId ? [ne(sessions.id, retainedSessionId)] : [];
  return deleteSessions(context, transaction, eq(sessions.user_id, userId), ...exclusions);
}

export function endCurrentSession(context: DatabaseContext, caller: Caller): Promise<void> {
  return context.database.runTransaction((transaction) =>
    deleteSessions(context, transaction, eq(sessions.id, caller.session_id)),
  );
}

/** Locks the caller's user row, so that concurrent changes of one account run one after the other. */
export async function lockAccount(transaction: Transaction, caller: Caller): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, caller.user_id))
    .for('no key update');
  // The previous holder of the lock may have ended this session.
  const sessionCount = await transaction.$count(sessions, eq(sessions.id, caller.session_id));
  if (sessionCount === 0) throw createSessionEndedError();
}

export function endOtherSessions(context: DatabaseContext, caller: Caller): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, caller);
    await endUserSessions(context, transaction, caller.user_id, caller.session_id);
  });
}
