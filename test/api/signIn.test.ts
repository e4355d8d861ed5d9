import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stayfob/contracts';
import { describe, expect, vi } from 'vitest';
import { countOutcomes, getOutcome, getRetryAfter, repeatRequest } from '../support/outcomes';
import { START_TIME, type TestSystem } from '../support/testSystem';
import { test } from './fixtures';

const EMAIL = 'a.guest@example.test';

const requestCode = (system: TestSystem, email = EMAIL, locale?: string) =>
  system.anonymous.post('/auth/code', { email, locale });

const submitCode = (system: TestSystem, code?: string, email = EMAIL) =>
  system.anonymous.post('/auth/session', { email, code });

/** Makes the server generate `code`, so that a test's wrong codes are never right by chance. */
async function issueCode(system: TestSystem, code: string) {
  const randomInt = vi.spyOn(crypto, 'randomInt').mockImplementationOnce(() => Number(code));
  syncBuiltinESMExports();
  const outcome = await getOutcome(requestCode(system));
  randomInt.mockRestore();
  syncBuiltinESMExports();
  expect(outcome).toBe('204');
}

const submitWrongCodes = (system: TestSystem, count: number) =>
  countOutcomes(repeatRequest(count, () => submitCode(system, '999999')));

describe('accounts', () => {
  test('creates a guest without a stay at the first sign-in (acceptance check 1)', async ({
    system,
  }) => {
    const guest = await system.signIn(EMAIL, 'de-AT');
    expect(guest.user).toEqual({
      id: expect.any(String),
      email: EMAIL,
      display_name: '',
      role: 'guest',
      hotel_id: null,
      locale: 'de',
      created_at: START_TIME,
    });
    expect((await guest.get('/stay')).body).toEqual({ stay: null, server_time: START_TIME });
  });

  test('treats addresses that differ in case and spaces as one user (case B1)', async ({
    system,
    database,
  }) => {
    await system.signIn(EMAIL);
    await system.advanceTime(30 * SECOND_MS);
    await requestCode(system, 'A.GUEST@example.test ');
    expect(await getOutcome(submitCode(system, system.mailer.findSignInCode(EMAIL)))).toBe('201');
    expect(await database.queryRows('select email from users')).toEqual([{ email: EMAIL }]);
  });

  test('answers alike for a known and an unknown address', async ({ system }) => {
    await system.signIn(EMAIL);
    await system.advanceTime(30 * SECOND_MS);
    const getResponses = async (email: string) =>
      [
        await submitCode(system, '999999', email),
        await requestCode(system, email),
        await requestCode(system, email),
      ].map(({ status, body }) => ({ status, body }));
    expect(await getResponses('unknown@example.test')).toEqual(await getResponses(EMAIL));
  });

  test("writes in the requested language, else the account's, else English", async ({ system }) => {
    await system.signIn(EMAIL, 'tr');
    for (const locale of ['fr-CA', undefined, 'ja']) {
      await system.advanceTime(30 * SECOND_MS);
      await requestCode(system, EMAIL, locale);
    }
    await requestCode(system, 'unknown@example.test', 'ja');
    const languages = system.mailer.messages.map(({ html }) => /lang="(\w+)"/.exec(html)?.[1]);
    expect(languages).toEqual(['tr', 'fr', 'tr', 'tr', 'en']);
  });
});

