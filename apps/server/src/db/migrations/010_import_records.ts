import type { Knex } from 'knex';

/** An import notes the records that it made beside its flights, so that Undo can take them too. */
export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('import_batches', (table) => {
    table.specificType('created_ids', 'uuid[]').notNullable().defaultTo('{}');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.alterTable('import_batches', (table) => table.dropColumn('created_ids'));
}
