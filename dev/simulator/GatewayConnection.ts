import {
  GATEWAY_NAMESPACE,
  SECOND_MS,
  type GatewayAcknowledgement,
  type GatewayClientEvents,
  type GatewayServerEvents,
} from '@stayfob/contracts';
import { io, type Socket } from 'socket.io-client';
import type { Clock } from '../../backend/src/utils/clock';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_CLOCK_SAMPLE_ROUND_TRIP_MS = SECOND_MS;
const RECONNECT_DELAY_MS = SECOND_MS / 2;

/** A gateway's socket. It reconnects after every kind of disconnect, and tracks the server's clock. */
export class GatewayConnection {
  readonly socket: Socket<GatewayServerEvents, Record<string, (...args: unknown[]) => void>>;
  private serverOffsetMs?: number;
  private readonly reconnectTimer: NodeJS.Timeout;

  constructor(
    url: string,
    key: string,
    private readonly clock: Clock,
  ) {
    this.socket = io(url + GATEWAY_NAMESPACE, {
      auth: { token: key },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: RECONNECT_DELAY_MS,
    });
    // socket.io-client does not reconnect after a refused handshake or a server-side disconnect.
    this.reconnectTimer = setInterval(
      () => this.socket.active || this.socket.connect(),
      RECONNECT_DELAY_MS,
    );
  }

  getServerTimeMs(): number {
    return this.clock.now().getTime() + (this.serverOffsetMs ?? 0);
  }

  /** Resolves with `ok: false` if the connection closes or the acknowledgement times out. */
  sendEvent<Name extends keyof GatewayClientEvents>(
    name: Name,
    payload: Parameters<GatewayClientEvents[Name]>[0],
  ): Promise<GatewayAcknowledgement> {
    const sentAtMs = this.clock.now().getTime();
    return new Promise((resolve) => {
      this.socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emit<string>(
          name,
          payload,
          (error: Error | null, acknowledgement: GatewayAcknowledgement) => {
            if (error) return resolve({ ok: false, message: error.message });
            if (acknowledgement.ok)
              this.recordClockSample(sentAtMs, Date.parse(acknowledgement.server_time));
            resolve(acknowledgement);
          },
        );
    });
  }

  close(): void {
    clearInterval(this.reconnectTimer);
    this.socket.close();
  }

  /** Measuring from the send time overestimates the server's clock, so no command runs after expiry. */
  private recordClockSample(sentAtMs: number, serverTimeMs: number): void {
    const roundTripMs = Math.abs(this.clock.now().getTime() - sentAtMs);
    if (roundTripMs <= MAX_CLOCK_SAMPLE_ROUND_TRIP_MS || this.serverOffsetMs === undefined) {
      this.serverOffsetMs = serverTimeMs - sentAtMs;
    }
  }
}
