import { refusedAs, type Api } from '@rotorbook/client';
import { UPDATE_REQUIRED } from '@rotorbook/domain';
import { emptyFolder, foldersOf, keepSyncing, logbookIsClosed, startEngine } from '@rotorbook/sync';

import { APP_VERSION } from '@/services/appVersion';
import { deviceTimeZone } from '@/services/clock';
import { reportFailure } from '@/services/crashReports';
import { deviceStorage } from '@/services/deviceStorage';
import { isInForeground, onForeground } from '@/services/foreground';
import { newChangeId, newId } from '@/services/ids';
import { onNetworkChange } from '@/services/network';
import { joinOtherTabs } from '@/services/otherTabs';

import { useLogbook } from './logbookStore';
import { useSyncState } from './syncStore';

let session: ReturnType<typeof startSession> | null = null;
let lastClosing: Promise<void> = Promise.resolve();

function startSession(userId: string, api: Api) {
  const engine = startEngine({
    userId,
    appVersion: APP_VERSION,
    api: api.sync,
    storage: deviceStorage,
    tabs: joinOtherTabs(`logbook/${userId}`),
    now: () => new Date(),
    timeZone: deviceTimeZone,
    newId,
    newChangeId,
    onLogbook: useLogbook.setState,
    onState: useSyncState.setState,
  });
  const schedule = keepSyncing({
    sync: engine.sync,
    isInForeground,
    onFailure: (error) => refusedAs(error, UPDATE_REQUIRED) || reportFailure(error, 'sync'),
  });
  const stops = [schedule.stop, onForeground(schedule.prompt), onNetworkChange(schedule.prompt)];
  schedule.prompt();
  return { userId, engine, schedule, stops };
}

/** Shows this user's logbook and keeps it in sync. If it is open already, it just syncs. */
export function openLogbook({ userId, api }: { userId: string; api: Api }): void {
  if (session?.userId === userId) return session.schedule.prompt();
  void closeLogbook();
  session = startSession(userId, api);
}

/** Resolves once the open logbook has something to show, even if storage failed. */
export function newestFlightsRead(): Promise<void> {
  return new Promise((resolve) => {
    if (useLogbook.getState().loaded) return resolve();
    const stop = useLogbook.subscribe(() => {
      stop();
      resolve();
    });
  });
}

/** Empties the screens and stops all calls at once. What is stored stays. */
export function closeLogbook(): Promise<void> {
  if (session) {
    session.stops.forEach((stop) => stop());
    lastClosing = session.engine.close();
    session = null;
  }
  useLogbook.setState(useLogbook.getInitialState());
  useSyncState.setState(useSyncState.getInitialState());
  return lastClosing;
}

/** For sign-out: removes the copy of the logbook. Unsent edits wait for the next sign-in. */
export async function clearLogbookCache(userId: string): Promise<void> {
  await closeLogbook();
  await emptyFolder(foldersOf(deviceStorage, userId).cache);
}

export function currentLogbook() {
  if (!session) throw logbookIsClosed();
  return session;
}
