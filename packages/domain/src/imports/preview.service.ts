import type { Day } from '../day/day.types';
import { chooseCrew, crewNames, ownEntries } from './crew.service';
import { dateOrderOf } from './date.reader';
import { draftsOf } from './drafts.service';
import { matchReason, sameDayReason, type Held } from './duplicates.format';
import { findDuplicates, type Flown } from './duplicates.service';
import { modelFinder, type Model } from './fleet.service';
import { groupedBy } from './grouping';
import { importHash } from './hash.service';
import type { Draft } from './imports.types';
import type { ImportChoices } from './imports.validation';
import type { ImportPreview, ImportRow } from './replies.validation';
import type { OpenedSource } from './sources.service';
import { respelled } from './spelling.service';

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
  const twins = groupedBy(flights, importHash);
  const held: Held[] = [...flights];
  const nothingRead = opened.every((source) => source.problem);
  const rows: ImportRow[] = [];

  const sources = opened.map(({ entries, workbook = false, ...source }, index) => {
    const shown = dateOrderOf(new Set(entries.map((entry) => entry.cells.date ?? '')));
    const order = orders.get(source.name) ?? shown ?? 'month_first';
    const own = respelled(ownEntries(entries, chosenCrew), { order, today, loggedTails, workbook });

    for (const row of rowsOf(draftsOf(own, { today: latestDay, modelOf, newId }), index, held)) {
      rows.push(row);
      if (!row.flight) continue;
      row.flight.previewed = { revision, twins: twins.get(importHash(row.flight))?.length ?? 0 };
      if (row.status === 'new' && index < opened.length - 1)
        held.push({ file: source.name, ...row.flight });
    }
    if (source.problem && nothingRead) {
      rows.push({
        status: 'error',
        reason: source.problem,
        source: index,
        line: 1,
        place: 'Header',
      });
    }
    return { ...source, dateOrder: shown ? order : undefined };
  });

  return {
    crewMembers,
    chosenCrew,
    sources,
    newAircraft: newAircraftOf(rows, aircraft),
    rows,
  };
}
