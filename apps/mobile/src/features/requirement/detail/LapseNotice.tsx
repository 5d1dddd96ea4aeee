import {
  countOf,
  daysBetween,
  formatDay,
  lastLapse,
  type AssessedRequirement,
  type Day,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { Notice } from '@/ui/Notice';

const CAUTION = ' A lapse may call for an evaluation.';

type LapseNoticeProps = { item: AssessedRequirement; day: Day };

export function LapseNotice({ item: { requirement, civil }, day }: LapseNoticeProps) {
  const lapse = lastLapse(requirement, useLogbook(), day);
  if (!lapse) return null;

  const { expiredAfter, restoredOn } = lapse;
  const restored =
    restoredOn &&
    ` and was renewed on ${formatDay(restoredOn)}, ${countOf(daysBetween(expiredAfter, restoredOn), 'day')} later`;
  return (
    <Notice
      icon="time-outline"
      title="Most recent lapse"
      message={`It expired after ${formatDay(expiredAfter)}${restored ?? ''}.${civil ? '' : CAUTION}`}
    />
  );
}
