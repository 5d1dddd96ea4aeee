import type { Day, ReportType } from '@rotorbook/domain';
import type { Knex } from 'knex';

export type ReportFile = { filename: string; content: Buffer };

type Report = ReportFile & {
  id: string;
  userId: string;
  type: ReportType;
  from: Day;
  to: Day;
  createdAt: Date;
};

export async function insertReport(db: Knex, report: Report): Promise<void> {
  const { userId, filename, createdAt, ...columns } = report;
  await db('reports').insert({
    ...columns,
    user_id: userId,
    file_path: filename,
    created_at: createdAt,
  });
}

export async function findReportFile(
  db: Knex,
  { id, userId, madeAfter }: { id: string; userId: string; madeAfter: Date },
): Promise<ReportFile | undefined> {
  return db('reports')
    .where({ id, user_id: userId })
    .where('created_at', '>', madeAfter)
    .first('file_path as filename', 'content');
}

export async function deleteReportsMadeBy(db: Knex, moment: Date): Promise<void> {
  await db('reports').where('created_at', '<=', moment).delete();
}
