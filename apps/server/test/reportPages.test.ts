import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { broughtForwardSchema, REPORT_TYPES, totalsOf } from '@rotorbook/domain';
import { drawReport } from '@rotorbook/server/modules/reports/pdf/drawReport';
import { jobFor } from '@rotorbook/server/modules/reports/reportJob';
import { describe, expect, it } from 'vitest';

const today = '2026-06-15';
const blackHawk = anAircraft();
const flown = (fields) => aFlight({ aircraftId: blackHawk.id, date: '2026-05-06', ...fields });

async function print(type, logbook, job = {}) {
  const range = { start: '2026-01-01', end: today };
  const whole = aLogbook({ aircraft: [blackHawk], ...logbook });
  const email = 'pilot@rotorbook.test';
  return pdfPages(
    await drawReport(
      jobFor({ type, range, withNotes: false, email, today, logbook: whole, ...job }),
    ),
  );
}

const lastFigure = (line) => Number(line.split(' ').at(-1).replace(/[,.]/g, '').replace('–', '0'));
const isFlightRow = (line) => /^\d{1,2} \w{3} \d{4} [^–]/.test(line);

describe('every report of a date range', () => {
  const types = REPORT_TYPES.filter((type) => type !== 'faa');

  it.each(types)('%s names the aviator and the dates on every page', async (type) => {
    const profile = { displayName: 'Łukasz Nguyễn', rank: 'CW3' };
    const pages = await print(type, {
      ...generateCareer({ seed: 1, flights: 200, today }),
      profile,
    });

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flat().join('\n')).toContain('1 Jan 2026 – 15 Jun 2026');
    pages.forEach((lines, index) => {
      expect(lines.join('\n')).toContain('CW3 Łukasz Nguyễn');
      expect(lines.at(-1)).toBe(
        `A personal record kept by the aviator. It is not an official flight record. Prepared 15 Jun 2026. Page ${index + 1} of ${pages.length}`,
      );
    });
  });

  it.each(types)('%s says on one page that an empty range has no flights', async (type) => {
    const pages = await print(type, {});
    expect(pages).toHaveLength(1);
    expect(pages[0]).toContain('No flights in this date range, 1 Jan 2026 – 15 Jun 2026.');
    expect(pages[0]).toContain('pilot@rotorbook.test');
  });

  it.each([
    ['Nguye\u0302\u0303n', 'Nguyễn'],
    ['Ŵŷŋ Дмитрий', 'Ŵŷŋ Дмитрий'],
    ['Wyn', 'Wyn'],
    ['Kim 김 🚁\uFE0F', 'Kim □ □'],
    ['Tab\tand\nline', 'Tab and line'],
    [') Tj (1x2 ->', ') Tj (1x2 ->'],
  ])('prints the name %j as %j', async (displayName, printed) => {
    const [page] = await print('summary', { profile: { displayName } });
    expect(page).toContain(printed);
  });
});

