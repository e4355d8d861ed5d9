import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../database/Database';
import type { EventPublisher, ServerEvent } from '../services/events';
import { describeError, type Logger } from '../utils/logger';
import { NotificationListener } from './NotificationListener';
import { parseNotification, publishOnCommit, sendNotifications } from './notifications';

const BATCH_INTERVAL_MS = 10;
const FAILURE_DELAY_MS = 500;

/**
 * Delivers events to every instance. `publishNow` delivers locally at once and sends its NOTIFY in a
 * separate batch, because a NOTIFY inside a write makes PostgreSQL serialize the commits.
 */
export class EventBus
  extends EventEmitter<{ event: [ServerEvent]; reconnect: [] }>
  implements EventPublisher
{
  readonly publishOnCommit = publishOnCommit;
  private readonly instanceId = randomUUID();
  private readonly listener: NotificationListener;
  private unsentEvents: ServerEvent[] = [];
  private isClosed = false;
  private activeFlush?: Promise<void>;

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    super();
    this.listener = new NotificationListener(database, logger, {
      onPayload: (payload) => this.receivePayload(payload),
      onReconnect: () => this.emit('reconnect'),
    });
  }

  get isListening(): boolean {
    return this.listener.isListening;
  }

  connect(): Promise<void> {
    return this.listener.connect();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.activeFlush;
    await this.listener.close();
  }

  publishNow(events: ServerEvent[]): void {
    for (const event of events) {
      this.emit('event', event);
      this.unsentEvents.push(event);
    }
    if (events.length > 0) this.activeFlush ??= this.flushEvents();
  }

  private async flushEvents(): Promise<void> {
    // Lets the current iteration's HTTP responses leave first, and collects its other events.
    await setImmediate();
    while (this.unsentEvents.length > 0) {
      const events = this.unsentEvents;
      this.unsentEvents = [];
      try {
        await sendNotifications(this.database.commandPool, this.instanceId, events);
        await sleep(BATCH_INTERVAL_MS);
      } catch (error) {
        this.logger.warn(`NOTIFY failed for event_count=${events.length}: ${describeError(error)}`);
        if (this.isClosed) break;
        // No retry: the statement may have committed, and a command is dispatched at most once.
        this.unsentEvents.push({ type: 'resync' });
        await sleep(FAILURE_DELAY_MS);
      }
    }
    this.activeFlush = undefined;
  }

  private receivePayload(payload: string): void {
    try {
      for (const event of parseNotification(payload, this.instanceId)) this.emit('event', event);
    } catch (error) {
      this.logger.error({ error }, 'notification was not delivered');
    }
  }
}
