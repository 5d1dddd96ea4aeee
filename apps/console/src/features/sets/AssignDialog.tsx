import { countOf, type RequirementSet } from '@rotorbook/domain';
import { useState } from 'react';

import { AviatorPicker, tickChanges } from '@/features/members';
import { api } from '@/services/api';
import { type RosterMember, useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/Notice';
import { useChange } from '@/ui/useChange';

export const WITHDRAWAL =
  'They keep, as their own, any requirement that holds a date of theirs or replaced one of theirs.';

type Props = { set: RequirementSet; aviators: readonly RosterMember[]; onClose: () => void };

export function AssignDialog({ set, aviators, onClose }: Props) {
  const { unitId } = useUnit();
  const held = new Set(
    aviators.flatMap(({ userId, sets }) => (sets.some(({ id }) => id === set.id) ? userId : [])),
  );
  const [chosen, setChosen] = useState(held);
  const { added, removed } = tickChanges(aviators, held, chosen);
  const save = useChange(async () => {
    if (added.length > 0) await api.units.assignSet(unitId, set.id, added);
    if (removed.length > 0) await api.units.withdrawSet(unitId, set.id, removed);
  }, onClose);

  return (
    <Dialog
      title={`Assign ${set.name}`}
      wide
      unsaved={added.length + removed.length > 0}
      onClose={onClose}
      problem={save.error?.message}
      onSubmit={() => save.mutate()}
      action={
        <Button type="submit" variant="primary" busy={save.isPending}>
          {added.length > 0 && removed.length === 0
            ? `Assign to ${countOf(added.length, 'aviator')}`
            : 'Save'}
        </Button>
      }
    >
      <p>Each aviator is told by e-mail, and it is judged on their logbook once they accept it.</p>
      <AviatorPicker aviators={aviators} chosen={chosen} onChange={setChosen} />
      {removed.length > 0 && (
        <Notice>
          This withdraws it from {countOf(removed.length, 'aviator')}. {WITHDRAWAL}
        </Notice>
      )}
    </Dialog>
  );
}
