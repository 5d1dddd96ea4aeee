import {
  countOf,
  describeSetRequirement,
  isTask,
  type SetRequirement,
  setRequirementTitle,
  tasksOfSet,
} from '@rotorbook/domain';
import { useState } from 'react';

import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

const TASKS_AT_FIRST = 5;

type SetRequirementsProps = { title: string; requirements: readonly SetRequirement[] };

export function SetRequirements({ title, requirements }: SetRequirementsProps) {
  const [showsAll, setShowsAll] = useState(false);
  if (requirements.length === 0) return null;
  const tasks = tasksOfSet(requirements);
  const shown = showsAll ? tasks : tasks.slice(0, TASKS_AT_FIRST);
  return (
    <RowGroup title={title}>
      {requirements
        .filter((each) => !isTask(each))
        .map((each) => (
          <ListRow
            key={each.id}
            title={setRequirementTitle(each)}
            subtitle={describeSetRequirement(each)}
          />
        ))}
      {shown.map((task) => (
        <ListRow key={task.requirements[0]?.id} title={task.title} subtitle={task.summary} />
      ))}
      {shown.length < tasks.length && (
        <ListRow
          title={`Show ${countOf(tasks.length - shown.length, 'more task')}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
}
