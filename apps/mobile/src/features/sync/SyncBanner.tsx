import { countOf } from '@rotorbook/domain';
import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { useSyncState } from '@/store/syncStore';
import { Notice } from '@/ui/Notice';

import { ConflictsNotice } from './conflicts/ConflictsNotice';
import { ConnectionNotice } from './ConnectionNotice';
import { StuckChangesSheet } from './StuckChangesSheet';

/** Nothing while all is well. */
export function SyncBanner() {
  const stuck = useSyncState((state) => state.refused.length + state.unreadable);
  const hasConflicts = useLogbook(({ conflicts }) => conflicts.length > 0);
  return (
    <>
      <ConnectionNotice />
      {stuck > 0 && <StuckChangesNotice count={stuck} />}
      {hasConflicts && <ConflictsNotice />}
    </>
  );
}

type StuckChangesNoticeProps = { count: number };

function StuckChangesNotice({ count }: StuckChangesNoticeProps) {
  const [reviewing, setReviewing] = useState(false);
  return (
    <>
      <Notice
        tone="red"
        message={`${countOf(count, 'change')} could not sync`}
        action={{ label: 'Review', onPress: () => setReviewing(true) }}
      />
      {reviewing && <StuckChangesSheet onClose={() => setReviewing(false)} />}
    </>
  );
}
