import { tenthsOf } from '@rotorbook/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { renderApp, settle } from './support/renderApp';

// Tests get Node's FormData. A phone has React Native's, with Expo's patch.
global.FormData = jest
  .requireActual('expo/src/winter/FormData')
  .installFormDataPatch(NativeFormData);

const mockCache = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: function File(uri) {
    return { bytes: async () => mockCache.get(uri), delete: () => mockCache.delete(uri) };
  },
}));

const CSV = 'Date,Aircraft,Duty,Day\n2025-03-04,UH-60M,PI,1.5\n';
const flight = {
  date: '2025-03-04',
  aircraft: 'UH-60M',
  tailNumber: '',
  mission: '',
  dutyPosition: 'PI',
  crewSeat: 'other',
  tenths: tenthsOf({ day: 15 }),
  slices: [],
  tags: [],
  notes: '',
  previewed: { revision: 3, twins: 0 },
};
const preview = {
  crewMembers: [],
  chosenCrew: [],
  sources: [{ name: 'März log.csv', format: 'Spreadsheet', rows: 1 }],
  balance: { file: 30, new: 15, duplicate: 15, unreadable: 0, catchUp: 0, passedOver: 0 },
  passedOver: [],
  newAircraft: [],
  rows: ['new', 'duplicate'].map((status, entry) => ({
    status,
    flight,
    source: 0,
    entry,
    part: 0,
    place: `Line ${entry + 2}`,
  })),
};

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** The picker copies the file into the cache under a name of its own. */
function pickFile(size = CSV.length) {
  const uri = 'file:///cache/DocumentPicker/7f3a.csv';
  mockCache.set(uri, new TextEncoder().encode(CSV));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'März log.csv', size }],
  });
  return press('Choose files');
}

const openImport = (routes) =>
  renderApp({ url: '/import', routes: { 'GET /imports': () => ({ batches: [] }), ...routes } });

test('a picked file goes out in a form that Expo’s fetch can encode, and its copy is deleted', async () => {
  const parse = jest.fn(() => preview);
  await openImport({ 'POST /imports/parse': parse });
  await pickFile();
  expect(await screen.findByText('1 new')).toBeOnTheScreen();

  const { body } = await convertFormDataAsync(parse.mock.calls[0][0].body);
  expect(new TextDecoder().decode(body)).toContain(
    `name="file"; filename="M%C3%A4rz%20log.csv"\r\n\r\n${CSV}`,
  );
  expect(mockCache.size).toBe(0);
});

test('nothing is sent when the picker is cancelled or the file is too large', async () => {
  const parse = jest.fn();
  await openImport({ 'POST /imports/parse': parse });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Choose files');
  await pickFile(21 * 2 ** 20);
  expect(await screen.findByText(/up to 20 MB/)).toBeOnTheScreen();
  expect(parse).not.toHaveBeenCalled();
  expect(mockCache.size).toBe(0);
});

test('a slow reading offers another try after 15 seconds', async () => {
  const parse = jest.fn(() => preview).mockImplementationOnce(() => new Promise(() => undefined));
  await openImport({ 'POST /imports/parse': parse });
  await pickFile();
  await screen.findByText('Reading…');
  await settle(15_000);
  await press('Try again');
  expect(await screen.findByText('1 new')).toBeOnTheScreen();
});

test('a failed confirmation keeps the preview, and its retry is the same batch', async () => {
  const confirm = jest
    .fn(() => ({ imported: 1, skipped: 0, tenths: 15 }))
    .mockImplementationOnce(() => new Response('', { status: 502 }));
  await openImport({ 'POST /imports/parse': () => preview, 'POST /imports/confirm': confirm });
  await pickFile();
  await press('Import 1 flight');
  expect(await screen.findByText(/not answering/)).toBeOnTheScreen();
  await press('Import 1 flight');
  expect(await screen.findByText('1 flight imported')).toBeOnTheScreen();

  const [first, second] = confirm.mock.calls.map(([call]) => call.body);
  expect(first).toEqual({
    batchId: expect.any(String),
    filename: 'März log.csv',
    flights: [flight],
    broughtForward: [],
    replaces: [],
  });
  expect(second).toEqual(first);
});

test('a tick changed after a lost reply replaces the batch that may have arrived', async () => {
  const confirm = jest
    .fn(() => ({ imported: 2, skipped: 0, tenths: 30 }))
    .mockImplementationOnce(() => new Response('', { status: 502 }));
  await openImport({ 'POST /imports/parse': () => preview, 'POST /imports/confirm': confirm });
  await pickFile();
  await press('Import 1 flight');
  await screen.findByText(/not answering/);
  await press(/^Duplicate/, 'checkbox');
  await press('Import 2 flights');
  expect(await screen.findByText('2 flights imported')).toBeOnTheScreen();

  const [first, second] = confirm.mock.calls.map(([call]) => call.body);
  expect(second.batchId).not.toBe(first.batchId);
  expect(second.replaces).toEqual([first.batchId]);
});

test('an untick stays on its flight when a misspelled name brings rows in above it', async () => {
  const [row] = preview.rows;
  const named = { ...preview, crewMembers: ['REYES M', 'REYS M'], chosenCrew: ['REYES M'] };
  const above = { ...row, entry: 7, flight: { ...flight, date: '2025-03-01' } };
  const parse = jest
    .fn(() => ({ ...named, rows: [above, row] }))
    .mockImplementationOnce(() => ({ ...named, rows: [row] }));
  await openImport({ 'POST /imports/parse': parse });
  await pickFile();
  await press(/4 Mar/, 'checkbox');
  await press(/REYS M is me too/, 'switch');

  expect(await screen.findByRole('checkbox', { name: /1 Mar/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /4 Mar/ })).not.toBeChecked();
});
