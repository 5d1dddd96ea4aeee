import { needsNewerApp } from '../record/newer.service';
import type { RequirementFields } from '../requirement/requirement.validation';
import { assessCurrency } from './currency.service';
import type { History } from './history.service';
import { assessMinimum } from './minimum.service';
import type { Assessment } from './readiness.types';
import { expiring, undated } from './status.service';

function assessItem(
  { dueDate, warnDays, lastDoneOn, completed, repeatMonths }: RequirementFields,
  { day }: History,
): Assessment {
  // The due date that held before it was last done is not kept.
  if (lastDoneOn && day < lastDoneOn) return { ...undated('grey', 'before_last_done'), lastDoneOn };
  if (completed && !repeatMonths) return { ...undated('green', 'complete'), lastDoneOn };
  if (!dueDate) return undated('grey', 'no_due_date');
  return { ...expiring(dueDate, warnDays, day), lastDoneOn };
}

/** Judges a requirement of any kind on the last day of a history. */
export function assessInHistory(
  requirement: RequirementFields,
  history: History,
  birthMonth: number | null,
): Assessment {
  if (needsNewerApp(requirement)) return undated('grey', 'needs_update');
  if (requirement.kind === 'readiness_item') return assessItem(requirement, history);
  if (requirement.category === 'tag' && !requirement.tagId) return undated('red', 'tag_gone');
  if (requirement.kind === 'currency') return assessCurrency(requirement, history);
  if (!birthMonth) return undated('grey', 'no_birth_month');
  return assessMinimum(requirement, history, birthMonth);
}
