import { aircraftKey } from '../../aircraft/aircraft.service';
import { modelFacts } from '../../aircraft/knownModels.service';
import { slicesAgree, withInstrumentLight } from '../../condition/condition.service';
import { isWithin } from '../../day/day.service';
import type { Day } from '../../day/day.types';
import { wordKey } from '../../flight/flight.choices';
import { fitToHours } from '../../flight/flightDetail.validation';
import { sortieTenths } from '../../flight/sortie.service';
import { categoryTenths } from '../../hours/hours.service';
import { compareText } from '../../text/text.service';
import type { SavedFlown } from '../confirm.service';
import { groupedBy } from '../grouping';
import type { ImportFlight } from '../imports.validation';
import { COMPARED_TIMES, fieldDifferences, fileTenths } from '../matching/differences.service';
import {
  tailsFit,
  tenthsFlown,
  type Flown,
  type MatchPass,
  type Pairing,
  type Unstated,
} from '../matching/flown';
import { importHash } from '../matching/hash.service';
import { matchFlights } from '../matching/matching.service';
import { oneForOne, oneForSeveral } from '../matching/pairing.service';
import { dayAndAircraft, DUPLICATE_PASSES, TWIN_PASSES } from '../matching/passes.service';
import { daysCovered } from '../matching/verdicts.service';
import { previewImport } from '../preview.service';
import { unstatedIn, type PreviewContext } from '../reading.service';
import type { ImportRow } from '../replies.validation';
import type { OpenedSource } from '../sources.service';
import type { Comparison, Difference } from './compare.validation';

type Compared = Pairing<ImportFlight, SavedFlown>;

/** Pairs what agrees in every field first, so that a day's one mistake is not blamed on its other flights. */
function agreeingPasses(agrees: (pairing: Pairing) => boolean): MatchPass[] {
  return [
    {
      keyOf: dayAndAircraft,
      pair: (rows, saved) => (agrees({ rows, saved }) ? [{ rows, saved }] : []),
    },
    {
      keyOf: dayAndAircraft,
      pair: oneForOne((row, flight) => agrees({ rows: [row], saved: [flight] })),
    },
    { keyOf: dayAndAircraft, pair: oneForSeveral(agrees) },
  ];
}

/** A file with a row for each slice has several rows for a saved flight, also where one is mis-keyed. */
const ROW_FOR_EACH_SLICE: MatchPass = {
  keyOf: (flight) => `${dayAndAircraft(flight)}|${wordKey(flight.dutyPosition)}`,
  pair(rows, saved) {
    const gap = (some: Flown[]) => Math.abs(tenthsFlown(some) - tenthsFlown(saved));
    const arePieces = rows.every(
      (row) =>
        row.slices.length === 1 &&
        gap(rows) < gap([row]) &&
        saved.every((flight) => tailsFit(row, flight)),
    );
    return saved.length === 1 && arePieces ? [{ rows, saved }] : [];
  },
};

/** The file covers these days, so what is left on both sides of one is most likely one flight. */
const LAST_OF_THE_DAY: MatchPass = {
  keyOf: dayAndAircraft,
  pair: oneForOne(
    (row, flight) => tailsFit(row, flight) || tenthsFlown([row]) === tenthsFlown([flight]),
  ),
};

/** The file's side as the logbook would hold it: a flight for each duty and seat, with nothing unstated lost. */
function asFlights(pairing: Compared, unstated: Unstated): ImportFlight[] {
  const { rows, saved } = pairing;
  const keyOf = (row: ImportFlight) =>
    rows.length > saved.length ? `${row.dutyPosition}|${row.crewSeat}|${row.tailNumber}` : row;
  const parts = [...groupedBy(rows, keyOf).values()];
  return parts.map((own) => {
    const tenths = parts.length === 1 ? fileTenths(pairing, unstated) : sortieTenths(own);
    const written = own.flatMap(({ slices }) => slices);
    const readings = [
      written,
      withInstrumentLight(written, true),
      withInstrumentLight(written, false),
    ];
    const slices = readings.find((each) => slicesAgree({ tenths, slices: each })) ?? [];
    return fitToHours({ ...own[0], tenths, slices });
  });
}

