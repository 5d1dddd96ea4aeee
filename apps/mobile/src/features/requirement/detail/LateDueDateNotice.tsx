import { earlierDueDate, formatDay, type Requirement } from '@rotorbook/domain';

import { Notice } from '@/ui/Notice';

import { changeRequirement } from '../requirementActions';

type LateDueDateNoticeProps = { requirement: Requirement };

export function LateDueDateNotice({ requirement }: LateDueDateNoticeProps) {
  const dueDate = earlierDueDate(requirement);
  if (!dueDate) return null;
  const correct = () => changeRequirement({ id: requirement.id, dueDate }, 'Due date corrected');
  return (
    <Notice
      tone="amber"
      message={`The day it was last done makes it due ${formatDay(dueDate)}. If you have done it since, mark it done.`}
      action={{ label: 'Use that date', onPress: correct }}
    />
  );
}
