import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it before the app renders. Gives the way to press Android's Back, which iOS lacks. */
export function fitBackButton() {
  const handlers = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handle) => {
    handlers.add(handle);
    return { remove: () => handlers.delete(handle) };
  });
  return () => act(async () => [...handlers].findLast((handle) => handle()));
}
