import { z } from 'zod';

import type { Aircraft } from '../aircraft/aircraft.validation';
import type { Day } from '../day/day.types';
import { daySchema, instantSchema } from '../day/day.validation';
import { MAX_FLIGHT_TENTHS } from '../hours/hours.types';
import { flightHoursProblems, tenthsSchema } from '../hours/hours.validation';
import { idListSchema, idSchema, recordShape } from '../record/record.validation';
import { typedText } from '../text/text.validation';
import { CREW_SEATS, normalizeDuty, normalizeMission, normalizeTail } from './flight.choices';
import {
  checkAgainstHours,
  countsSchema,
  faaTenthsSchema,
  slicesSchema,
  tagCountsSchema,
} from './flightDetail.validation';

export const MAX_NOTES_LENGTH = 4000;
export const MAX_ROUTE_LENGTH = 500;
export const MAX_FLIGHT_TAGS = 150;

export const flightFieldsSchema = z.object({
  date: daySchema,
  aircraftId: idSchema('Choose an aircraft'),
  tailNumber: z
    .string()
    .overwrite(normalizeTail)
    .regex(/^[A-Z0-9]{0,10}$/, 'A tail number is up to 10 letters and digits')
    .default(''),
  mission: typedText('Mission', 80).overwrite(normalizeMission).default(''),
  dutyPosition: typedText('Duty position', 30)
    .min(1, 'Choose a duty position')
    .overwrite(normalizeDuty),
  crewSeat: z.enum(CREW_SEATS, 'A seat is left, right, front, back or other').default('other'),
  tenths: tenthsSchema(MAX_FLIGHT_TENTHS, flightHoursProblems),
  /** The hours as a 2408-12 has them. Hours that were typed by category have none. */
  slices: slicesSchema,
  route: typedText('Route', MAX_ROUTE_LENGTH).default(''),
  counts: countsSchema,
  faaTenths: faaTenthsSchema,
  tagIds: idListSchema(MAX_FLIGHT_TAGS, `A flight can carry up to ${MAX_FLIGHT_TAGS} tags`),
  /** How often a tag was done, by mode. An entry counts only while its tag is in `tagIds`. */
  tagCounts: tagCountsSchema,
  notes: typedText('Notes', MAX_NOTES_LENGTH).default(''),
  source: z.enum(['manual', 'import']).default('manual'),
  /** Shared by the entries that one flight was split into, for a change of duty or seat. */
  sortieId: idSchema().nullable().default(null),
  /** Orders a day's flights and a sortie's parts. It begins as the first `updatedAt`. */
  loggedAt: instantSchema.nullable().default(null),
});

export const flightSchema = flightFieldsSchema
  .extend(recordShape)
  .superRefine(checkAgainstHours)
  .overwrite((flight) => ({
    ...flight,
    loggedAt: new Date(flight.loggedAt ?? flight.updatedAt).toJSON(),
  }));

export type FlightFields = z.output<typeof flightFieldsSchema>;
export type Flight = z.output<typeof flightSchema>;

type FlightProblem = { path: string[]; message: string };

type FlightContext = {
  /** The device's own day; on the server, `latestDayOnEarth`. */
  today: Day;
  aircraft?: Pick<Aircraft, 'designation' | 'simulator'>;
};

/** The rules that a flight's own fields cannot settle. Editor, sync and import all apply them. */
export function flightContextProblems(
  flight: Pick<FlightFields, 'date' | 'tenths'>,
  { today, aircraft }: FlightContext,
): FlightProblem[] {
  const problems: FlightProblem[] = [];
  if (flight.date > today) {
    problems.push({ path: ['date'], message: 'The date cannot be in the future' });
  }
  if (aircraft?.simulator && flight.tenths.day + flight.tenths.night > 0) {
    problems.push({
      path: ['tenths', 'sim'],
      message: `${aircraft.designation} is a simulator and takes only sim hours`,
    });
  }
  return problems;
}
