import {
  aFlight,
  aLogbook,
  anAircraft,
  aRequirement,
  aSortie,
  aTag,
} from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import { tenthsOf } from '../hours';
import { assessRequirement } from '../readiness';
import { blankHours } from './hoursEntry.service';
import {
  draftOfNewFlight,
  draftOfNextLeg,
  draftOfRepeat,
  draftOfSavedFlight,
  flightDraftSchema,
  joinedAsSortie,
  lastRepeatable,
  partAfter,
  simQuestion,
  withAircraft,
  withoutPart,
} from '.';

const today = '2026-03-04';
const context = {
  today,
  now: '2026-03-04T18:00:00.000Z',
  hoursMode: 'categories',
  newId: () => crypto.randomUUID(),
};
const hawk = anAircraft();
const trainer = anAircraft({ designation: '2B60M' });
const retired = anAircraft({ designation: 'UH-60L', archived: true });
const cessna = anAircraft({ designation: 'C172' });
const dust = aTag({ name: 'Dust landing' });
const last = aFlight({ aircraftId: hawk.id, notes: 'Gusty', source: 'import', sortieId: hawk.id });
const logbook = aLogbook({
  aircraft: [hawk, trainer, retired, cessna],
  tags: [dust],
  flights: [last],
});
const schema = flightDraftSchema({ ...logbook, today });
const fresh = draftOfNewFlight(logbook, context);

function hoursOf(typed, mode = 'categories') {
  const blank = blankHours(mode);
  return { ...blank, typed: { ...blank.typed, ...typed } };
}

const withPart = (part, shared = {}) => ({
  ...fresh,
  ...shared,
  parts: [{ ...fresh.parts[0], ...part }],
});
const withHours = (typed, mode) => withPart({ hours: hoursOf(typed, mode) });

function messagesOf(draft) {
  const issues = schema.safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path.at(-1), message]));
}

describe('opening', () => {
  test('a new flight and Repeat last pass over an aircraft that is no longer flown', () => {
    const later = aFlight({ date: '2026-01-01', aircraftId: retired.id, dutyPosition: 'IP' });
    const withLater = { ...logbook, flights: [later, last] };
    expect(draftOfNewFlight(withLater, context)).toMatchObject({
      date: today,
      aircraftId: hawk.id,
      tailNumber: '1320624',
      parts: [
        { mission: 'Training', dutyPosition: 'PC', crewSeat: 'right', notes: '', sortieId: null },
      ],
    });
    expect(lastRepeatable(withLater)).toBe(last);
    expect(draftOfRepeat([later], withLater, context)).toMatchObject({
      aircraftId: '',
      tailNumber: '',
    });
  });

  test('a first flight assumes the aircraft only when there is just one', () => {
    const aircraftIdIn = (aircraft) => draftOfNewFlight(aLogbook({ aircraft }), context).aircraftId;
    expect(aircraftIdIn([hawk, retired])).toBe(hawk.id);
    expect(aircraftIdIn([hawk, trainer])).toBe('');
  });

  test('a flight meant for an aircraft and a tag opens on them, if they exist', () => {
    expect(
      draftOfNewFlight(logbook, context, { aircraftId: trainer.id, tagId: dust.id }),
    ).toMatchObject({
      aircraftId: trainer.id,
      tailNumber: '',
      parts: [{ tagIds: [dust.id] }],
    });
    expect(draftOfNewFlight(logbook, context, { aircraftId: 'gone', tagId: 'gone' })).toMatchObject(
      {
        aircraftId: hawk.id,
        parts: [{ tagIds: [] }],
      },
    );
  });

  test.each([
    [15, ''],
    [10, '1.0'],
  ])('a repeat of 1.5 as PC with %i tenths of PIC has "%s" in that box', (pic, text) => {
    const faaTenths = { ...last.faaTenths, pic, sic: 0, instructor: 0, crossCountry: 15 };
    const flight = { ...last, dutyPosition: 'PC', tenths: tenthsOf({ day: 15 }), faaTenths };
    const [part] = draftOfRepeat([flight], logbook, context).parts;
    expect(part.faaTenths).toMatchObject({ pic: text, crossCountry: '1.5' });
  });

  test('a repeat is a new sortie with the hours and live tags, and no notes or tasks', () => {
    const [old, task] = [aTag({ name: 'Old', archived: true }), aTag({ name: '1058' })];
    const requirements = [
      aRequirement({
        kind: 'semiannual_min',
        measure: 'iterations',
        category: 'tag',
        tagId: task.id,
        minCount: 2,
      }),
    ];
    const tagIds = [dust.id, old.id, task.id];
    const tagCounts = tagIds.map((tagId) => ({ tagId, mode: 'D', count: 2 }));
    const sortie = aSortie({ aircraftId: hawk.id, source: 'import' }, [
      { tagIds, tagCounts, notes: 'Gusty' },
      { dutyPosition: 'IP', slices: [{ symbol: 'NG', tenths: 8 }] },
    ]);
    const draft = draftOfRepeat(
      sortie,
      { ...logbook, tags: [dust, old, task], requirements },
      context,
    );
    const parts = joinedAsSortie(schema.parse(draft));
    expect(parts).toMatchObject([
      {
        date: today,
        tagIds: [dust.id],
        tagCounts: [tagCounts[0]],
        notes: '',
        source: 'manual',
        sortieId: parts[0].id,
      },
      { dutyPosition: 'IP', slices: sortie[1].slices, sortieId: parts[0].id },
    ]);
    expect(new Set([...parts, ...sortie].map(({ id }) => id)).size).toBe(4);
  });

  test('the next leg keeps the date, aircraft and tail, and the crew that the last one ended with', () => {
    const leg = aSortie({ aircraftId: hawk.id }, [{ route: 'KOZR KDHN' }, { dutyPosition: 'IP' }]);
    expect(draftOfNextLeg(leg, logbook, context)).toMatchObject({
      date: leg[0].date,
      aircraftId: hawk.id,
      tailNumber: '1320624',
      parts: [{ dutyPosition: 'IP', route: '', sortieId: null, hours: hoursOf({}) }],
    });
  });

  test('a seat or condition from a newer version is saved as it came, and is not copied', () => {
    const newer = { ...last, crewSeat: 'jump', slices: [{ symbol: 'DG', tenths: 15 }] };
    expect(schema.parse(draftOfSavedFlight([newer]))).toMatchObject([
      { crewSeat: 'jump', slices: newer.slices },
    ]);
    expect(
      draftOfNewFlight({ ...logbook, flights: [newer] }, context).parts[0].crewSeat,
    ).toBeNull();
    expect(schema.parse(draftOfRepeat([newer], logbook, context))).toMatchObject([
      { crewSeat: 'other', slices: [] },
    ]);
  });
});

