import type { Knex } from 'knex';

const BY_FIELD = ['field_writes', 'conflicts'];
const IDS = ['merged_into', 'joined_aircraft_id'];

/** Null in each means a record that was written whole at its `updated_at`, as every earlier one was. */
const ADDED = {
  users: BY_FIELD,
  aircraft: [...BY_FIELD, 'as_written'],
  tags: BY_FIELD,
  requirements: [...BY_FIELD, 'as_written', 'merged_into'],
  brought_forward: [...BY_FIELD, 'as_written', 'merged_into', 'joined_aircraft_id'],
  flights: [...BY_FIELD, 'as_written'],
};

export async function up(db: Knex): Promise<void> {
  for (const [name, columns] of Object.entries(ADDED)) {
    await db.schema.alterTable(name, (table) => {
      for (const column of columns) {
        table.specificType(column, IDS.includes(column) ? 'uuid' : 'jsonb');
      }
    });
  }
}

export async function down(db: Knex): Promise<void> {
  for (const [name, columns] of Object.entries(ADDED)) {
    await db.schema.alterTable(name, (table) => table.dropColumns(...columns));
  }
}
