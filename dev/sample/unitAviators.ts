import {
  assessLogbook,
  type Day,
  type Logbook,
  monthEnd,
  partsOf,
  shiftDays,
  shiftMonths,
  type Status,
} from '@rotorbook/domain';

import { generateCareer } from './career';

/** Why an aviator stands as they do. */
const STORIES = {
  current: 'green',
  behind_pace: 'green',
  physical_due: 'amber',
  goggles_due: 'amber',
  goggles_lapsed: 'red',
  second_aircraft_lapsed: 'red',
  new_to_the_app: 'grey',
} satisfies Record<string, Status>;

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

/** Tries careers from `seed` on, until chance gives one with the status that the story calls for. */
export function sketchLogbook(sketch: AviatorSketch, seed: number, today: Day): Logbook {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const logbook = draft(sketch, seed + tries, today);
    if (assessLogbook(logbook, today).status === STORIES[sketch.story ?? 'current']) return logbook;
  }
  throw new Error(`No sample career fits ${sketch.name}`);
}
