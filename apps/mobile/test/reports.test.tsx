import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { anEntry } from '@rotorbook/dev/sample/mixedCareer';
import { summarizeCareer } from '@rotorbook/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { reportFailure } from '@/services/crashReports';
import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { signOut } from '@/store/sessionActions';

import { renderApp, settle } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('@/services/crashReports');

const PDF = new Uint8Array([0x25, 0x50, 0x44, 0x46, 0x00, 0xff, ...Buffer.from('%%EOF')]);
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
  await press('Export flights');
  await press(/^Spreadsheet CSV/);
  network.online = false;
  await act(() => saveRecord('flight', { ...flight, notes: '=1+1' }));
  await press('Export flights');
  await press(/^Spreadsheet CSV/);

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

test('behind another tab the totals wait for a pause, and catch up when they are opened', async () => {
  await openReports();
  const save = (day) => act(() => saveRecord('flight', { id: flight.id, tenths: { day } }));
  const june = () => screen.getByText(/^June 2026 · /, { includeHiddenElements: true });
  fireEvent.press(screen.getByRole('tab', { name: 'Logbook' }));

  await save(20);
  expect(june()).toHaveTextContent(/1\.5 h/);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(june()).toHaveTextContent(/2\.0 h/);

  await save(25);
  fireEvent.press(screen.getByRole('tab', { name: 'Reports' }));
  expect(june()).toHaveTextContent(/2\.5 h/);
});

test('a long press copies a civil figure', async () => {
  await renderApp({ logbook, url: '/reports?view=civil' });
  fireEvent(screen.getByRole('button', { name: 'Turbine PIC: 1.5' }), 'longPress');
  await settle();
  expect(setStringAsync.mock.calls).toEqual([['1.5']]);
  expect(screen.getByText('Copied 1.5')).toBeOnTheScreen();
});

test('the flights behind a figure take a new duty together, and Undo keeps a later edit', async () => {
  await renderApp({ logbook, url: '/flights' });
  for (const name of ['Select flights', 'Select all', 'Edit']) await press(name);
  fireEvent.press(screen.getByRole('radio', { name: 'Duty' }));
  await press('Change flights');
  expect(screen.getByText('Choose a duty position')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'IP' }));
  await press('Change 1 flight');
  expect(useLogbook.getState().flights).toMatchObject([{ dutyPosition: 'IP' }]);

  await act(() => saveRecord('flight', { id: flight.id, notes: 'Later' }));
  await press('Undo');
  expect(useLogbook.getState().flights).toMatchObject([{ dutyPosition: 'PC', notes: 'Later' }]);
});

test('totals that arrive while the form is open are pointed out', async () => {
  await renderApp({ logbook, url: '/brought-forward/new' });
  fireEvent.press(screen.getByRole('radio', { name: 'UH-60M' }));
  fireEvent.changeText(screen.getByLabelText('Total hours'), '50');
  await act(() => saveRecord('brought_forward', anEntry(hawk)));
  expect(screen.getByText(/100\.0 h were entered for this aircraft/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open them' })).toBeOnTheScreen();
});

test('sessions in a simulator that stands for no aircraft are asked about', async () => {
  const device = anAircraft({ designation: 'TBOS', simulator: true });
  const entry = anEntry(hawk, { tenths: { day: 1000, sim: 1200 } });
  const flights = [aFlight({ aircraftId: device.id, tenths: { sim: 60 } })];
  await renderApp({
    logbook: aLogbook({ aircraft: [hawk, device], flights, broughtForward: [entry] }),
    url: `/brought-forward/${entry.id}`,
  });
  expect(screen.getByText(/6\.0 h logged in TBOS by this date are added/)).toBeOnTheScreen();
  await press('It is');
  expect(summarizeCareer(useLogbook.getState()).totals.sim).toBe(1200);
});
