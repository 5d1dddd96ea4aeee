import { createContext } from 'react';
import { Platform, type ViewProps } from 'react-native';

import { LIVE_REGION } from './useAnnouncement';

/** True inside a control, whose words a screen reader says as one. */
export const InControlContext = createContext(false);

/**
 * A browser reads out changes to a status or an alert for its role alone. TalkBack needs a live
 * region, and would say the region's label in place of its words.
 */
export function liveRegionFor({ role }: ViewProps): ViewProps | undefined {
  if (Platform.OS === 'web' || (role !== 'status' && role !== 'alert')) return undefined;
  return { ...LIVE_REGION, 'aria-label': undefined };
}
