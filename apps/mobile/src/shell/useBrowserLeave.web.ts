import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { holdBrowserAt } from '@/services/browserBack.web';

/** While `guarded`, a reload gets the browser's own question, and Back is undone and reported. */
export function useBrowserLeave(guarded: boolean, onBack: () => void): void {
  const focused = useIsFocused();
  const pathname = usePathname();
  const back = useEffectEvent(onBack);

  useEffect(() => {
    if (!guarded) return;
    const askFirst = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [guarded]);

  useEffect(() => {
    if (guarded && focused) return holdBrowserAt(pathname, () => back());
  }, [guarded, focused, pathname]);
}
