import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscard, type Question } from '@/store/confirmStore';
import { useDialogs } from '@/store/dialogStore';
import { useBrowserBack, useUnloadQuestion } from '@/ui/useBrowserLeave';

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
  const focused = useIsFocused();
  const close = useCloseScreen();
  const released = useRef(false);
  // An open dialog takes the browser's Back for itself.
  const takesBack = useDialogs(({ ids }) => unsaved && focused && ids.length === 0);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard(words))) navigation.dispatch(data.action);
  });
  useBrowserBack(takesBack, close);
  useUnloadQuestion(unsaved);

  return (navigate = close) => {
    released.current = true;
    navigate();
  };
}