describe('saving', () => {
  test('0.9 NG as PI and 0.8 NG as PC are one flight, which renews goggle currency', () => {
    const [first] = withPart({
      dutyPosition: 'PI',
      hours: hoursOf({ NG: '.9' }, 'conditions'),
    }).parts;
    const second = partAfter(first, () => false);
    expect(messagesOf({ ...fresh, parts: [first, second] })).toEqual({
      dutyPosition: 'Choose a duty position',
      D: 'Enter the hours flown',
    });

    const flown = { ...second, dutyPosition: 'PC', hours: hoursOf({ NG: '.8' }, 'conditions') };
    const parts = joinedAsSortie(schema.parse({ ...fresh, parts: [first, flown] }));
    const goggles = aRequirement({ category: 'nvg', minTenths: 10, aircraftIds: [hawk.id] });
    expect(assessRequirement(goggles, parts, { today, birthMonth: null }).status).toBe('green');
    expect(parts[0].loggedAt < parts[1].loggedAt).toBe(true);
  });

  test('two devices that split one flight make the same part, and never reuse a deleted one', () => {
    const split = (...takenIds) =>
      partAfter(draftOfSavedFlight([last]).parts[0], (id) => takenIds.includes(id)).id;
    expect(split()).toBe(split());
    expect(new Set([last.id, split(), split(split())]).size).toBe(3);
  });

  test('the flight’s route and notes outlast its first part', () => {
    const [first] = withPart({ route: 'KOZR', notes: 'Gusty' }).parts;
    const second = partAfter(first, () => false);
    expect(withoutPart([first, second], first.id)).toMatchObject([
      { id: second.id, route: 'KOZR', notes: 'Gusty' },
    ]);
  });

  test('names everything that is wrong at once, each at its field', () => {
    const { counts, faaTenths } = fresh.parts[0];
    const part = {
      hours: hoursOf({ day: '1.55', nvg: '0.5', hood: 'x', weather: '2' }),
      dutyPosition: '',
      counts: { ...counts, holds: '1.5' },
      faaTenths: { ...faaTenths, solo: '3', dual: '?' },
      tagIds: [dust.id],
      tagCounts: [{ tagId: dust.id, mode: 'NS', count: 4 }],
    };
    expect(
      messagesOf(withPart(part, { date: '2026-03-05', aircraftId: '', tailNumber: '#1' })),
    ).toEqual({
      date: 'The date cannot be in the future',
      aircraftId: 'Choose an aircraft',
      tailNumber: 'A tail number is up to 10 letters and digits',
      dutyPosition: 'Choose a duty position',
      day: 'Hours go in tenths: try 1.6',
      nvg: 'NVG cannot exceed night hours',
      hood: 'Type hours as 1.5 or 1:30',
      weather: 'Weather cannot exceed day + night hours',
      holds: 'Holds must be a whole number from 0 to 999',
      solo: 'Solo cannot exceed the hours flown',
      dual: 'Type hours as 1.5 or 1:30',
      tagCounts: 'Dust landing is counted in NS, which has no hours',
    });
  });

  test('asks for hours only when none were typed', () => {
    expect(messagesOf(fresh)).toEqual({ day: 'Enter the hours flown' });
    expect(messagesOf({ ...fresh, aircraftId: trainer.id })).toEqual({
      sim: 'Enter the hours flown',
    });
    expect(messagesOf(withHours({ night: 'l.5' }))).toEqual({ night: 'Type hours as 1.5 or 1:30' });
  });

  test('fills the categories from the 2408-12 slices, and reports at the slices', () => {
    const [{ tenths }] = schema.parse(withHours({ D: '.5', NG: '1,8' }, 'conditions'));
    expect(tenths).toEqual(tenthsOf({ day: 5, night: 18, nvg: 18 }));
    expect(messagesOf(withHours({ D: '7', NG: '18' }, 'conditions'))).toEqual({
      NG: 'Day + night cannot exceed 24 hours',
    });
  });

  test('a simulator takes only sim hours', () => {
    expect(messagesOf({ ...withHours({ day: '2' }), aircraftId: trainer.id })).toEqual({
      sim: '2B60M is a simulator and takes only sim hours',
    });
  });
});

