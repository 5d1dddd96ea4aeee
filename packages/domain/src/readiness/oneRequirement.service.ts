import { NO_COUNTS } from '../flight/flightDetail.choices';
import { tenthsOf } from '../hours/hours.service';
import type { Calendar, StatusAircraft } from '../requirement/requirement.types';
import { blankRequirement, type RequirementFields } from '../requirement/requirement.validation';
import { assessInHistory } from './assessment.service';
import { liveNewestFirst } from './flightRange.service';
import { flyingUpTo } from './history.service';
import type { Assessment, StatusFlight } from './readiness.types';

/**
 * Judges one requirement with no logbook around it. Fields that are left out take their defaults.
 * Flights come in any order; deleted and later ones are ignored. Without `aircraft`, all are military.
 */
export function assessRequirement(
  requirement: Partial<RequirementFields> & Pick<RequirementFields, 'kind'>,
  flights: readonly StatusFlight[],
  { today, birthMonth, aircraft = [] }: Calendar & { aircraft?: readonly StatusAircraft[] },
): Assessment {
  const whole = liveNewestFirst(flights).map(({ tagIds = [], tenths, counts, ...rest }) => ({
    ...rest,
    tagIds,
    tenths: tenthsOf(tenths),
    counts: { ...NO_COUNTS, ...counts },
  }));
  return assessInHistory(
    { ...blankRequirement(requirement.kind), ...requirement },
    flyingUpTo({ aircraft, flights: whole }, today),
    birthMonth,
  );
}
