import { z } from 'zod';

import type { Day } from '../day/day.types';
import { flightContextProblems } from '../flight/flight.validation';
import { typedHoursSchema } from '../hours/hours.validation';
import type { Logbook } from '../record/record.types';
import {
  CARRIED_COUNTS,
  CARRIED_TIMES,
  ENTRY_MODES,
  MODE_BOXES,
  TOTAL_BOXES,
} from './broughtForward.choices';
import { broughtForwardFieldsSchema, type BroughtForwardFields } from './broughtForward.validation';
import { workOutTotals, type TypedTotals } from './typedTotals.service';

const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+([.:]\d*)?$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d?\.\d{3}(,\d*)?$/;

/** A career's hours as typed. Here `1,500` is fifteen hundred, where for one flight it is 1.5. */
const typedTotal = z
  .string()
  .trim()
  .refine((text) => !THOUSANDS_OR_DECIMAL.test(text), 'Type thousands as 1500 or 1,500.0')
  .overwrite((text) => (GROUPED_THOUSANDS.test(text) ? text.replace(/,/g, '') : text))
  .pipe(typedHoursSchema);

/** Blank means "not known", which is not the same as zero. */
export const optionalTotal = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(typedTotal.nullable());

const optionalCount = z
  .string()
  .trim()
  .regex(/^(\d*|\d{1,3}(,\d{3})+)$/, 'Type a whole number')
  .transform((text) => (text === '' ? null : Number(text.replace(/,/g, ''))));

const typedHours = z
  .object({ mode: z.enum(ENTRY_MODES), boxes: z.record(z.enum(TOTAL_BOXES), z.string()) })
  .transform(({ mode, boxes }, context) => {
    const refuse = (box: string, message: string) =>
      context.addIssue({ code: 'custom', path: ['boxes', box], message });
    const typed: TypedTotals = {};
    for (const box of MODE_BOXES[mode]) {
      const { data, error } = optionalTotal.safeParse(boxes[box]);
      typed[box] = data ?? undefined;
      for (const { message } of error?.issues ?? []) refuse(box, message);
    }
    const { tenths, problem } = workOutTotals(mode, typed);
    if (problem && context.issues.length === 0) refuse('total', problem);
    return tenths;
  });

const typedEntry = z.object({
  aircraftId: z.string().min(1, 'Choose an aircraft'),
  asOf: z.string().min(1, 'Choose the date of these totals'),
  hours: typedHours,
  duties: z.array(z.object({ dutyPosition: z.string(), tenths: optionalTotal })),
  combatTenths: optionalTotal,
  imminentDangerTenths: optionalTotal,
  civilTenths: z.record(z.enum(CARRIED_TIMES), optionalTotal),
  civilCounts: z.record(z.enum(CARRIED_COUNTS), optionalCount),
});

/** An entry as its form holds it, with every figure still text. */
export type BroughtForwardDraft = z.input<typeof typedEntry>;

type Problem = { path: PropertyKey[]; message: string };

type DraftContext = Pick<Logbook, 'aircraft' | 'broughtForward'> & {
  today: Day;
  /** The aircraft of the entry that is being edited. */
  ownAircraftId?: string;
};

function logbookProblems(entry: BroughtForwardFields, context: DraftContext): Problem[] {
  const { aircraftId, asOf, tenths } = entry;
  const aircraft = context.aircraft.find(({ id }) => id === aircraftId);
  const problems = flightContextProblems({ date: asOf, tenths }, { ...context, aircraft });
  const isTaken =
    aircraftId !== context.ownAircraftId &&
    context.broughtForward.some((other) => other.aircraftId === aircraftId);
  const message = `${aircraft?.designation} already has hours brought forward`;
  return isTaken ? [...problems, { path: ['aircraftId'], message }] : problems;
}

/** Day and night may have been worked out, so what is wrong with them shows at the total. */
function placeInForm(path: PropertyKey[]): PropertyKey[] {
  const [field, category = 'day'] = path;
  if (field === 'date') return ['asOf'];
  if (field !== 'tenths') return path;
  return ['hours', 'boxes', category === 'day' || category === 'night' ? 'total' : category];
}

export function broughtForwardDraftSchema(draftContext: DraftContext) {
  return typedEntry.transform(({ hours, duties, ...typed }, context): BroughtForwardFields => {
    const { data, error } = broughtForwardFieldsSchema.safeParse({
      ...typed,
      tenths: hours,
      // Blank duties go in as zero, so that a message keeps the place of its box.
      duties: duties.map((duty) => ({ ...duty, tenths: duty.tenths ?? 0 })),
    });
    for (const { path, message } of error ? error.issues : logbookProblems(data, draftContext)) {
      context.addIssue({ code: 'custom', path: placeInForm(path), message });
    }
    if (error) return z.NEVER;
    return { ...data, duties: data.duties.filter((_, place) => duties[place]?.tenths !== null) };
  });
}
