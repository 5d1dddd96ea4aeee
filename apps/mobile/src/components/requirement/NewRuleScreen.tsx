import {
  customRule,
  isTemplateId,
  REQUIREMENT_KINDS,
  startingRule,
  TEMPLATE_CAUTION,
} from '@rotorbook/domain';
import { useLocalSearchParams } from 'expo-router';

import { OnceComplete } from '@/components/shell/OnceComplete';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useToday';
import { useLogbook } from '@/store/logbookStore';

import type { RuleStart } from './newRule';
import { RuleForm } from './RuleForm';
import { TemplatePicker } from './TemplatePicker';

const knownKind = (text?: string) => REQUIREMENT_KINDS.find((kind) => kind === text);

export function NewRuleScreen() {
  const { template, aircraft, ...start } = useLocalSearchParams<RuleStart>();
  const logbook = useLogbook();
  const today = useToday();
  const kind = knownKind(start.kind);

  if (kind) return <RuleForm rule={customRule(kind, today)} />;
  if (!template || !isTemplateId(template)) return <TemplatePicker only={knownKind(start.only)} />;
  return (
    <OnceComplete title="Add requirement">
      <RuleForm
        rule={startingRule(template, logbook, today, aircraft)}
        notice={<Notice message={TEMPLATE_CAUTION} />}
      />
    </OnceComplete>
  );
}
