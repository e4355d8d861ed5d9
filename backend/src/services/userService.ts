import type { Locale, ProfileUpdate, User } from '@stayfob/contracts';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/Database';
import { getOnlyRow, updateRow } from '../database/statements';
import { signInCodes } from '../models/SignInCode';
import { isCheckedIn, stays } from '../models/Stay';
import { users } from '../models/User';
import { ApiError } from '../utils/ApiError';
import type { DatabaseContext } from './context';
import {
  createSessionEndedError,
  endUserSessions,
  lockAccount,
  type Caller,
} from './sessionService';

const { last_unlock_at, ...userColumns } = getTableColumns(users);

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<User | undefined> {
  const [user] = await executor.select(userColumns).from(users).where(eq(users.email, email));
  return user && { ...user, email };
}

/** Returns the locked user with `email`, who is created as a guest if there is none. */
export async function upsertUser(
  context: DatabaseContext,
  transaction: Transaction,
  email: string,
  locale: Locale,
): Promise<User> {
  const rows = await transaction
    .insert(users)
    .values({ email, locale, created_at: context.clock.now().toISOString() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning(userColumns);
  return { ...getOnlyRow(rows), email };
}

export async function getProfile(executor: Executor, caller: Caller): Promise<User> {
  const user = getOnlyRow(
    await executor.select(userColumns).from(users).where(eq(users.id, caller.user_id)),
  );
  if (user.email === null) throw createSessionEndedError();
  return { ...user, email: user.email };
}

export async function updateProfile(
  { database }: DatabaseContext,
  caller: Caller,
  update: ProfileUpdate,
): Promise<User> {
  await database.runTransaction(async (transaction) => {
    await lockAccount(transaction, caller);
    await updateRow(transaction, users, caller.user_id, update);
  });
  return getProfile(database.pool, caller);
}

export async function isUserCheckedIn(executor: Executor, userId: string): Promise<boolean> {
  return (await executor.$count(stays, and(eq(stays.guest_user_id, userId), isCheckedIn))) > 0;
}

/** Anonymizes the user. Stays and access events are the hotel's records, and remain. */
export function deleteAccount(context: DatabaseContext, caller: Caller): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, caller);
    const { id, email } = await getProfile(transaction, caller);
    if (await isUserCheckedIn(transaction, id)) {
      throw new ApiError('in_use', `user_id=${id} has a checked_in stay`);
    }
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await endUserSessions(context, transaction, id);
    await transaction.update(users).set({ email: null, display_name: '' }).where(eq(users.id, id));
  });
}
