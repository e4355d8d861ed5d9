import type {
  Command,
  CommandRequest,
  DenialReason,
  DeviceType,
  TargetType,
} from '@stayfob/contracts';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Executor } from '../database/Database';
import { isUniqueViolation } from '../database/errors';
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

interface InsertParams
  extends ReturnType<typeof createEventValues>, Pick<Command, 'action' | 'params' | 'expires_at'> {
  command_id: string;
  session_id: string;
  stay_version: number | undefined;
  last_unlock_at: string | null;
}

// FOR SHARE waits for a concurrent sign-out or stay change and then matches no row, or else blocks
// that change until this insert has committed.
const executeInsert = defineStatement<InsertParams, { id: string }>(
  'insert_command',
  `with authorized as (
    select from sessions
    where id = $session_id and ($stay_id::uuid is null
      or exists (select from stays where id = $stay_id and version = $stay_version for share))
    for share
  ), unlock_limit as (
    insert into unlock_limits (user_id, last_unlock_at)
    select $user_id::uuid, $at::timestamptz from authorized where $action = 'unlock'
    on conflict (user_id) do update set last_unlock_at = excluded.last_unlock_at
      where unlock_limits.last_unlock_at = $last_unlock_at
    returning user_id
  ), command as (
    insert into commands (id, hotel_id, device_id, user_id, stay_id, action, params, created_at, expires_at)
    select $command_id, $hotel_id, $device_id, $user_id, $stay_id, $action, $params, $at, $expires_at
    from authorized where $action <> 'unlock' or exists (select from unlock_limit)
    returning id
  ), access_event as (
    insert into access_events (id, hotel_id, user_id, user_role, stay_id, device_id, command_id,
      target_type, target_id, target_name, floor, result, at)
    select $id, $hotel_id, $user_id, $user_role, $stay_id, $device_id, command.id,
      $target_type::target_type, $target_id, $target_name, $floor, 'granted', $at
    from command where $target_type <> 'room_device'
  )
  select id from command`,
);

/**
 * Commits the Command, its AccessEvent and the unlock limit in one statement. Writes nothing and
 * returns false if the session, the stay, the limit or the command id has changed since the snapshot.
 */
export async function insertCommand(
  executor: Executor,
  attempt: CommandAttempt,
  command: Command,
): Promise<boolean> {
  const { caller, stay, last_unlock_at } = attempt.snapshot;
  try {
    const rows = await executeInsert(executor, {
      command_id: command.id,
      action: command.action,
      params: command.params,
      expires_at: command.expires_at,
      session_id: caller.session_id,
      stay_version: stay?.version,
      last_unlock_at,
      ...createEventValues(attempt),
    });
    return rows.length > 0;
  } catch (error) {
    if (isUniqueViolation(error)) return false;
    throw error;
  }
}
