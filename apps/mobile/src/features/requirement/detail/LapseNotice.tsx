import {
  countOf,
  daysBetween,
  formatDay,
  lastLapse,
  type Day,
  type Requirement,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { Notice } from '@/ui/Notice';

const CAUTION = 'A lapse may call for an evaluation.';

type LapseNoticeProps = { requirement: Requirement; day: Day };

export function LapseNotice({ requirement, day }: LapseNoticeProps) {
  const flights = useLogbook((logbook) => logbook.flights);
  const lapse = lastLapse(requirement, flights, day);
  if (!lapse) return null;

  const { expiredAfter, restoredOn } = lapse;
  const restored =
    restoredOn &&
    ` and was renewed on ${formatDay(restoredOn)}, ${countOf(daysBetween(expiredAfter, restoredOn), 'day')} later`;
  return (
    <Notice
      icon="time-outline"
      title="Most recent lapse"
      message={`It expired after ${formatDay(expiredAfter)}${restored ?? ''}. ${CAUTION}`}
    />
  );
}
