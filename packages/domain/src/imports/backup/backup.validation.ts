import { z } from 'zod';

import { aircraftSchema } from '../../aircraft/aircraft.validation';
import { broughtForwardSchema } from '../../broughtForward/broughtForward.validation';
import { profileFieldsSchema } from '../../profile/profile.validation';
import type { Logbook } from '../../record/record.types';
import { requirementSchema } from '../../requirement/requirement.validation';
import { tagSchema } from '../../tag/tag.validation';
import type { Unreadable } from '../imports.types';

export const BACKUP_VERSION = 1;

/** Above every limit of a logbook, whose own message says which was passed. */
const MOST_RECORDS = 5000;

const listOf = <Schema extends z.ZodType>(schema: Schema) =>
  z.array(z.any()).max(MOST_RECORDS).pipe(z.array(schema));

/** All of a logbook but its flights. A list that `Logbook` gains fails to compile until it is here. */
export const restoreSchema = z.object({
  profile: profileFieldsSchema,
  aircraft: listOf(aircraftSchema),
  tags: listOf(tagSchema),
  requirements: listOf(requirementSchema),
  broughtForward: listOf(broughtForwardSchema),
} satisfies Record<Exclude<keyof Logbook, 'flights'>, z.ZodType>);

export type Restore = z.output<typeof restoreSchema>;

/** Its flights are checked one by one, so that a bad one is an error row and no more. */
export type Backup = { restore: Restore; flights: unknown[] };

const envelopeSchema = z.object({
  rotorbook: z.number().default(BACKUP_VERSION),
  flights: z.array(z.unknown()),
});

export function readBackup(content: unknown): { backup: Backup } | Unreadable {
  const envelope = envelopeSchema.safeParse(content);
  if (!envelope.success) return { problem: 'This JSON file is not an export from Rotorbook.' };
  if (envelope.data.rotorbook > BACKUP_VERSION) {
    return { problem: 'This export is from a newer Rotorbook than this server runs.' };
  }
  const restore = restoreSchema.safeParse(content);
  if (restore.success) return { backup: { restore: restore.data, flights: envelope.data.flights } };
  const [issue] = restore.error.issues;
  return { problem: `This export is damaged at ${issue?.path.join('.')}: ${issue?.message}.` };
}
