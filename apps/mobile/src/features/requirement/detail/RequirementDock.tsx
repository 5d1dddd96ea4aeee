import { aircraftToFly, isTask, type AssessedRequirement } from '@rotorbook/domain';
import { router } from 'expo-router';

import { useCloseScreen } from '@/shell/useCloseScreen';
import { useLogbook } from '@/store/logbookStore';
import { toastFailure } from '@/store/toastStore';
import { Button } from '@/ui/Button';

import { deleteRequirements } from '../requirementActions';
import { MarkDoneSheet } from './MarkDoneSheet';
import { useFormSheet } from './useFormSheet';

type RequirementDockProps = { item: AssessedRequirement; onEdit: () => void };

/** Only the unit can change or remove what it issued. */
export function hasDock({ requirement, standing }: AssessedRequirement): boolean {
  return !requirement.issuedBy || (standing !== 'needs_update' && standing !== 'tag_gone');
}

/** The one thing that would improve this item's status. */
export function RequirementDock({
  item: { requirement, standing, title },
  onEdit,
}: RequirementDockProps) {
  const marking = useFormSheet(`mark-done/${requirement.id}`);
  const close = useCloseScreen();

  if (standing === 'needs_update') {
    const remove = async () => {
      if (await deleteRequirements(title, [requirement]).catch(toastFailure)) close();
    };
    return <Button label="Delete requirement" variant="dangerQuiet" onPress={remove} />;
  }
  if (standing === 'tag_gone') return <Button label="Choose another tag" onPress={onEdit} />;
  if (standing === 'no_due_date') return <Button label="Set due date" onPress={onEdit} />;
  if (standing === 'no_birth_month') {
    return <Button label="Set birth month" onPress={() => router.push('/edit-profile')} />;
  }
  if (requirement.kind !== 'readiness_item') {
    const logFlight = () => {
      const aircraft = aircraftToFly(requirement, useLogbook.getState());
      const params = {
        ...(aircraft && { aircraft: aircraft.id }),
        // A task is ticked off in its mode, once the hours say which were flown.
        ...(requirement.tagId && !isTask(requirement) && { tag: requirement.tagId }),
      };
      router.push({ pathname: '/flight/new', params });
    };
    return <Button label="Log flight" icon="add" onPress={logFlight} />;
  }
  return (
    <>
      <Button
        label={standing === 'complete' ? 'Mark done again' : 'Mark done'}
        icon="checkmark"
        variant={standing === 'complete' ? 'quiet' : undefined}
        onPress={marking.open}
      />
      {marking.props && <MarkDoneSheet requirement={requirement} {...marking.props} />}
    </>
  );
}
