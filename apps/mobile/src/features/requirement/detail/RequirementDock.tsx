import type { AssessedRequirement } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/ui/Button';

import { MarkDoneSheet } from './MarkDoneSheet';

type RequirementDockProps = { item: AssessedRequirement; onEdit: () => void };

/** The one thing that would improve this item's status. */
export function RequirementDock({ item: { requirement, standing }, onEdit }: RequirementDockProps) {
  const [marking, setMarking] = useState(false);
  if (standing === 'tag_gone') return <Button label="Choose another tag" onPress={onEdit} />;
  if (standing === 'no_birth_month') {
    return <Button label="Set birth month" onPress={() => router.push('/edit-profile')} />;
  }
  if (requirement.kind !== 'readiness_item') {
    const params = {
      ...(requirement.aircraftIds.length > 0 && { aircraft: requirement.aircraftIds[0] }),
      ...(requirement.tagId && { tag: requirement.tagId }),
    };
    return (
      <Button
        label="Log flight"
        icon="add"
        onPress={() => router.push({ pathname: '/flight/new', params })}
      />
    );
  }
  return (
    <>
      <Button label="Mark done" icon="checkmark" onPress={() => setMarking(true)} />
      {marking && <MarkDoneSheet requirement={requirement} onClose={() => setMarking(false)} />}
    </>
  );
}
