import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { classifyError } from '../../backend/src/utils/classifyError';
import { requireSuccess } from '../support/apiClient';
import { failCommits } from '../support/commitControl';
import { createRouteSamples, sendSample } from '../support/routeSamples';
import { connectManualGateway, createGatewaySamples } from '../support/testGateways';
import type { TestHotel } from '../support/testHotel';
import type { TestSystem } from '../support/testSystem';
import { startDatabaseProxy } from '../support/tcpProxy';
import { test } from './fixtures';

const SENSITIVE_PATTERNS = {
  token: /eyJ[\w-]{10}/,
  'gateway key': /sfg_/,
  'e-mail address': /(@|%40)example/,
  SQL: /\b(select|insert into|update|delete from) "|\bwith \w+ as\b|\$\d|params:/i,
};

/** Sends every sample request and gateway event after `injectFault`, and checks errors and log. */
async function expectRedactedOutput(
  system: TestSystem,
  hotel: TestHotel,
  url: string,
  injectFault?: () => unknown,
) {
  const { samples, signInRequest, bookedGuest, guest } = await createRouteSamples(system, hotel);
  samples.unshift({ route: 'GET /stays', owner: hotel.staff, query: { search: guest.user.email } });
  const gateway = await connectManualGateway(system, hotel, url);
  const command = await requireSuccess(hotel.staff.sendCommand(hotel.room305.lock, 'unlock'));
  await injectFault?.();

  const errors = [];
  for (const event of Object.entries(createGatewaySamples(command)))
    errors.push(await gateway.socket.emitWithAck(...event));
  // Repeating each request gives the refusals of a used code or a duplicate.
  for (const sample of samples.flatMap((sample) => [sample, sample])) {
    const { status, body } = await sendSample(url, sample.owner?.token, sample);
    if (status >= 400) errors.push(body);
  }

  // A process id can have 6 digits.
  const logEntries = system.logLines.map((line) => ({ ...JSON.parse(line), pid: undefined }));
  const output = JSON.stringify([errors, logEntries]).replaceAll('\\"', '"');
  for (const [name, pattern] of Object.entries(SENSITIVE_PATTERNS))
    expect(output, name).not.toMatch(pattern);
  expect(output).not.toMatch(
    new RegExp(`\\b(${signInRequest.code}|${bookedGuest.stay.booking_code})\\b`),
  );
  return errors.map(({ reason }) => reason);
}

describe('logs and errors hold no token, key, code, e-mail address or SQL', () => {
  test('when requests succeed or are refused', async ({ system, hotel }) => {
    const reasons = await expectRedactedOutput(system, hotel, system.url);
    expect(reasons).toEqual(
      expect.arrayContaining(['invalid_code', 'duplicate', 'unauthenticated']),
    );
    expect(system.logLines.join()).toContain('"route":"/stays"');
  });

  test('when every write fails', async ({ database, system, hotel }) => {
    const reasons = await expectRedactedOutput(system, hotel, system.url, async () => {
      for (const tableName of database.tableNames) await failCommits(database, tableName);
    });
    expect(reasons).toContain('internal_error');
    expect(system.logLines.join()).toContain('injected failure');
  });

  test('when the database is unreachable', async ({ database, system, hotel }) => {
    const proxy = await startDatabaseProxy(database.url);
    const { url } = await system.startInstance({ databaseUrl: proxy.url });
    expect(await expectRedactedOutput(system, hotel, url, proxy.cutConnections)).toContain(
      'unavailable',
    );
  });

  test("when PostgreSQL's message quotes a parameter", async ({ system }) => {
    const { database, logger } = system.context;
    await database.pool
      .execute(sql`select ${'a.guest@example.test'}::uuid`)
      .catch((error) => classifyError(error, logger));
    expect(system.logLines.join()).toContain('sqlstate=22P02');
    expect(system.logLines.join()).not.toMatch(/@example|::uuid/);
  });

  test('when a client sends one in the wrong position', async ({ system, hotel }) => {
    const { staff } = hotel;
    const { email } = staff.user;
    const malformedResponse = await fetch(`${system.url}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"email":a@example.test}',
    });
    const responses = [
      { status: malformedResponse.status, body: await malformedResponse.json() },
      await staff.get(`/${email}`),
      await staff.get(`/stays/${email}`),
      await staff.get(`/stays/${email}%`),
      await staff.get(`/access-events?user_id=${email}&cursor=${email}`),
      await staff.patch('/me', { locale: email }),
      await staff.patch('/me', { [email]: true }),
    ];
    expect(responses.map(({ status }) => status)).toEqual([400, 404, 404, 400, 400, 400, 400]);
    expect(JSON.stringify([responses, system.logLines])).not.toMatch(
      SENSITIVE_PATTERNS['e-mail address'],
    );
    expect((await staff.patch('/me', { displayName: 'Desk' })).body.message).toContain(
      'displayName',
    );
  });
});
