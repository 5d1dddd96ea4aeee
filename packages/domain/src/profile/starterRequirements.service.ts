import { z } from 'zod';

import { aircraftUsage } from '../aircraft/aircraft.usage';
import { daysBetween } from '../day/day.service';
import type { Day } from '../day/day.types';
import type { Logbook } from '../record/record.types';
import { currencyOffers } from '../requirement/offers.service';
import { IN_USE_DAYS } from '../requirement/requirement.choices';
import { countsTheSame } from '../requirement/requirement.service';
import {
  requirementFromTemplate,
  type TemplateId,
  templatesOf,
} from '../requirement/requirement.templates';
import type { RequirementFields } from '../requirement/requirement.validation';
import { pastDaySchema, typedAmountSchema } from '../requirement/requirementForms.validation';
import { hasMinimums } from './firstRun.service';
import { TRAINING_STAGES, type TrainingStage } from './profile.validation';

/** `proposed` is whether its switch starts on. A minimum has no switch: its hours are typed. */
export type StarterOffer = { key: string; requirement: RequirementFields; proposed: boolean };

function yearlyTemplates(stage: TrainingStage | null): TemplateId[] {
  if (stage === 'student') return ['flight_physical'];
  if (stage === 'progression') return ['flight_physical', 'instrument_evaluation'];
  return templatesOf('readiness_item');
}

/** The templates that fit a stage of training, less those that the logbook has. */
export function starterOffers(
  stage: TrainingStage | null,
  logbook: Logbook,
  today: Day,
): StarterOffer[] {
  const atStage = { ...logbook, profile: { ...logbook.profile, trainingStage: stage } };
  const currencies = aircraftUsage(logbook)
    .filter(({ aircraft }) => !aircraft.archived && !aircraft.civil)
    .filter(({ lastFlownOn }) => daysBetween(lastFlownOn ?? today, today) <= IN_USE_DAYS)
    .flatMap(({ aircraft }) =>
      currencyOffers(aircraft, atStage, today).map(({ template, requirement, proposed }) => ({
        key: `${template}_${aircraft.id}`,
        requirement,
        proposed,
      })),
    );

  const calendar = { today, birthMonth: logbook.profile.birthMonth };
  const minimums = hasMinimums(stage) ? templatesOf('semiannual_min') : [];
  const others = [...minimums, ...yearlyTemplates(stage)]
    .map((key) => ({ key, requirement: requirementFromTemplate(key, calendar), proposed: false }))
    .filter(
      ({ requirement }) => !logbook.requirements.some((held) => countsTheSame(held, requirement)),
    );
  return [...currencies, ...others];
}

/** The set-up form. It holds only what the pilot entered, under the key of each offer. */
export function starterFormSchema(today: Day) {
  const hours = z.record(z.string(), typedAmountSchema('hours').optional());
  return z.object({
    stage: z.enum(TRAINING_STAGES).nullable(),
    ticked: z.record(z.string(), z.boolean().optional()),
    required: hours,
    soFar: hours,
    soFarOn: pastDaySchema(today),
    lastFlown: z.record(z.string(), pastDaySchema(today).nullish()),
  });
}

export type StarterDraft = z.input<ReturnType<typeof starterFormSchema>>;
export type StarterChoices = z.output<ReturnType<typeof starterFormSchema>>;

/** The offers that were taken up, each with the starting point that it was given. */
export function chosenRequirements(
  { ticked, required, soFar, soFarOn, lastFlown }: StarterChoices,
  offers: readonly StarterOffer[],
): RequirementFields[] {
  return offers.flatMap(({ key, requirement, proposed }): RequirementFields[] => {
    if (requirement.kind === 'semiannual_min') {
      const [minTenths, tenths] = [required[key], soFar[key]];
      const startingPoint = tenths ? { asOf: soFarOn, tenths } : null;
      return minTenths ? [{ ...requirement, minTenths, startingPoint }] : [];
    }
    const asOf = lastFlown[key];
    const startingPoint = asOf ? { asOf, tenths: 0 } : null;
    return (ticked[key] ?? proposed) ? [{ ...requirement, startingPoint }] : [];
  });
}
