import {
  type Day,
  type Flight,
  type Logbook,
  type MemberLabel,
  modesFlown,
  periodOf,
  shiftDays,
} from '@rotorbook/domain';
import { batchesOf } from '@rotorbook/server/modules/units/batches';
import type { Stack } from '../stack';
import { aLogbook, aRequirement, aTag } from './builders';
import { generateCareer } from './career';
import { enlistWithoutMail } from './enlist';
import { seededRandom } from './random';
import { firstLineSet, SAMPLE_TASKS, staffSet, YEARLY_ITEMS } from './unitSets';
import { markSynced } from './units';

const FIRST_NAMES =
  'Aaron Bianca Cole Devon Elena Felix Gwen Hector Imani Jonas Kara Liam Maya Nate Olga Pete Quinn Rosa Seth Tara Umar Vera Wade'.split(
    ' ',
  );
const SURNAMES =
  `Abbott Acosta Banks Becker Bishop Boyd Cho Cruz Dalton Diaz Doyle Ellis Farrell Flores Foster Garza Gibbs
  Grant Hale Hayes Holt Ibarra Ito Jensen Joyce Kane Kim Kowalski Lam Larsen Lowe Malik McCoy Mendez Nash Nguyen
  Ortega Osei Park Patel Quist Ramos Reed Rossi Salas Shaw Silva Stone Tate Tran Ueda Vance Vega Walsh Webb Wolfe Yates Young Zamora`.split(
    /\s+/,
  );
const RANKS = ['CW2', 'CW3', '1LT', 'CW2', 'CPT', 'WO1', 'CW2', 'CW4', 'CW3'];
const COMPANIES = ['A Co', 'B Co', 'C Co', 'A Co', 'B Co', 'C Co', 'HHC'];
const TASKS_A_FLIGHT = 5;

/** Ticks a few tasks off on each flight since `since`, going round the list. */
export function withTasksFlown(logbook: Logbook, tasks: readonly string[], since: Day): Logbook {
  const tags = tasks.map((name) => aTag({ name }));
  let turn = 0;
  const tick = (flight: Flight): Flight => {
    const mode = modesFlown(flight).at(-1);
    if (flight.date < since || !mode) return flight;
    const ids = Array.from({ length: TASKS_A_FLIGHT }, () => tags[turn++ % tags.length]?.id ?? '');
    return {
      ...flight,
      tagIds: [...flight.tagIds, ...ids],
      tagCounts: ids.map((tagId) => ({ tagId, mode, count: 1 })),
    };
  };
  return { ...logbook, tags: [...logbook.tags, ...tags], flights: logbook.flights.map(tick) };
}

/** Most are current. A few have been off the schedule, or off goggles, for some weeks. */
function battalionLogbook(seat: number, today: Day): Logbook {
  const random = seededRandom(seat);
  const career = generateCareer({
    seed: seat,
    flights: 120,
    today: shiftDays(today, -random.between(0, 20)),
  });
  const birthMonth = random.between(1, 12);
  const lastFlown = shiftDays(today, seat % 17 === 5 ? -random.between(48, 75) : 0);
  const lastGoggles = shiftDays(today, seat % 9 === 2 ? -random.between(40, 62) : 0);
  const logbook = aLogbook({
    profile: {
      displayName: `${FIRST_NAMES[seat % FIRST_NAMES.length]} ${SURNAMES[(seat * 7) % SURNAMES.length]}`,
      rank: RANKS[seat % RANKS.length],
      birthMonth,
    },
    aircraft: career.aircraft.map((each) => ({
      ...each,
      archived: !/60M$/.test(each.designation),
    })),
    tags: career.tags,
    requirements: YEARLY_ITEMS.map((name) =>
      aRequirement({
        kind: 'readiness_item',
        name,
        repeatMonths: 12,
        dueDate: shiftDays(today, random.between(-4, 364)),
      }),
    ),
    flights: career.flights
      .filter(({ date, tenths }) => date <= lastFlown && (tenths.nvg === 0 || date <= lastGoggles))
      .map((flight) =>
        flight.tenths.sim > 0 ? flight : { ...flight, aircraftId: career.aircraft[0]?.id ?? '' },
      ),
  });
  return withTasksFlown(logbook, SAMPLE_TASKS, periodOf(today, birthMonth, 'year').start);
}

function labelsOf(seat: number): MemberLabel[] {
  const company = COMPANIES[seat % COMPANIES.length] ?? '';
  const rank = RANKS[seat % RANKS.length];
  const qualifications = { CW4: ['PC', 'IP'], CW3: ['PC'], CPT: ['PC'] }[rank ?? ''] ?? [];
  return [
    { kind: 'company', name: company },
    { kind: 'fac', name: company === 'HHC' ? 'FAC 2' : 'FAC 1' },
    { kind: 'level', name: rank === 'WO1' ? 'RL 2' : 'RL 1' },
    ...qualifications.map((name) => ({ kind: 'qualification', name }) as const),
  ];
}

/** A battalion with two sets. A few aviators have yet to accept theirs. */
export async function seedBattalion(
  stack: Stack,
  today: Day,
  { email, size = 120 }: { email?: string; size?: number } = {},
) {
  const manager = await stack.createPilot({
    email,
    logbook: aLogbook({ profile: { displayName: 'Sam Okimoto', rank: 'CW5' } }),
  });
  const { units } = manager.api;
  const { id: unitId } = await units.create({ name: '2nd Assault Battalion' });
  const setIds = {
    'FAC 1': (await units.createSet(unitId, firstLineSet())).id,
    'FAC 2': (await units.createSet(unitId, staffSet())).id,
  };

  const seats = Array.from({ length: size }, (_, seat) => {
    const logbook = battalionLogbook(seat, today);
    const labels = labelsOf(seat);
    const setId = setIds[labels.some(({ name }) => name === 'FAC 2') ? 'FAC 2' : 'FAC 1'];
    const address = `${logbook.profile.displayName.replace(' ', '.')}@rotorbook.test`.toLowerCase();
    return { seat, logbook, labels, setId, address };
  });

  async function join({ seat, logbook, labels, setId, address }: (typeof seats)[number]) {
    const pilot = await stack.createPilot({ email: address, logbook });
    await markSynced(stack, pilot, seat % 31 === 12 ? 20 : seat % 3);
    await enlistWithoutMail(stack, { unitId, setId }, [pilot.id]);
    const retire = logbook.requirements.map(({ id }) => id);
    if (seat % 25 !== 3) await pilot.api.units.acceptSet(unitId, setId, { retire });
    return { ...pilot, labels };
  }
  const aviators = [];
  for (const some of batchesOf(seats, 4)) aviators.push(...(await Promise.all(some.map(join))));

  const labels = new Map(
    aviators.flatMap((each) => each.labels).map((label) => [label.name, label]),
  );
  for (const label of labels.values()) {
    const holders = aviators.filter((each) => each.labels.some(({ name }) => name === label.name));
    await units.relabel(unitId, { userIds: holders.map(({ id }) => id), add: [label] });
  }
  return { manager, unitId, aviators };
}
