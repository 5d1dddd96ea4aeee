import { anAircraft, aSortie, aTag } from '@rotorbook/dev/sample/builders';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CONDITION_SYMBOLS, slicesToTenths, TAG_MODES, withInstrumentLight } from '../condition';
import {
  COUNT_FIELDS,
  CREW_SEATS,
  draftOfSavedFlight,
  FAA_FIELDS,
  flightDraftSchema,
  inHoursMode,
  isSameHours,
  joinedAsSortie,
} from '.';

const aircraft = [anAircraft(), anAircraft({ designation: '2B60M' })];
const tags = [aTag(), aTag({ name: 'Dust landing' })];
const tagId = fc.constantFrom(...tags.map(({ id }) => id));
const some = fc.integer({ min: 1, max: 30 });
const eachOf = (fields, value) =>
  fc.record(Object.fromEntries(fields.map((field) => [field, value])));

const anySlices = fc.array(
  fc
    .tuple(fc.constantFrom(...CONDITION_SYMBOLS), some, fc.boolean())
    .map(([symbol, tenths, atNight]) => withInstrumentLight([{ symbol, tenths }], atNight)[0]),
  { minLength: 1, maxLength: 6 },
);
const sliced = (simulator) =>
  anySlices.map((slices) => ({ slices, tenths: slicesToTenths(slices, { simulator }) }));
const simHours = fc.oneof(
  sliced(true),
  some.map((sim) => ({ tenths: { sim } })),
);
const byCategory = fc.tuple(fc.nat(30), some).chain(([day, night]) => {
  const within = (whole) => fc.oneof(fc.constant(0), fc.nat(whole));
  return fc
    .record({
      nvg: within(night),
      nvs: within(night),
      hood: within(day + night),
      weather: within(day + night),
    })
    .map((parts) => ({ tenths: { day, night, ...parts } }));
});

const details = fc.record({
  dutyPosition: fc.constantFrom('PI', 'PC', 'Air mission cdr'),
  crewSeat: fc.constantFrom(...CREW_SEATS),
  mission: fc.constantFrom('', 'Training', 'MEDEVAC'),
  route: fc.constantFrom('', 'KOZR-KDHN'),
  notes: fc.constantFrom('', 'Two\nlines'),
  source: fc.constantFrom('manual', 'import'),
  counts: eachOf(COUNT_FIELDS, fc.nat(999)),
  faaTenths: eachOf(FAA_FIELDS, fc.constantFrom(null, 0, 1)),
  tagIds: fc.uniqueArray(tagId),
  tagCounts: fc.array(fc.record({ tagId, mode: fc.constantFrom(...TAG_MODES), count: some })),
});

const anySortie = fc.constantFrom(...aircraft).chain(({ id, simulator }) => {
  const hours = simulator ? simHours : fc.oneof(sliced(false), byCategory, simHours);
  const part = fc.tuple(hours, details).map(([flown, rest]) => ({ ...flown, ...rest }));
  return fc
    .array(part, { minLength: 1, maxLength: 3 })
    .map((parts) => ({ simulator, sortie: aSortie({ aircraftId: id }, parts) }));
});

test('opening and saving any flight, in either mode, changes nothing', () => {
  const modes = fc.array(fc.constantFrom('categories', 'conditions'), { maxLength: 3 });
  const holds = fc.property(anySortie, modes, ({ simulator, sortie }, switches) => {
    const draft = draftOfSavedFlight(sortie);
    for (const part of draft.parts) {
      const opened = part.hours;
      for (const mode of switches)
        part.hours = inHoursMode(part.hours, mode, { simulator }) ?? part.hours;
      expect(isSameHours(opened, part.hours)).toBe(true);
    }
    const schema = flightDraftSchema({ today: '2026-03-04', aircraft, tags, editing: sortie });
    // A draft is stored as JSON while the app is closed.
    const saved = joinedAsSortie(schema.parse(JSON.parse(JSON.stringify(draft))));
    expect(saved).toEqual(sortie.map(({ updatedAt, deleted, ...fields }) => fields));
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});
