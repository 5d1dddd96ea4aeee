import { pdfPages } from '@rotorbook/dev/pdfText';
import { aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { anEntry, mixedCareer } from '@rotorbook/dev/sample/mixedCareer';
import { startStack } from '@rotorbook/dev/stack';
import { summarizeCareer } from '@rotorbook/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const today = '2026-06-15';
let stack;

beforeAll(async () => {
  stack = await startStack({ now: () => new Date(`${today}T12:00:00Z`) });
});
afterAll(() => stack.stop());

async function download(type, logbook, request = {}) {
  const { api } = await stack.createPilot({ logbook });
  const { url } = await api.reports.generate({ type, from: '1990-01-01', to: today, ...request });
  return api.reports.download(url);
}

const print = async (...order) => pdfPages(await download(...order));
/** The mark of an incomplete figure is drawn apart from it. */
const joinMarks = (lines) => lines.map((line) => line.replaceAll(' +', '+'));
const lineOf = (lines, label) => joinMarks(lines).find((line) => line.startsWith(label));

describe('the FAA report', () => {
  it('holds a mixed career on one page, with what was assumed', async () => {
    const [page, ...more] = await print('faa', mixedCareer);
    expect(more).toEqual([]);
    expect(joinMarks(page)).toEqual(
      expect.arrayContaining([
        '1,022.9 613.0 406.8 1,019.2 1,013.5',
        'Airplanes 9.4 1.5 2.2 3.7 4.2 1.2 2.2 2.2 3.2 1.2 1.0 11 – 1.2 – 1 4',
        'Rotorcraft 1,013.5 1.4+ 0.0+ 609.3 402.6 0.0+ 0.0+ 4.0+ 0.0+ 66.8 0.0+ 6+ 7.3+ 0.0+ 6+ 0+ 505',
        'Military simulator 122.0 0.0+ 1.5+ 1+',
        'Multi-engine airplane 5.7 – 1.5 4.2',
        'UH-60M 9.1 6.3 4.5 1.2 1.8 5.3 1.2 4.1 0.5 0.7 4.0 3 1.6 4.6 9.1 10.0 20 Jan 2026',
      ]),
    );
    expect(page.join(' ')).toMatch(/SIC: PI\..*sortie addition is 0\.3 h.*marks an incomplete/);
  });

  it('stays on one page with a long name, five-digit totals and thirty models', async () => {
    const aircraft = Array.from({ length: 30 }, (_, place) =>
      anAircraft({ designation: `Experimental rotorcraft ${place}` }),
    );
    const logbook = aLogbook({
      profile: { rank: 'Chief Warrant Officer 5', displayName: 'Wolfeschlegelstein '.repeat(5) },
      aircraft,
      broughtForward: aircraft.map((each) => anEntry(each, { tenths: { day: 20_000 } })),
    });
    const [page, ...more] = await print('faa', logbook);
    expect(more).toEqual([]);
    expect(lineOf(page, 'Class not set')).toMatch(/^Class not set 60,000\.0 /);
    expect(page.join(' ')).toMatch(/\d+ other/);
  });
});

describe('the logbook', () => {
  it('has a cover, then flights and the simulator on signed landscape pages', async () => {
    const pdf = await download('logbook', mixedCareer);
    const [cover, flights, simulator, ...more] = await pdfPages(pdf);
    expect(Buffer.from(pdf).toString('latin1')).toContain('/MediaBox [0 0 792 612]');
    expect(more).toEqual([]);
    expect(cover).toContain('1,022.9 613.0 406.8 1,019.2 1,013.5');
    expect(joinMarks(flights)).toEqual(
      expect.arrayContaining([
        '10 Aug 2024 UH-60M 1320624 Combat 4.5 4.5 4.5 4.0 3.5 4 3.0 PC',
        'This page 24.9 15.5 3.7 5.7 15.0 6.8 4.8 2.9 2.2 10.6 9.5 1.4 1.6 2 3 17 6.1',
        'Forwarded 998.0 998.0 – – 598.0 400.0 150.0 0.0+ 0.0+ 220.0 298.0 25.0 40.0 0+ 0+ 0+ 238.0',
        'Total to date 1,022.9 1,013.5 3.7 5.7 613.0 406.8 154.8 2.9+ 2.2+ 230.6 307.5 26.4 41.6 2+ 3+ 17+ 244.1',
      ]),
    );
    expect(flights.join()).not.toContain('2B60M');
    expect(lineOf(simulator, 'Total to date')).toBe('Total to date 1.5+ 1.1+ 123.1');
    for (const page of [flights, simulator]) expect(page.join()).toContain('Pilot’s signature');
  });

  it('forwards each page’s total to the next, from before its dates to the career’s', async () => {
    const logbook = generateCareer({ seed: 5, flights: 300, today });
    const pages = await print('logbook', logbook, { from: logbook.flights[200].date });
    const flown = pages.filter((lines) => lines.join().includes('Category and class'));
    const figure = (lines, label) =>
      Number(
        lineOf(lines, label)
          .match(/[\d,.]+/)[0]
          .replace(/\D/g, ''),
      );

    let running = figure(flown[0], 'Forwarded');
    expect(running).toBeGreaterThan(0);
    for (const lines of flown) {
      expect(figure(lines, 'Forwarded')).toBe(running);
      expect(figure(lines, 'Total to date')).toBe((running += figure(lines, 'This page')));
    }
    expect(flown.length).toBeGreaterThan(3);
    expect(running).toBe(summarizeCareer(logbook).totals.aircraft);
  });
});

it.each(['career', 'faa', 'logbook'])(
  'a %s report says what an early end leaves out',
  async (type) => {
    const [page] = await print(type, mixedCareer, { to: '2019-06-30' });
    expect(page.join(' ')).toContain(
      'Hours brought forward are left out: 1,120.0 h of UH-60L as of 31 Dec 2019.',
    );
  },
);

it('an edit from an app that knows no civil figures leaves them in an entry', async () => {
  const { api } = await stack.createPilot({ logbook: mixedCareer });
  const [{ civilTenths, civilCounts, ...older }] = mixedCareer.broughtForward;
  const record = { ...older, asOf: '2020-01-31', updatedAt: `${today}T11:00:00.000Z` };
  const changes = [{ changeId: 'edit', kind: 'brought_forward', record }];
  await api.sync.push({ sentAt: `${today}T12:00:00.000Z`, changes });
  expect((await api.reports.flightRecords()).broughtForward).toMatchObject([
    { asOf: record.asOf, civilTenths, civilCounts },
  ]);
});

it('a career report keeps the sum of hours brought forward on one page', async () => {
  const pages = await print('career', mixedCareer, { from: today });
  const page = pages.find((lines) => lines.includes('Hours brought forward'));
  expect(lineOf(page, 'Career total ')).toMatch(/ 1,146\.0$/);
});

it('a career report leads with flight time, and counts instructors as PIC', async () => {
  const [page] = await print('career', mixedCareer);
  expect(page).toContain('1,022.9 613.0 406.8 244.1 123.1 12');
});
