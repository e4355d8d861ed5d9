import { expect } from 'vitest';
import { expectOneLineFailure, runAdminCommand } from '../support/productionProcess';
import { createEmptyDatabase } from '../support/testDatabase';
import { test } from './fixtures';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** `JSON.parse` fails unless the output is exactly one JSON value. */
async function readAdminOutput(databaseUrl: string, commandLine: string) {
  const result = await runAdminCommand(databaseUrl, commandLine.split(' '));
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  return JSON.parse(result.stdout);
}

test('migrates an empty database, and creates and lists hotels', async ({ onTestFinished }) => {
  const { url, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  const hotels = [
    await readAdminOutput(
      url,
      'create-hotel --name Adlerhöhe --timezone Europe/Berlin --checkout-time 11:00 --checkin-time 15:00',
    ),
    await readAdminOutput(
      url,
      'create-hotel --name Bay --timezone Asia/Tokyo --checkout-time 10:00',
    ),
  ];
  expect(hotels).toMatchObject([
    { name: 'Adlerhöhe', timezone: 'Europe/Berlin', checkout_time: '11:00', checkin_time: '15:00' },
    { id: expect.any(String), name: 'Bay', checkin_time: null },
  ]);
  expect(await readAdminOutput(url, 'list-hotels')).toEqual(hotels);
});

test('adds and removes a staff member', async ({ database, system, hotel }) => {
  const user = await readAdminOutput(
    database.url,
    `add-staff --hotel-id ${hotel.id} --email Desk@Example.test`,
  );
  expect(user).toMatchObject({ email: 'desk@example.test', role: 'staff', hotel_id: hotel.id });
  const staff = await system.signIn(user.email);
  expect((await staff.get('/rooms')).status).toBe(200);

  expect(await readAdminOutput(database.url, `remove-staff --email ${user.email}`)).toEqual({
    ...user,
    role: 'guest',
    hotel_id: null,
  });
  expect((await staff.get('/rooms')).status).toBe(401);
});

test('shows a gateway key once, stores only its hash, and revokes it', async ({
  database,
  system,
  hotel,
}) => {
  const { id, key, ...otherFields } = await readAdminOutput(
    database.url,
    `create-gateway-key --hotel-id ${hotel.id} --name Basement`,
  );
  expect(otherFields).toEqual({});
  await system.connectSocket(key, `${system.url}/gateway`);

  const revokedKey = await readAdminOutput(database.url, `revoke-gateway-key --id ${id}`);
  expect(revokedKey).toMatchObject({ id, name: 'Basement', revoked_at: expect.any(String) });
  const keys = await readAdminOutput(database.url, `list-gateway-keys --hotel-id ${hotel.id}`);
  expect(keys).toMatchObject([{ id: hotel.gatewayKey.id, revoked_at: null }, revokedKey]);
  expect(JSON.stringify(keys)).not.toContain('hash');
  expect(JSON.stringify(await database.queryRows('table gateway_keys'))).not.toContain(key);
});

test("resets an address's sign-in limits", async ({ database, system }) => {
  const email = 'a.guest@example.test';
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++)
    await system.anonymous.post('/auth/session', { email, code: '000000' });
  await expect(system.signIn(email)).rejects.toThrow('status=429');
  await readAdminOutput(database.url, `reset-sign-in-limits --email ${email}`);
  expect((await system.signIn(email)).user.email).toBe(email);
});

test.for([
  ['open-door', 'open-door'],
  ['create-hotel --name Bay --timezone UTC', '--checkout-time'],
  ['create-hotel --name Bay --timezone Berlin --checkout-time 11:00', 'IANA time zone'],
  ['create-hotel --name Bay --timezone UTC --checkout-time 25:00', 'HH:MM from 00:00 to 23:59'],
  [`add-staff --hotel-id ${UNKNOWN_ID} --email desk`, '--email'],
  [`add-staff --hotel-id ${UNKNOWN_ID} --email desk@example.test`, `hotel_id=${UNKNOWN_ID}`],
  ['remove-staff --email unknown@example.test', 'no staff user'],
  [`revoke-gateway-key --id ${UNKNOWN_ID}`, `gateway_key_id=${UNKNOWN_ID}`],
] as const)('fails with one line for %s', async ([commandLine, expectedText], { database }) => {
  const result = await runAdminCommand(database.url, commandLine.split(' '));
  expectOneLineFailure(result, expectedText);
});

test('names DATABASE_URL if it is not set', async () => {
  expectOneLineFailure(await runAdminCommand('', ['list-hotels']), 'DATABASE_URL is not set');
});
