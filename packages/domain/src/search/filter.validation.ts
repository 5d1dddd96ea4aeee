import { z } from 'zod';

import { civilFilterSchema } from '../civil/civil.validation';
import { daySchema } from '../day/day.validation';
import { TIME_CATEGORIES } from '../hours/hours.types';

const choices = z.array(z.string()).readonly();

const flightFilterSchema = z
  .object({
    from: daySchema,
    to: daySchema,
    aircraftIds: choices,
    /** A blank one stands for flights with no mission. */
    missions: choices,
    duties: choices,
    categories: z.array(z.enum(TIME_CATEGORIES)).readonly(),
    tagIds: choices,
    civil: civilFilterSchema,
  })
  .partial();

/** A flight must pass every part that is given, and passes a list by matching any of it. */
export type FlightFilter = z.output<typeof flightFilterSchema>;

/** Reads a filter from the JSON in a link. Null when the link is damaged. */
export function readFlightFilter(json: string): FlightFilter | null {
  try {
    return flightFilterSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
