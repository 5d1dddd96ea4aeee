import { readHours, type Requirement } from '@rotorbook/domain';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';

import type { RuleControl } from './ruleForm.types';

type RevisionNoticeProps = { control: RuleControl; saved: Requirement };

/** Says what an edit to a minimum does to its earlier periods. */
export function RevisionNotice({ control, saved }: RevisionNoticeProps) {
  const [span, hours] = useWatch({ control, name: ['span', 'minTenths'] });
  if (saved.kind !== 'semiannual_min') return null;
  if (span !== saved.span) {
    return (
      saved.adjustments.length > 0 && (
        <Notice message="A new kind of period starts without this rule’s adjustments." />
      )
    );
  }
  if (readHours(hours)?.tenths === saved.minTenths) return null;
  return <Notice message="The new hours hold from this period on. Closed periods keep theirs." />;
}
