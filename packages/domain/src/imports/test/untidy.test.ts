import fc from 'fast-check';
import { expect, test } from 'vitest';

import { previewOf } from './previewOf';

const amount = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 30 }));
const leg = fc
  .record({ day: amount, unaided: amount, nvg: amount })
  .filter(({ day, unaided, nvg }) => day + unaided + nvg > 0);
const flyingDay = fc.record({
  aircraft: fc.constantFrom('UH-60M', 'CH-47F', '2B60M'),
  duty: fc.constantFrom('PI', 'PC'),
  legs: fc.array(leg, { minLength: 1, maxLength: 3 }),
  then: fc.constantFrom('', '', '', '', 'total', 'title', 'header', 'pasted twice', 'error cell'),
});

const style = fc.record({
  layout: fc.constantFrom('nested', 'total and night', 'civil', 'symbols', 'beside a total'),
  legs: fc.constantFrom('in full', 'blank', 'ditto'),
  totals: fc.constantFrom('bare', 'in the date', 'in the duty', 'in the remarks'),
  hours: fc.constantFrom('1.5', '1,5', '1:30'),
  zero: fc.constantFrom('', '0', '-'),
  dates: fc.constantFrom('2025-05-DD', '5/DD/2025', 'DD May 25', 'DD.05.2025', '25-05-DD'),
  remarks: fc.boolean(),
  rotated: fc.nat(6),
});

const total = ({ day, unaided, nvg }) => day + unaided + nvg;
const night = ({ unaided, nvg }) => unaided + nvg;

const LAYOUTS = {
  nested: { Day: (each) => each.day, Night: night, NVG: (each) => each.nvg },
  'total and night': { Duration: total, Night: night, NVG: (each) => each.nvg },
  civil: {
    'Total Time': total,
    Night: night,
    NVG: (each) => each.nvg,
    PIC: (each) => (each.duty === 'PC' ? total(each) : 0),
  },
  symbols: { D: (each) => each.day, N: (each) => each.unaided, NG: (each) => each.nvg },
  'beside a total': {
    Day: (each) => each.day,
    Night: (each) => each.unaided,
    NVG: (each) => each.nvg,
    Total: total,
  },
};

/** The logbook as a person with this style would type it, and the flight that each line holds. */
function written(days, { layout, legs, totals, hours, zero, dates, remarks, rotated }) {
  const columns = LAYOUTS[layout];
  const figure = (tenths) => {
    if (tenths === 0) return zero;
    if (hours === '1:30')
      return `${Math.floor(tenths / 10)}:${String((tenths % 10) * 6).padStart(2, '0')}`;
    return String(tenths / 10).replace('.', hours[1]);
  };
  const figures = (flights) =>
    Object.values(columns).map((of) => figure(flights.reduce((sum, each) => sum + of(each), 0)));
  const header = {
    cells: [
      'Date',
      'Aircraft',
      layout === 'civil' ? 'Crew' : 'Duty',
      'Remarks',
      ...Object.keys(columns),
    ],
  };
  const lines = [{ cells: ['My flights'] }, header];
  let untotalled = [];

  days.forEach(({ aircraft, duty, then, ...day }, nth) => {
    const labels = [dates.replace('DD', 13 + nth), aircraft, duty];
    const own = day.legs.map((each, place) => {
      const flight = { ...each, aircraft, duty, date: `2025-05-${13 + nth}` };
      const shown =
        place === 0 || legs === 'in full'
          ? labels
          : labels.map(() => (legs === 'ditto' ? '"' : ''));
      return { flight, cells: [...shown, remarks ? `Leg ${place + 1}` : '', ...figures([flight])] };
    });
    lines.push(...own);
    untotalled.push(...own.map(({ flight }) => flight));
    if (then === 'title') lines.push({ cells: ['Next page'] });
    if (then === 'header') lines.push(header);
    if (then === 'pasted twice') lines.push(...own.map(({ cells }) => ({ cells })));
    if (then === 'error cell') own[0].cells[4] = '#REF!';
    if (then === 'total') {
      const shown = {
        bare: ['', '', '', ''],
        'in the date': ['Total', '', '', ''],
        'in the duty': [labels[0], aircraft, 'Total', ''],
        'in the remarks': ['', '', '', 'Page total'],
      };
      lines.push({ cells: [...shown[totals], ...figures(untotalled)] });
      untotalled = [];
    }
  });

  const text = lines.map(({ cells }) => {
    const padded = header.cells.map((_, column) => cells[column] ?? '');
    return [...padded.slice(rotated), ...padded.slice(0, rotated)].join('|');
  });
  return { text: text.join('\n'), flights: lines.map(({ flight }) => flight) };
}

const asLogged = (flight) => ({
  date: flight.date,
  aircraft: flight.aircraft,
  dutyPosition: flight.duty,
  tenths:
    flight.aircraft === '2B60M'
      ? { day: 0, night: 0, sim: total(flight) }
      : { day: flight.day, night: night(flight), nvg: flight.nvg, sim: 0 },
});

/** A bare leg that happens to equal the flights before it cannot be told from their total. */
function addsUpRowsAbove(flights, index) {
  const totals = flights.slice(0, index).filter(Boolean).map(total);
  return totals.some(
    (_, start) => totals.slice(start).reduce((sum, each) => sum + each) === total(flights[index]),
  );
}

test('a logbook written out untidily comes back exact, or with a question or an error', () => {
  const RUNS = 600;
  let exact = 0;
  const property = fc.property(
    fc.array(flyingDay, { minLength: 1, maxLength: 6 }),
    style,
    (days, chosen) => {
      const { text, flights } = written(days, chosen);
      const { rows, passedOver, sources, balance } = previewOf(text);
      if (sources[0].problem)
        return void expect(
          rows.map((row) => row.status),
          text,
        ).toEqual(['error']);

      const listed = [...rows.map((row) => row.line), ...passedOver.flatMap(({ lines }) => lines)];
      expect(
        listed.sort((a, b) => a - b),
        text,
      ).toEqual(flights.map((_, index) => index + 1));
      const { file, ...parts } = balance;
      expect(
        Object.values(parts).reduce((sum, tenths) => sum + tenths),
        text,
      ).toBe(file);

      flights.forEach((flight, index) => {
        const row = rows.find(({ line }) => line === index + 1);
        const where = `line ${index + 1} of\n${text}\n`;
        if (!flight) expect(row?.status, where).not.toBe('new');
        else if (!row) expect(addsUpRowsAbove(flights, index), where).toBe(true);
        else if (row.status !== 'error') expect(row.flight, where).toMatchObject(asLogged(flight));
      });
      if (rows.filter((row) => row.status === 'new').length === flights.filter(Boolean).length)
        exact++;
    },
  );
  fc.assert(property, { seed: 2408, numRuns: RUNS });
  expect(exact).toBeGreaterThan(RUNS / 2);
});