describe('a code', () => {
  test('keeps its leading zeros (case B2)', async ({ system }) => {
    await issueCode(system, '004271');
    expect(system.mailer.findSignInCode(EMAIL)).toBe('004271');
    expect(await getOutcome(submitCode(system, '4271'))).toBe('400 invalid_request code');
    expect(await getOutcome(submitCode(system, '004271'))).toBe('201');
  });

  test('is replaced by a resent one, which works once (case B3)', async ({ system }) => {
    await issueCode(system, '111111');
    await system.advanceTime(30 * SECOND_MS);
    await issueCode(system, '222222');
    expect(await getOutcome(submitCode(system, '111111'))).toBe('401 invalid_code');
    expect(await getOutcome(submitCode(system, '222222'))).toBe('201');
    expect(await getOutcome(submitCode(system, '222222'))).toBe('401 invalid_code');
    expect(await getOutcome(submitCode(system, '111111'))).toBe('401 invalid_code');
  });

  test('works once among parallel requests, and only for its address', async ({ system }) => {
    await issueCode(system, '111111');
    expect(await getOutcome(submitCode(system, '111111', 'b@example.test'))).toBe(
      '401 invalid_code',
    );
    const requests = repeatRequest(4, () => submitCode(system, '111111'));
    expect(await countOutcomes(requests)).toEqual({ '201': 1, '401 invalid_code': 3 });
  });

  test.for([
    [10 * MINUTE_MS - 1, '201'],
    [10 * MINUTE_MS, '401 invalid_code'],
  ] as const)('that is %i ms old gives %s', async ([ageMs, expectedOutcome], { system }) => {
    await issueCode(system, '111111');
    await system.advanceTime(ageMs);
    expect(await getOutcome(submitCode(system, '111111'))).toBe(expectedOutcome);
  });

  test('is stored neither as text nor as an unkeyed hash', async ({ system, database }) => {
    await issueCode(system, '135790');
    const rows = await database.queryRows('select * from sign_in_codes');
    const unkeyedHash = crypto.createHash('sha256').update('135790').digest('hex');
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`135790|${unkeyedHash}`));
  });
});

describe('limits per address', () => {
  test('sends one code every 30 s, also to parallel requests', async ({ system }) => {
    const requests = repeatRequest(5, () => requestCode(system));
    expect(await countOutcomes(requests)).toEqual({ '204': 1, '429 rate_limited': 4 });
    await system.advanceTime(30 * SECOND_MS - 1);
    expect(await getRetryAfter(requestCode(system, EMAIL.toUpperCase()))).toBe(1);
    await system.advanceTime(1);
    expect(await getOutcome(requestCode(system))).toBe('204');
    expect(system.mailer.messages).toHaveLength(2);
  });

  test('sends 10 codes an hour', async ({ system }) => {
    for (let codeCount = 0; codeCount < 10; codeCount++) {
      await issueCode(system, '111111');
      await system.advanceTime(MINUTE_MS);
    }
    expect(await getRetryAfter(requestCode(system))).toBe(50 * 60);
    await system.advanceTime(50 * MINUTE_MS);
    expect(await getOutcome(requestCode(system))).toBe('204');
  });

  test('takes 5 wrong codes per 15 min, also in parallel and across a resend', async ({
    system,
  }) => {
    await issueCode(system, '111111');
    expect(await submitWrongCodes(system, 9)).toEqual({
      '401 invalid_code': 5,
      '429 rate_limited': 4,
    });
    await system.advanceTime(14 * MINUTE_MS);
    await issueCode(system, '222222');
    expect(await getRetryAfter(submitCode(system, '222222'))).toBe(60);
    await system.advanceTime(MINUTE_MS);
    expect(await getOutcome(submitCode(system, '222222'))).toBe('201');
  });

  test('takes 20 wrong codes per 24 h', async ({ system }) => {
    for (let hour = 0; hour < 4; hour++) {
      expect(await submitWrongCodes(system, 5)).toEqual({ '401 invalid_code': 5 });
      await system.advanceTime(HOUR_MS);
    }
    await issueCode(system, '111111');
    expect(await getRetryAfter(submitCode(system, '111111'))).toBe(20 * 3600);
    await system.advanceTime(20 * HOUR_MS);
    await issueCode(system, '222222');
    expect(await getOutcome(submitCode(system, '222222'))).toBe('201');
  });

  test('lets 100 guests sign in from one IP address within a minute (case B4)', async ({
    system,
  }) => {
    const userIds = new Set();
    for (let batch = 0; batch < 20; batch++) {
      const requests = repeatRequest(5, (index) =>
        system.signIn(`guest.${batch}.${index}@example.test`),
      );
      for (const { user } of await Promise.all(requests)) userIds.add(user.id);
    }
    expect(userIds.size).toBe(100);
  });
});
