import type { SettledChange } from '@rotorbook/domain';
import type { Knex } from 'knex';

/** Every change of the earlier pushes that touched any of these records. */
export async function findHistory(
  db: Knex,
  userId: string,
  recordIds: string[],
): Promise<SettledChange[]> {
  const receipts: string[] = await db('push_receipts')
    .where({ user_id: userId })
    .whereRaw('exists (select from unnest(record_ids) as id where id = any(?))', [recordIds])
    .pluck('changes');
  return receipts.flatMap((changes): SettledChange[] => JSON.parse(changes));
}

/** The changes are kept as text, since jsonb cannot hold every string that a change's id may be. */
export async function insertReceipt(
  db: Knex,
  userId: string,
  settled: SettledChange[],
  now: Date,
): Promise<void> {
  if (settled.length === 0) return;
  await db('push_receipts').insert({
    user_id: userId,
    created_at: now,
    record_ids: settled.map(({ recordId }) => recordId),
    changes: JSON.stringify(settled),
  });
}

export async function deleteReceiptsBefore(db: Knex, cutOff: Date): Promise<void> {
  await db('push_receipts').where('created_at', '<', cutOff).delete();
}
