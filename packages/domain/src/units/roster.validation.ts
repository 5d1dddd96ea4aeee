import { z } from 'zod';

import type { Day } from '../day/day.types';
import { daySchema } from '../day/day.validation';
import { TIME_FIELDS } from '../hours/hours.types';
import { PLANNED_MODES } from '../readiness/plan/waysToFly.service';
import { STATUSES } from '../readiness/readiness.types';
import { idSchema } from '../record/record.validation';
import { MEASURES, REQUIREMENT_KINDS } from '../requirement/requirement.choices';
import { labelSchema, setStandingSchema } from './unit.validation';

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

export const rosterItemsQuerySchema = rosterQuerySchema.extend({
  /** Whether each task is an item, or the whole list is one. */
  tasks: z.enum(['each', 'list'], 'tasks is each or list').default('each'),
});

export const planQuerySchema = z.object({ through: daySchema.optional() });

/** No past day is judged: hours compared from one day to the next would show single flights. */
export function laterDaySchema(today: Day) {
  return z.object({ on: daySchema.refine((on) => on >= today, 'Choose today or a later day') });
}

const periodSchema = range.extend({
  /** Amounts are tenths of this: 3 landings are 30. */
  measure: z.enum(MEASURES),
  loggedTenths: tenths,
  minTenths: tenths,
  remainingTenths: tenths,
  paceTenths: tenths,
});

/** A requirement, the task list, an aircraft with no currency, or a set that is not accepted. */
const rosterItemSchema = z.object({
  id: z.string(),
  kind: z.enum(REQUIREMENT_KINDS),
  title: z.string(),
  /** The same for like requirements of different aviators, whatever each has named theirs. */
  topic: z.string(),
  aircraft: z.array(z.string()),
  status: z.enum(STATUSES),
  label: z.string(),
  badge: z.string(),
  advice: z.string(),
  expiresOn: day.nullable(),
  daysLeft: z.number().nullable(),
  period: periodSchema.nullable(),
  missedPeriod: periodSchema.nullable(),
  /** The last day of the closed period that keeps a minimum red. */
  missedOn: day.nullable(),
});

export const judgedPersonSchema = person.extend({
  /** The first of the units asked about that the aviator is in. */
  unitId: z.string(),
  labels: z.array(labelSchema),
  sets: z.array(setStandingSchema),
  status: z.enum(STATUSES),
  /** The day judged, on the aviator's calendar. */
  day,
  lastSyncedAt: z.string().nullable(),
  daysSinceSync: z.number().nullable(),
});

const rosterAviatorSchema = judgedPersonSchema.extend({
  aircraft: z.array(z.string()),
  /** Most urgent first. */
  items: z.array(rosterItemSchema),
  /** Currencies for any aircraft, judged again on each one's own flights where that holds. */
  byAircraft: z.array(rosterItemSchema),
  /** The minimum that stands for the aviator's period hours. */
  leadingItemId: z.string().nullable(),
});

export const rosterSchema = z.object({
  /** The whole unit's last 30 days, whichever day is judged. */
  recentTenths: tenths,
  aviators: z.array(rosterAviatorSchema),
});

export const unitPlanSchema = z.object({
  aviators: z.array(
    judgedPersonSchema.extend({
      flying: z.array(
        z.object({
          aircraft: z.string().nullable(),
          mode: z.enum(PLANNED_MODES),
          /** The duty and seat, where they matter. */
          position: z.string(),
          /** Zero where a flight of any length will do. */
          tenths,
          serves: z.string(),
        }),
      ),
      /** What needs flying that none of their aircraft can give. */
      unplanned: z.string(),
    }),
  ),
});

const adjustedPeriod = range.extend({ adjustedFor: z.string().nullable() });

const detailItemSchema = rosterItemSchema.extend({
  rule: z.string(),
  /** What counted toward a minimum of hours in each month of its period that has begun. */
  monthlyTenths: z.array(tenths),
  /** Set where this unit issued it. */
  setName: z.string().nullable(),
  /** For a minimum that this unit issued. `tenthsByMonths[4]` is its share for four months. */
  adjustable: z
    .object({ open: adjustedPeriod, last: adjustedPeriod, tenthsByMonths: z.array(tenths) })
    .nullable(),
});

export const aviatorDetailSchema = rosterAviatorSchema.extend({
  items: z.array(detailItemSchema),
  tasks: z.array(detailItemSchema),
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

export type JudgedPerson = z.output<typeof judgedPersonSchema>;
export type RosterItemsQuery = z.output<typeof rosterItemsQuerySchema>;
export type DetailItem = z.output<typeof detailItemSchema>;
export type UnitPlan = z.output<typeof unitPlanSchema>;
export type PlanAviator = UnitPlan['aviators'][number];
