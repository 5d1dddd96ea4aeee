import { z } from 'zod';

import type { Aircraft } from '../aircraft/aircraft.validation';
import type { Day } from '../day/day.types';
import { daySchema } from '../day/day.validation';
import { flightHoursProblems, MAX_FLIGHT_TENTHS, tenthsSchema } from '../hours/hours.validation';
import { idListSchema, idSchema, recordShape, type FieldMerges } from '../record/record.validation';
import { typedText } from '../text/text.validation';
import { CREW_SEATS, normalizeDuty, normalizeMission, normalizeTail } from './flight.choices';

export const MAX_NOTES_LENGTH = 4000;
export const MAX_FLIGHT_TAGS = 50;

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
  tagIds: idListSchema(MAX_FLIGHT_TAGS, `A flight can carry up to ${MAX_FLIGHT_TAGS} tags`),
  notes: typedText('Notes', MAX_NOTES_LENGTH).default(''),
  source: z.enum(['manual', 'import']).default('manual'),
  /** Shared by the entries that one flight was split into, for a change of duty or seat. */
  sortieId: idSchema().nullable().default(null),
});

export const flightSchema = flightFieldsSchema.extend(recordShape);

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

export const FLIGHT_MERGES: FieldMerges<FlightFields> = {
  date: 'alone',
  aircraftId: 'group:hours',
  tailNumber: 'alone',
  mission: 'alone',
  dutyPosition: 'alone',
  crewSeat: 'alone',
  tenths: 'group:hours',
  tagIds: 'set',
  notes: 'alone',
  source: 'alone',
  sortieId: 'alone',
};
