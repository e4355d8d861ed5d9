import { SECOND_MS } from '@stayfob/contracts';
import { startServer } from './app';
import { parseProductionConfig, readEnvironment } from './config/environment';
import { openDatabase } from './database/openDatabase';
import { createSmtpMailer } from './mail/smtpMailer';
import { systemClock } from './utils/clock';
import { createLogger } from './utils/logger';
import { runMain, waitForTerminationSignal } from './utils/runMain';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

runMain(async () => {
  const config = parseProductionConfig(readEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const database = await openDatabase(config.DATABASE_URL, logger);
  const server = await startServer({ config, database, clock: systemClock, mailer, logger });
  logger.info({ host: config.HOST, port: server.port }, 'listening');

  await waitForTerminationSignal();
  logger.info('draining');
  // Closing a stalled database connection can block indefinitely.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  await database.close();
  // An unresponsive peer would keep its closing WebSocket, and so the process, alive for 30 s.
  process.exit(0);
});
