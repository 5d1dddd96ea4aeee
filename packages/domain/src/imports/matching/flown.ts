import { totalTenths } from '../../hours/hours.service';
import type { TimeField } from '../../hours/hours.types';
import type { ImportFlight } from '../imports.validation';

/** What is compared of a row and of a saved flight. */
export type Flown = Pick<
  ImportFlight,
  | 'id'
  | 'date'
  | 'aircraft'
  | 'tailNumber'
  | 'mission'
  | 'dutyPosition'
  | 'crewSeat'
  | 'tenths'
  | 'slices'
  | 'notes'
>;

/** A saved flight, or with `file`, a new row of a file picked before this one. */
export type Held = Flown & { file?: string };

/** What a file does not say: the kinds of time that it has no column for, when H and W were flown, and the duty. */
export type Unstated = { times: readonly TimeField[]; instrumentLight: boolean; duty: boolean };

/** Rows and saved flights that are the same flying. Most pairings are one to one. */
export type Pairing<Row = Flown, Saved = Flown> = { rows: Row[]; saved: Saved[] };

/** One way to pair. It is tried on the rows and saved flights that share a key and are still free. */
export type MatchPass = {
  keyOf: (flight: Flown) => string | undefined;
  pair: <Row extends Flown, Saved extends Flown>(
    rows: Row[],
    saved: Saved[],
  ) => Pairing<Row, Saved>[];
};

export const tenthsFlown = (flights: readonly Pick<Flown, 'tenths'>[]) =>
  flights.reduce((sum, { tenths }) => sum + totalTenths(tenths), 0);

/** Pilots often type only the last digits of a serial. */
export const isSameTail = (a: string, b: string) =>
  a === b || (Math.min(a.length, b.length) >= 3 && (a.endsWith(b) || b.endsWith(a)));

type Tailed = Pick<Flown, 'tailNumber'>;

/** A blank tail fits any. */
export const tailsFit = ({ tailNumber: a }: Tailed, { tailNumber: b }: Tailed) =>
  !a || !b || isSameTail(a, b);
