import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import { pingDatabase } from './health.queries';

export async function requireDatabase({ db }: ServerContext): Promise<void> {
  try {
    await pingDatabase(db);
  } catch (cause) {
    throw new Refusal(503, 'database_down', 'The database is not answering.', { cause });
  }
}
