import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { confirmDiscard, type Question } from '@/store/confirmStore';
import { holdUnsavedForm } from '@/store/unsavedForms';

import { useBrowserLeave } from './useBrowserLeave';
import { useCloseScreen } from './useCloseScreen';

/**
 * While `unsaved`, asks before this screen is left by any way. Returns the way out that does
 * not ask, for after a save: it closes the screen, or runs `navigate` if given one.
 */
export function useLeaveGuard(
  unsaved: boolean,
  words?: Partial<Question>,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const close = useCloseScreen();
  const released = useRef(false);
  const ask = useEffectEvent(() => confirmDiscard(words));

  useEffect(() => {
    if (!unsaved) return;
    return navigation.addListener('beforeRemove', async (event) => {
      if (released.current) return;
      event.preventDefault();
      if (await ask()) navigation.dispatch(event.data.action);
    });
  }, [navigation, unsaved]);

  useEffect(() => (unsaved ? holdUnsavedForm() : undefined), [unsaved]);
  useBrowserLeave(unsaved, close);

  return (navigate = close) => {
    released.current = true;
    navigate();
  };
}
