import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { START_TIME } from '../support/testSystem';
import { waitUntil } from '../support/waitUntil';
import { test } from './fixtures';

test('the documented gateway opens its door once, and discards repeated, expired and foreign commands', async ({
  system,
  hotel,
  guest,
  onTestFinished,
}) => {
  const { lock } = hotel.room305;
  const getLock = async () => (await hotel.staff.get(`/devices/${lock.id}`)).body;
  await hotel.staff.patch(`/devices/${lock.id}`, { gateway_address: 'FRONT-DOOR' });

  const page = await readFile(new URL('../../docs/gateway-protocol.md', import.meta.url), 'utf8');
  const [, source = ''] = /```js\n(.*?)```/s.exec(page) ?? [];
  const gateway = spawn(process.execPath, ['--input-type=module', '--eval', source], {
    env: { API_URL: system.url, GATEWAY_KEY: hotel.gatewayKey.key },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void gateway.kill());
  const output = text(gateway.stdout);
  await waitUntil(async () => (await getLock()).online);

  await guest.waitForCommandStatus((await guest.sendCommand(lock, 'unlock')).body, 'acked');
  expect((await getLock()).state).toEqual({ locked: false });

  const command = await waitUntil(() => hotel.gateway.receivedCommands[0]);
  for (const changes of [
    {},
    { command_id: randomUUID(), expires_at: START_TIME },
    { command_id: randomUUID(), gateway_address: 'BACK-DOOR' },
  ]) {
    system.context.events.publishNow([
      {
        type: 'dispatch',
        hotel_id: hotel.id,
        device_id: lock.id,
        device_type: lock.type,
        command: { ...command, ...changes },
      },
    ]);
  }
  await waitUntil(async () => (await getLock()).state.locked);
  gateway.kill();
  expect(await output).toBe('unlocked\n');
});
