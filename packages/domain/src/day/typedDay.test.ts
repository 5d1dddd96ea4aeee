import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatDay, readTypedDay, shiftDays } from '.';

const today = '2027-01-07';

test.each([
  '01/05/26',
  '1/5/2026',
  '1-5-26',
  ' 1.5.26 ',
  '010526',
  '01052026',
  '20260105',
  '2026-01-05',
  '5 Jan 2026',
  '05JAN26',
  '5-jan-26',
  'January 5, 2026',
])('%j is 5 Jan 2026, with or without a latest day', (text) => {
  expect(readTypedDay(text, { today })).toEqual({ day: '2026-01-05' });
  expect(readTypedDay(text, { today, max: today })).toEqual({ day: '2026-01-05' });
});

test.each([
  ['02/31', /^Enter a whole date/],
  ['02/15', /^Enter a whole date/],
  ['1/5/202', /^Enter a whole date/],
  ['5 Jax 26', /^Enter a whole date/],
  ['1/0/26', /^Enter a whole date/],
  ['', /^Enter a whole date/],
  ['02/31/26', /^February 2026 has 28 days$/],
  ['2/30/2024', /^February 2024 has 29 days$/],
  ['25/12/26', /^There is no month 25/],
  ['1/5/0026', /^Enter a date from 1940 to 2199$/],
])('%j gets a message', (text, message) => {
  expect(readTypedDay(text, { today })).toEqual({ error: expect.stringMatching(message) });
});

test('a two-digit year is the nearest that the field allows', () => {
  expect(readTypedDay('6/1/68', { today }).day).toBe('2068-06-01');
  expect(readTypedDay('6/1/68', { today, max: today }).day).toBe('1968-06-01');
  expect(readTypedDay('6/1/99', { today }).day).toBe('1999-06-01');
  expect(readTypedDay('6/1/99', { today, min: today }).day).toBe('2099-06-01');
  // No century is allowed, so the form says that the date is in the future.
  expect(readTypedDay('6/1/27', { today, max: today }).day).toBe('2027-06-01');
});

test('a date reads back as it is shown', () => {
  const readsBack = fc.property(fc.integer({ min: -30_000, max: 30_000 }), (days) => {
    const day = shiftDays(today, days);
    expect(readTypedDay(formatDay(day), { today })).toEqual({ day });
  });
  fc.assert(readsBack, { seed: 1 });
});
