import {
  describeSetRequirement,
  isTask,
  type SetRequirementFields,
  setRequirementKey,
  setRequirementTitle,
  tasksOfSet,
} from '@rotorbook/domain';
import type { ReactNode } from 'react';

import { SettingLine } from '@/ui/SettingLine';

type Props = {
  requirements: readonly SetRequirementFields[];
  /** The buttons of a line. A task's line stands for a requirement in each of its modes. */
  actions?: (title: string, requirements: SetRequirementFields[]) => ReactNode;
};

export function SetContents({ requirements, actions }: Props) {
  const lines = requirements
    .filter((each) => !isTask(each))
    .map((each) => ({
      title: setRequirementTitle(each),
      summary: describeSetRequirement(each),
      requirements: [each],
    }));
  return [...lines, ...tasksOfSet(requirements)].map((line) => (
    <SettingLine
      key={line.requirements.map(setRequirementKey).join()}
      title={line.title}
      line={line.summary}
      compact
    >
      {actions?.(line.title, line.requirements)}
    </SettingLine>
  ));
}
