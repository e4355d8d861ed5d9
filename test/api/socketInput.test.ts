import { once } from 'node:events';
import { connect } from 'node:net';
import fc from 'fast-check';
import { levels } from 'pino';
import { expect } from 'vitest';
import { requireSuccess } from '../support/apiClient';
import { checkJsonMutations, checkProperty, editText } from '../support/arbitraries';
import { trackWrites } from '../support/writeTracker';
import { connectManualGateway, createGatewaySamples } from '../support/testGateways';
import { test } from './fixtures';

const SAMPLE_ID = '00000000-0000-4000-8000-000000000000';

type Gateway = Awaited<ReturnType<typeof connectManualGateway>>;

/** Writes the packet itself, because `emit` cannot serialize every JSON text. Undefined after a close. */
function emitJsonText({ socket }: Gateway, name: string, payloadText: string) {
  const { engine } = socket.io;
  return new Promise<any>((resolve) => {
    function handleMessage(message: unknown) {
      const acknowledgementText = /^3\/gateway,0(.*)/s.exec(String(message))?.[1];
      if (!acknowledgementText && engine.readyState === 'open') return;
      engine.off('message', handleMessage).off('close', handleMessage);
      resolve(acknowledgementText && JSON.parse(acknowledgementText)[0]);
    }
    engine.on('message', handleMessage).on('close', handleMessage);
    engine.send(`2/gateway,0["${name}",${payloadText}]`);
  });
}

test.for(Object.entries(createGatewaySamples({ id: SAMPLE_ID })))(
  'acknowledges each changed %s payload, and writes nothing for a refused one',
  async ([name, validPayload], { database, system, hotel }) => {
    let gateway = await connectManualGateway(system, hotel);
    await checkJsonMutations(validPayload, name, async (text) => {
      if (text.includes(SAMPLE_ID)) {
        const command = await requireSuccess(
          hotel.staff.sendCommand(hotel.room305.light, 'set', { on: true }),
        );
        text = text.replace(SAMPLE_ID, command.id);
      }
      const listWrittenTables = await trackWrites(database, system);
      const acknowledgement = await emitJsonText(gateway, name, text);
      if (!acknowledgement?.ok) expect(await listWrittenTables()).toEqual([]);
      if (!acknowledgement) {
        // Only a JSON syntax error may close the connection.
        expect(() => JSON.parse(text)).toThrow();
        gateway = await connectManualGateway(system, hotel);
      }
      // An acknowledgement has no status, but the equivalent of a 500 or a 503 is logged.
      expect(
        system.logLines.filter((line) => JSON.parse(line).level >= levels.values.warn!),
      ).toEqual([]);
    });
  },
);

test('refuses each changed credential as unauthenticated', async ({ system, hotel }) => {
  const tokenByNamespace = { '/': hotel.staff.token!, '/gateway': hotel.gatewayKey.key };
  for (const [namespace, validToken] of Object.entries(tokenByNamespace)) {
    await checkProperty<unknown>(
      fc.oneof(
        fc.jsonValue(),
        editText(validToken).filter((token) => token !== validToken),
      ),
      (token) =>
        expect(system.connectSocket(token, system.url + namespace)).rejects.toThrow(
          /^unauthenticated$/,
        ),
      {
        examples: ['\0', '\ud800', [validToken], { toString: 1 }, 'a'.repeat(500_000)],
        runFactor: 2,
      },
    );
  }
});

test('keeps serving after malformed packets', async ({ system, hotel, guest }) => {
  const validPacket = '2/gateway,0["device:heartbeat",{"gateway_addresses":[]}]';
  const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);
  const examples = [
    ['2/gateway,["error",{}]'],
    ['2/gateway,["disconnect"]'],
    ['2/gateway,["__proto__"]'],
    ['2/gateway,[{"toString":1}]'],
    ['2/gateway,[]'],
    ['2/gateway,["command:reply"]'],
    ['2/gateway,["device:report",{},"not a callback"]'],
    ['3/gateway,99[]'],
    ['0/gateway,null'],
    ['0/gateway,{}', '0/gateway,{}'],
    ['0/unknown,{}'],
    ['4/gateway,{}'],
    [Buffer.from([0, 255])],
    ['51-/gateway,["device:report",{"_placeholder":true,"num":"push"}]', Buffer.from([0])],
    [`51-/gateway,["device:report",${nestedArrays}]`, Buffer.from([0])],
    ['2'.repeat(5_000_000)],
  ];
  await checkProperty<(string | Buffer)[]>(
    editText(validPacket).map((packet) => [packet]),
    async (packets) => {
      const { socket, waitForEvent } = await system.connectSocket(
        hotel.gatewayKey.key,
        `${system.url}/gateway`,
      );
      // The last packet has an unknown type, so the server closes the connection after the others.
      for (const packet of [...packets, '9']) socket.io.engine.send(packet);
      await waitForEvent('disconnect');
    },
    { examples, runFactor: 3 },
  );
  const command = await requireSuccess(guest.sendCommand(hotel.room305.lock, 'unlock'));
  expect(await guest.waitForCommandStatus(command, 'acked')).toMatchObject({ error: null });
});

test.for([
  '/health',
  '/socket.io/?EIO=4&transport=websocket',
  '/socket.io/?EIO=4&transport=websocket&sid=__proto__',
])('keeps serving after a client resets its WebSocket upgrade of %s', async (path, { system }) => {
  const socket = connect(system.instance.port, '127.0.0.1');
  await once(socket, 'connect');
  socket.write(
    `GET ${path} HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`,
  );
  // This round trip ends after the server has read the upgrade request.
  await system.anonymous.get('/health');
  socket.resetAndDestroy();
  // Vitest fails the run on the uncaught exception that would end a production process.
  expect((await system.anonymous.get('/health')).status).toBe(200);
});
