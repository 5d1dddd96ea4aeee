import { randomUUID } from 'node:crypto';

import {
  compareImport,
  filledColumns,
  matchingKey,
  IMPORT_LIMITS,
  latestDayOnEarth,
  openSource,
  previewImport,
  shareSamples,
  type Comparison,
  type ImportPreview,
  type OpenedSource,
} from '@rotorbook/domain';

import { digestOf } from '../../digest';
import { Refusal } from '../../refusal';
import type { JobContext } from '../../workers/jobs';
import type { User } from '../account/account.types';
import { inSnapshot } from '../logbook/logbook.queries';
import { todayOf } from '../logbook/logbook.service';
import { findFlown } from './flown.queries';
import { findColumnMatches, findRevision, saveColumnMatches } from './imports.queries';
import type { ColumnMatches, ParseRequest } from './imports.types';
import { tooManyRows } from './json';
import { readUpload } from './readers/upload.reader';
import { findAllButFlights } from './savedRecords.service';

/** Recognises a header when it comes again, without keeping any text of the file. */
const headingsDigest = (headings: readonly string[]) => digestOf(matchingKey(headings));

const byDigest = (columns: ParseRequest['choices']['columns']): ColumnMatches =>
  new Map(columns.map((match) => [headingsDigest(match.headings), match]));

function matchesToRemember({ choices }: ParseRequest, opened: OpenedSource[]): ColumnMatches {
  const chosen = byDigest(choices.columns);
  const kept: ColumnMatches = new Map();
  for (const { headings, samples } of opened.flatMap(({ columns }) => columns ?? [])) {
    const digest = headingsDigest(headings);
    const match = kept.get(digest) ?? chosen.get(digest);
    // Two tables with no header have nothing in common but their width.
    if (!match || !headings.some(Boolean)) continue;
    const filled = new Set([...(match.filled ?? []), ...filledColumns(samples)]);
    kept.set(digest, { ...match, filled: [...filled] });
  }
  return kept;
}

const rowsIn = ({ entries, backup }: OpenedSource) =>
  backup?.flights.length ?? entries.filter((entry) => !entry.passed).length;

/** Refuses files that are too long, or of which nothing can be read or asked. */
export async function openFiles(
  { files, choices }: Pick<ParseRequest, 'files' | 'choices'>,
  remembered: ColumnMatches = new Map(),
): Promise<OpenedSource[]> {
  const matches = new Map([...remembered, ...byDigest(choices.columns)]);
  const answers = {
    ...choices,
    matchFor: (headings: string[]) => matches.get(headingsDigest(headings)),
  };
  const opened: OpenedSource[] = [];
  let rows = 0;
  for (const [index, { name, bytes }] of files.entries()) {
    // The pilot's choices find a file by its name, so no two may share one.
    const earlier = files.slice(0, index).filter((file) => file.name === name).length;
    const sources = await readUpload({ name: earlier ? `${name} (${earlier + 1})` : name, bytes });
    for (const source of sources.flatMap((each) => openSource(each, answers))) {
      opened.push(source);
      rows += rowsIn(source);
    }
    if (rows > IMPORT_LIMITS.rows) throw tooManyRows();
  }

  const [first] = opened;
  if (first?.problem && opened.every((source) => source.problem && !source.columns)) {
    throw new Refusal(
      422,
      'unreadable_file',
      files.length > 1 ? `${first.name}: ${first.problem}` : first.problem,
    );
  }
  shareSamples(opened);
  return opened;
}

/** Nothing of the files is kept but how the pilot matched their columns. */
export async function readFiles(
  context: JobContext,
  user: User,
  task: 'parse' | 'compare',
  request: ParseRequest,
): Promise<ImportPreview | Comparison> {
  const { db, now } = context;
  const opened = await openFiles(request, await findColumnMatches(db, user.id));
  const saved = await inSnapshot(db, async (snapshot) => ({
    revision: await findRevision(snapshot, user.id),
    logbook: await findAllButFlights(snapshot, user.id),
    flights: await findFlown(snapshot, user.id),
  }));
  const today = todayOf(context, user);
  const reading = {
    ...request,
    ...saved,
    today,
    latestDay: latestDayOnEarth(now()),
    newId: randomUUID,
  };
  const answer =
    task === 'parse'
      ? previewImport(opened, reading)
      : compareImport(opened, reading, request.range);
  if (answer.rows.length > IMPORT_LIMITS.rows) throw tooManyRows();

  await saveColumnMatches(db, user.id, matchesToRemember(request, opened), now());
  return answer;
}
