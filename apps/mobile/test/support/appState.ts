import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Tells whoever is still listening to React Native's mock that the app has left or returned. */
export function changeAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  act(() => listening.forEach(([, listener]) => listener(state)));
}
