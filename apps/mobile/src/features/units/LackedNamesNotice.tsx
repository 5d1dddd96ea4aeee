import { joinWords, lackedByLogbook, newAircraftFields } from '@rotorbook/domain';

import { type Edit, saveEdits } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { Notice } from '@/ui/Notice';
import { useAttempt } from '@/ui/useAttempt';

/** The pilot cannot edit an issued requirement, so this is the way back after a delete or a rename. */
export function LackedNamesNotice() {
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const tags = useLogbook((logbook) => logbook.tags);
  const requirements = useLogbook((logbook) => logbook.requirements);
  const complete = useLogbook((logbook) => logbook.complete);
  const { attempt, failure } = useAttempt();
  if (!complete) return null;

  const lacked = lackedByLogbook({ aircraft, tags, requirements });
  const edits = [
    ...lacked.models.map((model): Edit => ({
      kind: 'aircraft',
      fields: { ...newAircraftFields(model), civil: false },
    })),
    ...lacked.tags.map((name): Edit => ({ kind: 'tag', fields: { name } })),
  ];
  if (edits.length === 0) return null;
  const names = joinWords([...lacked.models, ...lacked.tags]);
  return (
    <Notice
      tone={failure ? 'red' : 'amber'}
      message={
        failure ?? `Your unit’s requirements count ${names}, which your logbook no longer has.`
      }
      action={{ label: 'Add back', onPress: () => attempt(() => saveEdits(edits)) }}
    />
  );
}
