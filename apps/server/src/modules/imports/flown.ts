import { TIME_FIELDS, type SavedFlown } from '@rotorbook/domain';

/** A packed flight is a list of these values, and then of its kinds of time. */
export const FLOWN_FIELDS = [
  'date',
  'aircraft',
  'tailNumber',
  'mission',
  'dutyPosition',
  'crewSeat',
  'notes',
  'revision',
] satisfies (keyof SavedFlown)[];

const named = (fields: readonly string[], values: unknown[]) =>
  Object.fromEntries(fields.map((field, index) => [field, values[index]]));

export function unpackFlown(packed: string): SavedFlown[] {
  return JSON.parse(packed).map((values: unknown[]) => ({
    tenths: named(TIME_FIELDS, values.slice(FLOWN_FIELDS.length)),
    ...named(FLOWN_FIELDS, values),
  }));
}
