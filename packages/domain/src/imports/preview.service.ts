import { aircraftKey, findAircraftNamed } from '../aircraft/aircraft.service';
import { shiftDays } from '../day/day.service';
import { restoredRecords } from './backup/restore.service';
import { correctableCells } from './cells/corrections.service';
import { groupedBy } from './grouping';
import type { Draft } from './imports.types';
import type { Held } from './matching/flown';
import { importHash } from './matching/hash.service';
import { daysCovered, verdictsOn, type Verdict } from './matching/verdicts.service';
import { readSources, unstatedIn, type PreviewContext } from './reading.service';
import type { ImportPreview, ImportRow, PreviewSource } from './replies.validation';
import type { OpenedSource } from './sources.service';

/** Past this many, it is the file or its matching that needs correcting. */
const MOST_CORRECTABLE = 500;

function rowOf(draft: Draft, source: number, verdict: Verdict = { status: 'new' }): ImportRow {
  const { entry, joined, part } = draft;
  const lines = [...new Set(joined.map(({ line }) => line))];
  const row: ImportRow = {
    status: 'error',
    source,
    entry: entry.key,
    part,
    line: entry.line,
    place: entry.place,
  };
  if (lines.length > 1) row.joinedLines = lines;
  if ('problem' in draft)
    return Object.assign(row, { reason: draft.problem, broughtForward: draft.broughtForward });

  const warnings = [
    ...new Set([...joined.flatMap((each) => each.warnings ?? []), ...draft.warnings]),
  ];
  const repeat = entry.repeats && {
    status: 'duplicate',
    reason: `Repeats ${entry.repeats.toLowerCase()}.`,
  };
  return Object.assign(row, repeat || verdict, {
    flight: draft.flight,
    warnings: warnings.length > 0 ? warnings : undefined,
    instrument: draft.instrument,
    hoist: /[1-9]/.test(entry.cells.hoist ?? '') || undefined,
  });
}

/**
 * Hours brought forward stand in for an aircraft's flights up to their day. A catch-up row comes on
 * top of its file's flights, so it is dated before the first of them.
 */
function settleCatchUps(rows: readonly ImportRow[], { logbook, today }: PreviewContext): void {
  const offers = rows.filter((row) => row.broughtForward);
  if (offers.length === 0) return;
  const flights = rows.flatMap((row) => row.flight ?? []);
  const firstDays = new Map(
    [...groupedBy(flights, ({ aircraft }) => aircraftKey(aircraft))].map(([key, own]) => [
      key,
      daysCovered(own).start,
    ]),
  );
  const { start } = daysCovered(flights);

  for (const row of offers) {
    if (!row.broughtForward) continue;
    const { aircraft, asOf } = row.broughtForward;
    const first = firstDays.get(aircraftKey(aircraft)) ?? (asOf < today ? '' : start || today);
    if (first && first <= asOf) row.broughtForward.asOf = shiftDays(first, -1);
    const owned = findAircraftNamed(logbook.aircraft, aircraft);
    if (logbook.broughtForward.some(({ aircraftId }) => aircraftId === owned?.id)) {
      row.reason += ` You already have hours brought forward for ${aircraft}: change them in Reports.`;
      row.broughtForward = undefined;
    }
  }
}

function restoreOf(
  opened: readonly OpenedSource[],
  { logbook, newId }: PreviewContext,
): ImportPreview['restore'] {
  const records = opened.find((source) => source.backup)?.backup?.restore;
  if (!records) return undefined;
  const stamp = () => ({ id: newId(), updatedAt: '', deleted: false });
  const byKind = groupedBy(restoredRecords(records, logbook, stamp), ({ kind }) => kind);
  return {
    records,
    adds: Object.fromEntries([...byKind].map(([kind, own]) => [kind, own.length])),
  };
}

/** A client that reads only the rows must still learn why there are none. */
function headerError({ problem }: PreviewSource, source: number): ImportRow {
  return { status: 'error', reason: problem, source, entry: 0, part: 0, line: 1, place: 'Header' };
}

/** Converts, validates and finds duplicates. Each source is compared with those before it too. */
export function previewImport(
  opened: readonly OpenedSource[],
  context: PreviewContext,
): ImportPreview {
  const { flights, revision, newId } = context;
  const { read, newAircraft, ...crew } = readSources(opened, context);
  const passedOver = read.flatMap((each) => each.passedOver);
  const passed = passedOver.reduce((sum, { tenths }) => sum + tenths, 0);
  const balance = {
    file: passed,
    new: 0,
    duplicate: 0,
    unreadable: 0,
    catchUp: 0,
    passedOver: passed,
  };
  const byHash = groupedBy(flights, importHash);
  const held: Held[] = [...flights];
  const rows: ImportRow[] = [];
  const id = newId();
  let correctable = 0;

  read.forEach(({ source, drafts }, index) => {
    const listed = drafts.flatMap((draft) =>
      'flight' in draft && !draft.entry.repeats ? draft.flight : [],
    );
    const verdicts = verdictsOn(listed, held, unstatedIn(source));
    for (const draft of drafts) {
      const row = rowOf(draft, index, 'flight' in draft ? verdicts.get(draft.flight) : undefined);
      const { status, flight } = row;
      rows.push(row);
      balance.file += draft.tenths;
      balance[status !== 'error' ? status : row.broughtForward ? 'catchUp' : 'unreadable'] +=
        draft.tenths;
      if ((!flight || draft.entry.corrected) && correctable++ < MOST_CORRECTABLE)
        row.cells = correctableCells(draft.entry);
      if (!flight) continue;

      const twins = byHash.get(importHash(flight))?.length ?? 0;
      flight.previewed = { id, row: rows.length - 1, revision, twins };
      const isLast = index === read.length - 1;
      if (status === 'new' && !isLast) held.push({ file: source.name, ...flight });
    }
  });

  settleCatchUps(rows, context);
  const sources = read.map(({ source, drafts }) => ({ ...source, rows: drafts.length }));
  const used = new Set(rows.map((row) => (row.flight ?? row.broughtForward)?.aircraft));
  return {
    ...crew,
    sources,
    newAircraft: newAircraft.filter(({ designation, joinTo }) => joinTo ?? used.has(designation)),
    balance,
    passedOver,
    restore: restoreOf(opened, context),
    rows: sources.every((source) => source.problem) ? sources.map(headerError) : rows,
  };
}
