import { expect, test } from 'vitest';

import { hoursOf, previewOf, rowsOf } from './previewOf';

const form = (slices, hours = '') =>
  `DATE|MODEL|FLIGHT|FLT HRS|HOIST CYC|DS|FS|HR|S|DS|FS|HR|S|DS|FS|HR|S\n3 OCT 25|AH-64E|1|${hours}|0|${slices}`;
const cafrs = (...rows) =>
  ['FLT_DATE|ACFT_MDS|SERIAL_NUM|FLT_BEGIN|DS_ID|FS_ID|HRS', ...rows].join('\n');

test('a block gives one flight for each duty and seat, and they share a sortie', () => {
  const rows = rowsOf(form('PI|D|1.0|F|PI|D|0.5|B|PC|NS|0.7|B'));
  expect(rows.map(({ flight }) => `${flight.dutyPosition} ${flight.crewSeat}`)).toEqual([
    'PI front',
    'PI back',
    'PC back',
  ]);
  expect([...new Set(rows.map(({ flight }) => flight.sortieId))]).toEqual([expect.any(String)]);
});

test('slices of one duty and seat are one flight, also where the duty is written once', () => {
  const rows = rowsOf(form('PI|D|1.0|F||NS|0.5||p.i.|ng|0.7|f'));
  expect(rows.map(hoursOf)).toEqual([{ day: 10, night: 12, nvg: 7, nvs: 5 }]);
  expect(rows[0].flight.sortieId).toBeNull();
  expect(rows[0].hoist).toBeUndefined();
});

test('warns when the pilot’s slices do not add up to the block', () => {
  expect(rowsOf(form('PI|D|1.0||PC|D|1.0', '2.0'))[0].warnings).toBeUndefined();
  expect(rowsOf(form('PI|D|1.0||PC|D|0.5', '2.0'))[0].warnings).toEqual([
    'Your time adds up to 1.5 h, but the flight lasted 2.0 h.',
  ]);
});

test('rows of one takeoff join, however far apart and however spelled', () => {
  const file = cafrs(
    '10/3/2025|CH-47F|0808761|0900|PI|D|1',
    '10/3/2025|CH-47F|0808761|1400|PI|D|3',
    '3 Oct 25|ch47f|08-08761|9:00|PI|NG|2',
  );
  expect(rowsOf(file).map(hoursOf)).toEqual([{ day: 10, night: 20, nvg: 20 }, { day: 30 }]);
});

test.each([
  ['date', '10/4/2025|CH-47F|0808761|0900|PI|D|1'],
  ['aircraft', '10/3/2025|CH-47D|0808761|0900|PI|D|1'],
  ['tail', '10/3/2025|CH-47F|0808762|0900|PI|D|1'],
  ['takeoff', '10/3/2025|CH-47F|0808761|0000|PI|D|1'],
  ['duty', '10/3/2025|CH-47F|0808761|0900|PC|D|1'],
  ['seat', '10/3/2025|CH-47F (BS)|0808761|0900|PI|D|1'],
])('rows with another %s stay apart', (_, other) => {
  expect(rowsOf(cafrs('10/3/2025|CH-47F|0808761|0900|PI|D|1', other)).map(hoursOf)).toEqual([
    { day: 10 },
    { day: 10 },
  ]);
});

test('with no takeoff time or flight number, each row is a flight', () => {
  const row = '10/3/2025|CH-47F|0808761||PI|D|1';
  expect(rowsOf(cafrs(row, row)).map((each) => [each.status, each.flight.sortieId])).toEqual([
    ['new', null],
    ['new', null],
  ]);
});

test('a slice under merged cells continues the row above, and their sum is passed over', () => {
  const rows = rowsOf(cafrs('10/3/2025|CH-47F|||PI|D|1', '|||||NG|2', '||||||3'));
  expect(rows.map(hoursOf)).toEqual([{ day: 10 }, { night: 20, nvg: 20 }]);
});

test.each(['AH-64E (BS)', 'AH-64E(bs)', 'AH-64E BS'])('%s is the back seat', (model) => {
  const [{ flight }] = rowsOf(cafrs(`10/3/2025|${model}|||PI|D|1`));
  expect(flight).toMatchObject({ aircraft: 'AH-64E', crewSeat: 'back' });
});

test('hood and weather follow the other slices, and the other reading is offered', () => {
  const [byNight] = rowsOf(form('PI|N|1.0||PI|W|0.5'));
  expect(hoursOf(byNight)).toEqual({ night: 15, weather: 5 });
  expect(byNight.instrument).toMatchObject({
    atNight: true,
    otherwise: { day: 5, night: 10, weather: 5 },
  });
  expect(rowsOf(form('PI|H|1.0'))[0].instrument).toMatchObject({
    atNight: false,
    otherwise: { day: 0, night: 10 },
  });
  expect(rowsOf(form('PI|D|1.0'))[0].instrument).toBeUndefined();
});

test('slices are kept, and the guess about weather looks at the whole sortie', () => {
  expect(rowsOf(form('PI|NG|1.0||PC|W|0.5')).map(({ flight }) => flight.slices)).toEqual([
    [{ symbol: 'NG', tenths: 10 }],
    [{ symbol: 'W', tenths: 5, atNight: true }],
  ]);
});

test('a new model can be joined to an aircraft that the pilot has', () => {
  const logbook = { aircraft: [{ designation: 'UH-60M', simulator: false }] };
  const aircraft = [{ designation: 'H60', joinTo: 'UH-60M' }];
  expect(previewOf(cafrs('10/3/2025|H-60|||PI|D|1'), { logbook, aircraft })).toMatchObject({
    newAircraft: [{ designation: 'H-60', joinTo: 'UH-60M' }],
    rows: [{ flight: { aircraft: 'UH-60M' } }],
  });
});

test('an unknown symbol is quoted at its line, and costs only its own flight', () => {
  const rows = rowsOf(
    cafrs(
      '10/3/2025|CH-47F||0900|PI|D|1',
      '10/3/2025|CH-47F||0900|PI|ZZ|2',
      '10/3/2025|CH-47F||1400|PI|D|3',
    ),
  );
  expect(rows).toMatchObject([
    { status: 'error', line: 3, reason: expect.stringContaining('"ZZ"') },
    { status: 'new', line: 4 },
  ]);
});

test.each([
  ['PI|D|', 'has no hours'],
  ['PI||1.0', 'no condition symbol'],
  ['PI|D|lots', '"lots"'],
  ['PI|D|-1', '"-1"'],
  ['PI|D|25', 'between 0 and 24.0'],
  ['|D|1.0', 'duty position'],
])('the slice %s is an error', (slice, cause) => {
  expect(rowsOf(form(slice))).toMatchObject([
    { status: 'error', reason: expect.stringContaining(cause) },
  ]);
});

test('a simulator is known by its model, the logbook or the pilot’s word', () => {
  const file = cafrs('10/3/2025|2B47F|||PI|NG|1', '10/3/2025|AVCATT|||PI|H|2');
  expect(previewOf(file).newAircraft).toMatchObject([
    { designation: '2B47F', simulator: true },
    { designation: 'AVCATT', simulator: false },
  ]);

  const aircraft = [{ designation: 'avcatt', simulator: true }];
  expect(rowsOf(file, { aircraft }).map(hoursOf)).toEqual([{ sim: 10 }, { sim: 20 }]);
  expect(previewOf(file, { logbook: { aircraft } })).toMatchObject({
    newAircraft: [{ designation: '2B47F' }],
    rows: [{}, { flight: { aircraft: 'avcatt', tenths: { sim: 20 } } }],
  });
});
