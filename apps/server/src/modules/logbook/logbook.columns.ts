/** How one field of a record is kept. */
export type Storage = {
  /** The SQL that gives the field. */
  read: string;
  /** Absent where the field is not in the record's own row. */
  write?: { column: string; type: string; encode?: (value: unknown) => unknown };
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
