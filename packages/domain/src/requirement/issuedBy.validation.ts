import { z } from 'zod';

import { idSchema } from '../record/record.validation';
import { typedText } from '../text/text.validation';

const name = typedText('A name', 200);

/** The unit and the set that a requirement came from. Only the server writes it. */
export const issuedBySchema = z.object({
  unitId: idSchema(),
  unitName: name,
  setId: idSchema(),
  setName: name.default(''),
  /** Which of the set's requirements this is. */
  requirementId: idSchema().nullable().default(null),
  /** The models and the tag as the unit names them. They decide what it counts: see `bindIssued`. */
  aircraft: z.array(name).max(50).default([]),
  tag: name.nullable().default(null),
  /** The aviator retired a requirement of their own for it. */
  replacedOwn: z.boolean().default(false),
});

export type IssuedBy = z.output<typeof issuedBySchema>;
