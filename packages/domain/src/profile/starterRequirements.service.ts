import { z } from 'zod';

import { aircraftUsage, currencyTemplatesFor } from '../aircraft/aircraft.usage';
import { daysBetween } from '../day/day.service';
import type { Day } from '../day/day.types';
import { typedHoursSchema } from '../hours/hours.validation';
import type { Logbook } from '../record/record.types';
import { requirementFromTemplate, templatesOf } from '../requirement/requirement.templates';
import { adjustmentSchema, type RequirementFields } from '../requirement/requirement.validation';

const STILL_FLOWN_DAYS = 365;

/** Every template as a requirement to tick: yearly items, and currency for aircraft that came without. */
export function starterRequirements(logbook: Logbook, today: Day): RequirementFields[] {
  const calendar = { today, birthMonth: logbook.profile.birthMonth };
  const currencies = aircraftUsage(logbook)
    .filter(
      ({ aircraft, lastFlownOn }) =>
        !aircraft.archived && daysBetween(lastFlownOn ?? today, today) <= STILL_FLOWN_DAYS,
    )
    .flatMap(({ aircraft }) =>
      currencyTemplatesFor(aircraft, logbook.requirements).map((id) =>
        requirementFromTemplate(id, calendar, { aircraftIds: [aircraft.id] }),
      ),
    );
  const others = [...templatesOf('semiannual_min'), ...templatesOf('readiness_item')];
  return [...currencies, ...others.map((id) => requirementFromTemplate(id, calendar))];
}

/** A minimum is wanted when its hours are typed, and any other requirement when it is ticked. */
export const starterChoicesSchema = z
  .object({
    choices: z.array(
      z.object({
        requirement: z.custom<RequirementFields>(),
        ticked: z.boolean(),
        hours: typedHoursSchema.pipe(adjustmentSchema.shape.minTenths),
      }),
    ),
  })
  .transform(({ choices }) =>
    choices.flatMap(({ requirement, ticked, hours }): RequirementFields[] => {
      if (requirement.kind === 'semiannual_min')
        return hours > 0 ? [{ ...requirement, minTenths: hours }] : [];
      return ticked ? [requirement] : [];
    }),
  );
