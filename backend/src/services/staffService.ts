import { DEFAULT_LOCALE, type User } from '@stayfob/contracts';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/Database';
import { users } from '../models/User';
import { ApiError } from '../utils/ApiError';
import type { DatabaseContext } from './context';
import { getHotel } from './hotelService';
import { endUserSessions } from './sessionService';
import { findUserByEmail, isUserCheckedIn, upsertUser } from './userService';

/** Ends the user's sessions, whose lifetime and socket channels belong to the previous role. */
async function changeRole(
  context: DatabaseContext,
  transaction: Transaction,
  user: User,
  change: Pick<User, 'role' | 'hotel_id'>,
): Promise<User> {
  await transaction.update(users).set(change).where(eq(users.id, user.id));
  await endUserSessions(context, transaction, user.id);
  return { ...user, ...change };
}

export function addStaff(context: DatabaseContext, hotelId: string, email: string): Promise<User> {
  return context.database.runTransaction(async (transaction) => {
    await getHotel(transaction, hotelId);
    const user = await upsertUser(context, transaction, email, DEFAULT_LOCALE);
    if (user.hotel_id === hotelId) return user;
    if (user.hotel_id) {
      throw new ApiError(
        'in_use',
        `user_id=${user.id} is staff of hotel_id=${user.hotel_id}; run remove-staff first`,
      );
    }
    if (await isUserCheckedIn(transaction, user.id)) {
      throw new ApiError('in_use', `user_id=${user.id} has a checked_in stay; check it out first`);
    }
    return changeRole(context, transaction, user, { role: 'staff', hotel_id: hotelId });
  });
}

export function removeStaff(context: DatabaseContext, email: string): Promise<User> {
  return context.database.runTransaction(async (transaction) => {
    const user = await findUserByEmail(transaction, email);
    if (user?.role !== 'staff') throw new ApiError('not_found', 'no staff user has this email');
    return changeRole(context, transaction, user, { role: 'guest', hotel_id: null });
  });
}
