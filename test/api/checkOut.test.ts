import { describe, expect } from 'vitest';
import { checkOutOverdueStays } from '../../backend/src/services/checkOutService';
import { getGuestStay, listValues } from '../support/apiQueries';
import { createEventRecorder } from '../support/eventRecorder';
import { takeSentEmails } from '../support/outbox';
import { countOutcomes, getOutcome, repeatRequest } from '../support/outcomes';
import { createTestHotel, type TestHotel } from '../support/testHotel';
import { START_TIME, type TestSystem } from '../support/testSystem';
import { test } from './fixtures';

/** Checkout time plus 2 hours. */
const OVERDUE_TIME = '2027-06-12T11:00:00.000Z';

type Guest = Awaited<ReturnType<TestHotel['createCheckedInGuest']>>;

async function expectCheckedOut(
  { staff, room305, gym, lift }: TestHotel,
  guest: Guest,
  time: string,
) {
  expect((await staff.get(`/stays/${guest.stay.id}`)).body).toMatchObject({
    status: 'checked_out',
    checked_out_at: time,
    grants: Array(3).fill({ revoked: true }),
  });
  expect((await staff.get(`/rooms/${room305.id}`)).body.status).toBe('needs_cleaning');
  expect(await getGuestStay(guest)).toBeNull();
  const requests = [
    guest.sendCommand(room305.lock, 'unlock'),
    guest.sendCommand(gym.device, 'unlock'),
    guest.sendCommand(lift.device, 'enable_floor', { floor: 3 }),
  ];
  expect(await countOutcomes(requests)).toEqual({ '403 no_stay': 3 });
}

async function runJobAt(system: TestSystem, time: string) {
  await system.setTime(time);
  await checkOutOverdueStays(system.context);
}

describe('a requested check-out', () => {
  test.for(['guest', 'staff'])(
    'by the %s ends all access and sends no e-mail (acceptance check 9)',
    async (role, { system, hotel, guest }) => {
      await takeSentEmails(system);
      const client = role === 'staff' ? hotel.staff : guest;
      expect(await client.post(`/stays/${guest.stay.id}/checkout`)).toMatchObject({
        status: 200,
        body: { id: guest.stay.id, status: 'checked_out' },
      });
      await expectCheckedOut(hotel, guest, START_TIME);
      expect(await takeSentEmails(system)).toEqual([]);
    },
  );

  test("succeeds once, and a repeat leaves the room's next guest", async ({ hotel, guest }) => {
    const path = `/stays/${guest.stay.id}/checkout`;
    const requests = [guest.post(path), hotel.staff.post(path)];
    expect(await countOutcomes(requests)).toEqual({ '200': 1, '409 invalid_status': 1 });
    await hotel.staff.patch(`/rooms/${hotel.room305.id}`, { status: 'vacant_clean' });
    await hotel.createCheckedInGuest({ guest_email: 'b.guest@example.test' });
    expect(await getOutcome(guest.post(path))).toBe('409 invalid_status');
    expect(await listValues(hotel.staff, '/rooms?status=occupied', 'number')).toEqual(['305']);
  });
});

describe('the automatic check-out', () => {
  test('is run by the scheduler 2 h after checkout time, and updates an open app', async ({
    system,
    hotel,
    guest,
  }) => {
    const recorder = await createEventRecorder(system, guest);
    await runJobAt(system, '2027-06-12T10:59:59.999Z');
    expect(await getGuestStay(guest)).toMatchObject({ status: 'checked_in' });
    await system.setTime(OVERDUE_TIME);
    expect(await recorder.waitForEvent('stay:update')).toEqual({ stay_id: guest.stay.id });
    await expectCheckedOut(hotel, guest, OVERDUE_TIME);
  });

  test("sends one e-mail in the guest's language, also when several runs overlap", async ({
    system,
    guest,
  }) => {
    await guest.patch('/me', { locale: 'de' });
    await takeSentEmails(system);
    await Promise.all(repeatRequest(4, () => runJobAt(system, OVERDUE_TIME)));
    await runJobAt(system, '2027-06-13T11:00Z');
    expect(await takeSentEmails(system)).toMatchObject([
      { to: 'a.guest@example.test', subject: 'Sie wurden ausgecheckt: Harbour View Hotel' },
    ]);
  });

  test('catches up after days without a run, and leaves a booking that was never used', async ({
    system,
    hotel,
    guest,
  }) => {
    const { id } = await hotel.createStay({ guest_email: 'b.guest@example.test' });
    await runJobAt(system, '2027-06-20T03:00Z');
    await expectCheckedOut(hotel, guest, '2027-06-20T03:00:00.000Z');
    expect(await getOutcome(hotel.staff.post(`/stays/${id}/checkout`))).toBe('409 invalid_status');
    expect(await listValues(hotel.staff, '/stays?status=booked', 'id')).toEqual([id]);
  });

  test.for([
    ['Pacific/Kiritimati', '2027-06-11T22:59Z', '2027-06-11T23:00Z'],
    ['Pacific/Pago_Pago', '2027-06-12T23:59Z', '2027-06-13T00:00Z'],
  ] as const)(
    'follows the date in %s',
    async ([timezone, earlierTime, overdueTime], { system }) => {
      const hotel = await createTestHotel(system, { timezone });
      const guest = await hotel.createCheckedInGuest({ starts_on: '2027-06-10' });
      await runJobAt(system, earlierTime);
      expect(await getGuestStay(guest)).toMatchObject({ status: 'checked_in' });
      await runJobAt(system, overdueTime);
      expect(await getGuestStay(guest)).toBeNull();
    },
  );

  test.for(['2027-06-12T08:00Z', '2027-06-12T10:00Z'])(
    'follows an extension that staff made at %s, as access does (case C1)',
    async (extensionTime, { system, hotel, guest }) => {
      await system.setTime(extensionTime);
      await hotel.staff.patch(`/stays/${guest.stay.id}`, { ends_on: '2027-06-14' });
      for (const [time, expectedOutcome] of [
        [OVERDUE_TIME, '202'],
        ['2027-06-14T08:59:59.999Z', '202'],
        ['2027-06-14T09:00Z', '403 expired'],
        ['2027-06-14T11:00Z', '403 no_stay'],
      ] as const) {
        await runJobAt(system, time);
        const outcome = await getOutcome(guest.sendCommand(hotel.room305.lock, 'unlock'));
        expect(outcome, time).toBe(expectedOutcome);
      }
    },
  );
});
