import { useCurrentRouteInfo } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { newId } from '@/services/ids';
import { type HeldDraft, holdDraft, type StoredDraft, useDrafts } from '@/store/draftStore';
import { useSession } from '@/store/sessionStore';

/**
 * A form's place in device storage. The draft goes when the pilot closes the form, and stays when
 * the form is taken from them: by a lapse, an ended session, a reload or the app being killed.
 */
export function useStoredDraft(name: string, noun: string) {
  const href = useCurrentRouteInfo()?.pathnameWithParams ?? '/';
  const [restored] = useState(() =>
    useDrafts.getState().waiting.find((draft) => draft.name === name),
  );
  const [id] = useState(() => restored?.id ?? newId());
  const held = useRef<HeldDraft>(null);

  useEffect(() => {
    const draft = holdDraft(id);
    held.current = draft;
    let locked = false;
    const stopWatching = useSession.subscribe(({ gate }) => {
      if (gate !== 'open') locked = true;
    });
    return () => {
      stopWatching();
      if (locked) void draft.release();
      else void draft.remove().then(draft.release);
    };
  }, [id]);

  return {
    id,
    restored,
    keep: async (values: StoredDraft['values'], creating?: string[]) =>
      held.current?.keep({ name, noun, href, values, creating }),
    remove: async () => held.current?.remove(),
  };
}
