import { ruleShortName, type AssessedRule } from '@rotorbook/domain';

import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';

import { useOpenRule } from './useOpenRule';

type RuleRowProps = { item: AssessedRule };

export function RuleRow({ item: { rule, title, status, badge, advice } }: RuleRowProps) {
  const openRule = useOpenRule();
  return (
    <ListRow
      aria-label={`${title}: ${badge}. ${advice}`}
      title={ruleShortName(rule)}
      subtitle={advice}
      trailing={<StatusBadge status={status} label={badge} />}
      onPress={() => openRule(rule.id)}
    />
  );
}
