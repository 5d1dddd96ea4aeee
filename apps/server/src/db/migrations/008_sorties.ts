import { modelFacts, NO_COUNTS, NO_FAA_TENTHS } from '@rotorbook/domain';
import type { Knex } from 'knex';

async function describeStoredAircraft(db: Knex): Promise<void> {
  const names = await db('aircraft').distinct().pluck<string[]>('designation');
  const models = names.map((designation) => ({ designation, ...modelFacts(designation) }));
  await db.raw(
    `update aircraft
        set (civil, class, engine, engines) = (known.civil, known.class, known.engine, known.engines)
       from json_to_recordset(?)
         as known(designation text, civil boolean, class text, engine text, engines int)
      where aircraft.designation = known.designation`,
    [JSON.stringify(models)],
  );
}

export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('aircraft', (table) => {
    table.boolean('civil');
    table.enum('class', ['helicopter', 'airplane_single', 'airplane_multi', 'other']);
    table.enum('engine', ['piston', 'turbine', 'jet']);
    table.smallint('engines');
    table.uuid('simulates_id');
  });
  await describeStoredAircraft(db);

  await db.schema.alterTable('flights', (table) => {
    table.timestamp('logged_at');
    table.jsonb('slices').notNullable().defaultTo('[]');
    table.text('route').notNullable().defaultTo('');
    table.jsonb('counts').notNullable().defaultTo(JSON.stringify(NO_COUNTS));
    table.jsonb('faa_tenths').notNullable().defaultTo(JSON.stringify(NO_FAA_TENTHS));
    table.jsonb('tag_counts').notNullable().defaultTo('[]');
  });
  // A day's flights were in the order of their last change, and they keep that order.
  await db('flights').update({ logged_at: db.ref('updated_at') });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.alterTable('flights', (table) => {
    table.dropColumns('logged_at', 'slices', 'route', 'counts', 'faa_tenths', 'tag_counts');
  });
  await db.schema.alterTable('aircraft', (table) => {
    table.dropColumns('civil', 'class', 'engine', 'engines', 'simulates_id');
  });
}
