import type { z } from 'zod';

import { aircraftSchema } from '../aircraft/aircraft.validation';
import { broughtForwardSchema } from '../broughtForward/broughtForward.validation';
import { flightSchema } from '../flight/flight.validation';
import { profileSchema } from '../profile/profile.validation';
import { requirementSchema } from '../requirement/requirement.validation';
import { tagSchema } from '../tag/tag.validation';
import type { RecordKind } from './record.kinds';

export const recordSchemas = {
  profile: profileSchema,
  aircraft: aircraftSchema,
  tag: tagSchema,
  requirement: requirementSchema,
  brought_forward: broughtForwardSchema,
  flight: flightSchema,
} satisfies Record<RecordKind, z.ZodType>;
