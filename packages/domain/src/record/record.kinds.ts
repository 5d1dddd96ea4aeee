import type { z } from 'zod';

import type { recordSchemas } from './record.schemas';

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

export type RecordOf<Kind extends RecordKind> = z.output<(typeof recordSchemas)[Kind]>;

/** A record beside its kind, as sync carries it. */
export type KindedRecord<Kind extends RecordKind = RecordKind> = {
  [Each in Kind]: { kind: Each; record: RecordOf<Each> };
}[Kind];

/** A record of any kind, for code that treats all fields alike. */
export type Fields = Record<string, unknown>;
