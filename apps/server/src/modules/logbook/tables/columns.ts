import type { RecordKind, RecordOf, RecordStamp, TimeField } from '@rotorbook/domain';

/** How one field of a record is kept. */
export type Storage = {
  /** The SQL that gives the field. */
  read: string;
  /** Absent where the field is not in the record's own row. */
  write?: { column: string; type: string; encode?: (value: unknown) => unknown };
};

/** A record's `tenths` has a column for each kind of time. */
type Flattened<Field> = Field extends 'tenths' ? TimeField : Field;

/** Where a kind of record lives. A field of its schema that is missing here fails to compile. */
export type RecordTable<Kind extends RecordKind> = {
  name: string;
  fields: Record<Flattened<Exclude<keyof RecordOf<Kind>, keyof RecordStamp>>, Storage>;
  /** A text column that only the server has, and how a record fills it. */
  derived?: { column: string; of: (record: RecordOf<Kind>) => string | null };
};

export const column = (name: string, type = 'text'): Storage => ({
  read: name,
  write: { column: name, type },
});

/** Tenths in a record, hours in its column. */
export const hours = (name: string): Storage => ({
  read: `(${name} * 10)::int`,
  write: { column: name, type: 'numeric', encode: (tenths) => tenths && Number(tenths) / 10 },
});

export const instant = (name: string): Storage => ({
  read: `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  write: { column: name, type: 'timestamptz' },
});

export const json = (name: string): Storage => ({
  read: name,
  write: { column: name, type: 'jsonb', encode: (value) => JSON.stringify(value) },
});

export const idList = (name: string): Storage => ({
  read: name,
  write: { column: name, type: 'uuid[]', encode: (ids) => `{${ids}}` },
});

export const computed = (read: string): Storage => ({ read });

export const TIME_COLUMNS: Record<TimeField, Storage> = {
  day: hours('day_hrs'),
  night: hours('night_hrs'),
  weather: hours('weather_hrs'),
  hood: hours('hood_hrs'),
  nvg: hours('nvg_hrs'),
  nvs: hours('nvs_hrs'),
  sim: hours('sim_hrs'),
};
