import type { Aircraft } from '../aircraft/aircraft.validation';
import type { Flight, FlightFields } from '../flight/flight.validation';
import { toggleTag } from '../flight/tagCount.service';
import { categoryTenths } from '../hours/hours.service';
import { sameValue } from '../record/values.service';
import type { ListedFlight } from '../search/listing.service';
import { countOf } from '../text/text.format';
import type { BulkChange } from './bulkEdit.validation';

type Patch = [part: Flight, fields: Partial<FlightFields>];
type ChangeOf<Field> = Extract<BulkChange, { field: Field }>;

/** What a change does to one flight's parts, or why it cannot be made to that flight. */
type Outcome = Patch[] | string;

type BulkPlan = {
  /** Only the fields that change, of only the parts that change. */
  edits: (Partial<FlightFields> & { id: string })[];
  flightCount: number;
  /** Says how many flights stay as they are, and why. Blank when none do. */
  unchanged: string;
};

/** Hours fill a sortie's parts in order, so that the flight as a whole gets them once. */
function withCivilTime({ counted }: ListedFlight, change: ChangeOf<'crossCountry' | 'dual'>) {
  const category = change.field === 'dual' ? 'total' : 'aircraft';
  const able = counted.filter(({ tenths }) => categoryTenths(tenths, category) > 0);
  if (able.length === 0) return 'in a simulator';
  let left = change.extent === 'hours' ? change.value : { whole: Infinity, none: 0 }[change.extent];
  return able.map((part): Patch => {
    const share = Math.min(left, categoryTenths(part.tenths, category));
    left -= share;
    return [part, { faaTenths: { ...part.faaTenths, [change.field]: share || null } }];
  });
}

/** They go to the last part that was flown in their light. */
function withLandings(flight: ListedFlight, change: ChangeOf<'dayLandings' | 'nightLandings'>) {
  const light = change.field === 'dayLandings' ? 'day' : 'night';
  const landed = flight.counted.filter(({ tenths }) => tenths[light] > 0).at(-1);
  if (!landed && change.value > 0) return `without ${light} time`;
  return flight.counted.map((part): Patch => {
    const count = part === landed ? change.value : 0;
    return [part, { counts: { ...part.counts, [change.field]: count } }];
  });
}

function outcomeOf(flight: ListedFlight, change: BulkChange, toSimulator: boolean): Outcome {
  const { parts, counted } = flight;
  switch (change.field) {
    case 'crossCountry':
    case 'dual':
      return withCivilTime(flight, change);
    case 'dayLandings':
    case 'nightLandings':
      return withLandings(flight, change);
    case 'dutyPosition':
    case 'mission':
      return counted.map((part) => [part, { [change.field]: change.value }]);
    case 'aircraftId':
      if (toSimulator && parts.some(({ tenths }) => tenths.sim === 0)) {
        return 'with day or night hours, which no simulator takes';
      }
      // Every part moves, even those that a filter hides, or the sortie would be split.
      return parts.map((part) => [part, { aircraftId: change.value }]);
    case 'addTag':
      // On one part only, since each part with a tag counts as having done it once.
      if (flight.tagIds.includes(change.value)) return [];
      return counted.slice(0, 1).map((part) => [part, toggleTag(part, change.value)]);
    case 'removeTag':
      return parts
        .filter(({ tagIds }) => tagIds.includes(change.value))
        .map((part) => [part, toggleTag(part, change.value)]);
  }
}

const isChange = ([part, fields]: Patch) =>
  Object.entries(fields).some(([name, value]) => !sameValue(value, part[name as keyof Flight]));

/** What one change does to many flights. It touches the parts of each that the filter found. */
export function planBulkEdit(
  flights: readonly ListedFlight[],
  change: BulkChange,
  fleet: readonly Aircraft[],
): BulkPlan {
  const toSimulator =
    change.field === 'aircraftId' &&
    fleet.some((each) => each.id === change.value && each.simulator);
  const edits: BulkPlan['edits'] = [];
  const reasons = new Map<string, number>();
  let flightCount = 0;
  for (const flight of flights) {
    const outcome = outcomeOf(flight, change, toSimulator);
    const patches = typeof outcome === 'string' ? [] : outcome.filter(isChange);
    const reason = typeof outcome === 'string' ? outcome : 'already set that way';
    if (patches.length === 0) reasons.set(reason, (reasons.get(reason) ?? 0) + 1);
    else flightCount += 1;
    for (const [{ id }, fields] of patches) edits.push({ ...fields, id });
  }
  const left = [...reasons].map(([reason, count]) => `${countOf(count, 'flight')} ${reason}`);
  return {
    edits,
    flightCount,
    unchanged: left.length > 0 ? `Not changed: ${left.join('; ')}.` : '',
  };
}
