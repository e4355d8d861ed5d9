import { setTimeout as sleep } from 'node:timers/promises';
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_HEARTBEAT_ADDRESSES,
  SECOND_MS,
  type CommandReply,
  type Device,
  type DeviceState,
  type GatewayCommand,
} from '@stayfob/contracts';
import type { Clock } from '../../backend/src/utils/clock';
import { GatewayConnection } from './GatewayConnection';
import {
  getCommandEffect,
  INITIAL_STATE_BY_TYPE,
  type SimulatedDevice,
  type SimulatorMode,
} from './simulatedDevice';

const RELOCK_DELAY_MS = 5 * SECOND_MS;
const LATE_REPLY_DELAY_MS = 3 * SECOND_MS;
const REPLY_RETRY_DELAY_MS = SECOND_MS;
const MAX_REPLY_ATTEMPTS = 60;
const TICK_INTERVAL_MS = 50;

export interface SimulatorOptions {
  url: string;
  key: string;
  /** Drives heartbeats, relocks and late replies. */
  clock: Clock;
  /** The time that the hardware takes to reply. */
  replyDelayMs?: number;
}

/** A gateway with simulated hardware. It uses the real protocol over a real socket. */
export class GatewaySimulator {
  readonly connection: GatewayConnection;
  readonly receivedCommands: GatewayCommand[] = [];
  readonly executedCommands: GatewayCommand[] = [];
  private deviceByAddress = new Map<string, SimulatedDevice>();
  private readonly scheduledTasks = new Map<string, { dueAtMs: number; run: () => unknown }>();
  private lastHeartbeatMs = 0;
  private isClosed = false;
  private readonly tickTimer = setInterval(() => this.runDueTasks(), TICK_INTERVAL_MS);

  constructor(private readonly options: SimulatorOptions) {
    this.connection = new GatewayConnection(options.url, options.key, options.clock);
    this.connection.socket.on('connect', () => void this.sendHeartbeat());
    this.connection.socket.on('command', (command) => this.handleCommand(command));
  }

  /** Replaces the device list. A device keeps its mode and state unless its type has changed. */
  async setDevices(devices: Pick<Device, 'gateway_address' | 'type'>[]): Promise<void> {
    this.deviceByAddress = new Map(
      devices.map(({ gateway_address, type }) => {
        const device = this.deviceByAddress.get(gateway_address);
        return [
          gateway_address,
          device?.type === type
            ? device
            : { type, mode: 'ack', state: INITIAL_STATE_BY_TYPE[type] },
        ];
      }),
    );
    await Promise.all(devices.map(({ gateway_address }) => this.reportState(gateway_address, {})));
    await this.sendHeartbeat();
  }

  findDevice(address: string): SimulatedDevice | undefined {
    return this.deviceByAddress.get(address);
  }

  async setMode(address: string, mode: SimulatorMode): Promise<void> {
    const device = this.findDevice(address);
    if (!device) throw new Error(`gateway_address=${address} is not simulated`);
    device.mode = mode;
    await this.sendHeartbeat();
  }

  async sendHeartbeat(): Promise<void> {
    if (!this.connection.socket.connected) return;
    this.lastHeartbeatMs = this.getTimeMs();
    const addresses = [...this.deviceByAddress]
      .filter(([, device]) => device.mode !== 'offline')
      .map(([address]) => address);
    while (addresses.length > 0) {
      await this.connection.sendEvent('device:heartbeat', {
        gateway_addresses: addresses.splice(0, MAX_HEARTBEAT_ADDRESSES),
      });
    }
  }

  /** Changes a device's state without a command, as a wall switch does. */
  async reportState(address: string, change: DeviceState): Promise<void> {
    const device = this.findDevice(address);
    if (!device) return;
    device.state = { ...device.state, ...change };
    await this.connection.sendEvent('device:report', {
      gateway_address: address,
      state: device.state,
    });
  }

  handleCommand(command: GatewayCommand): void {
    const { command_id, gateway_address, expires_at } = command;
    const isRepeated = this.receivedCommands.some((other) => other.command_id === command_id);
    this.receivedCommands.push(command);
    const device = this.findDevice(gateway_address);
    const remainingMs = Date.parse(expires_at) - this.connection.getServerTimeMs();
    if (!device || isRepeated || remainingMs <= 0) return;
    if (device.mode === 'silent' || device.mode === 'offline') return;

    const reply: CommandReply =
      device.mode === 'fail'
        ? {
            command_id,
            ok: false,
            state: null,
            error: command.action === 'unlock' ? 'jammed' : 'unreachable',
          }
        : { command_id, ok: true, error: null };
    if (reply.ok) this.executeCommand(device, command);
    const sendReply = () => this.sendReply(device, reply);
    const delayMs =
      device.mode === 'late' ? remainingMs + LATE_REPLY_DELAY_MS : this.options.replyDelayMs;
    if (delayMs) this.scheduleTask(command_id, delayMs, sendReply);
    else void sendReply();
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.tickTimer);
    this.connection.close();
  }

  /** Repeats the reply until the server has stored it, so that the log shows each opened door. */
  private async sendReply(device: SimulatedDevice, reply: CommandReply): Promise<void> {
    for (
      let attemptCount = 0;
      attemptCount < MAX_REPLY_ATTEMPTS && !this.isClosed;
      attemptCount++
    ) {
      // The state is read at each attempt, so that a late reply does not undo a relock.
      const payload = { state: device.state, ...reply };
      if ((await this.connection.sendEvent('command:reply', payload)).ok) return;
      await sleep(REPLY_RETRY_DELAY_MS);
    }
  }

  private executeCommand(device: SimulatedDevice, command: GatewayCommand): void {
    const { state, isTemporary } = getCommandEffect(command);
    device.state = { ...device.state, ...state };
    this.executedCommands.push(command);
    if (!isTemporary) return;
    const address = command.gateway_address;
    this.scheduleTask(address, RELOCK_DELAY_MS, () =>
      this.reportState(address, INITIAL_STATE_BY_TYPE[device.type]),
    );
  }

  private getTimeMs(): number {
    return this.options.clock.now().getTime();
  }

  private scheduleTask(key: string, delayMs: number, run: () => unknown): void {
    this.scheduledTasks.set(key, { dueAtMs: this.getTimeMs() + delayMs, run });
  }

  private runDueTasks(): void {
    if (Math.abs(this.getTimeMs() - this.lastHeartbeatMs) >= HEARTBEAT_INTERVAL_MS)
      void this.sendHeartbeat();
    for (const [key, task] of this.scheduledTasks) {
      if (task.dueAtMs > this.getTimeMs()) continue;
      this.scheduledTasks.delete(key);
      task.run();
    }
  }
}
