import {
  describeIssue,
  IMPORT_LIMITS,
  IMPORT_TOO_LONG,
  importConfirmationSchema,
  importFlightSchema,
  type ImportConfirmation,
} from '@rotorbook/domain';
import { z } from 'zod';

import { holdsMoreThan } from '../../http/jsonBodies';
import { Refusal } from '../../refusal';

const ITEMS_PER_PART = 200;

export const tooManyRows = () => new Refusal(413, 'too_large', IMPORT_TOO_LONG);

/** More than the JSON of the longest import has, with room to spare. */
export const holdsTooManyValues = (json: Uint8Array) =>
  holdsMoreThan(json, { values: 100 * IMPORT_LIMITS.rows, objects: 18 * IMPORT_LIMITS.rows });

export function parseJson(json: Uint8Array): unknown {
  if (holdsTooManyValues(json)) throw tooManyRows();
  try {
    return JSON.parse(new TextDecoder().decode(json));
  } catch {
    throw new Refusal(400, 'invalid_request', 'The body is not valid JSON.');
  }
}

export function checked<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  at: PropertyKey[] = [],
): Output {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [{ message = '', path = [] } = {}] = parsed.error.issues;
  throw new Refusal(400, 'invalid_request', describeIssue({ message, path: [...at, ...path] }));
}

/** Checks flights one by one and in place: the first bad one ends it, and no second copy is held. */
export function readConfirmation(json: Uint8Array): ImportConfirmation {
  const body: { flights?: unknown } = Object(parseJson(json));
  const { flights } = body;
  if (!Array.isArray(flights)) return checked(importConfirmationSchema, body);
  if (flights.length > IMPORT_LIMITS.rows) throw tooManyRows();
  const confirmation = checked(importConfirmationSchema, { ...body, flights: [] });
  const flightSchema = z.compile(importFlightSchema);
  flights.forEach((flight, index) => {
    flights[index] = checked(flightSchema, flight, ['flights', index]);
  });
  return { ...confirmation, flights };
}

/** An answer's JSON in parts, so that no process ever holds its long lists as one string. */
export function* jsonParts(answer: object): Generator<string> {
  let text = '{';
  const fields = Object.entries(answer).filter(([, value]) => value !== undefined);
  for (const [nth, [name, value]] of fields.entries()) {
    text += `${nth > 0 ? ',' : ''}"${name}":`;
    if (!Array.isArray(value) || value.length <= ITEMS_PER_PART) {
      text += JSON.stringify(value);
      continue;
    }
    for (let start = 0; start < value.length; start += ITEMS_PER_PART) {
      const items = JSON.stringify(value.slice(start, start + ITEMS_PER_PART)).slice(1, -1);
      yield start === 0 ? `${text}[${items}` : `,${items}`;
    }
    text = ']';
  }
  yield `${text}}`;
}
