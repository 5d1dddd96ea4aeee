import {
  CIVIL_TEMPLATE_CAUTION,
  CIVIL_TEMPLATES,
  customRequirement,
  isTemplateId,
  REQUIREMENT_KINDS,
  startingRequirement,
  TEMPLATE_CAUTION,
} from '@rotorbook/domain';

import { WhenLogbookLoaded } from '@/shell/WhenLogbookLoaded';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Notice } from '@/ui/Notice';

import { RequirementForm } from './RequirementForm';
import { TemplatePicker } from './TemplatePicker';

/** `start` names a template, or a kind for a custom requirement. */
type NewRequirementScreenProps = { start: string; aircraftId?: string };

export function NewRequirementScreen({ start, aircraftId }: NewRequirementScreenProps) {
  const logbook = useLogbook();
  const today = useToday();
  const kind = REQUIREMENT_KINDS.find((each) => each === start);

  if (kind) return <RequirementForm requirement={customRequirement(kind, today)} />;
  if (!isTemplateId(start)) return <TemplatePicker />;
  const caution = CIVIL_TEMPLATES.includes(start) ? CIVIL_TEMPLATE_CAUTION : TEMPLATE_CAUTION;
  return (
    <WhenLogbookLoaded title="Add requirement">
      <RequirementForm
        requirement={startingRequirement(start, logbook, today, aircraftId)}
        notice={<Notice message={caution} />}
      />
    </WhenLogbookLoaded>
  );
}
