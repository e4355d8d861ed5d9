import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import {
  COMMAND_TIMEOUT_MS,
  commandSchemaByDeviceType,
  type Command,
  type DenialReason,
} from '@stayfob/contracts';
import { v7 as createTimeOrderedId } from 'uuid';
import { evaluateAccess, type AccessTarget } from '../policies/access';
import { getRetryDelayMs } from '../policies/attemptLimits';
import { isDeviceOnline } from '../policies/deviceState';
import { ApiError, createNotFoundError, createRateLimitError } from '../utils/ApiError';
import { addMilliseconds } from '../utils/clock';
import { parseInput } from '../utils/parseInput';
import { selectCommand } from './commandQueryService';
import { loadCommandSnapshot, type CommandDevice, type CommandSnapshot } from './commandSnapshot';
import { insertCommand, insertDenial, type CommandAttempt } from './commandWrites';
import type { ServiceContext } from './context';
import { createAppEvent } from './events';

/** The delay before each repeated read doubles from 1 ms, to about 2 s in total. */
const MAX_SNAPSHOT_COUNT = 11;

/** Staff reach their own hotel's devices. A guest reaches any device, and gets the access decision. */
function getVisibleDevice({ caller, device, key }: CommandSnapshot): CommandDevice {
  if (device && (caller.role === 'guest' || caller.hotel_id === device.hotel_id)) return device;
  throw createNotFoundError('device_id', key.device_id ?? '(invalid UUID)');
}

async function getRepeatedCommand(
  context: ServiceContext,
  { snapshot, device, request }: CommandAttempt,
  id: string,
): Promise<Command> {
  const [command] = await selectCommand(context.database.pool, id);
  const isSameRequest =
    command?.user_id === snapshot.caller.user_id &&
    command.device_id === device.id &&
    command.action === request.action &&
    isDeepStrictEqual(command.params, request.params);
  if (!isSameRequest) throw new ApiError('duplicate', `id=${id} belongs to a different command`);
  return command;
}

function getDenialReason({ snapshot, device, request, now }: CommandAttempt): DenialReason | null {
  const { caller, stay, hotel, room, area, grant } = snapshot;
  if (caller.role === 'staff') return null;
  const target: AccessTarget = area
    ? { type: 'area', area, grant, floor: request.params.floor }
    : { type: 'room', room_id: device.target_id };
  return evaluateAccess(
    stay && hotel && room && { ends_on: stay.ends_on, hotel, room },
    target,
    now,
  ).reason;
}

async function denyCommand(
  context: ServiceContext,
  attempt: CommandAttempt,
  reason: DenialReason,
): Promise<never> {
  const { snapshot, device, request } = attempt;
  const eventId = await insertDenial(context.database.pool, attempt, reason);
  const audience = { hotel_id: device.hotel_id, guest_user_id: snapshot.caller.user_id };
  context.events.publishNow([
    createAppEvent(audience, 'access:denied', { access_event_id: eventId }),
  ]);
  const description = `action=${request.action} params=${JSON.stringify(request.params)}`;
  throw new ApiError(
    reason,
    `${description} on device_id=${device.id} is denied with reason=${reason}`,
  );
}

function verifyDispatchable({ snapshot, device, request, now }: CommandAttempt): void {
  if (!isDeviceOnline(snapshot.last_seen, now)) {
    throw new ApiError('device_offline', `device_id=${device.id} has no recent heartbeat`);
  }
  if (request.action === 'unlock' && snapshot.last_unlock_at) {
    const retryDelayMs = getRetryDelayMs('unlock', [snapshot.last_unlock_at], now);
    if (retryDelayMs > 0) throw createRateLimitError('unlock', retryDelayMs);
  }
  if (request.deadline && request.deadline.getTime() < now.getTime()) {
    throw new ApiError(
      'deadline_exceeded',
      `deadline=${request.deadline.toISOString()} has passed`,
      {
        code: 'server_time',
        server_time: now.toISOString(),
      },
    );
  }
}

function createPendingCommand({ snapshot, device, request, now }: CommandAttempt): Command {
  return {
    id: request.id ?? createTimeOrderedId(),
    device_id: device.id,
    user_id: snapshot.caller.user_id,
    stay_id: snapshot.stay?.id ?? null,
    action: request.action,
    params: request.params,
    status: 'pending',
    error: null,
    created_at: now.toISOString(),
    expires_at: addMilliseconds(now, COMMAND_TIMEOUT_MS).toISOString(),
    finished_at: null,
    late_reply_at: null,
  };
}

function dispatchCommand(
  context: ServiceContext,
  device: CommandDevice,
  { id, action, params, expires_at }: Command,
): void {
  context.events.publishNow([
    {
      type: 'dispatch',
      hotel_id: device.hotel_id,
      device_id: device.id,
      device_type: device.type,
      command: {
        command_id: id,
        gateway_address: device.gateway_address,
        action,
        params,
        expires_at,
      },
    },
  ]);
}

/** Checks, commits and dispatches a command. A concurrent change repeats the read and every check. */
export async function submitCommand(
  context: ServiceContext,
  initialSnapshot: CommandSnapshot,
  body: unknown,
): Promise<Command> {
  let snapshot = initialSnapshot;
  for (let snapshotCount = 0; snapshotCount < MAX_SNAPSHOT_COUNT; snapshotCount++) {
    const device = getVisibleDevice(snapshot);
    const request = parseInput(commandSchemaByDeviceType[device.type], body);
    const attempt = { snapshot, device, request, now: context.clock.now() };
    if (request.id && snapshot.is_id_used) return getRepeatedCommand(context, attempt, request.id);
    const denialReason = getDenialReason(attempt);
    if (denialReason) return denyCommand(context, attempt, denialReason);
    verifyDispatchable(attempt);

    const command = createPendingCommand(attempt);
    if (await insertCommand(context.database.commandPool, attempt, command)) {
      dispatchCommand(context, device, command);
      return command;
    }
    await sleep(2 ** snapshotCount);
    snapshot = await loadCommandSnapshot(context, snapshot.key);
  }
  throw new ApiError(
    'unavailable',
    `the session or stay was being changed during each of ${MAX_SNAPSHOT_COUNT} attempts`,
  );
}
