import type { z } from 'zod';

import { aircraftSchema } from '../aircraft/aircraft.validation';
import { broughtForwardSchema } from '../broughtForward/broughtForward.validation';
import { flightSchema } from '../flight/flight.validation';
import { profileSchema } from '../profile/profile.validation';
import { requirementSchema } from '../requirement/requirement.validation';
import { tagSchema } from '../tag/tag.validation';

/** Each kind comes after those that it points to. */
export const RECORD_KINDS = [
  'profile',
  'aircraft',
  'tag',
  'requirement',
  'brought_forward',
  'flight',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const recordSchemas = {
  profile: profileSchema,
  aircraft: aircraftSchema,
  tag: tagSchema,
  requirement: requirementSchema,
  brought_forward: broughtForwardSchema,
  flight: flightSchema,
} satisfies Record<RecordKind, z.ZodType>;

export type RecordOf<Kind extends RecordKind> = z.output<(typeof recordSchemas)[Kind]>;

/** A record beside its kind, as sync carries it. */
export type KindedRecord<Kind extends RecordKind = RecordKind> = {
  [Each in Kind]: { kind: Each; record: RecordOf<Each> };
}[Kind];
