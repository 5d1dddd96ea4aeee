import { countOf } from '@rotorbook/domain';
import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { dismissToast } from '@/store/toastStore';

import { StuckChangesSheet } from './StuckChangesSheet';

type StuckChangesNoticeProps = { count: number };

export function StuckChangesNotice({ count }: StuckChangesNoticeProps) {
  const [reviewing, setReviewing] = useState(false);

  function review() {
    // "Flight saved" may still be showing, and would cover the reason.
    dismissToast();
    setReviewing(true);
  }

  return (
    <>
      <Notice
        tone="red"
        message={`${countOf(count, 'change')} could not sync`}
        action={{ label: 'Review', onPress: review }}
      />
      {reviewing && <StuckChangesSheet onClose={() => setReviewing(false)} />}
    </>
  );
}
