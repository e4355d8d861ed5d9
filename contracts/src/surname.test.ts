import { expect, test } from 'vitest';
import { normalizeSurname, surnameSchema } from './surname';

test.for([
  ['Yıldız', 'YILDIZ'],
  ['İnönü', 'inonu'],
  ["O'Hara", 'o’hara '],
  ["O'Hara", 'O´Hara'],
  ['Kaʻeo', "Ka'eo"],
  ['Weiß', 'WEISS'],
  ['Weiß', 'WEIẞ'],
  ['García-López', 'garcia lopez'],
  ['van der Berg', 'Vanderberg'],
  ['St. John', 'st\u00a0john'],
  ['Müller', 'Mu\u0308ller'],
  ['Sørensen', 'sorensen'],
  ['Wałęsa', 'WALESA'],
  ['Đặng', 'dang'],
  ['Παπαδόπουλος', 'ΠΑΠΑΔΟΠΟΥΛΟΣ'],
  ['Иванов', 'ИВАНОВ'],
  ['Sato', 'Ｓａｔｏ'],
  ['ゴトウ', 'ｺﾞﾄｳ'],
  ['Test', '\u200eTest\u200b'],
  ['王', ' 王'],
  ['葛\u{e0100}西', '葛西'],
] as const)('stored %j matches typed %j (case C4)', ([stored, typed]) => {
  expect(normalizeSurname(surnameSchema.parse(typed))).toBe(normalizeSurname(stored));
});

test.for([
  ['王', '李'],
  ['김', '이'],
  ['Иванов', 'Иванова'],
  ['Test', 'Tes'],
  // Marks outside U+0300 to U+036F distinguish names.
  ['ゴトウ', 'コトウ'],
  ['राम', 'रोम'],
] as const)('stored %j does not match typed %j (case C4)', ([stored, typed]) => {
  expect(normalizeSurname(typed)).not.toBe(normalizeSurname(stored));
});

test('every letter in Unicode matches its upper-case and lower-case forms', () => {
  const mismatches = Array.from({ length: 0x20000 }, (_, index) => String.fromCodePoint(index))
    .filter((character) => /\p{Cased_Letter}/u.test(character))
    .filter((letter) =>
      [letter.toUpperCase(), letter.toLowerCase()].some(
        (form) => normalizeSurname(form) !== normalizeSurname(letter),
      ),
    );
  expect(mismatches).toEqual([]);
});

test.for(['', '   ', "-.'", '\u0301', '\u200b', '❤️'])(
  'refuses %j, which has no letter',
  (text) => {
    expect(surnameSchema.safeParse(text).success).toBe(false);
  },
);
