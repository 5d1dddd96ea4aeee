import { expect, test } from 'vitest';

import { mayBeOnePerson } from '../drafts/crew.service';
import { hoursOf, previewOf } from './previewOf';

const form = (...lines) =>
  ['DATE|MODEL|FLIGHT|NAME|PID|DS|FS|HR', ...lines.map((line) => `3 OCT 25|UH-60M|1|${line}`)].join(
    '\n',
  );
const crew = form(
  'REYES M|MR1|PC|D|1.0',
  'REYES J|JR2|PI|D|2.0',
  'MUNOZ A|AM3|CE|D|3.0',
  '// LAST ENTRY //||PI||',
);
const named = (displayName) => ({ logbook: { profile: { displayName } } });

test('with several names and no way to tell, it asks and gives nobody’s hours', () => {
  expect(previewOf(crew)).toMatchObject({
    crewMembers: ['REYES M', 'REYES J', 'MUNOZ A'],
    chosenCrew: [],
    rows: [],
  });
});

test.each([
  ['Maria Reyes', ['REYES M']],
  ['CW3 Reyes, Maria L.', ['REYES M']],
  ['Ana Muñoz', ['MUNOZ A']],
  ['Reyes', []],
  ['Tom Reyes', []],
  ['M', []],
])('the profile name %s preselects %j', (name, chosen) => {
  expect(previewOf(crew, named(name)).chosenCrew).toEqual(chosen);
});

test('the only name in a file is preselected', () => {
  const preview = previewOf(form('REYES M|MR1|PC|D|1.0', 'Last Entry||||'), named('Dan Okafor'));
  expect(preview).toMatchObject({ chosenCrew: ['REYES M'], rows: [{ status: 'new' }] });
});

test('the pilot’s choice beats the profile, in any case or punctuation', () => {
  const preview = previewOf(crew, { ...named('Maria Reyes'), crewMembers: ['Reyes, J.'] });
  expect(preview.rows.map(hoursOf)).toEqual([{ day: 20 }]);
});

test('a name that the file lacks gets no one else’s hours', () => {
  expect(previewOf(form('REYES M|MR1|PC|D|1.0'), { crewMembers: ['OKAFOR D'] }).rows).toEqual([]);
});

test('two spellings of one pilot can both be chosen', () => {
  const files = [form('REYES M|MR1|PC|D|1.0'), form('REYES MARIA|MR1|PC|N|2.0')];
  expect(previewOf(files, { crewMembers: ['REYES M', 'REYES MARIA'] }).rows.map(hoursOf)).toEqual([
    { day: 10 },
    { night: 20 },
  ]);
});

test('a name with a slip in it may be the pilot’s too', () => {
  const names = ['REYS M', 'RYEES M', 'REYEZ, M.', 'REYES MARIA', 'MARSH E', 'WU M'];
  expect(names.filter((name) => mayBeOnePerson(name, 'REYES M'))).toEqual(names.slice(0, 4));
});

test('a line of the form that is typed twice is a duplicate, and adds nothing to its flight', () => {
  const { rows } = previewOf(form('REYES M|MR1|PC|D|1.0', 'REYES M|MR1|PC|D|1.0'));
  expect(rows.map((row) => [row.status, row.flight.tenths.day])).toEqual([
    ['new', 10],
    ['duplicate', 10],
  ]);
});

test('a line with no name goes on from the one above it', () => {
  const file = form('REYES M|MR1|PC|D|1.0', '||PC|N|0.5', 'MUNOZ A|AM3|PI|D|1.5');
  expect(previewOf(file, named('Maria Reyes')).rows.map(hoursOf)).toEqual([{ day: 10, night: 5 }]);
});

test('hours that follow no name are an error, never the pilot’s', () => {
  const file = form('||PC|N|0.5', 'REYES M|MR1|PC|D|1.0', 'MUNOZ A|AM3|PI|D|1.5');
  expect(previewOf(file, named('Maria Reyes')).rows.map(hoursOf)).toEqual([
    expect.stringContaining('no name'),
    { day: 10 },
  ]);
});

test('no row carries a name or a personal identifier', () => {
  expect(JSON.stringify(previewOf(crew, named('Maria Reyes')).rows)).not.toMatch(/REYES|MUNOZ|MR1/);
});

test.each(['PERS_NAME', 'Soldier Name', 'Name (Last, First MI)'])(
  '%s lists the crew',
  (heading) => {
    expect(previewOf(crew.replace('NAME', heading)).crewMembers).toHaveLength(3);
  },
);
