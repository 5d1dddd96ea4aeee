import type { Aircraft } from '../aircraft/aircraft.validation';
import type { Day } from '../day/day.types';
import type { Tag } from '../tag/tag.validation';

/** Where an aviator stands in their training year. */
export type Calendar = { today: Day; birthMonth: number | null };

/** The live aircraft and tags that requirements point to. A `Logbook` is one. */
export type RequirementNames = {
  aircraft: readonly Pick<Aircraft, 'id' | 'designation'>[];
  tags: readonly Pick<Tag, 'id' | 'name'>[];
};

/** All that status reads of an aircraft. */
export type StatusAircraft = Pick<
  Aircraft,
  'id' | 'designation' | 'archived' | 'simulator' | 'civil' | 'class' | 'simulatesId'
>;
