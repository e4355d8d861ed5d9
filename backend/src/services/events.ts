import type { AppEventPayloads, DeviceType, GatewayCommand } from '@stayfob/contracts';
import type { Transaction } from '../database/Database';

/** The writer selects the receivers from the database, so no socket keeps an outdated subscription. */
export interface Audience {
  /** This hotel's staff receive the event. */
  hotel_id?: string;
  /** Each phone of this guest receives the event. */
  guest_user_id?: string | null;
}

export interface AppEvent<
  Name extends keyof AppEventPayloads = keyof AppEventPayloads,
> extends Audience {
  type: 'app';
  name: Name;
  payload: AppEventPayloads[Name];
}

export interface DispatchEvent {
  type: 'dispatch';
  hotel_id: string;
  device_id: string;
  device_type: DeviceType;
  command: GatewayCommand;
}

export interface RevocationEvent {
  type: 'revocation';
  /** The id of the session or gateway key whose sockets must close. */
  credential_id: string;
}

/** The sending instance failed to publish earlier events, so apps must refetch. */
export interface ResyncEvent {
  type: 'resync';
}

export type ServerEvent = AppEvent | DispatchEvent | RevocationEvent | ResyncEvent;

export interface EventPublisher {
  /** Publishes the events of a committed write. A crash before delivery loses them. */
  publishNow(events: ServerEvent[]): void;
  /** Publishes the events if and only if `transaction` commits. */
  publishOnCommit(transaction: Transaction, events: ServerEvent[]): Promise<void>;
}

export function createAppEvent<Name extends keyof AppEventPayloads>(
  { hotel_id, guest_user_id }: Audience,
  name: Name,
  payload: AppEventPayloads[Name],
): AppEvent<Name> {
  return { type: 'app', hotel_id, guest_user_id, name, payload };
}

export function createStayUpdateEvent(stay: Audience & { id: string }): AppEvent {
  return createAppEvent(stay, 'stay:update', { stay_id: stay.id });
}

export function createRevocationEvent(credential: { id: string }): RevocationEvent {
  return { type: 'revocation', credential_id: credential.id };
}
