import { redactText } from './redactText';

it.each([
  ["no user o'hara+hotel@example.com found", 'no user [redacted] found'],
  ['email=guest%40example.com', 'email=[redacted]'],
  ['GET /stays?search=Weiß&limit=50 failed', 'GET /stays[redacted] failed'],
  ['bad eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-_x', 'bad [redacted]'],
  ['Authorization: Bearer opaque', 'Authorization: [redacted]'],
  ['{"booking_code":"abcd efgh"}', '{"[redacted]}'],
  ['ABCDEFGH, K7MQ-2XPA, K7MQ 2XPA, k7mq2xpa, kxmq-2xpa', Array(5).fill('[redacted]').join(', ')],
  ['004271, 004 271', '[redacted], [redacted]'],
])('redacts %s', (text, expected) => {
  expect(redactText(text)).toBe(expected);
});

it.each([
  "Cannot read property 'number' of undefined",
  'Maximum update depth exceeded',
  'status=503, expected 200',
])('keeps %s', (text) => {
  expect(redactText(text)).toBe(text);
});
