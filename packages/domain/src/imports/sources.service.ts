import { readBackup, type Backup } from './backup/backup.validation';
import { withCorrections, type Corrections } from './cells/corrections.service';
import { crewLines } from './drafts/crew.service';
import { formatOf } from './formats/formats.choices';
import { groupedBy } from './grouping';
import type { ImportEntry, ImportSource, ImportTable, Workbook } from './imports.types';
import type { ColumnMatch, ImportChoices } from './imports.validation';
import type { PreviewSource } from './replies.validation';
import { columnsProblem, matchingKey } from './tables/columns.service';
import { doubtAbout, filledSince } from './tables/doubts.service';
import { mayBeFlight } from './tables/header.reader';
import { columnsOf, guessRoles, type Column } from './tables/roles.service';
import { sectionsOf, type Section } from './tables/sections.reader';
import { tableEntries } from './tables/table.reader';

export type OpenedSource = PreviewSource & {
  entries: ImportEntry[];
  workbook?: Workbook;
  dayFirst?: boolean;
  backup?: Backup;
};

export type OwnMatch = Omit<ColumnMatch, 'headings'> & {
  /** On a remembered matching: the columns that held anything when it was made. */
  filled?: number[];
};

type Answers = {
  /** The pilot's own matching of these headings, made now or remembered. */
  matchFor: (headings: string[]) => OwnMatch | undefined;
  corrections: ImportChoices['corrections'];
};

const BLANK_FORM = 'This DA Form 2408-12 is blank: it lists no crew and no hours.';
const NO_TABLE =
  'No table of flights was found. It needs a header row, such as Date, Aircraft, Duty, Day, with dated rows under it.';
const NO_FLIGHTS = 'There are no flights under the header row.';
const SAMPLES_PER_COLUMN = 3;
const SHOWN_LENGTH = 80;
const ABOUT_PEOPLE =
  /person|phone|e-?mail|address|\bpid\b|\bssn\b|dod.?id|pax|selectedcrew|pilot\d|name|certificate/i;

/** Other people's details are not read, and are not sent back as samples either. */
function samplesOf({ heading, values, meaning }: Column): string[] {
  if (!meaning && ABOUT_PEOPLE.test(heading)) return values.length > 0 ? ['…'] : [];
  return values.slice(0, SAMPLES_PER_COLUMN).map((value) => value.slice(0, SHOWN_LENGTH));
}

function correctionsIn(name: string, { corrections }: Answers): Corrections {
  const byEntry = groupedBy(
    corrections.filter(({ source }) => source === name),
    ({ entry }) => entry,
  );
  return new Map([...byEntry].map(([key, own]) => [key, own.flatMap(({ cells }) => cells)]));
}

const hasFlights = (entries: readonly ImportEntry[]) => entries.some((entry) => !entry.passed);

function openSection(
  name: string,
  section: Section,
  table: ImportTable,
  answers: Answers,
): OpenedSource {
  const unread = (problem: string) => ({ name, entries: [], problem });
  const headings = section.headings.map((heading) => heading.slice(0, SHOWN_LENGTH));
  const body = [...section.above.filter(mayBeFlight), ...section.body];
  if (body.length === 0) return unread(NO_FLIGHTS);

  const format = formatOf(headings);
  const found = columnsOf(headings, section.body, format);
  const match = answers.matchFor(headings);
  const guessed = match?.roles ?? guessRoles(found, body, format);
  const guess = { columns: found, roles: guessed, body: section.body };
  const doubt =
    !match && format.writtenBy === 'person'
      ? doubtAbout(guess)
      : match?.filled && filledSince(guess, match.filled);
  const columns = {
    headings,
    roles: doubt?.roles ?? guessed,
    duty: match?.duty ?? '',
    samples: found.map(samplesOf),
    doubted: doubt?.doubted,
  };
  const missing = columnsProblem(columns);
  const problem = headings.some(Boolean)
    ? (missing ?? doubt?.question)
    : (doubt?.question ?? missing);
  if (problem)
    return missing && !body.some(mayBeFlight) ? unread(NO_TABLE) : { ...unread(problem), columns };

  const corrections = correctionsIn(name, answers);
  const entries = crewLines(tableEntries(section, { table, match: columns, format, corrections }));
  // The pilot's own matching is remembered, so a wrong one must stay open to change.
  if (!hasFlights(entries)) return { ...unread(NO_FLIGHTS), columns: match && columns };
  return {
    name,
    format: format.name,
    entries,
    columns,
    workbook: table.workbook,
    dayFirst: format.dayFirst,
  };
}

/** One answer serves all tables with the same headings, so each shows what any of them fills. */
export function shareSamples(opened: readonly OpenedSource[]): void {
  const tables = opened.flatMap(({ columns }) => columns ?? []);
  for (const alike of groupedBy(tables, ({ headings }) => matchingKey(headings)).values()) {
    const doubted = [...new Set(alike.flatMap((table) => table.doubted ?? []))];
    const shared = alike[0]?.samples.map(
      (_, column) => alike.find(({ samples }) => samples[column]?.length)?.samples[column],
    );
    for (const table of alike) {
      table.samples = table.samples.map((own, column) => (own[0] ? own : (shared?.[column] ?? [])));
      if (doubted.length > (table.doubted?.length ?? 0)) table.doubted = doubted;
    }
  }
}

/** Brings a form, a table and a whole export to the one shape that the rest of the pipeline reads. */
export function openSource(source: ImportSource, answers: Answers): OpenedSource[] {
  const { name } = source;
  switch (source.kind) {
    case 'unreadable':
      return [{ name, entries: [], problem: source.problem }];
    case 'backup':
      return [
        { name, format: 'Rotorbook, everything', entries: [], ...readBackup(source.content) },
      ];
    case 'table':
      return sectionsOf(source.table.rows).map((section, nth) =>
        openSection(nth > 0 ? `${name} (table ${nth + 1})` : name, section, source.table, answers),
      );
    case 'form': {
      const corrections = correctionsIn(name, answers);
      const entries = crewLines(
        source.entries.map((entry, key) => withCorrections({ ...entry, key }, corrections)),
      );
      if (!hasFlights(entries)) return [{ name, entries: [], problem: BLANK_FORM }];
      return [{ name, format: 'DA Form 2408-12', entries }];
    }
  }
}
