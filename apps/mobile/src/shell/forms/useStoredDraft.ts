import { useCurrentRouteInfo } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { newId } from '@/services/ids';
import { type HeldDraft, holdDraft, type StoredDraft, useDrafts } from '@/store/draftStore';

/**
 * A form's place in device storage. The draft goes when the pilot closes the form, and stays when
 * the form is taken from them: by a lapse, an ended session, a crash, a reload or a killed app.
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
    return () => void draft.close();
  }, [id]);

  return {
    id,
    restored,
    keep: async (values: StoredDraft['values'], creating?: string[]) =>
      held.current?.keep({ name, noun, href, values, creating }),
    remove: async () => held.current?.remove(),
  };
}
