import {
  customRule,
  isTemplateId,
  REQUIREMENT_KINDS,
  startingRule,
  TEMPLATE_CAUTION,
} from '@rotorbook/domain';

import { OnceComplete } from '@/shell/OnceComplete';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Notice } from '@/ui/Notice';

import { RuleForm } from './RuleForm';
import { TemplatePicker } from './TemplatePicker';

/** `start` names a template, or a kind for a custom rule. */
type NewRuleScreenProps = { start: string; aircraftId?: string };

export function NewRuleScreen({ start, aircraftId }: NewRuleScreenProps) {
  const logbook = useLogbook();
  const today = useToday();
  const kind = REQUIREMENT_KINDS.find((each) => each === start);

  if (kind) return <RuleForm rule={customRule(kind, today)} />;
  if (!isTemplateId(start)) return <TemplatePicker />;
  return (
    <OnceComplete title="Add requirement">
      <RuleForm
        rule={startingRule(start, logbook, today, aircraftId)}
        notice={<Notice message={TEMPLATE_CAUTION} />}
      />
    </OnceComplete>
  );
}
