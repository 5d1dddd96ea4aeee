import { readHours, survivingAdjustments, type Requirement } from '@rotorbook/domain';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/ui/Notice';

import type { RequirementControl } from './requirementForm.types';

type RevisionNoticeProps = { control: RequirementControl; saved: Requirement };

/** Says what an edit to a minimum does to its earlier periods. */
export function RevisionNotice({ control, saved }: RevisionNoticeProps) {
  const [span, category, tagId, hours] = useWatch({
    control,
    name: ['span', 'category', 'tagId', 'minTenths'],
  });
  if (saved.kind !== 'semiannual_min') return null;
  if (survivingAdjustments(saved, { span, category, tagId }).length < saved.adjustments.length) {
    return (
      <Notice message="A new period or category starts without this requirement’s adjustments." />
    );
  }
  if (span !== saved.span || readHours(hours)?.tenths === saved.minTenths) return null;
  return <Notice message="The new hours hold from this period on. Closed periods keep theirs." />;
}
