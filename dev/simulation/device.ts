import { createApi, type TransportOptions } from '@rotorbook/client';
import {
  CLOSED_LOGBOOK,
  startEngine,
  type KeyValueStorage,
  type OtherTabs,
  type SyncState,
} from '@rotorbook/sync';

import { joinOtherTabs } from '@/services/otherTabs';

export type Fetch = NonNullable<TransportOptions['fetch']>;

export type DeviceOptions = {
  pilot: { id: string; token: string };
  baseUrl: string;
  storage: KeyValueStorage;
  fetch?: Fetch;
  tabs?: OtherTabs;
  now?: () => Date;
  newId?: () => string;
  appVersion?: string;
};

/** The app's own sync engine, started on a device's storage, beside what its screens would show. */
export async function startApp(options: DeviceOptions) {
  const { pilot, baseUrl, fetch, storage, tabs = joinOtherTabs(pilot.id) } = options;
  const {
    now = () => new Date(),
    newId = () => crypto.randomUUID(),
    appVersion = '2.0.0',
  } = options;
  const shown = { logbook: CLOSED_LOGBOOK, first: CLOSED_LOGBOOK, state: {} as Partial<SyncState> };
  const engine = startEngine({
    userId: pilot.id,
    appVersion,
    api: createApi({ baseUrl, fetch, appVersion, getToken: () => pilot.token }).sync,
    storage,
    tabs,
    now,
    timeZone: () => 'UTC',
    newId,
    newChangeId: newId,
    onLogbook(logbook) {
      if (!shown.first.loaded) shown.first = logbook;
      shown.logbook = logbook;
    },
    onState: (state) => Object.assign(shown.state, state),
  });
  await engine.queuedChanges();
  return Object.assign(shown, engine);
}
