import { startServer, type ServerDependencies } from '../../backend/src/app';
import { parseServerConfig, type Environment } from '../../backend/src/config/environment';
import { Database } from '../../backend/src/database/Database';
import { addMilliseconds, type Clock } from '../../backend/src/utils/clock';
import { createLogger } from '../../backend/src/utils/logger';
import { GatewaySimulator, type SimulatorOptions } from '../../dev/simulator/GatewaySimulator';
import { createApiClient, requireSuccess } from './apiClient';
import { FakeClock } from './FakeClock';
import { FakeMailer } from './FakeMailer';
import { connectRecordedSocket } from './recordedSocket';

/** Friday, 16:00 in Europe/Berlin. */
export const START_TIME = '2027-06-11T14:00:00.000Z';
export const TEST_JWT_SECRET = 'stayfob-test-secret-of-32-characters';

interface SystemOptions {
  clock?: Clock & { setTime(instant: Date): void };
  environment?: Environment;
}

/** Starts the real server in this process, with a fake clock and a fake mailer. */
export async function startTestSystem(
  databaseUrl: string,
  { clock = new FakeClock(), environment }: SystemOptions = {},
) {
  clock.setTime(new Date(START_TIME));
  const mailer = new FakeMailer();
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => void logLines.push(line) });
  const config = parseServerConfig({ JWT_SECRET: TEST_JWT_SECRET, PORT: '0', ...environment });
  const gateways: GatewaySimulator[] = [];
  const cleanups: (() => unknown)[] = [];

  /** Starts another instance on the same database. */
  async function startInstance(
    overrides: Partial<ServerDependencies> & { databaseUrl?: string } = {},
  ) {
    const database = new Database(overrides.databaseUrl ?? databaseUrl, logger);
    const server = await startServer({ config, database, clock, mailer, logger, ...overrides });
    let shutdown: Promise<void> | undefined;
    const stop = (drainTimeoutMs = 0) =>
      (shutdown ??= server.stop(drainTimeoutMs).then(() => database.close()));
    cleanups.push(stop);
    return { ...server, stop, url: `http://127.0.0.1:${server.port}` };
  }

  const instance = await startInstance();
  const anonymous = createApiClient(instance.url);

  /** Sets the clock, then sends each simulator's heartbeat so that its devices stay online. */
  async function setTime(instant: string | Date) {
    clock.setTime(new Date(instant));
    await Promise.all(gateways.map((gateway) => gateway.sendHeartbeat()));
  }

  return {
    url: instance.url,
    context: instance.context,
    instance,
    clock,
    mailer,
    logLines,
    anonymous,
    startInstance,
    setTime,
    advanceTime: (durationMs: number) => setTime(addMilliseconds(clock.now(), durationMs)),

    /** Signs in through the API. A second sign-in of one address needs `advanceTime(30_000)` first. */
    async signIn(email: string, locale?: string) {
      await requireSuccess(anonymous.post('/auth/code', { email, locale }));
      const { token, user } = await requireSuccess(
        anonymous.post('/auth/session', { email, code: mailer.findSignInCode(email) }),
      );
      return { ...createApiClient(instance.url, token), user };
    },

    /** `url` may name another instance, and may end in a namespace. */
    async connectSocket(token: unknown, url = instance.url) {
      const recordedSocket = await connectRecordedSocket(url, token);
      cleanups.push(() => recordedSocket.socket.close());
      return recordedSocket;
    },

    startGateway(options: Pick<SimulatorOptions, 'key'> & Partial<SimulatorOptions>) {
      const gateway = new GatewaySimulator({ url: instance.url, clock, ...options });
      gateways.push(gateway);
      cleanups.push(() => gateway.close());
      return gateway;
    },

    async close() {
      for (const runCleanup of cleanups.reverse()) await runCleanup();
    },
  };
}

export type TestSystem = Awaited<ReturnType<typeof startTestSystem>>;
