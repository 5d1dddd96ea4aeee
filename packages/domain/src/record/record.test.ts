import { aFlight, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import { PROFILE_ID } from '../profile';
import { RECORD_KINDS, recordSchemas } from '.';

const { id, updatedAt } = aTag();
const samples = {
  profile: { id: PROFILE_ID, updatedAt },
  aircraft: anAircraft(),
  tag: aTag(),
  requirement: aRequirement(),
  brought_forward: { id, updatedAt, aircraftId: id, asOf: '2020-01-31', tenths: { day: 12_000 } },
  flight: aFlight(),
};

test.each(RECORD_KINDS)('a %s crosses the wire unchanged and drops unknown fields', (kind) => {
  const record = recordSchemas[kind].parse(samples[kind]);
  const sent = JSON.parse(JSON.stringify({ ...record, userId: id }));
  expect(recordSchemas[kind].parse(sent)).toEqual(record);
});

test('a flight is stored in one spelling', () => {
  const typed = {
    tailNumber: ' 08-20123 ',
    mission: ' t ',
    dutyPosition: 'pc',
    tagIds: [id, id.toUpperCase()],
  };
  expect(aFlight(typed)).toMatchObject({
    tailNumber: '0820123',
    mission: 'Training',
    dutyPosition: 'PC',
    tagIds: [id],
  });
  const custom = { mission: 'Medevac', dutyPosition: 'Air mission cdr' };
  expect(aFlight(custom)).toMatchObject(custom);
});

test.each([
  ['flight', { tailNumber: '12345678901' }, 'A tail number is up to 10 letters and digits'],
  ['flight', { tailNumber: '08/20123' }, 'A tail number is up to 10 letters and digits'],
  ['flight', { dutyPosition: '  ' }, 'Choose a duty position'],
  ['flight', { crewSeat: 'jump' }, 'A seat is left, right, front, back or other'],
  ['flight', { tenths: { day: 241 } }, 'Day hours must be between 0 and 24.0'],
  ['flight', { tenths: { sim: 1.5 } }, 'Sim hours must be in steps of 0.1'],
  ['flight', { notes: 'x'.repeat(4001) }, 'Notes can be up to 4,000 characters'],
  ['flight', { id: '7' }, 'An id must be a UUID'],
  ['aircraft', { designation: ' - ' }, 'Enter the model, such as UH-60M'],
  ['tag', { name: ' ' }, 'Enter a name for the tag'],
  ['requirement', { windowDays: 0 }, 'The window must be from 1 to 3,650 days'],
  ['requirement', { category: 'tag' }, 'Choose a tag'],
  ['requirement', { kind: 'semiannual_min' }, 'Enter the hours required'],
  ['requirement', { kind: 'readiness_item' }, 'Choose a due date'],
  ['brought_forward', { tenths: { night: 10, nvg: 11 } }, 'NVG cannot exceed night hours'],
  ['profile', { birthMonth: 13 }, 'A birth month is from 1 to 12'],
])('a %s is refused (case %#)', (kind, fields, message) => {
  const { error } = recordSchemas[kind].safeParse({ ...samples[kind], ...fields });
  expect(error?.issues[0].message).toBe(message);
});
