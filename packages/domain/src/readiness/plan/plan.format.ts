import { formatHours } from '../../hours/hours.format';
import { joinWords } from '../../text/text.format';
import { isOnTaskList } from '../readiness.service';
import type { AssessedRequirement } from '../readiness.types';
import { countTasks } from '../taskProgress.service';
import type { PlannedFlying } from './plan.service';
import type { PlannedMode, WayToFly } from './waysToFly.service';

export const PLANNED_MODE_LABELS: Record<PlannedMode, string> = {
  D: 'Day',
  N: 'Unaided night',
  NG: 'NVG',
  NS: 'NVS',
  H: 'Hood',
  W: 'Weather',
  SIM: 'Simulator',
};

/** `UH-60M · NVG`, `AH-64E · NVS · front seat · PC`, `2B60M · Simulator · Hood`. */
export function describeWayToFly({ aircraft, mode, simulated, seat, duty }: WayToFly): string {
  const conditions = [mode, simulated].map((each) => each && PLANNED_MODE_LABELS[each]);
  return [aircraft?.designation, ...conditions, seat && `${seat} seat`, duty]
    .filter(Boolean)
    .join(' · ');
}

/** `3.4 h`, or `1 flight` where any length will do. */
export function formatPlannedTime({ tenths }: Pick<PlannedFlying, 'tenths'>): string {
  return tenths > 0 ? `${formatHours(tenths)} h` : '1 flight';
}

/** `NVG currency, NVG hours and 12 tasks`. */
export function nameRequirements(items: readonly AssessedRequirement[]): string {
  const tasks = items.filter(isOnTaskList);
  const names = items.filter((item) => !isOnTaskList(item)).map((item) => item.requirement.name);
  return joinWords([...new Set(names), ...(tasks.length > 0 ? [countTasks(tasks)] : [])]);
}
