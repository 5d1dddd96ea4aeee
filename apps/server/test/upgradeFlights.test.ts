import { createScratchDatabase } from '@rotorbook/dev/scratchDatabase';
import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { expect, onTestFinished, test } from 'vitest';

import { readDatabaseUrl } from '../src/config/config';
import { openDatabase } from '../src/db/database';
import { migrate } from '../src/db/migrate';
import { readLogbook } from '../src/modules/logbook/logbook.service';

const RELEASED = ['accounts', 'logbook', 'billing', 'imports', 'reports', 'units'];

async function databaseOfFirstRelease() {
  const { url, drop } = await createScratchDatabase();
  const db = openDatabase(readDatabaseUrl({ ...process.env, DATABASE_URL: url }));
  onTestFinished(() => db.destroy().then(drop));
  await db.migrate.latest({
    migrationSource: {
      getMigrations: async () => RELEASED.map((name, at) => `00${at + 1}_${name}`),
      getMigrationName: (name) => name,
      getMigration: (name) => import(`../src/db/migrations/${name}.ts`),
    },
  });
  return db;
}

test('aircraft stored by 1.0.0 get their facts, and a day’s flights keep their order', async () => {
  const db = await databaseOfFirstRelease();
  const userId = crypto.randomUUID();
  const aircraft = ['C-12', 'C172', 'Mi-17'].map((designation) => anAircraft({ designation }));
  const flights = ['15', '12', '09'].map((hour) =>
    aFlight({ aircraftId: aircraft[0].id, updatedAt: `2026-03-04T${hour}:00:00.000Z` }),
  );
  const stamp = ({ id, updatedAt }) => ({
    id,
    user_id: userId,
    updated_at: updatedAt,
    revision: 1,
  });

  await db('users').insert({ id: userId, email: 'pilot@example.com', revision: 1 });
  for (const { designation, ...each } of aircraft) {
    await db('aircraft').insert({ ...stamp(each), designation, name_key: designation });
  }
  for (const flight of flights) {
    await db('flights').insert({
      ...stamp(flight),
      date: flight.date,
      aircraft_id: flight.aircraftId,
      duty_position: 'PC',
      crew_seat: 'left',
      day_hrs: 1.5,
    });
  }
  await migrate(db);

  const logbook = await readLogbook(db, userId);
  expect(aircraft.map(({ id }) => logbook.aircraft.find((each) => each.id === id))).toMatchObject([
    { civil: false, class: 'airplane_multi', engine: 'turbine', engines: 2 },
    { civil: true, class: 'airplane_single', engine: 'piston', engines: 1 },
    { civil: null, class: null },
  ]);
  expect(logbook.flights).toMatchObject(
    flights.map(({ id, updatedAt }) => ({
      id,
      loggedAt: updatedAt,
      tenths: { day: 15 },
      slices: [],
    })),
  );
});
