import { countOf } from '@rotorbook/domain';
import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { Notice } from '@/ui/Notice';

import { namesIn } from '../syncWords';
import { conflictChoices } from './conflictChoices';
import { ConflictsSheet } from './ConflictsSheet';

export function ConflictsNotice() {
  const logbook = useLogbook();
  const [reviewing, setReviewing] = useState(false);
  const nameOf = namesIn(logbook);
  const choices = conflictChoices(logbook.conflicts, nameOf);
  return (
    <>
      <Notice
        icon="git-compare-outline"
        message={`${countOf(choices.length, 'conflict')} between your devices`}
        action={{ label: 'Review', onPress: () => setReviewing(true) }}
      />
      {reviewing && (
        <ConflictsSheet choices={choices} nameOf={nameOf} onClose={() => setReviewing(false)} />
      )}
    </>
  );
}
