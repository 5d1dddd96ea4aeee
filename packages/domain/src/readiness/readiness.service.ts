import type { Day } from '../day/day.types';
import { requirementTitle } from '../requirement/requirement.format';
import { isCivilRequirement, isTask } from '../requirement/requirement.service';
import type { RequirementFields } from '../requirement/requirement.validation';
import { compareText } from '../text/text.service';
import { aircraftStatuses, isUntracked, lineOfUntracked } from './aircraftStatus.service';
import { assessInHistory } from './assessment.service';
import { flyingUpTo } from './history.service';
import { adviceOf, badgeOf, labelOf } from './readiness.format';
import type { AssessedRequirement, Readiness, StatusLogbook, SummaryLine } from './readiness.types';
import { countStatuses, mostUrgentFirst, undated, worstStatus } from './status.service';
import { taskListProgress } from './taskProgress.service';

function assessorOf(logbook: StatusLogbook, day: Day) {
  const history = flyingUpTo(logbook, day);
  const tagIds = new Set(logbook.tags.map(({ id }) => id));
  return <Fields extends RequirementFields>(requirement: Fields): AssessedRequirement<Fields> => {
    const hasLostTag = requirement.tagId !== null && !tagIds.has(requirement.tagId);
    const judged = hasLostTag ? { ...requirement, tagId: null } : requirement;
    const assessment =
      logbook.complete === false
        ? undated('grey', 'loading')
        : assessInHistory(judged, history, logbook.profile.birthMonth);
    return {
      ...assessment,
      requirement,
      civil: isCivilRequirement(requirement, logbook.aircraft),
      title: requirementTitle(requirement, logbook),
      label: labelOf(assessment),
      badge: badgeOf(assessment),
      advice: adviceOf(requirement, assessment, logbook, day),
    };
  };
}

/** Judges a requirement, saved or not, against a logbook, and puts the result in words. */
export function assessInLogbook<Fields extends RequirementFields>(
  requirement: Fields,
  logbook: StatusLogbook,
  today: Day,
): AssessedRequirement<Fields> {
  return assessorOf(logbook, today)(requirement);
}

/** Whether a requirement shows inside the task list, and not as a line of its own. */
export function isOnTaskList({ requirement, civil }: AssessedRequirement): boolean {
  return isTask(requirement) && !civil;
}

export function lineOfRequirement(item: AssessedRequirement): SummaryLine {
  const { title, status, standing, label, badge, advice, expiresOn, daysLeft } = item;
  const { id } = item.requirement;
  return {
    kind: 'requirement',
    id,
    title,
    status,
    standing,
    label,
    badge,
    advice,
    expiresOn,
    daysLeft,
  };
}

/** Every requirement of a logbook as it stands on `day`, with no more flying before then. */
export function assessLogbook(logbook: StatusLogbook, day: Day): Readiness {
  const loading = logbook.complete === false;
  const assess = assessorOf(logbook, day);
  const items = logbook.requirements
    .map(assess)
    .sort(
      (a, b) =>
        mostUrgentFirst(a, b) ||
        compareText(a.title.toLowerCase(), b.title.toLowerCase()) ||
        compareText(a.requirement.id, b.requirement.id),
    );

  const single = items.filter((item) => !item.civil && !isOnTaskList(item));
  const aircraft = aircraftStatuses(single, logbook, day, assess);
  const untracked = loading ? [] : aircraft.filter(isUntracked);
  const taskList = taskListProgress(items.filter(isOnTaskList), day);
  const lines = [
    ...single.map(lineOfRequirement),
    ...(taskList ? [taskList.line] : []),
    ...untracked.map(lineOfUntracked),
  ].sort(mostUrgentFirst);

  const summary = { lines, status: worstStatus(lines), counts: countStatuses(lines) };
  return { day, loading, items, ...summary, aircraft, taskList };
}
