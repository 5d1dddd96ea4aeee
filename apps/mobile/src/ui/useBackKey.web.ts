import { useEffect, useEffectEvent } from 'react';

const SEARCH_TO_CLEAR = '[role="searchbox"]:not(:placeholder-shown)';

export function useBackKey(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    const press = ({ key, repeat, isComposing }: KeyboardEvent) => {
      if (key !== 'Escape' || repeat || isComposing) return;
      if (!document.activeElement?.matches(SEARCH_TO_CLEAR)) back();
    };
    // A text input lets no key bubble.
    window.addEventListener('keydown', press, { capture: true });
    return () => window.removeEventListener('keydown', press, { capture: true });
  }, [active]);
}
