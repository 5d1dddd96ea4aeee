import type { TagMode } from '../condition/condition.service';
import type { FlightFields } from './flight.validation';
import type { TagCount } from './flightDetail.validation';

export type FlightTags = Pick<FlightFields, 'tagIds' | 'tagCounts'>;

/** The counts that stand. One whose tag was taken off on another device is still stored. */
export function tagCountsOf({ tagIds, tagCounts }: FlightTags): TagCount[] {
  return tagCounts.filter(({ tagId }) => tagIds.includes(tagId));
}

export function tagCountIn(tags: FlightTags, tagId: string, mode: TagMode): number {
  return tagCountsOf(tags).reduce(
    (sum, each) => sum + (each.tagId === tagId && each.mode === mode ? each.count : 0),
    0,
  );
}

/** Puts a tag on or takes it off. Either way it has no counts. */
export function toggleTag({ tagIds, tagCounts }: FlightTags, tagId: string): FlightTags {
  return {
    tagIds: tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId],
    tagCounts: tagCounts.filter((each) => each.tagId !== tagId),
  };
}

/** A count of zero removes the entry. */
export function withTagCount(tagCounts: readonly TagCount[], entry: TagCount): TagCount[] {
  const others = tagCounts.filter(
    ({ tagId, mode }) => tagId !== entry.tagId || mode !== entry.mode,
  );
  return entry.count > 0 ? [...others, entry] : others;
}
