import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { unguardCell, writeCsv } from '../../reports/csv.format';
import { flightsAsCsv, withQueuedRecords } from './export.service';

const read = (csv, options = {}) =>
  Papa.parse(csv, { delimiter: ',', newline: '\r\n', skipEmptyLines: true, ...options }).data;

it('writes no cell that a spreadsheet would run, and loses no text by it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n\'",; 1Ł'), maxLength: 6 });
  const staysText = fc.property(text, (typed) => {
    const [[, cell]] = read(writeCsv([['first', typed]]));
    expect(cell).not.toMatch(/^[=+\-@\t\r]/);
    expect(unguardCell(cell)).toBe(typed);
  });
  fc.assert(staysText, { seed: 4180, numRuns: 500 });
});

it('marks the file as UTF-8 and leaves negative numbers as numbers', () => {
  expect(writeCsv([['=1+1', -6]])).toBe('\uFEFF"\'=1+1",-6\r\n');
});

it("exports a device's queued changes over the server's records", () => {
  const [blackHawk, lakota] = [anAircraft(), anAircraft({ designation: 'UH-72A' })];
  const hoist = aTag();
  const flown = (date, notes) =>
    aFlight({ aircraftId: blackHawk.id, date, notes, tagIds: [hoist.id] });
  const flights = ['edited', 'deleted', 'newer on the server'].map((notes, index) =>
    flown(`2025-01-0${index + 2}`, notes),
  );
  const updatedAt = '2026-01-01T00:00:00.000Z';
  const queued = [
    { kind: 'aircraft', record: lakota },
    { kind: 'tag', record: { ...hoist, updatedAt, name: 'Rescue hoist' } },
    { kind: 'flight', record: { ...flown('2025-01-01', 'new'), aircraftId: lakota.id } },
    { kind: 'flight', record: { ...flights[0], updatedAt, notes: 'as edited' } },
    { kind: 'flight', record: { ...flights[1], updatedAt, deleted: true } },
    { kind: 'flight', record: { ...flights[2], updatedAt: '2019-01-01T00:00:00.000Z', notes: '' } },
  ];

  const saved = aLogbook({ aircraft: [blackHawk], tags: [hoist], flights });
  const rows = read(flightsAsCsv(withQueuedRecords(saved, queued)), { header: true });
  expect(rows.map((row) => [row.Aircraft, row.Tags, row.Notes])).toEqual([
    ['UH-72A', 'Rescue hoist', 'new'],
    ['UH-60M', 'Rescue hoist', 'as edited'],
    ['UH-60M', 'Rescue hoist', 'newer on the server'],
  ]);
});
