import type { Flight } from '../../flight/flight.validation';
import { COUNT_FIELDS, FAA_FIELDS } from '../../flight/flightDetail.choices';
import { fitToHours } from '../../flight/flightDetail.validation';
import { loggedAfter } from '../../flight/sortie.service';
import type { KindedRecord } from '../../record/record.kinds';
import type { Logbook } from '../../record/record.types';
import { groupedBy } from '../grouping';
import { COMPARED_TEXTS } from '../matching/differences.service';
import { tailsFit } from '../matching/flown';
import { oneForOne } from '../matching/pairing.service';
import { catalogOf, type Catalog, type RecordContext } from '../records.service';
import type { Difference } from './compare.validation';

/** The saved flight with the file's word on what differs. Its notes, tags and counts stay. */
function corrected(flight: Flight, theirs: Flight, { fields, logbook, file }: Difference): Flight {
  const differs = (name: string) => fields.some(({ field }) => field === name);
  const pick = <Field extends keyof Flight>(field: Field, name: string = field) =>
    (differs(name) ? theirs : flight)[field];
  const isRecut = logbook.length + file.length > 2;
  const hasOtherHours =
    isRecut || fields.some(({ field }) => !COMPARED_TEXTS.some((text) => text === field));
  const { tenths, slices } = hasOtherHours ? theirs : flight;
  return fitToHours({
    ...flight,
    date: pick('date'),
    aircraftId: pick('aircraftId', 'aircraft'),
    tailNumber: pick('tailNumber'),
    dutyPosition: isRecut ? theirs.dutyPosition : pick('dutyPosition'),
    crewSeat: pick('crewSeat'),
    mission: pick('mission'),
    tenths,
    slices,
  });
}

/** Where the file has one flight for several saved ones, it takes over what only the pilot wrote. */
function absorbing(flight: Flight, others: readonly Flight[]): Flight {
  const all = [flight, ...others];
  const counts = { ...flight.counts };
  for (const other of others)
    for (const field of COUNT_FIELDS) counts[field] += other.counts[field];
  const faaTenths = { ...flight.faaTenths };
  for (const field of FAA_FIELDS) {
    const typed = all.flatMap((each) => each.faaTenths[field] ?? []);
    if (typed.length > 0) faaTenths[field] = typed.reduce((sum, tenths) => sum + tenths);
  }
  const tagCounts = groupedBy(
    all.flatMap((each) => each.tagCounts),
    ({ tagId, mode }) => tagId + mode,
  );
  return fitToHours({
    ...flight,
    counts,
    faaTenths,
    route: [...new Set(all.flatMap(({ route }) => route || []))].join(' '),
    notes: [...new Set(all.flatMap(({ notes }) => notes || []))].join('\n'),
    tagIds: [...new Set(all.flatMap(({ tagIds }) => tagIds))],
    tagCounts: [...tagCounts.values()].map((same) => ({
      ...same[0],
      count: same.reduce((sum, { count }) => sum + count, 0),
    })),
  });
}

function flightsTaking(
  difference: Difference,
  saved: ReadonlyMap<string, Flight>,
  catalog: Catalog,
): Flight[] {
  const pairs = oneForOne()(
    difference.file,
    difference.logbook.map((each) => ({ ...each, notes: '' })),
  );
  const ownFlight = new Map(
    pairs.map(({ rows, saved: [own] }) => [rows[0], saved.get(own?.id ?? '')]),
  );
  const [kept, added]: [Flight[], Flight[]] = [[], []];
  for (const row of difference.file) {
    const [own, theirs] = [ownFlight.get(row), catalog.flightOf(row)];
    if (own) kept.push(corrected(own, theirs, difference));
    else added.push(theirs);
  }
  const dropped = difference.logbook.flatMap(({ id }) =>
    kept.some((each) => each.id === id) ? [] : (saved.get(id) ?? []),
  );

  const [first] = kept;
  const sortieId = first?.sortieId ?? added[0]?.id ?? null;
  if (first) kept[0] = { ...absorbing(first, dropped), sortieId };
  // A part that the logbook lacked joins the sortie of the one that it had.
  const parts = added.map((part, nth) => ({
    ...part,
    ...(kept[0] && {
      sortieId,
      tailNumber: tailsFit(part, kept[0]) ? kept[0].tailNumber : part.tailNumber,
    }),
    loggedAt: loggedAfter(first?.loggedAt ?? part.updatedAt, nth + 1),
  }));
  return [...kept, ...parts, ...dropped.map((flight) => ({ ...flight, deleted: true }))];
}

/** The records that make the logbook say what the file does: changed, new and deleted ones. */
export function recordsTakingTheirs(
  differences: readonly Difference[],
  context: Omit<RecordContext, 'today'> & { logbook: Logbook },
): KindedRecord[] {
  const catalog = catalogOf(context);
  const saved = new Map(context.logbook.flights.map((flight) => [flight.id, flight]));
  const changed = differences.flatMap((difference) => flightsTaking(difference, saved, catalog));
  return [...catalog.created, ...changed.map((record) => ({ kind: 'flight' as const, record }))];
}
