import { accessStanding } from '@rotorbook/domain';

import { onForeground } from '@/services/foreground';
import { onNetworkChange } from '@/services/network';
import type { Connection, Services } from '@/services/services';
import { loadSession } from '@/services/storedSession';
import { tokenVault } from '@/services/tokenVault';

import { checkAccess, noteTimePassing } from './accessActions';
import { closeDrafts, loadDrafts } from './draftStore';
import { closeLogbook, newestFlightsRead, openLogbook } from './logbookSession';
import { serverQueries } from './serverQueries';
import { expireSession } from './sessionActions';
import { currentToken, setSession, useSession } from './sessionStore';

const RECHECK_INTERVAL_MS = 5 * 60_000;
const PATIENCE_MS = 3000;

/**
 * The server gets a moment to answer before the cached entitlement is judged, so that a pilot who
 * comes back online after weeks is not asked to connect.
 */
function recheck({ billing }: Connection): void {
  const patience = setTimeout(noteTimePassing, PATIENCE_MS);
  void checkAccess(billing.getEntitlement)
    .catch(noteTimePassing)
    .finally(() => clearTimeout(patience));
}

/**
 * The app stays starting until the newest flights are read, so that its first screen is drawn once,
 * whole and in the pilot's theme. Access that needs confirming is left to the recheck.
 */
async function resume(connection: Connection): Promise<void> {
  const session = await loadSession().catch(() => null);
  if (!session) return setSession(null);
  useSession.setState({ session });
  await Promise.all([newestFlightsRead(), loadDrafts(session.user.id)]);
  if (accessStanding(session.access, Date.now()) !== 'unconfirmed') noteTimePassing();
  recheck(connection);
}

/** Gives the services the session's token, and answers their 401s and 402s. */
export function connectSession(services: Services): Connection {
  const connection: Connection = services.connect({
    getToken: currentToken,
    onFailure({ kind }) {
      if (kind === 'signed_out') expireSession();
      if (kind === 'no_access') recheck(connection);
    },
  });
  return connection;
}

/** Resumes the stored session, and keeps access and the logbook in step with it until stopped. */
export function watchSession(connection: Connection): () => void {
  const prompt = () => recheck(connection);
  const timer = setInterval(prompt, RECHECK_INTERVAL_MS);
  const stops = [
    () => clearInterval(timer),
    onForeground(prompt),
    onNetworkChange(prompt),
    tokenVault.onChangeElsewhere(() => {
      setSession(null);
      void resume(connection);
    }),
    useSession.subscribe(({ gate, session }, before) => {
      const accessChanged = gate !== before.gate && before.gate !== 'starting';
      if (session?.token === before.session?.token && !accessChanged) return;
      if (session) return openLogbook({ userId: session.user.id, api: connection.api });
      serverQueries.clear();
      closeDrafts();
      void closeLogbook();
    }),
  ];

  void resume(connection);

  return () => {
    useSession.setState(useSession.getInitialState());
    stops.forEach((stop) => stop());
  };
}
