import { createHash, randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { getOnlyRow } from '../database/statements';
import { gatewayKeys } from '../models/GatewayKey';
import { ApiError, requireRecord } from '../utils/ApiError';
import type { DatabaseContext } from './context';
import { createRevocationEvent } from './events';
import { getHotel } from './hotelService';

const { key_hash, ...publicColumns } = getTableColumns(gatewayKeys);

const hashKey = (key: string) => createHash('sha256').update(key).digest('hex');

export async function createGatewayKey(
  { database, clock }: DatabaseContext,
  hotelId: string,
  name: string,
) {
  await getHotel(database.pool, hotelId);
  const key = `sfg_${randomBytes(32).toString('base64url')}`;
  const rows = await database.pool
    .insert(gatewayKeys)
    .values({
      hotel_id: hotelId,
      name,
      key_hash: hashKey(key),
      created_at: clock.now().toISOString(),
    })
    .returning();
  return { id: getOnlyRow(rows).id, key };
}

export async function listGatewayKeys({ database }: DatabaseContext, hotelId: string) {
  await getHotel(database.pool, hotelId);
  return database.pool
    .select(publicColumns)
    .from(gatewayKeys)
    .where(eq(gatewayKeys.hotel_id, hotelId))
    .orderBy(gatewayKeys.id);
}

export function revokeGatewayKey({ database, clock, events }: DatabaseContext, id: string) {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction
      .update(gatewayKeys)
      .set({ revoked_at: sql`coalesce(revoked_at, ${clock.now().toISOString()})` })
      .where(eq(gatewayKeys.id, id))
      .returning(publicColumns);
    await events.publishOnCommit(transaction, rows.map(createRevocationEvent));
    return requireRecord(rows, 'gateway_key_id', id);
  });
}

export async function authenticateGateway({ database }: DatabaseContext, key: unknown) {
  const [gatewayKey] =
    typeof key === 'string'
      ? await database.backgroundPool
          .select(publicColumns)
          .from(gatewayKeys)
          .where(and(eq(key_hash, hashKey(key)), isNull(gatewayKeys.revoked_at)))
      : [];
  if (!gatewayKey)
    throw new ApiError('unauthenticated', 'the gateway key is missing, unknown or revoked');
  return gatewayKey;
}
