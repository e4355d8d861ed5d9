import type { KeyObject } from 'node:crypto';
import type { Database } from '../database/Database';
import type { Mailer } from '../mail/Mailer';
import type { Clock } from '../utils/clock';
import type { Logger } from '../utils/logger';
import type { EventPublisher } from './events';

/** The dependencies that need only a database, and that the admin CLI therefore has too. */
export interface DatabaseContext {
  database: Database;
  clock: Clock;
  events: Pick<EventPublisher, 'publishOnCommit'>;
}

export interface ServiceContext extends DatabaseContext {
  events: EventPublisher;
  mailer: Mailer;
  logger: Logger;
  /** JWT_SECRET. jsonwebtoken verifies far faster with a KeyObject than with a string. */
  secretKey: KeyObject;
}
