import type { Day } from '@rotorbook/domain';

import type { Pilot, Stack } from '../stack';
import { aLogbook } from './builders';
import { enlist } from './enlist';
import { type AviatorSketch, sketchLogbook } from './unitAviators';

const DAY_MS = 24 * 60 * 60_000;

const IN_BOTH: AviatorSketch = { rank: 'CW4', name: 'James Whitfield' };

const UNITS: { name: string; aviators: AviatorSketch[]; invited: string[] }[] = [
  {
    name: 'A Company',
    aviators: [
      IN_BOTH,
      { rank: 'CW2', name: 'Dana Okafor', story: 'goggles_lapsed', daysSinceSync: 1 },
      { rank: 'CW3', name: 'Miguel Serrano', story: 'second_aircraft_lapsed' },
      { rank: '1LT', name: 'Anna Lindqvist', story: 'behind_pace', daysSinceSync: 2 },
      { rank: 'CW2', name: 'Ren Tanaka', story: 'physical_due' },
      { rank: 'CW2', name: 'Paweł Novak', story: 'goggles_due', daysSinceSync: 1 },
      { rank: 'WO1', name: 'Léa Baptiste', story: 'new_to_the_app', daysSinceSync: 4 },
      { rank: 'CW3', name: 'Tom Gallagher', daysSinceSync: 19 },
      { rank: 'CPT', name: 'Priya Raman' },
      { rank: 'CW2', name: 'Caleb Yazzie', daysSinceSync: 1 },
      { rank: 'CW2', name: 'Nora Haddad' },
      { rank: '1LT', name: 'Owen Brandt' },
      { rank: 'CW3', name: 'Keisha Monroe', daysSinceSync: 1 },
    ],
    invited: ['aviator', 'delgado', 'oconnell'],
  },
  {
    name: 'C Company (Medevac)',
    aviators: [
      IN_BOTH,
      { rank: 'CPT', name: 'Grace Adeyemi', model: 'HH-60M' },
      { rank: 'CW3', name: 'Luis Carrillo', model: 'HH-60M', daysSinceSync: 1 },
      { rank: 'CW2', name: 'Hannah Voss', model: 'HH-60M', story: 'goggles_due' },
      { rank: 'CW2', name: 'Eli Sandoval', model: 'HH-60M', story: 'goggles_lapsed' },
      { rank: '1LT', name: 'Mei Zhou', model: 'HH-60M', story: 'behind_pace', daysSinceSync: 1 },
      { rank: 'CW2', name: 'Isaac Thornton', model: 'HH-60M' },
    ],
    invited: ['ferreira'],
  },
];

export const SAMPLE_AVIATORS = [...new Set(UNITS.flatMap(({ aviators }) => aviators))];

const addressOf = (name: string) => `${name}@rotorbook.test`.toLowerCase();

/** As if the pilot's phone, in this machine's time zone, had last synced so many days ago. */
export async function markSynced({ context: { db, now } }: Stack, { id }: Pilot, daysAgo: number) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const syncedAt = new Date(now().getTime() - daysAgo * DAY_MS);
  await db('users').where({ id }).update({ last_synced_at: syncedAt, time_zone: timeZone });
}

/** Gives `manager@rotorbook.test` two units, filled through the API as a manager would fill them. */
export async function seedUnits(stack: Stack, today: Day) {
  const logbook = aLogbook({ profile: { displayName: 'Erin Marsh', rank: 'MAJ' } });
  const manager = await stack.createPilot({ email: addressOf('manager'), logbook });
  const units = await Promise.all(
    UNITS.map(async (unit) => ({
      ...unit,
      ...(await manager.api.units.create({ name: unit.name })),
    })),
  );

  async function addAviator(member: AviatorSketch, index: number) {
    const email = addressOf(member.name.slice(member.name.indexOf(' ') + 1));
    const pilot = await stack.createPilot({
      email,
      logbook: sketchLogbook(member, index, today),
    });
    await markSynced(stack, pilot, member.daysSinceSync ?? 0);
    for (const { id } of units.filter(({ aviators }) => aviators.includes(member))) {
      await enlist({ manager, unitId: id }, pilot);
    }
  }

  await Promise.all(SAMPLE_AVIATORS.map(addAviator));
  for (const { id, invited } of units) {
    await manager.api.units.inviteList(id, {
      addresses: invited.map(addressOf).join(),
      role: 'aviator',
    });
  }
  return { manager, unitIds: units.map(({ id }) => id) };
}
