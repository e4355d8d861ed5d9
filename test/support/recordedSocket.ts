import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil';

/** Connects without reconnection, and records each event. Rejects with the `connect_error`. */
export async function connectRecordedSocket(url: string, token: unknown) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const events: { name: string; payload: any }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.on('disconnect', (reason) => events.push({ name: 'disconnect', payload: reason }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  const getPayloads = (name: string) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  return {
    socket,
    events,
    getPayloads,
    waitForEvent: (name: string, predicate = (_payload: any) => true) =>
      waitUntil(() => getPayloads(name).find(predicate)),
  };
}
