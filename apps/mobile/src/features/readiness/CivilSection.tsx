import { civilLines, type Readiness } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { RowGroup } from '@/ui/RowGroup';

import { chooseTemplate } from './readinessRoutes';
import { SummaryRow } from './RequirementRow';

type CivilSectionProps = { readiness: Readiness };

export function CivilSection({ readiness }: CivilSectionProps) {
  const lines = civilLines(readiness, useLogbook());
  if (lines.length === 0) return null;
  return (
    <RowGroup
      title="Civil recency"
      action={{ label: 'Add recency', onPress: () => chooseTemplate('civil') }}
      footnote="These are no part of your Army status, and no unit sees them."
    >
      {lines.map((line) => (
        <SummaryRow key={line.id} line={line} />
      ))}
    </RowGroup>
  );
}
