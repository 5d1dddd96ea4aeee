import { aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import {
  CIVIL_TEMPLATES,
  describeRequirement,
  movedWithBirthMonth,
  nextDueDate,
  requirementFieldsSchema,
  requirementFromTemplate,
  requirementShortName,
  requirementTitle,
  templatesOf,
} from '..';

const hawk = anAircraft();
const medevac = anAircraft({ designation: 'HH-60M' });
const hoist = aTag();
const names = aLogbook({ aircraft: [hawk, medevac], tags: [hoist] });

test.each([
  [{}, 'Log one flight in any military aircraft every 60 days. Simulator time does not count.'],
  [
    { aircraftIds: [hawk.id, medevac.id], category: 'nvg', minTenths: 10 },
    'Log one flight of at least 1.0 h NVG in the UH-60M or HH-60M every 60 days.',
  ],
  [
    { category: 'unaided_night', minTenths: 25, accumulate: true, windowDays: 180 },
    'Log a total of 2.5 h unaided night in any military aircraft every 180 days.',
  ],
  [{ category: 'hood' }, 'Log one flight with hood time in any military aircraft every 60 days.'],
  [
    { category: 'tag', tagId: hoist.id, countsSimulator: true },
    'Log one flight tagged Hoist in any military aircraft every 60 days. Simulator time counts.',
  ],
  [
    { kind: 'semiannual_min' },
    'Log 12.0 total hours each semiannual period. Simulator time counts.',
  ],
  [
    { kind: 'semiannual_min', category: 'nvg', span: 'year', aircraftIds: [hawk.id] },
    'Log 12.0 NVG hours in the UH-60M each training year.',
  ],
  [
    {
      kind: 'semiannual_min',
      category: 'aircraft',
      seats: ['front'],
      duties: ['PC', 'IP'],
      simCreditTenths: 30,
    },
    'Log 12.0 aircraft hours as PC or IP from the front seat each semiannual period. Up to 3.0 h of it can be in a simulator.',
  ],
  [
    {
      kind: 'semiannual_min',
      category: 'tag',
      tagId: hoist.id,
      measure: 'iterations',
      minCount: 2,
      modes: ['NG'],
      span: 'year',
    },
    'Log 2 iterations of Hoist in NG each training year. Simulator time does not count.',
  ],
  [
    {
      measure: 'nvg_operations',
      minCount: 6,
      accumulate: true,
      windowMonths: 2,
      countsCivil: true,
      aircraftClass: 'helicopter',
    },
    'Log 6 NVG operations in any civil or military helicopter every 2 calendar months. Simulator time does not count.',
  ],
  [{ kind: 'readiness_item', repeatMonths: 12 }, 'Complete by 31 Mar 2026, then every 12 months.'],
])('a requirement reads as a sentence: %j', (fields, sentence) => {
  expect(describeRequirement(aRequirement(fields), names)).toBe(sentence);
});

test.each([
  ['Aircraft currency', [hawk.id], 'UH-60M currency', 'Aircraft'],
  ['NVG currency', [hawk.id, medevac.id], 'UH-60M/HH-60M NVG currency', 'NVG'],
  ['Goggles, uh60m', [hawk.id], 'Goggles, uh60m', 'Goggles, uh60m'],
  ['Hoist', [], 'Hoist', 'Hoist'],
])('"%s" names its aircraft once', (name, aircraftIds, title, shortName) => {
  const requirement = aRequirement({ name, aircraftIds });
  expect([requirementTitle(requirement, names), requirementShortName(requirement)]).toEqual([
    title,
    shortName,
  ]);
});

test.each([
  ['2027-03-31', 12, '2026-03-20', '2027-03-31'],
  ['2027-03-31', 12, '2026-12-31', '2027-03-31'],
  ['2027-03-31', 12, '2027-01-07', '2028-03-31'],
  ['2027-03-31', 12, '2027-04-10', '2028-03-31'],
  ['2028-03-31', 12, '2026-03-20', '2027-03-31'],
  ['2026-06-30', 3, '2027-01-07', '2027-03-31'],
  ['2026-03-15', 12, '2026-03-01', '2027-03-15'],
  ['2027-02-28', 12, '2027-02-01', '2028-02-29'],
  ['2026-08-30', 6, '2026-08-01', '2027-02-28'],
  ['2026-03-31', null, '2026-03-01', null],
])('due %s, every %s months and done %s is next due %s', (dueDate, repeatMonths, doneOn, next) => {
  expect(nextDueDate(aRequirement({ kind: 'readiness_item', dueDate, repeatMonths }), doneOn)).toBe(
    next,
  );
});

test('a flight review that is done early runs from the month it was done', () => {
  const review = {
    kind: 'readiness_item',
    dueDate: '2027-03-31',
    repeatMonths: 24,
    countsCivil: true,
  };
  expect(nextDueDate(aRequirement(review), '2027-01-07')).toBe('2029-01-31');
});

test('correcting a birth month moves the dates that came from it, and no other', () => {
  const items = [
    { name: 'Proposed' },
    { name: 'Done', lastDoneOn: '2026-02-10' },
    { name: 'Typed', dueDate: '2026-12-15' },
    { name: 'Once', repeatMonths: null },
  ].map((fields) =>
    requirementFromTemplate('flight_physical', { today: '2026-01-05', birthMonth: 12 }, fields),
  );
  expect(movedWithBirthMonth(items, 12, 2)).toMatchObject([
    { name: 'Proposed', dueDate: '2026-02-28' },
    { name: 'Done', dueDate: '2027-02-28' },
  ]);
});

describe('templates', () => {
  const calendar = { today: '2027-04-02', birthMonth: 2 };
  const requirementsOf = (kind) =>
    templatesOf(kind).map((id) => requirementFromTemplate(id, calendar));
  const lacks = (requirement) =>
    requirementFieldsSchema.safeParse(requirement).error?.issues[0].path[0];

  test('currency is a flight in 60 days, an hour of NVG or NVS, or a task in 90', () => {
    expect(requirementsOf('currency')).toMatchObject([
      { category: 'total', minTenths: null, windowDays: 60, createdOn: '2027-04-02' },
      { category: 'nvg', minTenths: 10, windowDays: 60, accumulate: false },
      { category: 'nvs', minTenths: 10, windowDays: 60, warnDays: 30 },
      { category: 'tag', windowDays: 90, countsSimulator: false },
    ]);
    expect(requirementsOf('currency').map(lacks)).toEqual([
      undefined,
      undefined,
      undefined,
      'tagId',
    ]);
  });

  test('a minimum leaves its hours to the aviator', () => {
    expect(
      requirementsOf('semiannual_min').map((requirement) => [
        requirement.category,
        lacks(requirement),
      ]),
    ).toEqual(
      ['aircraft', 'nvg', 'hood', 'unaided_night', 'sim'].map((each) => [each, 'minTenths']),
    );
  });

  test('civil recency is whole, but for the dates of a review and a medical', () => {
    const civil = CIVIL_TEMPLATES.map((id) => requirementFromTemplate(id, calendar));
    expect(civil.map(lacks)).toEqual([...Array(5).fill(undefined), 'dueDate', 'dueDate']);
  });

  test('a yearly item is proposed for the end of the birth month, once that is known', () => {
    expect(requirementsOf('readiness_item')).toMatchObject(
      Array(5).fill({ dueDate: '2028-02-29', repeatMonths: 12 }),
    );
    expect(
      requirementFromTemplate('flight_physical', { ...calendar, birthMonth: null }).dueDate,
    ).toBeNull();
  });
});
