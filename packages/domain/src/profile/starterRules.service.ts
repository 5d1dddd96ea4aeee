import { z } from 'zod';

import { aircraftUsage, currencyTemplatesFor } from '../aircraft/aircraft.usage';
import { daysBetween } from '../day/day.service';
import type { Day } from '../day/day.types';
import { typedHoursSchema } from '../hours/hours.validation';
import type { Logbook } from '../record/record.types';
import { ruleFromTemplate, templatesOf } from '../requirement/requirement.templates';
import { adjustmentSchema, type RequirementFields } from '../requirement/requirement.validation';

const STILL_FLOWN_DAYS = 365;

/** Every template as a rule to tick: yearly items, and currency for aircraft that came without. */
export function starterRules(logbook: Logbook, today: Day): RequirementFields[] {
  const calendar = { today, birthMonth: logbook.profile.birthMonth };
  const currencies = aircraftUsage(logbook)
    .filter(
      ({ aircraft, lastFlownOn }) =>
        !aircraft.archived && daysBetween(lastFlownOn ?? today, today) <= STILL_FLOWN_DAYS,
    )
    .flatMap(({ aircraft }) =>
      currencyTemplatesFor(aircraft, logbook.requirements).map((id) =>
        ruleFromTemplate(id, calendar, { aircraftIds: [aircraft.id] }),
      ),
    );
  const others = [...templatesOf('semiannual_min'), ...templatesOf('readiness_item')];
  return [...currencies, ...others.map((id) => ruleFromTemplate(id, calendar))];
}

/** A minimum is wanted when its hours are typed, and any other rule when it is ticked. */
export const starterChoicesSchema = z
  .object({
    choices: z.array(
      z.object({
        rule: z.custom<RequirementFields>(),
        ticked: z.boolean(),
        hours: typedHoursSchema.pipe(adjustmentSchema.shape.minTenths),
      }),
    ),
  })
  .transform(({ choices }) =>
    choices.flatMap(({ rule, ticked, hours }): RequirementFields[] => {
      if (rule.kind === 'semiannual_min') return hours > 0 ? [{ ...rule, minTenths: hours }] : [];
      return ticked ? [rule] : [];
    }),
  );
