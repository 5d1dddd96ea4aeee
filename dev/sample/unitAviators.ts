import {
  assessLogbook,
  type Day,
  isBehindPace,
  type Logbook,
  monthEnd,
  partsOf,
  shiftDays,
  shiftMonths,
  type Readiness,
  type Status,
} from '@rotorbook/domain';

import { generateCareer } from './career';

const worstIs = (status: Status, title: RegExp) => (readiness: Readiness) =>
  readiness.status === status &&
  readiness.items.some((item) => item.status === status && title.test(item.title));

/** Why an aviator stands as they do, and how to tell that a logbook says so. */
const STORIES = {
  current: ({ status }) => status === 'green',
  behind_pace: ({ status, items }) =>
    status === 'green' && items.some(({ period }) => period && isBehindPace(period)),
  physical_due: worstIs('amber', /physical/),
  goggles_due: worstIs('amber', /NVG currency/),
  goggles_lapsed: worstIs('red', /NVG currency/),
  second_aircraft_lapsed: worstIs('red', /UH-60L/),
  new_to_the_app: ({ status }) => status === 'grey',
} satisfies Record<string, (readiness: Readiness) => boolean>;

export type AviatorSketch = {
  rank: string;
  name: string;
  story?: keyof typeof STORIES;
  model?: string;
};

const DAYS_WITHOUT_GOGGLES: Partial<Record<keyof typeof STORIES, number>> = {
  goggles_due: 38,
  goggles_lapsed: 62,
};
const MAX_TRIES = 500;

function draft(
  { rank, name, story = 'current', model = 'UH-60M' }: AviatorSketch,
  seed: number,
  today: Day,
): Logbook {
  const career = generateCareer({ seed, flights: 130 + (seed % 7) * 70, today });
  const [primary, second] = career.aircraft;
  const keepsSecond = story === 'second_aircraft_lapsed';
  const gogglesUntil = shiftDays(today, -(DAYS_WITHOUT_GOGGLES[story] ?? 0));
  const onLeave = { from: shiftDays(today, -60), to: shiftDays(today, -24) };

  const rules = career.requirements
    .filter(({ aircraftIds }) => keepsSecond || !aircraftIds.some((id) => id === second?.id))
    .filter(({ category }) => category !== 'tag' || model === 'HH-60M')
    .map((rule) =>
      rule.name === 'Flight physical' && story !== 'physical_due'
        ? { ...rule, dueDate: monthEnd(shiftMonths(today, 2 + (seed % 9))), lastDoneOn: null }
        : rule,
    );
  return {
    ...career,
    profile: {
      ...career.profile,
      displayName: name,
      rank,
      birthMonth: partsOf(shiftMonths(today, story === 'behind_pace' ? 2 : 1 + (name.length % 4)))
        .month,
    },
    aircraft: career.aircraft.map((each) => {
      if (each === primary) return { ...each, designation: model };
      return each === second ? { ...each, archived: !keepsSecond } : each;
    }),
    requirements: story === 'new_to_the_app' ? [] : rules,
    flights: career.flights
      .filter((_, index) => index % 3 !== 2)
      .filter(({ date, tenths }) => tenths.nvg === 0 || date <= gogglesUntil)
      .filter(({ date }) => story !== 'behind_pace' || date < onLeave.from || date > onLeave.to),
  };
}

/** Tries careers from `seed` on, until chance gives one that fits the story. */
export function sketchLogbook(sketch: AviatorSketch, seed: number, today: Day): Logbook {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const logbook = draft(sketch, seed + tries, today);
    if (STORIES[sketch.story ?? 'current'](assessLogbook(logbook, today))) return logbook;
  }
  throw new Error(`No sample career fits ${sketch.name}`);
}
