import type { Knex } from 'knex';

/**
 * An import notes the records that it made beside its flights, so that Undo can take them too, and a
 * matching notes the columns that held anything, so that the others are asked about once they do.
 */
export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('import_batches', (table) => {
    table.specificType('created_ids', 'uuid[]').notNullable().defaultTo('{}');
  });
  await db.schema.alterTable('import_columns', (table) => {
    table.specificType('filled', 'integer[]').notNullable().defaultTo('{}');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.alterTable('import_batches', (table) => table.dropColumn('created_ids'));
  await db.schema.alterTable('import_columns', (table) => table.dropColumn('filled'));
}
