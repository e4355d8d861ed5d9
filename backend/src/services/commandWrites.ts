import type {
  Command,
  CommandRequest,
  DenialReason,
  DeviceType,
  TargetType,
} from '@stayfob/contracts';
import { v7 as createTimeOrderedId } from 'uuid';
import { defineBatch } from '../database/batching';
import type { Executor } from '../database/Database';
import { defineStatement } from '../database/statements';
import { accessEvents } from '../models/AccessEvent';
import type { CommandDevice, CommandSnapshot } from './commandSnapshot';

/** A validated request, with the state that its checks have read. */
export interface CommandAttempt {
  snapshot: CommandSnapshot;
  device: CommandDevice;
  request: CommandRequest;
  now: Date;
}

const TARGET_TYPE_BY_DEVICE_TYPE: Record<DeviceType, TargetType> = {
  door_lock: 'room_door',
  light: 'room_device',
  dimmer: 'room_device',
  aircon: 'room_device',
  curtain: 'room_device',
  area_door: 'area',
  lift: 'lift_floor',
};

function createEventValues({ snapshot, device, request, now }: CommandAttempt) {
  return {
    id: createTimeOrderedId(),
    hotel_id: device.hotel_id,
    user_id: snapshot.caller.user_id,
    user_role: snapshot.caller.role,
    stay_id: snapshot.stay?.id ?? null,
    device_id: device.id,
    target_type: TARGET_TYPE_BY_DEVICE_TYPE[device.type],
    target_id: device.target_id,
    target_name: device.target_name,
    floor: request.params.floor ?? null,
    at: now.toISOString(),
  };
}

/** Returns the id of the inserted AccessEvent. */
export async function insertDenial(
  executor: Executor,
  attempt: CommandAttempt,
  reason: DenialReason,
): Promise<string> {
  const values = createEventValues(attempt);
  await executor.insert(accessEvents).values({ ...values, result: 'denied', reason });
  return values.id;
}

function createInsertItem(attempt: CommandAttempt, { id, action, params, expires_at }: Command) {
  const { caller, stay, last_unlock_at } = attempt.snapshot;
  return {
    command_id: id,
    action,
    params,
    expires_at,
    session_id: caller.session_id,
    stay_version: stay?.version,
    last_unlock_at,
    ...createEventValues(attempt),
  };
}

// FOR SHARE blocks a concurrent sign-out or stay change until this insert commits. SKIP LOCKED omits
// an item whose session or stay is being changed, so that the other items never wait for it.
// DISTINCT ON keeps one unlock per user and one item per command id; the omitted ones are repeated.
const executeInsert = defineStatement<{ items: string }, { id: string }>(
  'insert_commands',
  `with item as (
    select distinct on (limit_key) *, case action when 'unlock' then user_id else id end as limit_key
    from json_to_recordset($items) as item (
      id uuid, command_id uuid, hotel_id uuid, device_id uuid, user_id uuid, user_role user_role,
      session_id uuid, stay_id uuid, stay_version int, last_unlock_at timestamptz, action text,
      params jsonb, target_type target_type, target_id uuid, target_name text, floor int,
      at timestamptz, expires_at timestamptz)
    order by limit_key, id
  ), authorized as (
    select distinct on (command_id) * from item
    where exists (select from sessions where id = item.session_id for share skip locked)
      and (stay_id is null or exists (
        select from stays where id = item.stay_id and version = stay_version for share skip locked))
      and (action <> 'unlock' or exists (
        select from users where id = user_id and last_unlock_at is not distinct from item.last_unlock_at
        for no key update skip locked))
  ), command as (
    insert into commands (id, hotel_id, device_id, user_id, stay_id, action, params, created_at, expires_at)
    select command_id, hotel_id, device_id, user_id, stay_id, action, params, at, expires_at
    from authorized on conflict do nothing returning id as command_id
  ), inserted as (
    select * from authorized join command using (command_id)
  ), unlock_limit as (
    update users set last_unlock_at = at from inserted where users.id = user_id and action = 'unlock'
  ), access_event as (
    insert into access_events (id, hotel_id, user_id, user_role, stay_id, device_id, command_id,
      target_type, target_id, target_name, floor, result, at)
    select id, hotel_id, user_id, user_role, stay_id, device_id, command_id,
      target_type, target_id, target_name, floor, 'granted', at
    from inserted where target_type <> 'room_device'
  )
  select id from inserted`,
);

const insertItem = defineBatch(
  async (executor, items: readonly ReturnType<typeof createInsertItem>[]) => {
    const rows = await executeInsert(executor, { items: JSON.stringify(items) });
    return items.map((item) => rows.some((row) => row.id === item.id));
  },
);

/**
 * Commits the Command, its AccessEvent and the unlock limit together. Writes nothing and returns
 * false if the session, the stay, the limit or the command id has changed since the snapshot.
 */
export function insertCommand(
  executor: Executor,
  attempt: CommandAttempt,
  command: Command,
): Promise<boolean> {
  return insertItem(executor, createInsertItem(attempt, command));
}
