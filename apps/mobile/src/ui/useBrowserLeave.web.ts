import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { holdBrowserAt } from '@/services/browserBack.web';

/** While `active`, the browser's Back calls `onBack` and leaves the route as it is. */
export function useBrowserBack(active: boolean, onBack: () => void): void {
  const pathname = usePathname();
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (active) return holdBrowserAt(pathname, () => back());
  }, [active, pathname]);
}

/** While `active`, the browser asks before it reloads or closes the page. */
export function useUnloadQuestion(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const askFirst = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [active]);
}
