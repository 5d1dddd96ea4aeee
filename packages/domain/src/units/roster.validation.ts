import { z } from 'zod';

import type { Day } from '../day/day.types';
import { daySchema } from '../day/day.validation';
import { TIME_FIELDS } from '../hours/hours.types';
import { STATUSES } from '../readiness/readiness.types';
import { idSchema } from '../record/record.validation';
import { REQUIREMENT_KINDS } from '../requirement/requirement.choices';

// The server sends a manager only the fields that are named here.

/** Worst first. `unconfirmed` is a green that rests on a logbook not heard from for long. */
export const ROSTER_STATUSES = ['red', 'amber', 'grey', 'unconfirmed', 'green'] as const;

export const UNIT_HOUR_CATEGORIES = ['total', ...TIME_FIELDS] as const;
const categorySchema = z.enum(UNIT_HOUR_CATEGORIES, 'Choose total or a recorded kind of time');

const day = z.string();
const tenths = z.number();
const range = z.object({ start: day, end: day });
const person = z.object({ userId: z.string(), name: z.string() });

export const rosterQuerySchema = z.object({
  /** The day to judge, with no more flying before it. Left out, each aviator's own today. */
  on: daySchema.optional(),
});

/** No past day is judged: hours compared from one day to the next would show single flights. */
export function laterDaySchema(today: Day) {
  return z.object({ on: daySchema.refine((on) => on >= today, 'Choose today or a later day') });
}

const rosterItemSchema = z.object({
  id: z.string(),
  kind: z.enum(REQUIREMENT_KINDS),
  title: z.string(),
  /** The same for like requirements of different aviators, whatever each has named theirs. */
  topic: z.string(),
  aircraft: z.array(z.string()),
  status: z.enum(STATUSES),
  badge: z.string(),
  advice: z.string(),
  expiresOn: day.nullable(),
  daysLeft: z.number().nullable(),
  period: range
    .extend({
      loggedTenths: tenths,
      minTenths: tenths,
      remainingTenths: tenths,
      paceTenths: tenths,
    })
    .nullable(),
  /** The last day of the closed period that keeps a minimum red. */
  missedOn: day.nullable(),
});

const rosterAviatorSchema = person.extend({
  status: z.enum(STATUSES),
  /** The day judged, on the aviator's calendar. */
  day,
  lastSyncedAt: z.string().nullable(),
  daysSinceSync: z.number().nullable(),
  aircraft: z.array(z.string()),
  /** Most urgent first. */
  items: z.array(rosterItemSchema),
  /** The minimum that stands for the aviator's period hours. */
  leadingItemId: z.string().nullable(),
});

export const rosterSchema = z.object({
  /** The whole unit's last 30 days, whichever day is judged. */
  recentTenths: tenths,
  aviators: z.array(rosterAviatorSchema),
});

export const aviatorDetailSchema = rosterAviatorSchema.extend({
  items: z.array(
    rosterItemSchema.extend({
      rule: z.string(),
      /** What counted toward a minimum in each month of its period that has begun. */
      monthlyTenths: z.array(tenths),
    }),
  ),
  career: z.array(z.object({ aircraft: z.string(), tenths: z.record(categorySchema, tenths) })),
});

const MONTHS_MESSAGE = 'Ask for 1 to 36 months';

export const unitHoursQuerySchema = z.object({
  months: z.coerce
    .number(MONTHS_MESSAGE)
    .int(MONTHS_MESSAGE)
    .min(1, MONTHS_MESSAGE)
    .max(36, MONTHS_MESSAGE)
    .default(12),
  category: categorySchema.default('total'),
  /** Narrows the answer to one aviator. */
  userId: idSchema().optional(),
});

export const unitHoursSchema = z.object({
  range,
  category: categorySchema,
  /** Here and below, `monthlyTenths` has a figure for each month of the range. */
  aircraft: z.array(z.object({ name: z.string(), monthlyTenths: z.array(tenths) })),
  aviators: z.array(person.extend({ monthlyTenths: z.array(tenths) })),
});

const unitFiguresSchema = z.object({
  aviators: z.number(),
  counts: z.record(z.enum(ROSTER_STATUSES), z.number()),
  recentTenths: tenths,
  monthlyTenths: z.array(tenths),
});

export const unitsOverviewSchema = z.object({
  range,
  /** Counts an aviator once, however many of the units they are in. */
  all: unitFiguresSchema,
  aircraft: unitHoursSchema.shape.aircraft,
  units: z.array(unitFiguresSchema.extend({ id: z.string(), name: z.string() })),
});

export type RosterStatus = (typeof ROSTER_STATUSES)[number];
export type RosterItem = z.output<typeof rosterItemSchema>;
export type RosterAviator = z.output<typeof rosterAviatorSchema>;
export type Roster = z.output<typeof rosterSchema>;
export type AviatorDetail = z.output<typeof aviatorDetailSchema>;
export type UnitHoursQuery = z.output<typeof unitHoursQuerySchema>;
export type UnitHours = z.output<typeof unitHoursSchema>;
export type UnitFigures = z.output<typeof unitFiguresSchema>;
export type UnitsOverview = z.output<typeof unitsOverviewSchema>;
