import type { Knex } from 'knex';

type Table = Knex.CreateTableBuilder;

const HOURS = ['day', 'night', 'weather', 'hood', 'nvg', 'nvs', 'sim'];
const DERIVED_CATEGORIES = ['total', 'aircraft', 'unaided_night', 'night_vision', 'instrument'];

function owned(table: Table): void {
  table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
}

/** Ids come from devices, so every key starts with the user. */
function synced(table: Table): void {
  owned(table);
  table.uuid('id').notNullable();
  table.timestamp('updated_at').notNullable();
  table.integer('revision').notNullable();
  table.boolean('deleted').notNullable().defaultTo(false);
  table.primary(['user_id', 'id']);
}

function pointsTo(table: Table, column: string, target: string) {
  return table.foreign(['user_id', column]).references(['user_id', 'id']).inTable(target);
}

/** A tombstone has no key. The check waits for the statement's end, so two names can swap. */
function uniquelyNamed(table: Table): void {
  table.text('name_key');
  table.unique(['user_id', 'name_key'], { deferrable: 'immediate' });
  table.check('deleted = (name_key is null)');
  table.uuid('merged_into');
  table.boolean('archived').notNullable().defaultTo(false);
}

function hoursInAircraft(table: Table, digits: number, maxHours: number): void {
  table.uuid('aircraft_id').notNullable();
  pointsTo(table, 'aircraft_id', 'aircraft');
  for (const category of HOURS) {
    table
      .decimal(`${category}_hrs`, digits, 1)
      .notNullable()
      .defaultTo(0)
      .checkBetween([0, maxHours]);
  }
  table.specificType(
    'total_hrs',
    'numeric generated always as (day_hrs + night_hrs + sim_hrs) stored',
  );
  table.check('greatest(nvg_hrs, nvs_hrs) <= night_hrs', [], 'aided_within_night');
  table.check(
    'greatest(hood_hrs, weather_hrs) <= day_hrs + night_hrs',
    [],
    'instrument_within_flown',
  );
}

function flights(table: Table): void {
  synced(table);
  table.date('date').notNullable();
  hoursInAircraft(table, 4, 24);
  table.text('tail_number').notNullable().defaultTo('').checkRegex('^[A-Z0-9]{0,10}$');
  table.text('mission').notNullable().defaultTo('');
  table.text('duty_position').notNullable();
  table.enum('crew_seat', ['left', 'right', 'front', 'back', 'other']).notNullable();
  table.text('notes').notNullable().defaultTo('');
  table.enum('source', ['manual', 'import']).notNullable().defaultTo('manual');
  table.uuid('sortie_id');
  // Distinct flights can share a hash, so it is not unique.
  table.text('import_hash');
  table.uuid('import_batch_id');
  table.check('total_hrs > 0 and total_hrs <= 24', [], 'total_within_a_day');
  table.check('sim_hrs = 0 or day_hrs + night_hrs = 0', [], 'sim_stands_alone');
}

function requirements(table: Table): void {
  synced(table);
  table.enum('kind', ['currency', 'semiannual_min', 'readiness_item']).notNullable();
  table.text('name').notNullable();
  table.specificType('aircraft_ids', 'uuid[]').notNullable().defaultTo('{}');
  table.enum('category', [...HOURS, ...DERIVED_CATEGORIES, 'tag']);
  table.uuid('tag_id');
  pointsTo(table, 'tag_id', 'tags');
  table.decimal('min_hours', 4, 1).checkBetween([0, 999.9]);
  table.integer('window_days').checkPositive();
  table.date('due_date');
  table.integer('warn_days').notNullable().defaultTo(30);
  table.boolean('counts_simulator').notNullable().defaultTo(false);
  table.boolean('accumulate').notNullable().defaultTo(false);
  table.enum('span', ['half_year', 'year']).notNullable().defaultTo('half_year');
  table.integer('repeat_months').checkPositive();
  table.date('last_done_on');
  table.date('created_on');
  table.jsonb('adjustments').notNullable().defaultTo('[]');
}

const TABLES: Record<string, (table: Table) => void> = {
  aircraft(table) {
    synced(table);
    table.text('designation').notNullable();
    table.boolean('simulator').notNullable().defaultTo(false);
    uniquelyNamed(table);
  },
  tags(table) {
    synced(table);
    table.text('name').notNullable();
    table.text('color').notNullable();
    uniquelyNamed(table);
  },
  flights,
  flight_tags(table) {
    table.uuid('user_id').notNullable();
    table.uuid('flight_id').notNullable();
    table.uuid('tag_id').notNullable();
    table.smallint('position').notNullable().defaultTo(0);
    table.primary(['user_id', 'flight_id', 'tag_id']);
    pointsTo(table, 'flight_id', 'flights').onDelete('CASCADE');
    pointsTo(table, 'tag_id', 'tags').onDelete('CASCADE');
  },
  requirements,
  brought_forward(table) {
    synced(table);
    table.date('as_of').notNullable();
    hoursInAircraft(table, 6, 50_000);
    table.jsonb('duties').notNullable().defaultTo('[]');
    table.decimal('combat_hrs', 6, 1);
    table.decimal('imminent_danger_hrs', 6, 1);
  },
  // A restored database hands out the same numbers again, but never with the same epoch.
  revisions(table) {
    owned(table);
    table.integer('revision').notNullable();
    table.text('epoch').notNullable();
    table.primary(['user_id', 'revision']);
  },
  push_receipts(table) {
    owned(table);
    table.timestamp('created_at').notNullable().index();
    table.specificType('record_ids', 'uuid[]').notNullable();
    table.text('changes').notNullable();
    table.index('user_id');
  },
};

export async function up(db: Knex): Promise<void> {
  for (const [name, build] of Object.entries(TABLES)) await db.schema.createTable(name, build);
  // Both conditions hold for every row. They keep these indexes from look-ups by id: for a user who
  // is new to its statistics, PostgreSQL would pick one and read the whole career for each key.
  await db.raw('create index on flights (user_id, revision) where revision is not null');
  await db.raw('create index on flights (user_id, date, id) where date is not null');
  // Compressing a receipt takes longer than writing it.
  await db.raw('alter table push_receipts alter changes set storage external');
}

export async function down(db: Knex): Promise<void> {
  for (const name of Object.keys(TABLES).reverse()) await db.schema.dropTable(name);
}
