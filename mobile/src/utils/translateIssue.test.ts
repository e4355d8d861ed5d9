import {
  bookingCodeSchema,
  checkInRequestSchema,
  dateSchema,
  emailSchema,
  floorSchema,
  nameSchema,
  openingIntervalSchema,
} from '@stayfob/contracts';
import { createTranslator } from '../locales';
import { translateIssue } from './translateIssue';

it.each([
  ['Diese Angabe ist erforderlich', emailSchema, ' '],
  ['Geben Sie eine E-Mail-Adresse wie name@example.com ein', emailSchema, 'name@'],
  ['Verwenden Sie höchstens 100 Zeichen', nameSchema, 'x'.repeat(101)],
  ['Geben Sie höchstens 200 ein', floorSchema, 201],
  ['Wählen Sie ein gültiges Datum', dateSchema, '2027-02-30'],
  ['Wählen Sie ein Jahr von 2000 bis 2100', dateSchema, '1999-12-31'],
  ['Ein Buchungscode hat 8 Buchstaben oder Ziffern', bookingCodeSchema, 'ABC'],
  [
    'Beginn und Ende müssen verschieden sein',
    openingIntervalSchema,
    { open: '06:00', close: '06:00' },
  ],
  ['Setzen Sie das Häkchen, um fortzufahren', checkInRequestSchema.shape.terms_accepted, false],
])('returns "%s"', (expected, schema, input) => {
  const { error } = schema.safeParse(input, { reportInput: true });
  expect(translateIssue(error!.issues[0]!, createTranslator('de').t)).toBe(expected);
});
