import { expect, test } from 'vitest';

import { compactCode, compareText, countOf, joinWords, typedText } from '.';

test('counts are grouped and take the right noun', () => {
  expect([0, 1, 1284, 1_000_000].map((count) => countOf(count, 'flight'))).toEqual([
    '0 flights',
    '1 flight',
    '1,284 flights',
    '1,000,000 flights',
  ]);
  expect(countOf(2, 'entry', 'entries')).toBe('2 entries');
});

test('words are joined as a sentence lists them', () => {
  expect(joinWords([])).toBe('');
  expect(joinWords(['NVG'])).toBe('NVG');
  expect(joinWords(['NVG', 'NVS'], 'or')).toBe('NVG or NVS');
  expect(joinWords(['day', 'night', 'sim'])).toBe('day, night and sim');
});

test.each(['UH-60M', 'uh60m', ' uh 60 m ', 'UH\u201160M', 'UH–60M', 'UH\u00a060M'])(
  '"%s" compacts to UH60M',
  (code) => expect(compactCode(code)).toBe('UH60M'),
);

test('text sorts by code unit, whatever the locale', () => {
  expect(['a', 'Ä', 'Z'].sort(compareText)).toEqual(['Z', 'a', 'Ä']);
});

test('typed text is trimmed before it is measured, and keeps any script', () => {
  expect(typedText('Name', 6).parse('  Łukasz  ')).toBe('Łukasz');
  expect(typedText('Name', 20).parse('김 🚁 <b>')).toBe('김 🚁 <b>');
});

test.each([
  ['1234567', 'Name can be up to 6 characters'],
  ['a\0b', 'Name holds a character that cannot be saved'],
  ['🚁'.slice(0, 1), 'Name holds a character that cannot be saved'],
  [7, 'Name must be text'],
])('%j is refused: %s', (text, message) => {
  expect(typedText('Name', 6).safeParse(text).error?.issues[0].message).toBe(message);
});
