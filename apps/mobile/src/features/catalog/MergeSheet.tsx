import { type CatalogKind, describeMerge, mergeTargets, planMerge } from '@rotorbook/domain';
import { mergeEdits } from '@rotorbook/sync';
import { useState } from 'react';

import { newId } from '@/services/ids';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

type MergeSheetProps = { kind: CatalogKind; id: string; onMerged: () => void; onClose: () => void };

/** Picks the aircraft or tag that stays, and says what moves to it before anything does. */
export function MergeSheet({ kind, id, onMerged, onClose }: MergeSheetProps) {
  const logbook = useLogbook();
  const { attempt, ...progress } = useAttempt();
  const [intoId, setIntoId] = useState<string>();

  const all = mergeTargets(logbook, kind);
  const from = all.find((each) => each.id === id);
  const into = all.find((each) => each.id === intoId);
  if (!from) return null;
  const plan = into && planMerge(logbook, kind, from, into);

  const merge = async () => {
    if (!plan) return;
    const edits = mergeEdits(kind, plan, newId());
    await saveWithUndo(`${from.name} merged into ${plan.into.name}`, edits);
    onMerged();
  };

  return (
    <Sheet
      title={`Merge ${from.name}`}
      onClose={onClose}
      footer={
        plan &&
        (plan.problem ? (
          <Notice tone="amber" message={plan.problem} />
        ) : (
          <>
            <Notice message={describeMerge(plan)} />
            <SubmitButton
              label={`Merge into ${plan.into.name}`}
              onPress={() => attempt(merge)}
              {...progress}
            />
          </>
        ))
      }
    >
      <ChipGroup label={`The ${kind} to keep`}>
        {all
          .filter((each) => each !== from)
          .map((each) => (
            <Chip
              key={each.id}
              label={each.name}
              selected={each === into}
              onPress={() => setIntoId(each.id)}
            />
          ))}
      </ChipGroup>
    </Sheet>
  );
}
