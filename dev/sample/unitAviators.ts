import {
  type Day,
  type Logbook,
  monthEnd,
  partsOf,
  periodOf,
  type Requirement,
  shiftDays,
  shiftMonths,
} from '@rotorbook/domain';

import { aFlight, aLogbook, aRequirement } from './builders';
import { generateCareer } from './career';

type Story =
  | 'behind_pace'
  | 'physical_due'
  | 'goggles_due'
  | 'goggles_lapsed'
  | 'second_aircraft_lapsed'
  | 'new_to_the_app';

export type AviatorSketch = {
  rank: string;
  name: string;
  /** Why the aviator is not simply current. */
  story?: Story;
  model?: string;
  daysSinceSync?: number;
};

const DAYS_SINCE_GOGGLES: Partial<Record<Story, number>> = { goggles_due: 49, goggles_lapsed: 64 };

function taskList(
  { story, model }: AviatorSketch,
  { aircraft, tags }: Logbook,
  seed: number,
  today: Day,
): Requirement[] {
  if (story === 'new_to_the_app') return [];
  const [primary, second] = aircraft.map(({ id }) => ({ aircraftIds: [id] }));
  const yearly = (name: string, dueDate: Day) =>
    ({ kind: 'readiness_item', name, dueDate, repeatMonths: 12 }) as const;
  const monthsOff = (months: number) => monthEnd(shiftMonths(today, months));

  const requirements: Partial<Requirement>[] = [
    { ...primary },
    { ...primary, name: 'NVG currency', category: 'nvg', minTenths: 10 },
    { kind: 'semiannual_min', name: 'Aircraft hours', category: 'aircraft', minTenths: 480 },
    { kind: 'semiannual_min', name: 'NVG hours', category: 'nvg', minTenths: 90 },
    yearly(
      'Flight physical',
      story === 'physical_due' ? shiftDays(today, 24) : monthsOff(2 + (seed % 9)),
    ),
    yearly('Standardization evaluation', monthsOff(2 + (seed % 5))),
  ];
  if (story === 'second_aircraft_lapsed') requirements.push({ ...second });
  if (model === 'HH-60M')
    requirements.push({ name: 'Hoist', category: 'tag', tagId: tags[0]?.id, windowDays: 90 });
  return requirements.map(aRequirement);
}

/** A career that is bent to tell the sketch's story, whatever day it is. */
export function sketchLogbook(sketch: AviatorSketch, seed: number, today: Day): Logbook {
  const { rank, name, story, model = 'UH-60M', daysSinceSync = 0 } = sketch;
  const career = generateCareer({
    seed,
    flights: 200 + (seed % 5) * 60,
    today: shiftDays(today, -daysSinceSync),
  });
  const [primary, second] = career.aircraft;
  // Two months or more are left of every period, so no minimum is due soon.
  const birthMonth = partsOf(shiftMonths(today, story ? 2 : 2 + (seed % 3))).month;

  const lastGoggles = aFlight({
    date: shiftDays(
      today,
      -((story && DAYS_SINCE_GOGGLES[story]) ?? daysSinceSync + 2 + (seed % 9)),
    ),
    aircraftId: primary?.id,
    tenths: { night: 18, nvg: 18 },
    tagIds: career.tags.slice(0, 1).map(({ id }) => id),
  });
  const grounded = { from: periodOf(today, birthMonth).start, to: shiftDays(today, -21) };
  const flights = career.flights
    .filter(({ date, tenths }) => tenths.nvg === 0 || date < lastGoggles.date)
    .filter(({ date }) => story !== 'behind_pace' || date < grounded.from || date > grounded.to);

  return aLogbook({
    profile: { displayName: name, rank, birthMonth },
    aircraft: career.aircraft.map((each) => {
      if (each === primary) return { ...each, designation: model };
      return each === second ? { ...each, archived: story !== 'second_aircraft_lapsed' } : each;
    }),
    tags: career.tags,
    requirements: taskList(sketch, career, seed, today),
    flights: [lastGoggles, ...flights],
  });
}
