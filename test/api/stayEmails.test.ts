import { SECOND_MS } from '@stayfob/contracts';
import { describe, expect, vi } from 'vitest';
import { MailError } from '../../backend/src/mail/Mailer';
import { checkOutOverdueStays } from '../../backend/src/services/checkOutService';
import { sendQueuedEmails } from '../../backend/src/services/outboxService';
import { getGuestStay } from '../support/apiQueries';
import { takeSentEmails } from '../support/outbox';
import { getOutcome, repeatRequest } from '../support/outcomes';
import { requestCheckIn } from '../support/testHotel';
import type { TestSystem } from '../support/testSystem';
import { waitUntil } from '../support/waitUntil';
import { test } from './fixtures';

const startMailOutage = (system: TestSystem) =>
  vi.spyOn(system.mailer, 'sendMail').mockRejectedValue(new MailError('code=ESOCKET', false));

describe('the booking e-mail', () => {
  test('is sent by the scheduler with the code and its QR code, and without the surname', async ({
    system,
    hotel,
  }) => {
    const stay = await hotel.createStay({ surname: 'Lindqvist' });
    const message = await waitUntil(() => system.mailer.getMessages(stay.guest_email)[0]);
    expect(message.text).toContain(stay.booking_code);
    expect(message.attachments).toMatchObject([{ filename: 'booking-code.png' }]);
    expect(message.subject + message.text + message.html).not.toMatch(/lindqvist/i);
  });

  test("has the language of the guest's account, else of the request, else of the staff user", async ({
    system,
    hotel,
  }) => {
    await system.signIn('a.guest@example.test', 'tr');
    await hotel.staff.patch('/me', { locale: 'de' });
    await takeSentEmails(system);
    for (const [guest_email, locale, expectedLocale] of [
      ['a.guest@example.test', 'fr', 'tr'],
      ['b.guest@example.test', 'fr', 'fr'],
      ['b.guest@example.test', undefined, 'de'],
    ] as const) {
      await hotel.createStay({ guest_email, locale });
      expect(await takeSentEmails(system)).toMatchObject([
        { to: guest_email, html: expect.stringContaining(`lang="${expectedLocale}"`) },
      ]);
    }
  });

  test('goes with a new code to a corrected address, and the old code stops working', async ({
    system,
    hotel,
  }) => {
    const stranger = await hotel.createBookedGuest({ guest_email: 'typo@example.test' });
    const guest = await system.signIn('a.guest@example.test');
    await takeSentEmails(system);
    const { body: stay } = await hotel.staff.patch(`/stays/${stranger.stay.id}`, {
      guest_email: guest.user.email,
    });
    expect(await takeSentEmails(system)).toMatchObject([
      { to: guest.user.email, text: expect.stringContaining(stay.booking_code) },
    ]);
    expect(await getOutcome(stranger.claimStay())).toBe('404 booking_not_found');
    expect(await getOutcome(requestCheckIn(guest, stranger.stay))).toBe('404 booking_not_found');
    expect(await getOutcome(requestCheckIn(guest, stay))).toBe('200');
  });
});

describe('after a mail outage', () => {
  test('the notice of an automatic check-out that happened meanwhile is sent', async ({
    system,
    guest,
  }) => {
    await takeSentEmails(system);
    const sendMail = startMailOutage(system);
    await system.setTime('2027-06-12T11:00Z');
    await checkOutOverdueStays(system.context);
    expect(await getGuestStay(guest)).toBeNull();
    await waitUntil(() => sendMail.mock.calls.length);
    sendMail.mockRestore();
    await waitUntil(() => system.mailer.messages.length);
    expect(await takeSentEmails(system)).toMatchObject([
      { to: guest.user.email, subject: 'You have been checked out of Harbour View Hotel' },
    ]);
  });

  test('each booking is sent once, and none to a cancelled stay or a replaced address', async ({
    system,
    hotel,
  }) => {
    await takeSentEmails(system);
    const sendMail = startMailOutage(system);
    const cancelledStay = await hotel.createStay({ guest_email: 'cancelled@example.test' });
    await hotel.staff.post(`/stays/${cancelledStay.id}/cancel`);
    const { id } = await hotel.createStay({ guest_email: 'typo@example.test' });
    await hotel.staff.patch(`/stays/${id}`, { guest_email: 'a.guest@example.test' });
    await waitUntil(() => sendMail.mock.lastCall?.[0].to === 'a.guest@example.test');
    sendMail.mockRestore();
    await Promise.all(repeatRequest(4, () => sendQueuedEmails(system.context)));
    expect(await takeSentEmails(system)).toMatchObject([{ to: 'a.guest@example.test' }]);
  });
});

test('a rejected message delays no other, and is sent later', async ({ system, hotel }) => {
  await takeSentEmails(system);
  vi.spyOn(system.mailer, 'sendMail').mockRejectedValueOnce(new MailError('code=EENVELOPE', true));
  await hotel.createStay({ guest_email: 'rejected@example.test' });
  await hotel.createStay();
  await waitUntil(() => system.mailer.messages.length);
  await system.advanceTime(2 * SECOND_MS);
  expect(await takeSentEmails(system)).toMatchObject([
    { to: 'a.guest@example.test' },
    { to: 'rejected@example.test' },
  ]);
});