/** Sets the files' military flights against the logbook's over the same days, or wider ones. */
export function compareImport(
  opened: readonly OpenedSource[],
  context: PreviewContext,
  asked: { from?: Day; to?: Day },
): Comparison {
  // Against no flights, the only duplicates are those that the files have twice.
  const { rows, balance, restore, ...preview } = previewImport(opened, { ...context, flights: [] });
  const fleet = new Map(
    [...preview.newAircraft, ...context.logbook.aircraft].map((each) => [
      aircraftKey(each.designation),
      each,
    ]),
  );
  const isMilitary = ({ aircraft }: Flown) =>
    !(fleet.get(aircraftKey(aircraft)) ?? modelFacts(aircraft)).civil;
  const rowOf = new Map<Flown | undefined, ImportRow>(rows.map((row) => [row.flight, row]));
  const listed = rows.flatMap(({ status, flight }) =>
    flight && status === 'new' && isMilitary(flight) ? flight : [],
  );

  const ends = [asked.from, asked.to, listed.length === 0 && context.today].flatMap((date) =>
    date ? { date } : [],
  );
  const range = daysCovered([...listed, ...ends]);
  const saved = context.flights.filter(
    (flight) => isWithin(flight.date, range) && isMilitary(flight),
  );

  const unstatedBySource = preview.sources.map(unstatedIn);
  const unstatedOf = ({ rows: [first] }: Pairing): Unstated =>
    (first && unstatedBySource[rowOf.get(first)?.source ?? 0]) ?? {
      times: [],
      instrumentLight: false,
      duty: false,
    };
  const agrees = (pairing: Pairing) => fieldDifferences(pairing, unstatedOf(pairing)).length === 0;
  const agreed = matchFlights({ rows: listed, saved }, agreeingPasses(agrees));
  const { pairings, free } = matchFlights(agreed.free, [
    ...DUPLICATE_PASSES,
    ROW_FOR_EACH_SLICE,
    ...TWIN_PASSES,
    LAST_OF_THE_DAY,
  ]);
  const open: Compared[] = [
    ...pairings,
    ...free.saved.map((flight) => ({ rows: [], saved: [flight] })),
    ...[...groupedBy(free.rows, (row) => row.sortieId ?? row).values()].map((parts) => ({
      rows: parts,
      saved: [],
    })),
  ];

  const differences = open.flatMap((pairing): Difference | [] => {
    const [[listedFirst], [savedFirst]] = [pairing.rows, pairing.saved];
    const fields = listedFirst && savedFirst ? fieldDifferences(pairing, unstatedOf(pairing)) : [];
    if (listedFirst && savedFirst && fields.length === 0) return [];
    const row = listedFirst && rowOf.get(listedFirst);
    const file =
      preview.sources.length > 1 && row ? ` of ${preview.sources[row.source]?.name}` : '';
    return {
      key: JSON.stringify([
        row?.source,
        row?.entry,
        row?.part,
        pairing.saved.map((flight) => flight.id + importHash(flight)),
        fields.map(({ logbook }) => logbook),
      ]),
      kind: !listedFirst ? 'only_logbook' : savedFirst ? 'differs' : 'only_file',
      date: (savedFirst ?? listedFirst)?.date ?? '',
      logbook: pairing.saved.map(({ notes, revision, ...flight }) => flight),
      file: asFlights(pairing, unstatedOf(pairing)),
      place: row && row.place + file,
      fields,
    };
  });

  const ours = sortieTenths(saved);
  const theirs = sortieTenths(
    [...agreed.pairings, ...open].map((pairing) => ({
      tenths: fileTenths(pairing, unstatedOf(pairing)),
    })),
  );
  const isUnstated = (category: string) =>
    unstatedBySource.every(({ times }) => times.some((field) => field === category));
  return {
    ...preview,
    rows: rows.filter(({ status }) => status === 'error'),
    from: range.start,
    to: range.end,
    agreeing: differences.reduce((count, { logbook }) => count - logbook.length, saved.length),
    totals: COMPARED_TIMES.map((category) => ({
      category,
      logbook: categoryTenths(ours, category),
      file: isUnstated(category) ? null : categoryTenths(theirs, category),
    })),
    differences: differences.sort((a, b) => compareText(a.date, b.date)),
  };
}
