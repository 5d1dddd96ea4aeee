import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { describe, expect, test } from 'vitest';

import { tenthsOf } from '../hours';
import {
  detailsForAircraft,
  draftDiffers,
  draftOfNewFlight,
  draftOfRepeat,
  draftOfSavedFlight,
  flightDraftSchema,
  hoursEntryOf,
  inHoursMode,
} from '.';

const today = '2026-03-04';
const hawk = anAircraft();
const trainer = anAircraft({ designation: '2B60M' });
const retired = anAircraft({ designation: 'UH-60L', archived: true });
const fleet = [hawk, trainer, retired];
const last = aFlight({ aircraftId: hawk.id, notes: 'Gusty', source: 'import', sortieId: hawk.id });
const fresh = draftOfNewFlight(aLogbook({ aircraft: fleet, flights: [last] }), today);

const withHours = (typed, mode = 'categories') => ({
  ...fresh,
  hours: { ...fresh.hours, mode, typed: { ...fresh.hours.typed, ...typed } },
});

function messagesOf(draft) {
  const issues = flightDraftSchema(today, fleet).safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path.at(-1), message]));
}

describe('opening', () => {
  test('a new flight takes its details from the last one in an aircraft still flown', () => {
    const later = aFlight({ date: '2026-01-01', aircraftId: retired.id, dutyPosition: 'IP' });
    expect(draftOfNewFlight(aLogbook({ aircraft: fleet, flights: [last, later] }), today)).toEqual({
      date: today,
      aircraftId: hawk.id,
      tailNumber: '1320624',
      mission: 'Training',
      dutyPosition: 'PC',
      crewSeat: 'right',
      hours: hoursEntryOf(tenthsOf()),
      tagIds: [],
      notes: '',
      source: 'manual',
      sortieId: null,
    });
  });

  test('a first flight assumes the aircraft only when there is just one', () => {
    expect(draftOfNewFlight(aLogbook({ aircraft: [hawk, retired] }), today).aircraftId).toBe(
      hawk.id,
    );
    expect(draftOfNewFlight(aLogbook({ aircraft: fleet }), today).aircraftId).toBe('');
  });

  test('a flight meant for an aircraft and a tag opens on them', () => {
    const hoist = aTag();
    const logbook = aLogbook({ aircraft: fleet, tags: [hoist], flights: [last] });
    expect(
      draftOfNewFlight(logbook, today, { aircraftId: trainer.id, tagId: hoist.id }),
    ).toMatchObject({ aircraftId: trainer.id, tailNumber: '', tagIds: [hoist.id] });
    expect(draftOfNewFlight(logbook, today, { aircraftId: 'gone', tagId: 'gone' })).toEqual(fresh);
  });

  test('a repeat copies hours and live tags, and not notes, source or sortie', () => {
    const tags = [aTag(), aTag({ name: 'Old', archived: true })];
    const tagged = { ...last, tagIds: [...tags.map((tag) => tag.id), crypto.randomUUID()] };
    expect(flightDraftSchema(today, fleet).parse(draftOfRepeat(tagged, tags, today))).toMatchObject(
      {
        date: today,
        tenths: last.tenths,
        tagIds: [tags[0].id],
        notes: '',
        source: 'manual',
        sortieId: null,
      },
    );
  });

  test('any saved flight comes back whole from an edit that changes nothing', () => {
    const career = generateCareer({ seed: 1, flights: 300, today });
    const schema = flightDraftSchema(today, [...career.aircraft, hawk]);
    for (const flight of [...career.flights, last]) {
      const { id, updatedAt, deleted, ...fields } = flight;
      expect(schema.parse(draftOfSavedFlight(flight))).toEqual(fields);
    }
  });
});

describe('saving', () => {
  test('names everything that is wrong at once, each at its field', () => {
    const draft = withHours({ day: '1.55', nvg: '0.5', hood: 'x', weather: '2' });
    expect(
      messagesOf({
        ...draft,
        date: '2026-03-05',
        aircraftId: '',
        tailNumber: '#1',
        dutyPosition: '',
      }),
    ).toEqual({
      date: 'The date cannot be in the future',
      aircraftId: 'Choose an aircraft',
      tailNumber: 'A tail number is up to 10 letters and digits',
      dutyPosition: 'Choose a duty position',
      day: 'Hours go in tenths: try 1.6',
      nvg: 'NVG cannot exceed night hours',
      hood: 'Type hours as 1.5 or 1:30',
      weather: 'Weather cannot exceed day + night hours',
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
    const { tenths } = flightDraftSchema(today, fleet).parse(
      withHours({ D: '.5', NG: '1,8' }, 'conditions'),
    );
    expect(tenths).toEqual(tenthsOf({ day: 5, night: 18, nvg: 18 }));
    expect(messagesOf(withHours({}, 'conditions'))).toEqual({ D: 'Enter the hours flown' });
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

test('a draft differs by what it would save, and by anything half typed', () => {
  const saved = withHours({ day: '1.5' });
  expect(draftDiffers(saved, { ...saved, hours: inHoursMode(saved.hours, 'conditions') })).toBe(
    false,
  );
  expect(draftDiffers(saved, withHours({ D: '1.6' }, 'conditions'))).toBe(true);
  expect(draftDiffers(fresh, withHours({ NG: '1:' }, 'conditions'))).toBe(true);
  expect(draftDiffers(fresh, { ...fresh, notes: 'Dust' })).toBe(true);
});

describe('changing aircraft', () => {
  const usual = { tailNumber: '0326984', dutyPosition: 'PI', crewSeat: 'left' };
  const flights = [last, aFlight({ aircraftId: retired.id, ...usual })];

  test('brings the details of its last flight, and never leaves the old tail or seat behind', () => {
    expect(detailsForAircraft(fresh, retired.id, flights)).toEqual(usual);
    expect(detailsForAircraft(fresh, trainer.id, flights)).toEqual({
      tailNumber: '',
      dutyPosition: 'PC',
      crewSeat: null,
    });
  });

  test('keeps what was entered for this flight', () => {
    const entered = { tailNumber: '2121000', dutyPosition: 'IP', crewSeat: 'other' };
    expect(detailsForAircraft({ ...fresh, ...entered }, retired.id, flights)).toEqual(entered);
  });
});
