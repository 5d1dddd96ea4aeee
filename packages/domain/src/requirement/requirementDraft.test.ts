import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import {
  adjustmentFormSchema,
  completionFormSchema,
  convertedWindow,
  draftOfRequirement,
  requirementFieldsSchema,
  requirementDraftSchema,
  startingRequirement,
  suggestedRequirementName,
  suggestedWarning,
} from '..';

const draft = (kind, typed) => ({
  ...draftOfRequirement(aRequirement({ kind }), { tags: [] }),
  ...typed,
});

/** The message that each field shows: its first. */
function messagesOf(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0], message]));
}

const BAD_WINDOW = 'The window must be from 1 to 3,650 days';

test.each([
  ['currency', { window: '0' }, { window: BAD_WINDOW }],
  ['currency', { window: '6.5' }, { window: BAD_WINDOW }],
  ['currency', { window: ' ' }, { window: 'Enter the window in days' }],
  ['currency', { warnDays: '' }, { warnDays: 'The warning must be from 0 to 365 days' }],
  ['currency', { minTenths: '1.25' }, { minTenths: 'Hours go in tenths: try 1.3' }],
  ['semiannual_min', { minTenths: '' }, { minTenths: 'Enter the hours required' }],
  ['semiannual_min', { minTenths: '0' }, { minTenths: 'Enter the hours required' }],
  ['semiannual_min', { minTenths: 'lots' }, { minTenths: 'Type hours as 1.5 or 1:30' }],
  ['readiness_item', { dueDate: null }, { dueDate: 'Choose a due date' }],
  [
    'currency',
    { name: ' ', category: 'tag', window: 'sixty' },
    { name: 'Enter a name', tagId: 'Choose a tag', window: BAD_WINDOW },
  ],
])('a %s with %j gets a message at each field', (kind, typed, messages) => {
  expect(messagesOf(requirementDraftSchema([]), draft(kind, typed))).toEqual(messages);
});

test.each(['currency', 'semiannual_min', 'readiness_item'])(
  'an untouched %s is unchanged',
  (kind) => {
    const requirement = requirementFieldsSchema.parse(aRequirement({ kind }));
    expect(requirementDraftSchema([]).parse(draftOfRequirement(requirement, { tags: [] }))).toEqual(
      requirement,
    );
  },
);

test('hours are read as typed, and what the form no longer shows is dropped', () => {
  const parse = (typed) => requirementDraftSchema([]).parse(draft('currency', typed));
  expect(parse({ minTenths: '1:30', accumulate: true })).toMatchObject({
    minTenths: 15,
    accumulate: true,
  });
  expect(parse({ tagId: aTag().id, accumulate: true })).toMatchObject({
    tagId: null,
    accumulate: false,
  });
});

test('a name is taken only for the same aircraft', () => {
  const aircraftIds = [crypto.randomUUID()];
  const schema = requirementDraftSchema([aRequirement({ name: 'NVG', aircraftIds })]);
  expect(messagesOf(schema, draft('currency', { name: ' nvg', aircraftIds }))).toEqual({
    name: 'You already have nvg for this aircraft',
  });
  expect(messagesOf(schema, draft('currency', { name: 'NVG' }))).toEqual({});
});

test('the suggested name says what counts', () => {
  const tags = [aTag()];
  const suggest = (kind, category, fields) =>
    suggestedRequirementName(aRequirement({ kind, category, tagId: tags[0].id, ...fields }), {
      tags,
    });
  expect(suggest('currency', 'total')).toBe('Aircraft currency');
  expect(suggest('currency', 'tag')).toBe('Hoist');
  expect(suggest('semiannual_min', 'sim')).toBe('Simulator hours');
  expect(suggest('semiannual_min', 'aircraft', { seats: ['front'] })).toBe('Front seat hours');
});

test('a requirement whose tag is gone asks for another', () => {
  const orphan = draftOfRequirement(aRequirement({ category: 'tag', tagId: aTag().id }), {
    tags: [],
  });
  expect(messagesOf(requirementDraftSchema([]), orphan)).toEqual({ tagId: 'Choose a tag' });
});

test('a template starts on the aircraft last flown, and a task on the tag of its name', () => {
  const [lima, hawk] = ['UH-60L', 'UH-60M'].map((designation) => anAircraft({ designation }));
  const tags = [aTag({ name: 'hoist' })];
  const logbook = aLogbook({
    aircraft: [lima, hawk],
    tags,
    flights: [aFlight({ aircraftId: hawk.id })],
  });
  const start = (template, aircraftId) =>
    startingRequirement(template, logbook, '2026-03-01', aircraftId);
  expect(start('nvg_currency').aircraftIds).toEqual([hawk.id]);
  expect(start('nvg_currency', lima.id).aircraftIds).toEqual([lima.id]);
  expect(start('task_currency')).toMatchObject({ tagId: tags[0].id, aircraftIds: [] });
});

test('prorating asks for the hours, so that a blank is no waiver', () => {
  const dates = { start: '2025-10-01', end: '2026-03-31', away: false };
  expect(messagesOf(adjustmentFormSchema('hours'), { dates, minTenths: '', reason: '' })).toEqual({
    minTenths: 'Enter the hours required',
    reason: 'Give a reason',
  });
  expect(
    adjustmentFormSchema('hours').parse({ dates, minTenths: '8', reason: 'Leave' }).minTenths,
  ).toBe(80);
});

test.each([
  ['2026-03-02', '2027-03-31', { lastDoneOn: 'The date cannot be in the future' }],
  ['2026-03-01', null, { dueDate: 'Choose a due date' }],
  ['2026-03-01', '2026-03-01', { dueDate: 'It must next be due after the day it was done' }],
  ['2026-03-01', '2027-03-31', {}],
])('marking done on %s, next due %s', (lastDoneOn, dueDate, messages) => {
  expect(messagesOf(completionFormSchema('2026-03-01', true), { lastDoneOn, dueDate })).toEqual(
    messages,
  );
});

test('the proposed warning fits the window', () => {
  const warningFor = (window) => suggestedWarning(draft('currency', { window }));
  expect(['30', '60', '365', 'x'].map(warningFor)).toEqual(['15', '30', '30', '']);
});

test('a window keeps its length when its unit changes', () => {
  const inMonths = ['60', '10', 'x'].map((window) => convertedWindow(window, 'months'));
  expect([...inMonths, convertedWindow('6', 'days')]).toEqual(['2', '1', 'x', '180']);
});

test('a simulator credit of zero is not the same as a blank one, which may count it all', () => {
  const saved = ['0', ' '].map((simCreditTenths) =>
    requirementDraftSchema([]).parse(draft('semiannual_min', { simCreditTenths })),
  );
  expect(saved.map(({ simCreditTenths }) => simCreditTenths)).toEqual([0, null]);
  expect(draftOfRequirement(saved[0], { tags: [] }).simCreditTenths).toBe('0.0');
});
