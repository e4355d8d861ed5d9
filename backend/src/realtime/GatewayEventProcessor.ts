import { commandReplySchema, deviceReportSchema, heartbeatSchema } from '@stayfob/contracts';
import { LRUCache } from 'lru-cache';
import {
  loadCommandTarget,
  recordReply,
  type CommandTarget,
} from '../services/commandResultService';
import type { ServiceContext } from '../services/context';
import { recordReport } from '../services/deviceStateService';
import type { DispatchEvent } from '../services/events';
import { recordHeartbeat } from '../services/heartbeatService';
import { KeyedQueue } from '../utils/KeyedQueue';
import { parseInput } from '../utils/parseInput';

interface DeviceWrite {
  gateway_address: string;
  execute: () => Promise<void>;
}

/** Stores gateway events: in arrival order for each device, and concurrently across devices. */
export class GatewayEventProcessor {
  /** Saves a read per reply. A miss, such as after a restart, reads the database. */
  private readonly targetByCommandId = new LRUCache<string, CommandTarget>({ max: 5000 });
  private readonly lookupQueue = new KeyedQueue();
  private readonly writeQueue = new KeyedQueue();

  constructor(private readonly context: ServiceContext) {}

  registerDispatch({ hotel_id, device_id, device_type, command }: DispatchEvent): void {
    const { command_id, gateway_address } = command;
    this.targetByCommandId.set(command_id, { hotel_id, device_id, device_type, gateway_address });
  }

  processReply(hotelId: string, payload: unknown): Promise<void> {
    const reply = parseInput(commandReplySchema, payload);
    const receivedAt = this.context.clock.now();
    return this.writeInOrder(hotelId, async () => {
      const target = await this.getCommandTarget(hotelId, reply.command_id);
      return {
        gateway_address: target.gateway_address,
        execute: () => recordReply(this.context, target, reply, receivedAt),
      };
    });
  }

  processReport(hotelId: string, payload: unknown): Promise<void> {
    const report = parseInput(deviceReportSchema, payload);
    return this.writeInOrder(hotelId, () =>
      Promise.resolve({
        gateway_address: report.gateway_address,
        execute: () => recordReport(this.context, hotelId, report),
      }),
    );
  }

  /**
   * Validates and stores one heartbeat at a time, so that a burst blocks neither the event loop nor
   * the pool. The outer queue rotates the hotels.
   */
  processHeartbeat(hotelId: string, payload: unknown): Promise<void> {
    return this.writeQueue.runTask(hotelId, () =>
      this.writeQueue.runTask('heartbeat', () =>
        recordHeartbeat(this.context, hotelId, parseInput(heartbeatSchema, payload)),
      ),
    );
  }

  async waitUntilIdle(): Promise<void> {
    await this.lookupQueue.waitUntilIdle();
    await this.writeQueue.waitUntilIdle();
  }

  private async getCommandTarget(hotelId: string, commandId: string): Promise<CommandTarget> {
    const target = this.targetByCommandId.get(commandId);
    return target?.hotel_id === hotelId
      ? target
      : loadCommandTarget(this.context, hotelId, commandId);
  }

  /** A reply names no device, so the lookups are serial: a slow one cannot reorder two writes. */
  private async writeInOrder(
    hotelId: string,
    lookUpWrite: () => Promise<DeviceWrite>,
  ): Promise<void> {
    const { completion } = await this.lookupQueue.runTask(hotelId, async () => {
      const { gateway_address, execute } = await lookUpWrite();
      return { completion: this.writeQueue.runTask(`${hotelId} ${gateway_address}`, execute) };
    });
    await completion;
  }
}
