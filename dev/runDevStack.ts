import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { SECOND_MS } from '@stayfob/contracts';
import { startServer } from '../backend/src/app';
import { parseServerConfig, type Environment } from '../backend/src/config/environment';
import { openDatabase } from '../backend/src/database/openDatabase';
import { startScheduler } from '../backend/src/jobs/scheduler';
import { publishOnCommit } from '../backend/src/realtime/notifications';
import { listDevices } from '../backend/src/services/deviceQueryService';
import { createGatewayKey } from '../backend/src/services/gatewayKeyService';
import { createReadScope } from '../backend/src/services/hotelScope';
import { createLogger, describeError } from '../backend/src/utils/logger';
import { waitForTerminationSignal } from '../backend/src/utils/runMain';
import { AdjustableClock } from './AdjustableClock';
import { startConsole } from './console/consoleServer';
import { ConsoleMailer } from './ConsoleMailer';
import { dropDatabase, ensureDatabase } from './databaseServer';
import { BOOKED_GUEST, CHECKED_IN_GUEST } from './seed/guests';
import { seedDatabase, STAFF_EMAIL } from './seed/seedDatabase';
import { GatewaySimulator } from './simulator/GatewaySimulator';
import { createDeviceSync } from './simulator/syncDevices';
import { spawnExpo } from './spawnExpo';
import { readToolEnvironment } from './toolEnvironment';

const DATABASE_NAME = 'stayfob_dev';
const JWT_SECRET = 'stayfob-development-secret-not-for-production';

const environment = readToolEnvironment();
export const API_PORT = Number(environment.PORT || 3000);
export const EXPO_PORT = Number(environment.EXPO_PORT || 8081);
const CONSOLE_PORT = API_PORT + 1;

interface DevStackOptions {
  serverEnvironment: Environment;
  /** The Expo project, relative to the repository's root. */
  appDirectory: string;
  appAddress: string;
  expoArguments: string[];
  expoEnvironment: Environment;
}

/** Starts the backend with its stand-ins, and returns the lines that describe it. */
async function startBackend(serverEnvironment: Environment): Promise<string[]> {
  const config = parseServerConfig({
    ...serverEnvironment,
    PORT: String(API_PORT),
    JWT_SECRET,
    LOG_LEVEL: environment.LOG_LEVEL,
  });
  const logger = createLogger(config.LOG_LEVEL);
  const database = await openDatabase(await ensureDatabase(DATABASE_NAME), logger);
  const clock = new AdjustableClock();
  const mailer = new ConsoleMailer();
  const { hotel, bookingCode } = await seedDatabase({
    database,
    clock,
    events: { publishOnCommit },
  }).catch((error: unknown) => {
    throw new Error(
      `cannot renew the sample stays (${describeError(error)}); run npm run dev -- --reset`,
    );
  });
  const { context } = await startServer({ config, database, clock, mailer, logger });

  const { key } = await createGatewayKey(context, hotel.id, 'Simulator');
  const simulator = new GatewaySimulator({
    url: `http://127.0.0.1:${API_PORT}`,
    key,
    clock,
    replyDelayMs: 400,
  });
  const syncDevices = createDeviceSync(simulator, () =>
    listDevices(createReadScope(context, hotel.id), {}),
  );
  await syncDevices();
  startScheduler([{ name: 'syncDevices', intervalMs: SECOND_MS, run: syncDevices }], logger);

  const logins = [
    `Checked-in guest  ${CHECKED_IN_GUEST.guest_email}`,
    `Booked guest      ${BOOKED_GUEST.guest_email} (booking code ${bookingCode}, surname ${BOOKED_GUEST.surname})`,
    `Staff             ${STAFF_EMAIL}`,
  ];
  await startConsole(CONSOLE_PORT, {
    context,
    hotelId: hotel.id,
    clock,
    mailer,
    simulator,
    logins,
  });
  return [
    `Dev console       http://localhost:${CONSOLE_PORT} (mail, devices, clock)`,
    `API               http://localhost:${API_PORT}`,
    `Hotel time zone   ${hotel.timezone}`,
    '',
    ...logins,
    '',
    'Sign-in codes appear here and in the dev console. Ctrl-C stops everything.',
  ];
}

/** Runs the backend, the simulator and the console in this process, and Expo as its child. */
export async function runDevStack(options: DevStackOptions): Promise<void> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (values.reset) await dropDatabase(DATABASE_NAME);
  const lines = await startBackend(options.serverEnvironment);
  const expo = spawnExpo(
    options.appDirectory,
    ['start', '--port', String(EXPO_PORT), ...options.expoArguments],
    options.expoEnvironment,
  );
  console.log(['', `App               ${options.appAddress}`, ...lines, ''].join('\n  '));

  void waitForTerminationSignal().then(() => expo.kill());
  await once(expo, 'exit');
  process.exit(expo.exitCode ?? 0);
}
