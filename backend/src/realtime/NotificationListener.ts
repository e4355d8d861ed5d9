import { SECOND_MS } from '@stayfob/contracts';
import type { Client } from 'pg';
import type { Database } from '../database/Database';
import { describeError, type Logger } from '../utils/logger';
import { NOTIFICATION_CHANNEL } from './notifications';

const RECONNECT_DELAY_MS = 200;
const LIVENESS_INTERVAL_MS = 2 * SECOND_MS;

interface ListenerCallbacks {
  onPayload(payload: string): void;
  /** Notifications that were sent while the connection was down are lost. */
  onReconnect(): void;
}

/** Keeps one LISTEN connection open, and replaces it when it fails or stalls. */
export class NotificationListener {
  isListening = false;
  private client?: Client;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
    private readonly callbacks: ListenerCallbacks,
  ) {}

  /** Resolves after the first connection attempt. */
  async connect(): Promise<void> {
    const client = (this.client = this.database.createClient());
    client.on('error', (error) => this.replaceClient(client, error));
    client.on('notification', ({ payload = '' }) => this.callbacks.onPayload(payload));
    await this.listen(client, client.connect());
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  /** Repeats the idempotent LISTEN as a liveness check: a stalled connection emits no error. */
  private async listen(client: Client, connection?: Promise<unknown>): Promise<void> {
    try {
      await connection;
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      this.replaceClient(client, error);
    }
    if (client !== this.client) return;
    if (!this.isListening) this.callbacks.onReconnect();
    this.isListening = true;
    this.timer = setTimeout(() => void this.listen(client), LIVENESS_INTERVAL_MS);
  }

  private replaceClient(client: Client, error: unknown): void {
    if (client !== this.client) return;
    if (this.isListening) this.logger.warn(`LISTEN connection failed: ${describeError(error)}`);
    void this.close();
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
