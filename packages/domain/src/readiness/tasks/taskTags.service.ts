import { isTask } from '../../requirement/requirement.service';
import type { RequirementFields } from '../../requirement/requirement.validation';
import { tagKey } from '../../tag/tag.service';

/** The tags that only tasks count. They are ticked off as tasks, and stay out of the tag picker. */
export function taskTagIds(requirements: readonly RequirementFields[]): Set<string> {
  const ids = new Set<string>();
  for (const each of requirements) if (each.tagId && isTask(each)) ids.add(each.tagId);
  for (const each of requirements) if (each.tagId && !isTask(each)) ids.delete(each.tagId);
  return ids;
}

/** Each word that was typed narrows the search. */
export function matchesTaskSearch(name: string, search: string): boolean {
  const key = tagKey(name);
  return tagKey(search)
    .split(/\s+/)
    .every((word) => key.includes(word));
}
