import { describe, expect, test } from 'vitest';
import { dateSchema, emailSchema, floorListSchema, instantSchema, timeSchema } from './fields';
import { bookingCodeSchema } from './guestStay';
import { signInCodeSchema } from './users';

describe.for([
  {
    name: 'emailSchema',
    schema: emailSchema,
    expectedValue: 'a.guest@example.test',
    validInputs: [
      'A.GUEST@example.test ',
      '\ta.guest@Example.Test\r\n',
      '\u00a0a.guest@example.test',
      '\u202aa.guest@example.test\u202c',
      'a.guest\u200b@example.test',
      'ａ.guest＠example．test',
    ],
    invalidInputs: [
      '',
      'a.guest',
      'a.guest@example',
      'a guest@example.test',
      'a.guest@example,test',
      'a.guest@example.test.',
      'a@example.test, b@example.test',
      'A Guest <a.guest@example.test>',
    ],
  },
  {
    name: 'signInCodeSchema',
    schema: signInCodeSchema,
    expectedValue: '004271',
    validInputs: [
      '004271',
      ' 004 271\n',
      '004-271',
      '004\u202f271',
      '\u200e004271',
      '００４２７１',
    ],
    invalidInputs: ['', '4271', '0042710', 'OO4271', '4.2e10', 104271],
  },
  {
    name: 'bookingCodeSchema',
    schema: bookingCodeSchema,
    expectedValue: 'K7M2PQ9X',
    validInputs: [
      'k7m2pq9x',
      ' K7M2 PQ9X\n',
      'k7m2-pq9x',
      'K7M2–PQ9X',
      'K7M2\u00adPQ9X',
      '\ufeffＫ７Ｍ２ＰＱ９Ｘ',
    ],
    invalidInputs: ['', 'K7M2PQ9', 'K7M2PQ9XA', 'K7M2PQ9!', 'https://example.test/K7M2PQ9X'],
  },
  {
    name: 'dateSchema',
    schema: dateSchema,
    expectedValue: '2028-02-29',
    validInputs: ['2028-02-29'],
    invalidInputs: ['2027-02-29', '2027-06-31', '2027-6-1', '11.06.2027', '2027-06-11T00:00:00Z'],
  },
  {
    name: 'timeSchema',
    schema: timeSchema,
    expectedValue: '23:59',
    validInputs: ['23:59'],
    invalidInputs: ['24:00', '11:60', '9:00', '11:00:00', '3 pm'],
  },
  {
    name: 'instantSchema',
    schema: instantSchema,
    expectedValue: new Date('2027-06-11T23:30Z'),
    validInputs: ['2027-06-11T23:30Z', '2027-06-11T23:30:00.000Z', '2027-06-12T01:30:00+02:00'],
    invalidInputs: ['2027-06-11', '2027-06-11T23:30:00', '2027-06-31T23:30:00Z', 1812756600000],
  },
  {
    name: 'floorListSchema',
    schema: floorListSchema,
    expectedValue: [-2, -1, 0, 2, 10],
    validInputs: [[10, 2, -1, 0, -2, 2]],
    invalidInputs: [[1.5], ['1'], '1,3,5'],
  },
])('$name', ({ schema, expectedValue, validInputs, invalidInputs }) => {
  test.for(validInputs.map((input) => [input]))('reads %j', ([input]) => {
    expect(schema.parse(input)).toEqual(expectedValue);
  });

  test.for(invalidInputs.map((input) => [input]))('refuses %j', ([input]) => {
    expect(schema.safeParse(input).success).toBe(false);
  });
});

test.for(["o'hara@example.test", 'a.guest+hotel@example.test', 'a_1-b@guest.mail.example.test'])(
  'emailSchema leaves %s unchanged',
  (email) => {
    expect(emailSchema.parse(email)).toBe(email);
  },
);
