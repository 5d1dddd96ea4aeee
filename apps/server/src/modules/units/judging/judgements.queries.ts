import type { Day, Judgement, StatusFlight } from '@rotorbook/domain';
import type { Knex } from 'knex';
import { recordFromRow, type RecordRow } from '../../logbook/logbook.queries';
import { fieldsOf } from '../../logbook/logbook.tables';

/** `basis` names all that a judgement rests on. One that was kept with another is out of date. */
export type JudgementKey = { userId: string; today: Day; day: Day; basis: string };
export type Part = keyof Judgement;

const COLUMNS: Record<Part, string> = {
  totals: 'totals',
  summary: 'summary',
  tasks: 'tasks',
  board: 'board',
  taskBoard: 'task_board',
  plan: 'plan',
};

const LATER_DAYS_KEPT = 4;

/** What no status depends on. */
const UNREAD = new Set([
  'id',
  'updatedAt',
  'loggedAt',
  'deleted',
  'mission',
  'notes',
  'route',
  'source',
  'faaTenths',
]);

/** These parts of each kept judgement that still holds, by user. */
export async function selectJudgements<Wanted extends Part>(
  db: Knex,
  keys: readonly JudgementKey[],
  parts: readonly Wanted[],
) {
  const columns = ['"userId"', ...parts.map((part) => `${COLUMNS[part]} as "${part}"`)];
  const { rows } = await db.raw<{ rows: (Pick<Judgement, Wanted> & { userId: string })[] }>(
    `select ${columns.join()}
       from json_to_recordset(?) as asked ("userId" uuid, day date, basis text)
       join judged_aviators kept
         on user_id = "userId" and kept.day = asked.day and kept.basis = asked.basis`,
    [JSON.stringify(keys)],
  );
  return new Map<string, Pick<Judgement, Wanted>>(rows.map((row) => [row.userId, row]));
}

/** Keeps today's judgement, and those of the last few other days that were asked about. */
export async function saveJudgement(
  db: Knex,
  key: JudgementKey,
  judgement: Judgement,
): Promise<void> {
  const { userId, today, day, basis } = key;
  const parts = Object.entries(COLUMNS).map(([part, column]) => [
    column,
    JSON.stringify(judgement[part as Part]),
  ]);
  await db('judged_aviators')
    .insert({ user_id: userId, day, basis, judged_at: db.fn.now(), ...Object.fromEntries(parts) })
    .onConflict(['user_id', 'day'])
    .merge();
  const others = () => db('judged_aviators').where({ user_id: userId }).whereNot({ day: today });
  await others()
    .whereIn('day', others().select('day').orderBy('judged_at', 'desc').offset(LATER_DAYS_KEPT))
    .delete();
}

/** By then every aviator's day has changed. This also clears out those who have left their unit. */
export async function deleteOldJudgements(db: Knex): Promise<void> {
  await db('judged_aviators').whereRaw(`judged_at < now() - interval '26 hours'`).delete();
}

/** A whole career, newest first. One JSON value is read much faster than a row for each flight. */
export async function selectStatusFlights(db: Knex, userId: string): Promise<StatusFlight[]> {
  const fields = fieldsOf('flight').filter(({ name }) => !UNREAD.has(name));
  const { rows } = await db.raw<{ rows: [{ flights: RecordRow[] }] }>(
    `select to_json(array(select flight from (
       select ${fields.map(({ name, read }) => `${read} as "${name}"`).join()}
         from flights where user_id = ? and not deleted order by date desc, logged_at desc, id
     ) as flight)) as flights`,
    [userId],
  );
  return rows[0].flights.map((row) => recordFromRow('flight', row));
}
