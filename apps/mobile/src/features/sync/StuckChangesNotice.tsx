import { countOf } from '@rotorbook/domain';
import { useState } from 'react';

import { Notice } from '@/ui/Notice';

import { StuckChangesSheet } from './StuckChangesSheet';

type StuckChangesNoticeProps = { count: number };

export function StuckChangesNotice({ count }: StuckChangesNoticeProps) {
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
