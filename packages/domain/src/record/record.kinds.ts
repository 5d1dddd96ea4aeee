import type { z } from 'zod';

import { AIRCRAFT_MERGES, aircraftSchema } from '../aircraft/aircraft.validation';
import {
  BROUGHT_FORWARD_MERGES,
  broughtForwardSchema,
} from '../broughtForward/broughtForward.validation';
import { FLIGHT_MERGES, flightSchema } from '../flight/flight.validation';
import { PROFILE_MERGES, profileSchema } from '../profile/profile.validation';
import { REQUIREMENT_MERGES, requirementSchema } from '../requirement/requirement.validation';
import { TAG_MERGES, tagSchema } from '../tag/tag.validation';
import type { FieldMerges, RecordStamp } from './record.validation';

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

export const RECORD_MERGES: {
  [Kind in RecordKind]: FieldMerges<Omit<RecordOf<Kind>, keyof RecordStamp>>;
} = {
  profile: PROFILE_MERGES,
  aircraft: AIRCRAFT_MERGES,
  tag: TAG_MERGES,
  requirement: REQUIREMENT_MERGES,
  brought_forward: BROUGHT_FORWARD_MERGES,
  flight: FLIGHT_MERGES,
};
