import { create } from 'zustand';

import { prepareOfflineStart } from '@/services/offlineStart';

import { useSession } from './sessionStore';

export const useUpdate = create(() => ({ ready: false }));

/** Waits for a session: a visitor who never signs in has nothing to open offline. */
export function installOnceSignedIn(): void {
  const stop = useSession.subscribe(({ session }) => {
    if (!session) return;
    stop();
    prepareOfflineStart(() => useUpdate.setState({ ready: true }));
  });
}
