import type { Stay } from '@stayfob/contracts';
import { getStayChanges } from './stayChanges';

const fields = {
  guest_email: 'a.guest@example.test',
  surname: 'Test',
  room_type_id: 'room-type-1',
  room_id: 'room-1',
  starts_on: '2027-06-11',
  ends_on: '2027-06-12',
  guests: 2,
};
const stay = { ...fields, id: 'stay-1', status: 'booked' } as Stay;

it('returns no field for an unchanged form', () => {
  expect(getStayChanges(stay, { ...fields, locale: 'de' })).toStrictEqual({});
});

it('returns only the changed fields, including a cleared room', () => {
  const changes = { ends_on: '2027-06-14', room_id: null };
  expect(getStayChanges(stay, { ...fields, ...changes, locale: 'de' })).toStrictEqual(changes);
});

it('adds the locale to a new e-mail address', () => {
  const changes = { guest_email: 'b.guest@example.test', locale: 'de' } as const;
  expect(getStayChanges(stay, { ...fields, ...changes })).toStrictEqual(changes);
});
