import type { Day } from '../day/day.types';
import { dateOrderOf } from './cells/date.reader';
import { normalizeEntries } from './cells/spelling.service';
import { chooseCrew, crewNames, ownEntries } from './drafts/crew.service';
import { draftsOf } from './drafts/drafts.service';
import { modelFinder, type Model } from './drafts/fleet.service';
import { matchReason, sameDayReason, type Held } from './duplicates/duplicates.format';
import { findDuplicates, type Flown } from './duplicates/duplicates.service';
import { importHash } from './duplicates/hash.service';
import { groupedBy } from './grouping';
import type { Draft } from './imports.types';
import type { ImportChoices } from './imports.validation';
import type { ImportPreview, ImportRow, PreviewSource } from './replies.validation';
import type { OpenedSource } from './sources.service';

export type PreviewContext = {
  aircraft: readonly Model[];
  flights: readonly Flown[];
  profileName: string;
  /** The logbook's revision, by which confirmation knows what has changed since. */
  revision: number;
  /** The aviator's own day, which settles two-digit years. */
  today: Day;
  /** The last day that is not in the future. */
  latestDay: Day;
  crewMembers: readonly string[];
  choices: Omit<ImportChoices, 'columns'>;
  newId: () => string;
};

function rowsOf(drafts: readonly Draft[], source: number, held: readonly Held[]): ImportRow[] {
  const flights = drafts.flatMap((draft) =>
    'flight' in draft && !draft.entry.repeats ? draft.flight : [],
  );
  const { matches, unmatched } = findDuplicates(flights, held);
  const unmatchedByDay = groupedBy(unmatched, (flight) => flight.date);

  return drafts.map((draft): ImportRow => {
    const { line, place, repeats, warning, cells } = draft.entry;
    if ('problem' in draft) return { status: 'error', reason: draft.problem, source, line, place };

    const { flight, instrument } = draft;
    const matched = matches.get(flight);
    const sameDay = unmatchedByDay.get(flight.date);
    const duplicate = repeats
      ? `Repeats ${repeats.toLowerCase()}.`
      : matched && matchReason(flight, matched);
    const warnings = warning ? [warning, ...draft.warnings] : draft.warnings;
    return {
      status: duplicate ? 'duplicate' : 'new',
      reason: duplicate ?? (sameDay && sameDayReason(sameDay)),
      flight,
      source,
      line,
      place,
      warnings: warnings.length > 0 ? [...new Set(warnings)] : undefined,
      instrument,
      hoist: /[1-9]/.test(cells.hoist ?? '') || undefined,
    };
  });
}

function newAircraftOf(rows: readonly ImportRow[], owned: readonly Model[]): Model[] {
  const kinds = new Map<string, boolean>();
  for (const { flight } of rows) if (flight) kinds.set(flight.aircraft, flight.simulator ?? false);
  for (const { designation } of owned) kinds.delete(designation);
  return [...kinds].map(([designation, simulator]) => ({ designation, simulator }));
}

/** A client that reads only the rows must still learn why there are none. */
function headerError({ problem }: PreviewSource, source: number): ImportRow {
  return { status: 'error', reason: problem, source, line: 1, place: 'Header' };
}

/** Converts, validates and finds duplicates. Each source is compared with those before it too. */
export function previewImport(
  opened: readonly OpenedSource[],
  context: PreviewContext,
): ImportPreview {
  const { aircraft, flights, revision, today, latestDay, choices, newId } = context;
  const crewMembers = crewNames(opened.flatMap((source) => source.entries));
  const chosenCrew = chooseCrew(crewMembers, context.crewMembers, context.profileName);
  const modelOf = modelFinder(aircraft, choices.aircraft);
  const orders = new Map(choices.dateOrders.map(({ source, order }) => [source, order]));
  const loggedTails = new Set(flights.map((flight) => flight.tailNumber));
  const byHash = groupedBy(flights, importHash);
  const held: Held[] = [...flights];
  const rows: ImportRow[] = [];
  const id = newId();

  const sources = opened.map(({ entries, workbook = false, ...source }, index) => {
    const shown = dateOrderOf(new Set(entries.map((entry) => entry.cells.date ?? '')));
    const order = orders.get(source.name) ?? shown ?? 'month_first';
    const own = normalizeEntries(ownEntries(entries, chosenCrew), {
      order,
      today,
      loggedTails,
      workbook,
    });

    for (const row of rowsOf(draftsOf(own, { today: latestDay, modelOf, newId }), index, held)) {
      rows.push(row);
      if (!row.flight) continue;
      const twins = byHash.get(importHash(row.flight))?.length ?? 0;
      row.flight.previewed = { id, row: rows.length - 1, revision, twins };
      if (row.status === 'new' && index < opened.length - 1)
        held.push({ file: source.name, ...row.flight });
    }
    return { ...source, dateOrder: shown ? order : undefined };
  });

  return {
    crewMembers,
    chosenCrew,
    sources,
    newAircraft: newAircraftOf(rows, aircraft),
    rows: sources.every((source) => source.problem) ? sources.map(headerError) : rows,
  };
}
