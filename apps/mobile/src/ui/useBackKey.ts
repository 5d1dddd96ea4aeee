import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, takes Android's Back, or in a browser the Escape key. */
export function useBackKey(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listening.remove();
  }, [active]);
}
