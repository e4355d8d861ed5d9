import { expect } from 'vitest';
import { createSmtpMailer } from '../../backend/src/mail/smtpMailer';
import { createApiClient, requireSuccess } from '../support/apiClient';
import { startSmtpServer, UNKNOWN_RECIPIENT } from '../support/smtpServer';
import { startTcpProxy } from '../support/tcpProxy';
import type { TestSystem } from '../support/testSystem';
import { waitUntil } from '../support/waitUntil';
import { test } from './fixtures';

/** Replaces the system's instance with one that uses the production mailer, behind a proxy. */
async function startSmtpInstance(system: TestSystem) {
  const smtpServer = await startSmtpServer();
  const proxy = await startTcpProxy(smtpServer.port);
  await system.instance.stop();
  const { url } = await system.startInstance({
    mailer: createSmtpMailer(`smtp://127.0.0.1:${proxy.port}`, 'no-reply@example.test'),
  });
  return { url, smtpServer, proxy };
}

test.for([
  ['is down', 'cutConnections'],
  ['hangs', 'stallConnections'],
] as const)(
  'while the SMTP server %s, sign-in answers 503 and the automatic check-out e-mail is kept',
  async ([, faultName], { database, system, hotel, guest }) => {
    const isOutboxEmpty = async () =>
      (await database.queryRows('select from queued_emails')).length === 0;
    await waitUntil(isOutboxEmpty);
    const { url, smtpServer, proxy } = await startSmtpInstance(system);
    const staff = createApiClient(url, hotel.staff.token);
    const requestCode = () =>
      createApiClient(url).post('/auth/code', { email: 'b.guest@example.test' });

    proxy[faultName]();
    system.clock.setTime(new Date('2027-06-12T11:00:00Z'));
    expect(await requestCode()).toMatchObject({ status: 503, body: { reason: 'unavailable' } });
    await waitUntil(() => system.logLines.some((line) => line.includes('sendQueuedEmails')));
    expect((await staff.get(`/stays/${guest.stay.id}`)).body.status).toBe('checked_out');
    expect(smtpServer.messages).toEqual([]);

    proxy.restoreConnections();
    await waitUntil(isOutboxEmpty);
    // The clock has not moved, so the unsent code did not start the 30 s limit.
    expect((await requestCode()).status).toBe(204);
    expect(smtpServer.messages).toMatchObject([
      { recipients: [guest.user.email], subject: expect.stringMatching(/checked out/i) },
      { recipients: ['b.guest@example.test'] },
    ]);
  },
);

test('a refused recipient does not block later e-mails, and is not logged', async ({
  system,
  hotel,
}) => {
  const { url, smtpServer } = await startSmtpInstance(system);
  for (const guest_email of [UNKNOWN_RECIPIENT, 'b.guest@example.test']) {
    await requireSuccess(
      createApiClient(url, hotel.staff.token).post('/stays', {
        guest_email,
        surname: 'Test',
        room_type_id: hotel.roomType.id,
        starts_on: '2027-06-11',
        ends_on: '2027-06-12',
      }),
    );
  }
  await smtpServer.waitForMessage('b.guest@example.test');
  const { body } = await createApiClient(url).post('/auth/code', { email: UNKNOWN_RECIPIENT });
  expect(system.logLines.join()).toContain('response_code=550');
  expect(system.logLines.join() + JSON.stringify(body)).not.toContain(UNKNOWN_RECIPIENT);
});
