import { z } from 'zod';

import { idSchema } from '../record/record.validation';
import { typedText } from '../text/text.validation';

/** The unit and the set that a requirement came from. */
export const issuedBySchema = z.object({
  unitId: idSchema(),
  unitName: typedText('Unit name', 200),
  setId: idSchema(),
});