describe('a summary', () => {
  it('lists each flight once, under headings, with page totals that run to the total', async () => {
    const logbook = generateCareer({ seed: 2, flights: 300, today });
    const range = { start: '1940-01-01', end: today };
    const pages = await print('summary', logbook, { range, withNotes: true });

    let running = 0;
    for (const lines of pages.filter((page) => page.some(isFlightRow))) {
      const figureOf = (label) => lastFigure(lines.find((line) => line.startsWith(label)));
      const onPage = lines.filter(isFlightRow).reduce((sum, line) => sum + lastFigure(line), 0);
      expect(lines).toContain(
        'Date Aircraft Tail Duty Seat Mission Day Night NVG NVS Hood Weather Sim Total',
      );
      expect(figureOf('This page')).toBe(onPage);
      expect(figureOf('Earlier pages')).toBe(running);
      expect(figureOf('Running total')).toBe((running += onPage));
    }
    expect(pages.flat().filter(isFlightRow)).toHaveLength(300);
    expect(running).toBe(totalsOf(logbook.flights).total);
  });

  it('takes the flights of both end days and no others', async () => {
    const tenths = { day: 10, night: 20, nvg: 7, nvs: 6, hood: 5, weather: 4 };
    const flights = ['2025-12-31', '2026-01-01', today].map((date) => flown({ date, tenths }));
    const lines = (await print('summary', { flights })).flat();

    expect(lines.filter(isFlightRow)).toEqual([
      '1 Jan 2026 UH-60M 1320624 PC Right Training 1.0 2.0 0.7 0.6 0.5 0.4 3.0',
      '15 Jun 2026 UH-60M 1320624 PC Right Training 1.0 2.0 0.7 0.6 0.5 0.4 3.0',
    ]);
    expect(lines).toContain('Total 2 2.0 4.0 1.4 1.2 1.0 0.8 – 6.0');
  });

  it('leaves an unknown seat blank, and keeps every word of a long duty whole', async () => {
    const flights = [
      flown({ crewSeat: 'other' }),
      flown({ date: today, dutyPosition: 'Standardization', tailNumber: 'WW12345678' }),
    ];
    expect((await print('summary', { flights })).flat().filter(isFlightRow)).toEqual([
      '6 May 2026 UH-60M 1320624 PC Training 1.5 1.5',
      '15 Jun 2026 UH-60M WW12345678 Standardization · Right · Training 1.5 1.5',
    ]);
  });

  it('keeps notes out unless they are asked for', async () => {
    const hoist = aTag();
    const logbook = { tags: [hoist], flights: [flown({ notes: 'Private', tagIds: [hoist.id] })] };
    expect((await print('summary', logbook)).join()).not.toMatch(/Private|Hoist/);
    expect((await print('summary', logbook, { withNotes: true })).flat()).toContain(
      'Hoist · Private',
    );
  });

  it('carries a note over pages without losing a letter or counting its flight twice', async () => {
    const notes = `${'Ж'.repeat(3000)}\n${'Ж\n'.repeat(200)}`;
    const flights = [flown({ notes }), flown({ date: today })];
    const lines = (await print('summary', { flights }, { withNotes: true })).flat();

    expect(lines.join('').match(/Ж/g)).toHaveLength(3200);
    const pageTotals = lines.filter((line) => line.startsWith('This page')).map(lastFigure);
    expect(pageTotals.length).toBeGreaterThan(2);
    expect(pageTotals.filter(Boolean)).toEqual([15, 15]);
  });
});

it('a career report shows hours brought forward apart and counts no flight twice', async () => {
  const entry = broughtForwardSchema.parse({
    ...blackHawk,
    aircraftId: blackHawk.id,
    asOf: '2025-12-31',
    tenths: { day: 8000, night: 2000, nvg: 1500 },
    combatTenths: 3000,
  });
  const flights = [flown({ date: '2025-12-31' }), flown({ tenths: { day: 20 } })];
  const [page] = await print('career', { broughtForward: [entry], flights });

  expect(page).toEqual(
    expect.arrayContaining([
      'UH-60M 31 Dec 2025 800.0 200.0 150.0 – – – – 1,000.0',
      '1 logged flight (1.5 h) on or before this date is not counted again.',
      'Other logged flights 2.0 – – – – – – 2.0',
      'Career total 802.0 200.0 150.0 – – – – 1,002.0',
      'PC 2 3.5 – 3.5 Combat – 300.0 – 300.0',
      'Not itemized – 998.5 – 998.5 Training 2 3.5 – 3.5',
    ]),
  );
});

describe('a readiness report', () => {
  const logbook = {
    profile: { birthMonth: 3 },
    flights: [flown({ tenths: { day: 90 } })],
    requirements: [
      aRequirement({ aircraftIds: [blackHawk.id] }),
      aRequirement({ kind: 'semiannual_min', createdOn: today }),
      aRequirement({ kind: 'readiness_item', dueDate: '2026-06-09', lastDoneOn: '2025-06-01' }),
    ],
  };

  it('gives each item its requirement, status in words, last done and expiry', async () => {
    const [page] = await print('readiness', logbook);
    expect(page).toEqual(
      expect.arrayContaining([
        'UH-60M currency Due soon · 20 days left 6 May 2026 5 Jul 2026',
        expect.stringContaining('in the UH-60M every 60 days'),
        expect.stringContaining('1 Apr 2026 – 30 Sep 2026: 9.0 of 12.0 · 75%'),
        'Flight physical Expired · 6 days over 1 Jun 2025 9 Jun 2026',
      ]),
    );
  });

  it("judges today even when the range ended before an item's expiry", async () => {
    const range = { start: '2026-01-01', end: '2026-01-31' };
    const text = (await print('readiness', logbook, { range })).join('\n');
    expect(text).toContain('Status on 15 Jun 2026');
    expect(text).toContain('Flight physical Expired');
  });

  it('is not good with nothing to judge', async () => {
    const [page] = await print('readiness', {});
    expect(page).toContain('Not set up 0 0');
  });
});
