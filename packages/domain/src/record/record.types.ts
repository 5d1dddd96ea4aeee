import type { Aircraft } from '../aircraft/aircraft.validation';
import type { BroughtForward } from '../broughtForward/broughtForward.validation';
import type { Flight } from '../flight/flight.validation';
import type { ProfileFields } from '../profile/profile.validation';
import type { Requirement } from '../requirement/requirement.validation';
import type { Tag } from '../tag/tag.validation';

/** One aviator's live records: nothing deleted, archived ones included. */
export type Logbook = {
  profile: ProfileFields;
  aircraft: readonly Aircraft[];
  tags: readonly Tag[];
  requirements: readonly Requirement[];
  broughtForward: readonly BroughtForward[];
  /** Newest first. */
  flights: readonly Flight[];
};
