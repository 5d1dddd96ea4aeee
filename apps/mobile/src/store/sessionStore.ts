import { accessStanding, type AccessStanding } from '@rotorbook/domain';
import { create } from 'zustand';

import type { Session } from '@/services/storedSession';

type SessionState = {
  /** Which part of the app is reachable. */
  gate: 'starting' | 'signed_out' | AccessStanding;
  session: Session | null;
  /** The address of a session that the server ended, for signing in again. */
  endedFor: string | null;
};

export const useSession = create<SessionState>(() => ({
  gate: 'starting',
  session: null,
  endedFor: null,
}));

export function setSession(session: Session | null, endedFor: string | null = null): void {
  const gate = session ? accessStanding(session.access, Date.now()) : 'signed_out';
  useSession.setState({ gate, session, endedFor });
}

export const currentToken = () => useSession.getState().session?.token ?? null;

export const useEmail = () => useSession(({ session }) => session?.user.email ?? '');

export const useEntitlement = () =>
  useSession(({ session }) => session?.access.entitlement ?? null);
