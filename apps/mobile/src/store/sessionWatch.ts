import { accessStanding } from '@rotorbook/domain';

import { onForeground } from '@/services/foreground';
import { onNetworkChange } from '@/services/network';
import type { Connection, Services } from '@/services/services';
import { loadSession } from '@/services/storedSession';
import { tokenVault } from '@/services/tokenVault';

import { checkAccess, noteTimePassing } from './accessActions';
import { closeOverlays } from './dialogStore';
import { closeDrafts, keepOpenDrafts, loadDrafts } from './draftStore';
import { closeLogbook, newestFlightsRead, openLogbook } from './logbookSession';
import { serverQueries } from './serverQueries';
import { expireSession } from './sessionActions';
import { connectEachSession } from './sessionConnection';
import { clearLeftovers } from './sessionLeftovers';
import { watchLinks } from './sessionLinks';
import { currentToken, type SessionState, setSession, useSession } from './sessionStore';
import { loadSignInProgress, setSignInProgress, useSignIn } from './signInStore';

const RECHECK_INTERVAL_MS = 5 * 60_000;
const PATIENCE_MS = 3000;

let latestResume = 0;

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
async function resume(connection: () => Connection): Promise<void> {
  const attempt = ++latestResume;
  const [session] = await Promise.all([loadSession().catch(() => null), loadSignInProgress()]);
  if (attempt !== latestResume) return;
  if (session) {
    useSession.setState({ session });
    await Promise.all([newestFlightsRead(), loadDrafts(session.user.id)]);
    if (accessStanding(session.access, Date.now()) !== 'unconfirmed') noteTimePassing();
  } else setSession(null);
  catchUp(connection());
}

function catchUp(connection: Connection): void {
  if (currentToken()) recheck(connection);
  void clearLeftovers(connection.api);
}

/** Gives the services each session's token, and answers their 401s and 402s. */
export function connectSession(services: Services): () => Connection {
  return connectEachSession(services, ({ kind }, connection) => {
    if (kind === 'signed_out') expireSession();
    if (kind === 'no_access') recheck(connection);
  });
}

/** Keeps all that belongs to an account in step with its session, so that none of it outlives it. */
function followSession({ gate, session }: SessionState, before: SessionState, { api }: Connection) {
  const sessionChanged = session?.token !== before.session?.token;
  if (!sessionChanged && (gate === before.gate || before.gate === 'starting')) return;
  closeOverlays();
  keepOpenDrafts();
  if (sessionChanged && before.session) {
    serverQueries.clear();
    closeDrafts();
    void closeLogbook();
    if (gate !== 'starting') void clearLeftovers(api);
  }
  if (!session) return;
  openLogbook({ userId: session.user.id, api });
  const { ended, codeSent } = useSignIn.getState();
  if (ended ?? codeSent) setSignInProgress({ ended: undefined, codeSent: undefined });
}

/** Resumes the stored session, and keeps access and the logbook in step with it until stopped. */
export function watchSession(connection: () => Connection): () => void {
  const prompt = () => useSession.getState().gate !== 'starting' && catchUp(connection());
  const timer = setInterval(prompt, RECHECK_INTERVAL_MS);
  const stops = [
    () => clearInterval(timer),
    onForeground(prompt),
    onNetworkChange(prompt),
    tokenVault.onChangeElsewhere(() => {
      setSession(null);
      void resume(connection);
    }),
    useSession.subscribe((state, before) => followSession(state, before, connection())),
    watchLinks(),
  ];

  void resume(connection);

  return () => {
    useSession.setState(useSession.getInitialState());
    stops.forEach((stop) => stop());
  };
}
