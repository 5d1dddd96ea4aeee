import type { HoursMode, Plan } from '@rotorbook/domain';
import { readStored, toStoredText } from '@rotorbook/sync';
import { create } from 'zustand';

import { deviceStorage } from '@/services/deviceStorage';

type Preferences = {
  /** The way of entering hours that was chosen last. */
  hoursMode: HoursMode;
  /** The users who put the first-run card away. */
  setupHiddenBy: string[];
  /** Kept here because checkout takes over a browser's tab, and may come back declined. */
  planPeriod: Plan['period'];
};

const KEY = 'preferences';

/** Conveniences of this device, never synced. */
export const usePreferences = create<Preferences>((set) => {
  void readStored<Preferences>(deviceStorage, KEY).then((stored) => {
    if (stored && stored !== 'unreadable') set(stored);
  });
  return { hoursMode: 'categories', setupHiddenBy: [], planPeriod: 'annual' };
});

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  // One that cannot be stored still holds until the app restarts.
  deviceStorage.set(KEY, toStoredText(usePreferences.getState())).catch(() => undefined);
}
