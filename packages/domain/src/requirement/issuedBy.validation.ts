import { z } from 'zod';

import { idSchema } from '../record/record.validation';
import { typedText } from '../text/text.validation';

/** The unit and the set that a requirement came from. */
export const issuedBySchema = z.object({
  unitId: idSchema(),
  unitName: typedText('Unit name', 200),
  setId: idSchema(),
  /** The models and the tag that it names, which the aviator's logbook may lack. */
  aircraft: z.array(typedText('Model', 40)).max(50).default([]),
  tag: typedText('Tag name', 80).nullable().default(null),
});
