import { isTandemModel } from '../aircraft/aircraft.service';
import { shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import type { Logbook } from '../record/record.types';
import { findTagNamed } from '../tag/tag.service';
import { IN_USE_DAYS } from './requirement.choices';
import { countsAnyFlying } from './requirement.service';
import {
  REQUIREMENT_TEMPLATES,
  requirementFromTemplate,
  type TemplateId,
} from './requirement.templates';
import type { StatusAircraft } from './requirement.types';
import type { RequirementFields } from './requirement.validation';
import { suggestedRequirementName } from './requirementDraft.service';

type Offered = Pick<StatusAircraft, 'id' | 'designation' | 'simulator' | 'civil' | 'class'>;

/** `proposed` is whether its switch starts on. */
export type CurrencyOffer = {
  template: TemplateId;
  requirement: RequirementFields;
  summary: string;
  proposed: boolean;
};

/** Army currency is held in a model, and civil recency in a class of aircraft. */
function forAircraft(requirement: RequirementFields, aircraft?: Offered): RequirementFields {
  const aircraftClass = requirement.aircraftClass ?? aircraft?.class;
  if (!requirement.countsCivil || !aircraftClass) {
    return { ...requirement, aircraftIds: aircraft ? [aircraft.id] : [] };
  }
  const inClass = { ...requirement, aircraftClass };
  return { ...inClass, name: suggestedRequirementName(inClass, { tags: [] }) };
}

function templatesFor({ designation, simulator, civil }: Offered, logbook: Logbook): TemplateId[] {
  if (simulator) return [];
  if (civil) return ['civil_landings', 'civil_night_landings'];
  if (logbook.profile.trainingStage === 'student') return ['aircraft_currency'];
  const usual: TemplateId[] = ['aircraft_currency', 'nvg_currency'];
  // The attack helicopters are the ones flown by a night system.
  return isTandemModel(designation) ? [...usual, 'nvs_currency'] : usual;
}

/** Goggle and system currency are red for a pilot who has yet to qualify, so they need a reason. */
function isProposed(
  { category, countsCivil }: RequirementFields,
  aircraft: Offered,
  { profile, flights }: Logbook,
  today: Day,
): boolean {
  if (category !== 'nvg' && category !== 'nvs') return !countsCivil;
  if (profile.trainingStage === 'trained' && aircraft.class === 'helicopter') return true;
  const since = shiftDays(today, -IN_USE_DAYS);
  return flights.some(
    ({ aircraftId, date, tenths }) =>
      aircraftId === aircraft.id && date >= since && tenths[category] > 0,
  );
}

function tracksTheSame(held: RequirementFields, offered: RequirementFields): boolean {
  const { category } = offered;
  return (
    held.kind === offered.kind &&
    held.measure === offered.measure &&
    (countsAnyFlying(category) ? countsAnyFlying(held.category) : held.category === category) &&
    held.aircraftClass === offered.aircraftClass &&
    offered.aircraftIds.every((id) => held.aircraftIds.includes(id))
  );
}

/** The currencies that suit an aircraft, saved or not, and that the logbook lacks for it. */
export function currencyOffers(aircraft: Offered, logbook: Logbook, today: Day): CurrencyOffer[] {
  return templatesFor(aircraft, logbook).flatMap((template) => {
    const fields = requirementFromTemplate(template, { today, birthMonth: null });
    const requirement = forAircraft(fields, aircraft);
    if (logbook.requirements.some((held) => tracksTheSame(held, requirement))) return [];
    const proposed = isProposed(requirement, aircraft, logbook, today);
    return { template, requirement, summary: REQUIREMENT_TEMPLATES[template].summary, proposed };
  });
}

/**
 * A template with what the logbook can add: a tagged currency takes the tag of its name, and any
 * other the aircraft given or, failing that, the one of its kind that was last flown.
 */
export function startingRequirement(
  template: TemplateId,
  { profile, aircraft, tags, flights }: Logbook,
  today: Day,
  aircraftId?: string,
): RequirementFields {
  const requirement = requirementFromTemplate(template, { today, birthMonth: profile.birthMonth });
  if (requirement.kind !== 'currency') return requirement;
  if (requirement.category === 'tag') {
    return { ...requirement, tagId: findTagNamed(tags, requirement.name)?.id ?? null };
  }

  const inUse = aircraft.filter((each) => !each.archived && !each.simulator);
  const ofKind = inUse.filter(({ civil }) => Boolean(civil) === requirement.countsCivil);
  const choices = ofKind.length === 0 && requirement.countsCivil ? inUse : ofKind;
  const wanted =
    aircraftId ??
    flights.find((flight) => choices.some(({ id }) => id === flight.aircraftId))?.aircraftId;
  return forAircraft(requirement, inUse.find(({ id }) => id === wanted) ?? choices[0]);
}
