import type { Day } from '../day/day.types';
import type { Logbook } from '../record/record.types';
import type { Requirement } from '../requirement/requirement.validation';
import { listFlights } from '../search/listing.service';
import { compareText } from '../text/text.service';
import { tagKey } from './tag.service';
import type { Tag } from './tag.validation';

export type TagUsage = { tag: Tag; flightCount: number; lastDoneOn: Day | null };

/** Every tag with its flights' count and latest date: the last done first, the unused at the end. */
export function tagUsage({ tags, flights }: Pick<Logbook, 'tags' | 'flights'>): TagUsage[] {
  const byId = new Map<string, TagUsage>(
    tags.map((tag) => [tag.id, { tag, flightCount: 0, lastDoneOn: null }]),
  );
  for (const { tagIds, date } of listFlights(flights)) {
    for (const tagId of tagIds) {
      const usage = byId.get(tagId);
      if (!usage) continue;
      usage.flightCount += 1;
      usage.lastDoneOn ??= date;
    }
  }
  return [...byId.values()].sort(
    (a, b) =>
      compareText(b.lastDoneOn ?? '', a.lastDoneOn ?? '') ||
      compareText(tagKey(a.tag.name), tagKey(b.tag.name)),
  );
}

/** The requirements that no flight could meet without this tag. */
export function requirementsNeedingTag(
  requirements: readonly Requirement[],
  tagId: string,
): Requirement[] {
  return requirements.filter(
    (requirement) => requirement.category === 'tag' && requirement.tagId === tagId,
  );
}
