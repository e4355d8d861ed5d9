import { randomUUID } from 'node:crypto';
import { createSession } from '../../backend/src/services/sessionService';
import { createApiClient, requireSuccess } from './apiClient';
import type { TestHotel } from './testHotel';
import { START_TIME, type TestSystem } from './testSystem';

type Account = Awaited<ReturnType<TestSystem['signIn']>>;

export interface RouteSample {
  /** The method and the path pattern, as registered with Express. */
  route: string;
  /** The account for which the request succeeds; none for a public route. */
  owner?: Account;
  /** The path parameters, in order. */
  ids?: string[];
  query?: Record<string, string>;
  body?: Record<string, unknown>;
}

async function createRecords(system: TestSystem, hotel: TestHotel) {
  const { staff, roomType } = hotel;
  const createEmail = (name: string) => `${name}.${hotel.id.slice(-6)}@example.test`;
  const createRoom = (number: string) =>
    requireSuccess(staff.post('/rooms', { number, floor: 5, room_type_id: roomType.id }));
  const guest = await hotel.createCheckedInGuest({ guest_email: createEmail('guest') });
  const command = await requireSuccess(guest.sendCommand(hotel.room305.lock, 'unlock'));
  await guest.waitForCommandStatus(command, 'acked');
  const email = createEmail('new');
  await requireSuccess(system.anonymous.post('/auth/code', { email }));
  return {
    guest,
    command,
    signInRequest: { email, code: system.mailer.findSignInCode(email) },
    visitor: await system.signIn(createEmail('visitor')),
    bookedGuest: await hotel.createBookedGuest({
      guest_email: createEmail('booked'),
      room_id: (await createRoom('501')).id,
    }),
    unusedStay: await hotel.createStay({ guest_email: createEmail('unused') }),
    unusedRoom: await createRoom('502'),
    unusedRoomType: await requireSuccess(staff.post('/room-types', { name: 'Suite' })),
  };
}

/** The five routes of a staff resource. `uniqueFields` separates the new record from record `id`. */
function createCrudSamples(
  path: string,
  id: string,
  fields: RouteSample['body'],
  uniqueFields = {},
  query = {},
) {
  return [
    { route: `GET ${path}`, query },
    { route: `POST ${path}`, body: { ...fields, ...uniqueFields } },
    { route: `GET ${path}/:id`, ids: [id] },
    { route: `PATCH ${path}/:id`, ids: [id], body: fields },
    { route: `DELETE ${path}/:id`, ids: [id] },
  ];
}

function createStaffSamples(
  hotel: TestHotel,
  records: Awaited<ReturnType<typeof createRecords>>,
): RouteSample[] {
  const { guest, unusedStay, unusedRoom, unusedRoomType } = records;
  const { name, timezone, checkin_time, checkout_time, phone, terms } = hotel;
  const room_type_id = hotel.roomType.id;
  const room_id = hotel.room305.id;
  const stay_id = guest.stay.id;
  const stayFields = {
    guest_email: 'b.guest@example.test',
    surname: 'Test',
    room_type_id,
    room_id,
    guests: 2,
    locale: 'de',
  };
  return [
    { route: 'GET /dashboard' },
    { route: 'GET /dashboard/failed-commands', query: { limit: '10' } },
    { route: 'GET /hotel' },
    { route: 'PATCH /hotel', body: { name, timezone, checkin_time, checkout_time, phone, terms } },
    {
      route: 'GET /access-events',
      query: {
        room_id,
        stay_id,
        area_id: hotel.gym.id,
        user_id: guest.user.id,
        result: 'granted',
        from: START_TIME,
        to: '2027-06-12T00:00:00Z',
        limit: '10',
      },
    },
    ...createCrudSamples('/room-types', unusedRoomType.id, {
      name,
      default_area_ids: [hotel.gym.id],
    }),
    ...createCrudSamples(
      '/rooms',
      unusedRoom.id,
      { number: '502', floor: 5, room_type_id, status: 'needs_cleaning' },
      { number: '503' },
      { status: 'occupied' },
    ),
    ...createCrudSamples(
      '/devices',
      hotel.room305.light.id,
      { room_id, type: 'light', name, gateway_address: 'R305-LIGHT' },
      { gateway_address: 'R305-LIGHT-2' },
      { room_id, online: 'true' },
    ),
    ...createCrudSamples(
      '/areas',
      hotel.bar.id,
      {
        name,
        kind: 'lift',
        hours: { 5: [{ open: '22:00', close: '02:00' }] },
        floors: [1],
        device: { name, gateway_address: 'LIFT-2' },
        default_room_type_ids: [room_type_id],
      },
      { device: { name, gateway_address: 'LIFT-3' } },
    ),
    {
      route: 'GET /stays',
      query: { status: 'checked_in', search: 'test', today: 'arrivals', limit: '10' },
    },
    {
      route: 'POST /stays',
      body: { ...stayFields, starts_on: '2027-07-01', ends_on: '2027-07-02' },
    },
    { route: 'GET /stays/:id', ids: [stay_id] },
    {
      route: 'PATCH /stays/:id',
      ids: [unusedStay.id],
      body: { ...stayFields, starts_on: '2027-08-01', ends_on: '2027-08-02' },
    },
    { route: 'POST /stays/:id/cancel', ids: [unusedStay.id] },
    { route: 'GET /stays/:id/access', ids: [stay_id], query: { at: START_TIME } },
    {
      route: 'PUT /stays/:id/grants/:area_id',
      ids: [stay_id, hotel.lift.id],
      body: { floors: [1] },
    },
    { route: 'DELETE /stays/:id/grants/:area_id', ids: [stay_id, hotel.lift.id] },
    { route: 'DELETE /stays/:id/sessions', ids: [stay_id] },
  ];
}

