import type { AssessedRule } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/ui/Button';

import { MarkDoneSheet } from './MarkDoneSheet';

type RuleDockProps = { item: AssessedRule; onEdit: () => void };

/** The one thing that would improve this item's status. */
export function RuleDock({ item: { rule, standing }, onEdit }: RuleDockProps) {
  const [marking, setMarking] = useState(false);
  if (standing === 'tag_gone') return <Button label="Choose another tag" onPress={onEdit} />;
  if (standing === 'no_birth_month') {
    return <Button label="Set birth month" onPress={() => router.push('/edit-profile')} />;
  }
  if (rule.kind !== 'readiness_item') {
    const params = {
      ...(rule.aircraftIds.length > 0 && { aircraft: rule.aircraftIds[0] }),
      ...(rule.tagId && { tag: rule.tagId }),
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
      {marking && <MarkDoneSheet rule={rule} onClose={() => setMarking(false)} />}
    </>
  );
}
