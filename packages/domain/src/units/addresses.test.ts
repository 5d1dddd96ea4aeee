import { expect, test } from 'vitest';

import { invitationListSchema, splitAddresses } from '..';

const BOTH = ['dana@army.mil', "sean.o'neil@army.mil"];

test.each([
  ['commas', "dana@army.mil, sean.o'neil@army.mil"],
  ['spaces and a full stop', "dana@army.mil sean.o'neil@army.mil."],
  ['lines, blanks and capitals', "\r\n DANA@army.mil \r\n\r\nSean.O'Neil@Army.mil\n"],
  ['a repeat', "dana@army.mil; Dana@army.mil; sean.o'neil@army.mil;"],
  ['Outlook', "Okafor, Dana CW2 USARMY (USA) <dana@army.mil>; O'Neil, Sean <sean.o'neil@army.mil>"],
  ['quoted names', `"Okafor, Dana" <dana@army.mil>, "sean.oneil" <sean.o'neil@army.mil>`],
  ['one named, one bare', "dana@army.mil, Sean <sean.o'neil@army.mil>"],
  ['spreadsheet cells', "CW2\tOkafor, Dana\tdana@army.mil\nsean.o'neil@army.mil\tO'Neil, Sean"],
  ['whole names', "CW2 Dana Okafor dana@army.mil\nSean (sean.o'neil@army.mil)"],
  ['links and quotes', "mailto:dana@army.mil 'sean.o'neil@army.mil'"],
])('a list pasted with %s gives its addresses', (_, list) => {
  expect(splitAddresses(list)).toEqual(BOTH);
});

test.each([
  ['dana@army.mil, sean', 'sean'],
  ['dana@army.mil sean.army.mil', 'sean.army.mil'],
  ['Dana <dana@army.mil>, sean.army.mil', 'sean.army.mil'],
  ['Dana <dana@army.mil>; Sean <sean>', 'sean'],
  ['dana@army.mil, john. smith@unit.test', 'john. smith@unit.test'],
  ['dana@army.mil; john smith@unit.test', 'john smith@unit.test'],
  ['dana@army.mil; John smith@unit.test', 'John smith@unit.test'],
  ['dana@army.mil; CW2 John. smith@unit.test', 'CW2 John. smith@unit.test'],
  ['dana@army.mil\nCW2\tjohn .smith@unit.test', 'john .smith@unit.test'],
  ['dana@army.mil; john@us.army. mil', 'john@us.army. mil'],
  ['dana@army.mil; john.smith @unit.test', 'john.smith @unit.test'],
  ['dana@army.mil; pat@army.mil jsmith', 'pat@army.mil jsmith'],
  ['dana@army.mil, jsmith, Dana <dana@army.mil>', 'jsmith'],
  ['dana@army.mil\nCW3\tSean Neil\t', 'CW3 Sean Neil'],
])('nobody in %j is dropped unnoticed', (list, bad) => {
  expect(splitAddresses(list)).toEqual(['dana@army.mil', bad]);
});

test('a list needs from 1 to 200 addresses', () => {
  const problemWith = (addresses) =>
    invitationListSchema.safeParse({ addresses }).error?.issues[0].message;
  const many = (count) => Array.from({ length: count }, (_, index) => `p${index}@army.mil`).join();

  expect(problemWith(' ;\n')).toBe('Enter at least one e-mail address');
  expect(problemWith(many(200))).toBeUndefined();
  expect(problemWith(many(201))).toBe('Invite up to 200 people at a time');
});
