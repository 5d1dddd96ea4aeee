import {
  type CatalogKind,
  describeMerge,
  type MergePlan,
  mergeTargets,
  planMerge,
} from '@rotorbook/domain';
import { useState } from 'react';

import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

/** What goes is merged, not deleted: Recently deleted would offer hours that are in the sum. */
function mergeEdits(kind: CatalogKind, { from, into, twins, broughtForward }: MergePlan): Edit[] {
  const [joined, ...absorbed] = broughtForward;
  const merged = (kind: Edit['kind'], id: string, mergedInto?: string): Edit => ({
    kind,
    fields: { id },
    mergedInto,
  });
  return [
    ...twins.map(({ id, keptId }) => merged('requirement', id, keptId)),
    ...(joined ? [{ kind: 'brought_forward', fields: joined } as const] : []),
    ...absorbed.map(({ id }) => merged('brought_forward', id, joined?.id)),
    merged(kind, from.id, into.id),
  ];
}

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
    await saveWithUndo(`${from.name} merged into ${plan.into.name}`, mergeEdits(kind, plan));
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