/**
 * Checks a guest in to room 305, and returns one valid request per route, with every optional field.
 * Each succeeds for its owner if the requests are sent in this order.
 */
export async function createRouteSamples(system: TestSystem, hotel: TestHotel) {
  const records = await createRecords(system, hotel);
  const { guest, bookedGuest, visitor, command, signInRequest } = records;
  const booking = { booking_code: bookedGuest.stay.booking_code, surname: 'Test' };
  const params = { on: true, mode: 'heat', target_temperature: 22.5, fan_speed: 'low' };
  const samples: RouteSample[] = [
    { route: 'GET /health' },
    { route: 'POST /auth/code', body: { email: 'c.guest@example.test', locale: 'de' } },
    { route: 'POST /auth/session', body: signInRequest },
    { route: 'GET /me', owner: guest },
    { route: 'PATCH /me', owner: guest, body: { display_name: 'Guest', locale: 'de' } },
    { route: 'GET /stay', owner: guest },
    {
      route: 'POST /devices/:id/commands',
      owner: guest,
      ids: [hotel.room305.aircon.id],
      body: { id: randomUUID(), action: 'set', params, deadline: START_TIME },
    },
    { route: 'GET /commands/:id', owner: guest, ids: [command.id] },
    { route: 'POST /stays/claim', owner: bookedGuest, body: booking },
    {
      route: 'POST /stays/:id/checkin',
      owner: bookedGuest,
      ids: [bookedGuest.stay.id],
      body: { ...booking, guests: 2, terms_accepted: true },
    },
    ...createStaffSamples(hotel, records).map((sample) => ({ ...sample, owner: hotel.staff })),
    { route: 'POST /stays/:id/checkout', owner: guest, ids: [guest.stay.id] },
    { route: 'DELETE /auth/other-sessions', owner: visitor },
    { route: 'DELETE /auth/session', owner: visitor },
    { route: 'DELETE /me', owner: visitor },
  ];
  return { ...records, samples };
}

/** Adds a session without a sign-in code, for requests that may end the previous session. */
export async function issueToken({ context }: TestSystem, account?: Pick<Account, 'user'>) {
  if (!account) return undefined;
  return context.database.runTransaction((transaction) =>
    createSession(context, transaction, account.user),
  );
}

export function getRequestLine({ route, ids = [], query }: RouteSample) {
  const [method, pattern] = route.split(' ') as [string, string];
  const remainingIds = [...ids];
  const path = pattern.replace(/:\w+/g, () => remainingIds.shift()!);
  return { method, path: `${path}?${new URLSearchParams(query).toString()}` };
}

export function sendSample(url: string, token: string | undefined, sample: RouteSample) {
  const { method, path } = getRequestLine(sample);
  return createApiClient(url, token).sendRequest(method, path, sample.body);
}
