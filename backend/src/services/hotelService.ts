import type { Hotel, HotelCreate, HotelUpdate } from '@stayfob/contracts';
import { eq } from 'drizzle-orm';
import type { Executor } from '../database/Database';
import { getOnlyRow, updateRow } from '../database/statements';
import { hotels } from '../models/Hotel';
import { requireRecord } from '../utils/ApiError';
import type { DatabaseContext } from './context';
import { notifyStaffAndGuests, type WriteScope } from './hotelScope';

export async function createHotel(
  { database }: DatabaseContext,
  values: HotelCreate,
): Promise<Hotel> {
  return getOnlyRow(await database.pool.insert(hotels).values(values).returning());
}

export function listHotels({ database }: DatabaseContext): Promise<Hotel[]> {
  return database.pool.select().from(hotels).orderBy(hotels.id);
}

export async function getHotel(executor: Executor, hotelId: string): Promise<Hotel> {
  return requireRecord(
    await executor.select().from(hotels).where(eq(hotels.id, hotelId)),
    'hotel_id',
    hotelId,
  );
}

export async function updateHotel(scope: WriteScope, update: HotelUpdate): Promise<Hotel> {
  await updateRow(scope.executor, hotels, scope.hotelId, update);
  await notifyStaffAndGuests(scope);
  return getHotel(scope.executor, scope.hotelId);
}
