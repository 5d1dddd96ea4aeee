import { z } from 'zod';

import type { Aircraft } from '../aircraft/aircraft.validation';
import type { Day } from '../day/day.types';
import { DUTY_POSITIONS } from '../flight/flight.choices';
import { flightContextProblems } from '../flight/flight.validation';
import { formatHours } from '../hours/hours.format';
import { tenthsOf } from '../hours/hours.service';
import { TIME_FIELDS, type Tenths } from '../hours/hours.types';
import { typedHoursSchema } from '../hours/hours.validation';
import { broughtForwardFieldsSchema, type BroughtForwardFields } from './broughtForward.validation';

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
const optionalTotal = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(typedTotal.nullable());

const typedEntry = z.object({
  aircraftId: z.string().min(1, 'Choose an aircraft'),
  asOf: z.string().min(1, 'Choose the date of these totals'),
  tenths: z.record(z.enum(TIME_FIELDS), typedTotal),
  duties: z.array(z.object({ dutyPosition: z.string(), tenths: optionalTotal })),
  combatTenths: optionalTotal,
  imminentDangerTenths: optionalTotal,
});

/** An entry as its form holds it, with every figure still text. */
export type BroughtForwardDraft = z.input<typeof typedEntry>;

function withoutBlankDuties(
  entry: z.output<typeof typedEntry>,
): z.input<typeof broughtForwardFieldsSchema> {
  const duties = entry.duties.flatMap(({ dutyPosition, tenths }) =>
    tenths === null ? [] : { dutyPosition, tenths },
  );
  return { ...entry, duties };
}

export function broughtForwardDraftSchema(today: Day, fleet: readonly Aircraft[]) {
  const fields = broughtForwardFieldsSchema.superRefine(({ aircraftId, asOf, tenths }, context) => {
    const aircraft = fleet.find(({ id }) => id === aircraftId);
    const problems = flightContextProblems({ date: asOf, tenths }, { today, aircraft });
    for (const { path, message } of problems) {
      context.addIssue({ code: 'custom', path: path[0] === 'date' ? ['asOf'] : path, message });
    }
  });
  return typedEntry.transform(withoutBlankDuties).pipe(fields);
}

export function broughtForwardDraftOf(entry: Partial<BroughtForwardFields>): BroughtForwardDraft {
  const text = (tenths?: number | null) => (typeof tenths === 'number' ? formatHours(tenths) : '');
  const stated = new Map(entry.duties?.map((duty) => [duty.dutyPosition, duty.tenths]));
  const hours = TIME_FIELDS.map((field) => [field, text(entry.tenths?.[field] || null)]);
  return {
    aircraftId: entry.aircraftId ?? '',
    asOf: entry.asOf ?? '',
    tenths: Object.fromEntries(hours),
    duties: [...new Set([...DUTY_POSITIONS, ...stated.keys()])].map((dutyPosition) => ({
      dutyPosition,
      tenths: text(stated.get(dutyPosition)),
    })),
    combatTenths: text(entry.combatTenths),
    imminentDangerTenths: text(entry.imminentDangerTenths),
  };
}

/** The hours so far, with whatever cannot be read yet as zero. */
export function broughtForwardDraftTenths(typed: BroughtForwardDraft['tenths']): Tenths {
  const tenths = tenthsOf();
  for (const field of TIME_FIELDS) tenths[field] = typedTotal.safeParse(typed[field]).data ?? 0;
  return tenths;
}
