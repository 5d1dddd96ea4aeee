import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';

import { useIsDialogOpen } from '@/store/dialogStore';
import { useBackKey } from '@/ui/useBackKey';

/** While `active`, takes Android's Back or the Escape key, unless a sheet or a screen is over this one. */
export function useScreenBack(active: boolean, onBack: () => void): void {
  const focused = useIsFocused();
  // Android asks the latest listener first, so pausing for a question would put this before a sheet.
  const paused = useIsDialogOpen() && Platform.OS === 'web';
  useBackKey(active && focused && !paused, onBack);
}
