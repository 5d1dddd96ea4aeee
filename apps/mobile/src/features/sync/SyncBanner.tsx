import { useSyncState } from '@/store/syncStore';

import { ConnectionNotice } from './ConnectionNotice';
import { StuckChangesNotice } from './StuckChangesNotice';

/** Nothing while all is well. */
export function SyncBanner() {
  const stuck = useSyncState((state) => state.refused.length + state.unreadable);
  return (
    <>
      <ConnectionNotice />
      {stuck > 0 && <StuckChangesNotice count={stuck} />}
    </>
  );
}
