import { once } from 'node:events';
import path from 'node:path';
import { dateSchema, MINUTE_MS, timeSchema } from '@stayfob/contracts';
import express from 'express';
import { z } from 'zod';
import { createErrorHandler } from '../../backend/src/middleware/errorHandler';
import { resolveLocalTime } from '../../backend/src/policies/hotelTime';
import type { ServiceContext } from '../../backend/src/services/context';
import { listDevices } from '../../backend/src/services/deviceQueryService';
import {
  createReadScope,
  notifyStaffAndGuests,
  runHotelTransaction,
} from '../../backend/src/services/hotelScope';
import { getHotel } from '../../backend/src/services/hotelService';
import { addMilliseconds } from '../../backend/src/utils/clock';
import { parseInput } from '../../backend/src/utils/parseInput';
import type { AdjustableClock } from '../AdjustableClock';
import type { ConsoleMailer } from '../ConsoleMailer';
import type { GatewaySimulator } from '../simulator/GatewaySimulator';
import { MODE_DESCRIPTIONS, type SimulatorMode } from '../simulator/simulatedDevice';

interface ConsoleDependencies {
  context: ServiceContext;
  hotelId: string;
  clock: AdjustableClock;
  mailer: ConsoleMailer;
  simulator: GatewaySimulator;
  logins: string[];
}

const modeChangeSchema = z.object({
  gateway_address: z.string(),
  mode: z.enum(Object.keys(MODE_DESCRIPTIONS) as SimulatorMode[]),
});

/** A time in the hotel's zone, a step, or `{}` for the real time. */
const clockChangeSchema = z.union([
  z.strictObject({ date: dateSchema, time: timeSchema }),
  z.strictObject({ minutes: z.int() }),
  z.strictObject({}),
]);

/** Serves the dev console on loopback only, because it shows sign-in codes. */
export async function startConsole(
  port: number,
  { context, hotelId, clock, mailer, simulator, logins }: ConsoleDependencies,
) {
  const getTimezone = async () => (await getHotel(context.database.pool, hotelId)).timezone;
  const app = express();
  // Refuses a DNS-rebinding page, whose requests carry its own host name.
  app.use((request, response, next) =>
    ['localhost', '127.0.0.1'].includes(request.hostname) ? next() : response.sendStatus(403),
  );
  app.use(express.static(path.join(import.meta.dirname, 'public')), express.json());

  app.get('/state', async (_request, response) => {
    const devices = await listDevices(createReadScope(context, hotelId), {});
    response.json({
      now: clock.now(),
      timezone: await getTimezone(),
      logins,
      modes: MODE_DESCRIPTIONS,
      messages: mailer.messages.map(({ to, subject, text, attachments }) => ({
        to,
        subject,
        text,
        image: attachments?.[0]?.content.toString('base64'),
      })),
      devices: devices.map((device) => ({
        ...device,
        mode: simulator.findDevice(device.gateway_address)?.mode,
      })),
    });
  });

  app.put('/mode', async (request, response) => {
    const { gateway_address, mode } = parseInput(modeChangeSchema, request.body);
    await simulator.setMode(gateway_address, mode);
    response.sendStatus(204);
  });

  app.put('/clock', async (request, response) => {
    const change = parseInput(clockChangeSchema, request.body);
    if ('date' in change)
      clock.setTime(resolveLocalTime(change.date, change.time, await getTimezone()));
    else if ('minutes' in change)
      clock.setTime(addMilliseconds(clock.now(), change.minutes * MINUTE_MS));
    else clock.setTime(new Date());
    await simulator.sendHeartbeat();
    // Makes open apps refetch, and so read the new server_time.
    await runHotelTransaction(context, hotelId, (scope) => notifyStaffAndGuests(scope));
    response.sendStatus(204);
  });

  const server = app.use(createErrorHandler(context.logger)).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
