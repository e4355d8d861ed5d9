import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { describe, expect } from 'vitest';
import journal from '../../backend/migrations/meta/_journal.json';
import { addStaff } from '../../backend/src/services/staffService';
import { createApiClient, requireSuccess } from '../support/apiClient';
import {
  expectOneLineFailure,
  spawnServerProcess,
  startServerProcess,
} from '../support/productionProcess';
import { startSmtpServer } from '../support/smtpServer';
import { startDatabaseProxy } from '../support/tcpProxy';
import { createEmptyDatabase } from '../support/testDatabase';
import { waitUntil } from '../support/waitUntil';
import { test as baseTest } from './fixtures';

const test = baseTest.extend<{
  smtpServer: Awaited<ReturnType<typeof startSmtpServer>>;
  settings: { DATABASE_URL: string; SMTP_URL: string };
}>({
  smtpServer: async ({}, provide) => provide(await startSmtpServer()),
  settings: ({ database, smtpServer }, provide) =>
    provide({ DATABASE_URL: database.url, SMTP_URL: smtpServer.url }),
});

describe('start-up ends with one line', () => {
  test.for(['DATABASE_URL', 'JWT_SECRET', 'SMTP_URL', 'MAIL_FROM'])(
    'if %s is not set',
    async (name, { settings }) => {
      const { result } = spawnServerProcess({ ...settings, [name]: '' });
      expectOneLineFailure(await result, `${name} is not set`);
    },
  );

  test('that names each invalid variable, and not its value', async ({ settings }) => {
    const names = [
      'DATABASE_URL',
      'JWT_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'PORT',
      'CORS_ORIGINS',
      'TRUST_PROXY',
      'LOG_LEVEL',
    ];
    const invalidSettings = Object.fromEntries(names.map((name) => [name, 'secret-value']));
    const result = await spawnServerProcess({ ...settings, ...invalidSettings }).result;
    for (const name of names) expectOneLineFailure(result, name);
    expect(result.stderr).not.toContain('secret-value');
  });

  test.for([
    ['is unreachable', 'cutConnections'],
    ['does not answer', 'stallConnections'],
  ] as const)('if the database %s', async ([, faultName], { settings }) => {
    const proxy = await startDatabaseProxy(settings.DATABASE_URL);
    proxy[faultName]();
    const result = await spawnServerProcess({ ...settings, DATABASE_URL: proxy.url }).result;
    expectOneLineFailure(result, 'cannot open DATABASE_URL');
    expect(result.stderr).not.toContain(proxy.url);
  });

  test('if the port is in use', async ({ settings, smtpServer }) => {
    const { result } = spawnServerProcess({ ...settings, PORT: String(smtpServer.port) });
    expectOneLineFailure(await result, `already in use 127.0.0.1:${smtpServer.port}`);
  });
});

test('two instances that start at once apply each migration once', async ({
  smtpServer,
  onTestFinished,
}) => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  const proxy = await startDatabaseProxy(database.url);
  // Holds each instance at its first statement, which is the same for both.
  proxy.stallConnections('advisory_lock');
  const startups = [1, 2].map(() =>
    startServerProcess({ DATABASE_URL: proxy.url, SMTP_URL: smtpServer.url }),
  );
  await waitUntil(() => proxy.countStalledConnections() === startups.length, 30_000);
  proxy.restoreConnections();

  for (const { url } of await Promise.all(startups))
    expect((await createApiClient(url).get('/health')).status).toBe(200);
  const client = new pg.Client(database.url);
  await client.connect();
  const { rowCount } = await client.query('table drizzle.__drizzle_migrations');
  await client.end();
  expect(rowCount).toBe(journal.entries.length);
});

test('sends a sign-in code and a booking over SMTP, with the hotel name as text', async ({
  system,
  hotel,
  settings,
  smtpServer,
}) => {
  const { email } = await addStaff(system.context, hotel.id, 'desk@example.test');
  await system.instance.stop();
  const { url } = await startServerProcess(settings);
  await requireSuccess(createApiClient(url).post('/auth/code', { email }));
  const signInMessage = await smtpServer.waitForMessage(email);
  expect(signInMessage.from?.value).toEqual([
    { name: 'Stayfob', address: 'no-reply@example.test' },
  ]);
  const [code, ...otherNumbers] = signInMessage.text!.match(/\d{6}/g)!;
  expect(otherNumbers).toEqual([]);
  const { token } = await requireSuccess(
    createApiClient(url).post('/auth/session', { email, code }),
  );

  const staff = createApiClient(url, token);
  const name = '</title><img src=x onerror="alert(1)"> Öz & $& Bcc: other@example.test';
  expect((await staff.patch('/hotel', { name: 'A\r\nBcc: other@example.test' })).status).toBe(400);
  await requireSuccess(staff.patch('/hotel', { name }));
  const stay = await requireSuccess(
    staff.post('/stays', {
      guest_email: 'a.guest@example.test',
      surname: 'Yıldız',
      room_type_id: hotel.roomType.id,
      starts_on: '2099-06-11',
      ends_on: '2099-06-12',
    }),
  );

  const message = await smtpServer.waitForMessage(stay.guest_email);
  expect(message.recipients).toEqual([stay.guest_email]);
  expect(message.subject).toContain(name);
  expect(message.text).toContain(name);
  expect(message.text).toContain(stay.booking_code);
  expect(message.html).toContain('&lt;/title&gt;&lt;img src=x onerror=&quot;alert(1)&quot;&gt;');
  expect(message.html).not.toContain('<img src=x');
  expect(`${message.text} ${message.html}`).not.toContain(stay.surname);
  expect(message.attachments).toMatchObject([{ contentType: 'image/png' }]);
});

test.for(['index.js', 'cli.js'])('%s bundles only backend/ and contracts/', async (fileName) => {
  const bundle = await readFile(new URL(`../../backend/dist/${fileName}`, import.meta.url), 'utf8');
  // esbuild precedes each module with a comment that holds its path.
  const modulePaths = bundle.match(/(?<=^\/\/ )\S+\.[jt]s$/gm)!;
  expect(modulePaths.filter((path) => !/^(\.\.\/contracts\/)?src\//.test(path))).toEqual([]);
});
