import { aircraftKey } from '../../aircraft/aircraft.service';
import { daysBetween } from '../../day/day.service';
import { EARLIEST_DAY } from '../../day/day.types';
import { wordKey } from '../../flight/flight.choices';
import { totalTenths } from '../../hours/hours.service';
import { TIME_FIELDS } from '../../hours/hours.types';
import { tailsFit, type Flown, type MatchPass, type Pairing } from './flown';
import { importHash } from './hash.service';
import { allForAll, oneForOne, oneForSeveral } from './pairing.service';

const NEAR_TENTHS = 3;

export const dayAndAircraft = ({ date, aircraft }: Flown) => `${date}|${aircraftKey(aircraft)}`;
const dutyAndTotal = ({ dutyPosition, tenths }: Flown) =>
  `${wordKey(dutyPosition)}|${totalTenths(tenths)}`;
const dutyAndHours = ({ dutyPosition, tenths }: Flown) =>
  `${wordKey(dutyPosition)}|${TIME_FIELDS.map((field) => tenths[field])}`;

/** The ways in which a row is a saved flight, surest first. */
export const DUPLICATE_PASSES: MatchPass[] = [
  { keyOf: ({ id }) => id, pair: oneForOne() },
  { keyOf: importHash, pair: oneForOne() },
  {
    keyOf: (flight) => `${dayAndAircraft(flight)}|${dutyAndTotal(flight)}`,
    pair: oneForOne(tailsFit),
  },
  { keyOf: dayAndAircraft, pair: allForAll },
];

/** Whether one is the other with a wrong key struck, or with two keys swapped. */
function isSlip(a: string, b: string): boolean {
  const width = Math.max(a.length, b.length, 2);
  const [one = [], other = []] = [a, b].map((text) => [...text.padStart(width, '0')]);
  const wrong = one.filter((sign, place) => sign !== other[place]).length;
  return wrong <= 1 || (wrong === 2 && one.sort().join() === other.sort().join());
}

const seatsFit = (a: Flown, b: Flown) =>
  [a.crewSeat, 'other'].includes(b.crewSeat) || a.crewSeat === 'other';

function isMiskeyed(row: Flown, saved: Flown): boolean {
  const [a, b] = [totalTenths(row.tenths), totalTenths(saved.tenths)];
  const isSameDuty = wordKey(row.dutyPosition) === wordKey(saved.dutyPosition);
  if (!tailsFit(row, saved))
    return a === b && isSameDuty && isSlip(row.tailNumber, saved.tailNumber);
  const isNear =
    Math.abs(a - b) <= NEAR_TENTHS || isSlip(String(a), String(b)) || a === b * 10 || b === a * 10;
  return seatsFit(row, saved) && (a === b || (isSameDuty && isNear));
}

/** Keys that put each day beside the one before it, or with an `offset` of 1 the one after it. */
const twoDays = (offset: number) => (flight: Flown) =>
  `${Math.floor((daysBetween(EARLIEST_DAY, flight.date) + offset) / 2)}|${aircraftKey(flight.aircraft)}|${dutyAndHours(flight)}`;

const shareADuty = ({ rows, saved }: Pairing) =>
  rows.some((row) =>
    saved.some((flight) => wordKey(row.dutyPosition) === wordKey(flight.dutyPosition)),
  );

const isSameSeatAndTail = oneForOne((row, saved) => tailsFit(row, saved) && seatsFit(row, saved));

/** The ways in which a row is probably a saved flight: cut apart on a busy day, or with one thing mis-keyed. */
export const TWIN_PASSES: MatchPass[] = [
  { keyOf: dayAndAircraft, pair: oneForSeveral(shareADuty) },
  { keyOf: dayAndAircraft, pair: oneForOne(isMiskeyed) },
  { keyOf: (flight) => `${flight.date}|${dutyAndHours(flight)}`, pair: isSameSeatAndTail },
  { keyOf: twoDays(0), pair: isSameSeatAndTail },
  { keyOf: twoDays(1), pair: isSameSeatAndTail },
];
