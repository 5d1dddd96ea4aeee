import { CallFailure } from '@rotorbook/client';
import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { reportFailure, startCrashReports } from '@/services/crashReports';
import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';

import { renderApp, settle } from './support/renderApp';

// The real SDK runs. Only its native half, which would send the envelope, is a stand-in.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeDeviceContexts: async () => ({
    user: { email: EMAIL },
    breadcrumbs: [{ message: NOTES }],
  }),
};
NativeModules.RNSentry = new Proxy(native, {
  get: (known, name) => known[name] ?? (async () => null),
});
global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

const EMAIL = 'dana.reyes.mil@rotorbook.test';
const NOTES = 'Brownout at LZ Falcon';
const hawk = anAircraft();
const flight = aFlight({ aircraftId: hawk.id, notes: NOTES });
const logbook = aLogbook({ aircraft: [hawk], flights: [flight] });

const envelopes = () =>
  native.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, 'base64').toString());
const events = () => envelopes().map((envelope) => JSON.parse(envelope.split('\n')[2]));

beforeEach(() => {
  jest.useFakeTimers();
  native.captureEnvelope.mockClear();
});

test('starts nothing without a DSN', async () => {
  startCrashReports(undefined);
  reportFailure(new Error('Unheard'), 'sync');
  await settle();
  expect(native.initNativeSdk).not.toHaveBeenCalled();
  expect(envelopes()).toEqual([]);
});

describe('with a DSN', () => {
  beforeAll(async () => {
    jest.useFakeTimers();
    ErrorUtils.setGlobalHandler(jest.fn());
    startCrashReports('https://key@sentry.invalid/1');
    await settle();
  });

  test('gives native crashes no breadcrumbs or personal data to carry', () => {
    expect(native.initNativeSdk.mock.calls).toMatchObject([
      [{ maxBreadcrumbs: 0, sendDefaultPii: false }],
    ]);
  });

  test('reports an unhandled error without its notes or addresses', async () => {
    const cause = new Error(`/invite?to=${encodeURIComponent(EMAIL)}`);
    ErrorUtils.getGlobalHandler()(
      new Error(`${EMAIL} broke ${JSON.stringify(flight)}`, { cause }),
      false,
    );
    await settle(5000);
    expect(events()).toHaveLength(1);
    expect(envelopes()[0]).toContain('[address] broke');
    expect(envelopes()[0]).not.toMatch(/reyes|Falcon/);
  });

  test('reports a failing sync once, and being offline never', async () => {
    const { server, network } = await renderApp({ logbook, email: EMAIL });
    network.online = false;
    await act(() => saveRecord('flight', { ...flight, notes: `${NOTES}, twice` }));
    await settle(5000);
    expect(envelopes()).toEqual([]);

    network.online = true;
    server.routes['POST /sync'] = () => new Response('Bad gateway', { status: 502 });
    await settle(60_000);
    expect(events()).toMatchObject([{ tags: { what: 'sync' } }]);
    expect(envelopes()[0]).not.toMatch(/reyes|Falcon/);
  });

  test('carries on when Sentry cannot be reached', async () => {
    native.captureEnvelope.mockRejectedValueOnce(new Error('No route'));
    reportFailure(new CallFailure('server', 'First'), 'report');
    reportFailure(new CallFailure('server', 'Second'), 'report');
    await settle(5000);
    expect(events()).toHaveLength(2);
  });

  test('shows a way back from a crashed screen, and reports it', async () => {
    await renderApp({ logbook });
    const quiet = jest.spyOn(console, 'error').mockImplementation();
    const { flights } = useLogbook.getState();
    act(() => useLogbook.setState({ flights: [{ ...flight, tenths: null }] }));
    await settle(5000);
    quiet.mockRestore();
    expect(screen.getByRole('button', { name: 'Back to Logbook' })).toBeOnTheScreen();
    expect(events()).toMatchObject([{ tags: { what: 'screen' } }]);

    act(() => useLogbook.setState({ flights }));
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText(/1320624/)).toBeOnTheScreen();
  });
});
