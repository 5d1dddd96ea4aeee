import {
  lineOfRequirement,
  requirementShortName,
  type AssessedRequirement,
  type SummaryLine,
} from '@rotorbook/domain';
import { View } from 'react-native';

import { ListRow } from '@/ui/ListRow';
import { StatusBadge } from '@/ui/StatusBadge';

import { openLine } from './readinessRoutes';
import { useOpenStyle } from './useOpenStyle';

type SummaryRowProps = { line: SummaryLine; name?: string; unitName?: string };

export function SummaryRow({ line, name = line.title, unitName }: SummaryRowProps) {
  const { title, status, badge } = line;
  const subtitle = unitName ? `${line.advice} · ${unitName}` : line.advice;
  return (
    <View style={useOpenStyle(line.id)}>
      <ListRow
        aria-label={`${title}: ${badge}. ${subtitle}`}
        title={name}
        subtitle={subtitle}
        trailing={<StatusBadge status={status} label={badge} />}
        onPress={() => openLine(line)}
      />
    </View>
  );
}

/** A requirement under a heading that already gives its aircraft or kind. */
export function RequirementRow({ item }: { item: AssessedRequirement }) {
  return (
    <SummaryRow
      line={lineOfRequirement(item)}
      name={requirementShortName(item.requirement)}
      unitName={item.requirement.issuedBy?.unitName}
    />
  );
}
