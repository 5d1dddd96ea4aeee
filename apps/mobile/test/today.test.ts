import { act, renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { useToday } from '@/store/useToday';

import { changeAppState } from './support/appState';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 4, 23, 58, 30) }));

test('turns at midnight', () => {
  const { result } = renderHook(useToday);
  act(() => jest.advanceTimersByTime(89_999));
  expect(result.current).toBe('2026-03-04');
  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe('2026-03-05');
});

test('turns on return to the foreground, as no timer runs in the background', () => {
  const { result } = renderHook(useToday);
  jest.setSystemTime(new Date(2026, 2, 9, 6));
  changeAppState('active');
  expect(result.current).toBe('2026-03-09');
});

test('follows the system’s zone after a flight from Chicago to Seoul, which Hermes does not', () => {
  jest.setSystemTime(new Date('2027-01-09T20:00:00Z'));
  getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]);
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-01-09');

  getCalendars.mockReturnValue([{ timeZone: 'Asia/Seoul' }]);
  changeAppState('active');
  expect(result.current).toBe('2027-01-10');
});

test('keeps the engine’s own zone when the system names one that it does not know', () => {
  getCalendars.mockReturnValue([{ timeZone: 'GMT+09:00' }]);
  expect(renderHook(useToday).result.current).toBe('2026-03-04');
});
