import { AIRCRAFT_MERGES } from '../aircraft/aircraft.merges';
import { BROUGHT_FORWARD_MERGES } from '../broughtForward/broughtForward.merges';
import { FLIGHT_MERGES } from '../flight/flight.merges';
import { PROFILE_MERGES } from '../profile/profile.merges';
import { REQUIREMENT_MERGES } from '../requirement/requirement.merges';
import { TAG_MERGES } from '../tag/tag.merges';
import type { RecordKind, RecordOf } from './record.kinds';
import type { FieldMerge, FieldMerges, RecordStamp } from './record.validation';

const RECORD_MERGES: {
  [Kind in RecordKind]: FieldMerges<Omit<RecordOf<Kind>, keyof RecordStamp>>;
} = {
  profile: PROFILE_MERGES,
  aircraft: AIRCRAFT_MERGES,
  tag: TAG_MERGES,
  requirement: REQUIREMENT_MERGES,
  brought_forward: BROUGHT_FORWARD_MERGES,
  flight: FLIGHT_MERGES,
};

/** Every field of a kind, known without loading its schema. A newer server's kind has none. */
export function mergesOf(kind: RecordKind): Record<string, FieldMerge> {
  return RECORD_MERGES[kind] ?? {};
}

export function fieldNamesOf(kind: RecordKind): string[] {
  return Object.keys(mergesOf(kind));
}
