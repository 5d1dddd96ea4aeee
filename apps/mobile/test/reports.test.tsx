import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { reportFailure } from '@/services/crashReports';
import { saveRecord } from '@/store/logbookActions';
import { signOut } from '@/store/sessionActions';

import { renderApp, settle } from './support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('@/services/crashReports');

const PDF = new Uint8Array([0x25, 0x50, 0x44, 0x46, 0x00, 0xff]);
const FAILED = 'Report could not be generated, try again';

const hawk = anAircraft();
const flight = aFlight({ aircraftId: hawk.id, date: '2026-06-02' });
const logbook = aLogbook({ aircraft: [hawk], flights: [flight] });

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function openReports() {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 12) });
  const build = jest.fn(() => ({ url: '/reports/1', filename: 'summary.pdf' }));
  const routes = { 'POST /reports': build, 'GET /reports/1': () => new Response(PDF) };
  return { build, ...(await renderApp({ logbook, url: '/reports', routes })) };
}

beforeEach(() => jest.clearAllMocks());

test('a report is written to a file, opens the share sheet once, and goes at sign-out', async () => {
  const { build, pilot } = await openReports();
  await press('Generate report');
  fireEvent.press(screen.getByRole('button', { name: 'Generate PDF' }));
  await press('Generate PDF');

  expect(build.mock.calls.map(([call]) => call.body)).toEqual([
    { type: 'summary', from: '2026-06-01', to: '2026-06-30', withNotes: false },
  ]);
  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/^file:.*\/summary\.pdf$/),
      { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    ],
  ]);
  expect([...(await sharedFile().bytes())]).toEqual([...PDF]);
  expect(screen.queryByText('Generate PDF')).toBeNull();

  await act(() => signOut(pilot.api));
  expect(sharedFile().exists).toBe(false);
});

test('offline a report fails with its cause, and the retry sends pending edits first', async () => {
  const { build, network, pilot } = await openReports();
  network.online = false;
  await act(() => saveRecord('flight', { ...flight, notes: 'Queued' }));
  await press('Generate report');
  await press('Generate PDF');
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();

  let heldAtBuild;
  build.mockImplementation(() => {
    heldAtBuild = pilot.api.reports.flightRecords();
    return { url: '/reports/1', filename: 'summary.pdf' };
  });
  network.online = true;
  await press('Generate PDF');
  expect((await heldAtBuild).flights).toMatchObject([{ notes: 'Queued' }]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failed build is shown and reported, and nothing is shared', async () => {
  const { build } = await openReports();
  build.mockReturnValue(new Response('', { status: 500 }));
  await press('Generate report');
  await press('Generate PDF');

  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(reportFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'server' }), 'report');
  expect(shareAsync).not.toHaveBeenCalled();
});

test("offline the export shares this device's flights, in place of an earlier file", async () => {
  const { network } = await openReports();
  await press('Export flights as CSV');
  network.online = false;
  await act(() => saveRecord('flight', { ...flight, notes: '=1+1' }));
  await press('Export flights as CSV');

  expect(sharedFile().name).toBe('rotorbook-flights-2026-06-15.csv');
  const [, ...rows] = (await sharedFile().text()).trim().split('\r\n');
  expect(rows).toEqual([expect.stringMatching(/^2026-06-02,UH-60M,.*,"'=1\+1",/)]);
  expect(screen.getByText(/the 1 flight on this device/)).toBeOnTheScreen();
});

test('a tap on a bar of the trend gives that month’s figures', async () => {
  await openReports();
  expect(screen.getByText('June 2026 · 1.5 h')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'May 2026: 0.0 hours' }));
  expect(screen.getByText('May 2026 · 0.0 h')).toBeOnTheScreen();
});