describe('changing aircraft', () => {
  const usual = { mission: 'Service', dutyPosition: 'PI', crewSeat: 'left' };
  const flights = [last, aFlight({ aircraftId: retired.id, tailNumber: '0326984', ...usual })];
  const movedTo = ({ id }, draft = fresh) =>
    withAircraft(
      draft,
      { aircraftId: id, isNew: true, hoursMode: 'conditions' },
      { ...logbook, flights },
    );

  test('brings the choices of its last flight, and never leaves the old tail or seat behind', () => {
    expect(movedTo(retired)).toMatchObject({ tailNumber: '0326984', parts: [usual] });
    expect(movedTo(trainer)).toMatchObject({
      tailNumber: '',
      parts: [{ dutyPosition: 'PC', crewSeat: null }],
    });
  });

  test('keeps what was entered for this flight', () => {
    const entered = { mission: 'Combat', dutyPosition: 'IP', crewSeat: 'other' };
    expect(movedTo(retired, withPart(entered, { tailNumber: '2121000' }))).toMatchObject({
      tailNumber: '2121000',
      parts: [entered],
    });
  });

  test('to a civil one drops the Army’s mission and conditions', () => {
    expect(movedTo(cessna).parts).toMatchObject([{ mission: '', hours: { mode: 'categories' } }]);
  });

  test('asks about sim hours that came with a repeat of an archived simulator', () => {
    const moved = movedTo(hawk, { ...withHours({ sim: '2' }), aircraftId: '' });
    expect(messagesOf(moved)).toEqual({ simInDoubt: 'Choose how to log these hours' });
  });

  test.each([
    ['categories', { sim: '1.8' }, { day: 18 }],
    ['conditions', { NG: '1.8' }, { night: 18, nvg: 18 }],
  ])('from a simulator asks about hours typed in %s', (mode, typed, flown) => {
    const moved = movedTo(hawk, { ...withHours(typed, mode), aircraftId: trainer.id });
    expect(messagesOf(moved)).toEqual({ simInDoubt: 'Choose how to log these hours' });

    const { answers } = simQuestion(moved.parts[0].hours);
    const tenthsAfter = ({ repaired }) => schema.parse(withPart({ hours: repaired }))[0].tenths;
    expect(tenthsAfter(answers[0])).toEqual(tenthsOf(flown));
    expect(tenthsAfter(answers.at(-1))).toEqual(tenthsOf({ sim: 18 }));
  });
});
