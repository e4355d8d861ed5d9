import { findBookingCode } from './bookingCode';

it.each([
  ['K7PM2XQ4\n', 'K7PM2XQ4'],
  [' k7pm–2xq4\u200b', 'K7PM2XQ4'],
  ['Ｋ７ＰＭ ２ＸＱ４', 'K7PM2XQ4'],
  ['Code: K7PM2XQ4. Check out by Saturday, booking K7PM2XQ4', 'K7PM2XQ4'],
  ['K7PM2XQ4 or ABCD2345', undefined],
  ['K7PM2XQ45', undefined],
  ['Your sign-in code is 004271', undefined],
  ['', undefined],
])('finds in %j the code %s', (text, expectedCode) => {
  expect(findBookingCode(text)).toBe(expectedCode);
});
