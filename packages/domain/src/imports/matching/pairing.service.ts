import { aircraftKey } from '../../aircraft/aircraft.service';
import { wordKey } from '../../flight/flight.choices';
import { totalTenths } from '../../hours/hours.service';
import { TIME_FIELDS } from '../../hours/hours.types';
import { groupedBy } from '../grouping';
import {
  isSameTail,
  tailsFit,
  tenthsFlown,
  type Flown,
  type MatchPass,
  type Pairing,
} from './flown';

// More than anyone flies in a day. These bound the work on a file of nonsense.
const MOST_CANDIDATES = 60;
const MOST_PIECES = 10;
const MOST_TAILS = 24;

const BLANK = '';

/** What makes two flights alike, weakest first. */
const TRAITS: ((flight: Flown) => string | number)[] = [
  (flight) => flight.notes,
  (flight) => wordKey(flight.mission),
  (flight) => TIME_FIELDS.map((field) => Math.sign(flight.tenths[field])).join(),
  (flight) => TIME_FIELDS.map((field) => flight.tenths[field]).join(),
  (flight) => flight.crewSeat,
  (flight) => wordKey(flight.dutyPosition),
  (flight) => totalTenths(flight.tenths),
  (flight) => flight.tailNumber.slice(-3),
  (flight) => aircraftKey(flight.aircraft),
  (flight) => flight.date,
];

const traitsOf = (flight: Flown) => TRAITS.map((trait) => trait(flight));

/** Pairs one row with one saved flight wherever they `fit`, the most alike first. */
export function oneForOne(
  fit: (row: Flown, saved: Flown) => boolean = () => true,
): MatchPass['pair'] {
  return <Row extends Flown, Saved extends Flown>(rows: Row[], saved: Saved[]) => {
    if (rows.length === 1 && saved.length === 1) {
      return rows.every((row) => saved.every((flight) => fit(row, flight)))
        ? [{ rows, saved }]
        : [];
    }
    const traits = new Map([...rows, ...saved].map((flight) => [flight, traitsOf(flight)]));
    const pairings: Pairing<Row, Saved>[] = [];
    const take = (row: Row, flight?: Saved) => {
      if (!flight || !traits.has(row) || !traits.has(flight) || !fit(row, flight)) return;
      pairings.push({ rows: [row], saved: [flight] });
      traits.delete(row);
      traits.delete(flight);
    };

    const identical = groupedBy(saved, (flight) => traits.get(flight)?.join('\n'));
    for (const row of rows) take(row, identical.get(traits.get(row)?.join('\n'))?.pop());

    const stillFree = <Each extends Row | Saved>(flights: Each[]) =>
      flights.filter((flight) => traits.has(flight)).slice(0, MOST_CANDIDATES);
    const likeness = (row: Row, flight: Saved) =>
      TRAITS.reduce(
        (sum, _, nth) =>
          sum + (traits.get(row)?.[nth] === traits.get(flight)?.[nth] ? 2 ** nth : 0),
        0,
      );
    const others = stillFree(saved);
    stillFree(rows)
      .flatMap((row) => others.map((flight) => ({ row, flight, score: likeness(row, flight) })))
      .sort((a, b) => b.score - a.score)
      .forEach(({ row, flight }) => take(row, flight));
    return pairings;
  };
}

function* piecesAddingUpTo<Piece extends Flown>(
  tenths: number,
  pieces: readonly Piece[],
): Generator<Piece[]> {
  if (tenths === 0) yield [];
  if (tenths <= 0) return;
  for (const [index, piece] of pieces.entries()) {
    const rest = piecesAddingUpTo(tenths - totalTenths(piece.tenths), pieces.slice(index + 1));
    for (const others of rest) yield [piece, ...others];
  }
}

/** Pairs a flight of either side with several of the other that add up to it, if they `fit`. */
export function oneForSeveral(fit: (pairing: Pairing) => boolean): MatchPass['pair'] {
  return <Row extends Flown, Saved extends Flown>(rows: Row[], saved: Saved[]) => {
    const taken = new Set<Flown>();
    function pairEach<Whole extends Flown, Piece extends Flown>(
      wholes: Whole[],
      pieces: Piece[],
      pairingOf: (whole: Whole, some: Piece[]) => Pairing<Row, Saved>,
    ) {
      return wholes.slice(0, MOST_PIECES).flatMap((whole) => {
        const free = pieces
          .filter((piece) => !taken.has(piece) && tailsFit(whole, piece))
          .slice(0, MOST_PIECES);
        for (const some of taken.has(whole)
          ? []
          : piecesAddingUpTo(totalTenths(whole.tenths), free)) {
          if (some.length < 2 || !fit(pairingOf(whole, some))) continue;
          for (const flight of [whole, ...some]) taken.add(flight);
          return pairingOf(whole, some);
        }
        return [];
      });
    }
    return [
      ...pairEach(saved, rows, (whole, some) => ({ rows: some, saved: [whole] })),
      ...pairEach(rows, saved, (whole, some) => ({ rows: [whole], saved: some })),
    ];
  };
}

const tailsOf = (flights: readonly Flown[]) =>
  [...new Set(flights.map((flight) => flight.tailNumber))].slice(0, MOST_TAILS);

type TailPairing = [ofRows: string[], ofSaved: string[]];

/** The tails of rows and of saved flights that may be the same flying, narrowest first. */
function* tailPairings(rowTails: string[], savedTails: string[]): Generator<TailPairing> {
  const tails = new Set([...rowTails, ...savedTails]);
  for (const tail of tails) yield [[tail], [tail]];
  if (!tails.has(BLANK)) return;

  for (const tail of tails) {
    const orBlank = [tail, BLANK];
    yield [[tail], orBlank];
    yield [orBlank, [tail]];
    yield [orBlank, orBlank];
  }
  const reachable = (own: string[], others: string[]) =>
    others.includes(BLANK) ? own : [BLANK, ...others];
  yield [reachable(rowTails, savedTails), reachable(savedTails, rowTails)];
}

/** Pairs all the rows of a tail with all its saved flights, where they add up to the same hours. */
export const allForAll: MatchPass['pair'] = (rows, saved) => {
  const taken = new Set<Flown>();
  const among = (tails: string[]) => (flight: Flown) =>
    !taken.has(flight) && tails.some((tail) => isSameTail(tail, flight.tailNumber));
  return [...tailPairings(tailsOf(rows), tailsOf(saved))].flatMap(([rowTails, savedTails]) => {
    const pairing = { rows: rows.filter(among(rowTails)), saved: saved.filter(among(savedTails)) };
    if (pairing.rows.length === 0 || tenthsFlown(pairing.rows) !== tenthsFlown(pairing.saved))
      return [];
    for (const flight of [...pairing.rows, ...pairing.saved]) taken.add(flight);
    return pairing;
  });
};
