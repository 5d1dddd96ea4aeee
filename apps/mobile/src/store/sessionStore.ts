import { accessStanding, type AccessStanding } from '@rotorbook/domain';
import { create } from 'zustand';

import type { Session } from '@/services/storedSession';

export type SessionState = {
  /** Which part of the app is reachable. */
  gate: 'starting' | 'signed_out' | AccessStanding;
  session: Session | null;
};

export const useSession = create<SessionState>(() => ({
  gate: 'starting',
  session: null,
}));

export function setSession(session: Session | null): void {
  const gate = session ? accessStanding(session.access, Date.now()) : 'signed_out';
  useSession.setState({ gate, session });
}

export const currentToken = () => useSession.getState().session?.token ?? null;

export const useEmail = () => useSession(({ session }) => session?.user.email ?? '');

export const useEntitlement = () =>
  useSession(({ session }) => session?.access.entitlement ?? null);
