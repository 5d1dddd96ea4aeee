import { createApi } from '@rotorbook/client';
import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { startStack } from '@rotorbook/dev/stack';
import { removeExpiredReports } from '@rotorbook/server/modules/reports/reports.service';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';

const START = new Date('2026-06-15T20:00:00Z');
const request = { type: 'summary', from: '2025-01-01', to: '2025-03-31' };
const aircraft = anAircraft();
const logbook = aLogbook({ aircraft: [aircraft], flights: [aFlight({ aircraftId: aircraft.id })] });

let stack;
let clock = START;

beforeAll(async () => {
  stack = await startStack({ now: () => clock });
});
beforeEach(() => {
  clock = START;
});
afterAll(() => stack.stop());

it('builds a US Letter PDF that another server process sends to its owner', async () => {
  const { api, token } = await stack.createPilot({ logbook });
  const other = await startStack({ databaseUrl: stack.settings.DATABASE_URL, now: () => clock });
  onTestFinished(other.stop);

  const { url, filename } = await api.reports.generate(request);
  const pdf = await createApi({ baseUrl: other.url, getToken: () => token }).reports.download(url);

  expect(filename).toBe('rotorbook-summary-2025-01-01-to-2025-03-31.pdf');
  expect(Buffer.from(pdf).toString('latin1')).toContain('/MediaBox [0 0 612 792]');
  expect((await pdfPages(pdf)).flat()).toContain(
    '15 Jan 2025 UH-60M 1320624 PC Right Training 1.5 1.5',
  );
});

it('charts a single month against the months before it', async () => {
  const earlier = aFlight({ aircraftId: aircraft.id, date: '2024-02-01', tenths: { day: 37 } });
  const flights = [...logbook.flights, earlier];
  const { api } = await stack.createPilot({ logbook: { ...logbook, flights } });
  const { url } = await api.reports.generate({ ...request, to: '2025-01-31' });

  const [page] = await pdfPages(await api.reports.download(url));
  expect(page.join()).toContain('3.7');
  expect(page).toContain('Total 1 1.5 – – – – – – 1.5');
});

it("dates a report on the aviator's own day", async () => {
  const { api, id } = await stack.createPilot();
  await stack.context.db('users').where({ id }).update({ time_zone: 'Asia/Seoul' });
  const pdf = await api.reports.download((await api.reports.generate(request)).url);
  expect((await pdfPages(pdf)).join()).toContain('Prepared 16 Jun 2026');
});

it('sends a report to nobody else, and lets no cache keep it', async () => {
  const [owner, stranger] = [await stack.createPilot({ logbook }), await stack.createPilot()];
  const { url } = await owner.api.reports.generate(request);
  const get = (token) => fetch(stack.url + url, { headers: { authorization: `Bearer ${token}` } });

  expect((await fetch(stack.url + url)).status).toBe(401);
  expect((await get(stranger.token)).status).toBe(404);
  const { headers } = await get(owner.token);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('cache-control')).toContain('no-store');
});

it('lets a report expire after an hour, and then removes it', async () => {
  const { api, id } = await stack.createPilot({ logbook });
  const old = await api.reports.generate(request);
  clock = new Date(START.getTime() + 60 * 60_000);
  const fresh = await api.reports.generate(request);

  await expect(api.reports.download(old.url)).rejects.toThrow('That report has expired');
  await removeExpiredReports(stack.context);
  const kept = await stack.context.db('reports').where({ user_id: id }).pluck('id');
  expect(kept.map((each) => `/reports/${each}`)).toEqual([fresh.url]);
});

it.each([
  [{ from: '2025-04-01' }, 'The end date cannot be before the start date'],
  [{ to: '2025-02-30' }, 'Enter a real date'],
  [{ type: 'invoice' }, 'A report is summary, career, readiness, faa or logbook'],
])('refuses %j', async (change, message) => {
  const { api } = await stack.createPilot();
  await expect(api.reports.generate({ ...request, ...change })).rejects.toThrow(message);
});

it('gives a lapsed pilot their flights but no report', async () => {
  const { api } = await stack.createPilot({ logbook, entitlement: null });
  await expect(api.reports.generate(request)).rejects.toMatchObject({ kind: 'no_access' });
  expect((await api.reports.flightRecords()).flights).toEqual(logbook.flights);
});

it('refuses the 61st report or export in ten minutes', async () => {
  const { api } = await stack.createPilot();
  await Promise.all(Array.from({ length: 60 }, () => api.reports.flightRecords()));
  await expect(api.reports.generate(request)).rejects.toThrow('too many reports and exports');
});
