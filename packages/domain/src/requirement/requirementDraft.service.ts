import { AIRCRAFT_CLASS_LABELS } from '../aircraft/aircraft.choices';
import type { Day } from '../day/day.types';
import { formatHours } from '../hours/hours.format';
import { MEASURE_NOUNS, type RequirementKind } from './requirement.choices';
import { categoryWord } from './requirement.format';
import { countsAnyFlying, liveTagId } from './requirement.service';
import type { RequirementNames } from './requirement.types';
import { blankRequirement, type RequirementFields } from './requirement.validation';

type TypedField = 'minTenths' | 'minCount' | 'simCreditTenths' | 'warnDays' | 'repeatMonths';

/** A requirement as its form holds it: numbers are the text that was typed. */
export type RequirementDraft = Omit<RequirementFields, TypedField | 'windowDays' | 'windowMonths'> &
  Record<TypedField | 'window', string> & { windowUnit: 'days' | 'months' };

const typedHours = (tenths: number | null) => (tenths === null ? '' : formatHours(tenths));

export function draftOfRequirement(
  requirement: RequirementFields,
  { tags }: Pick<RequirementNames, 'tags'>,
): RequirementDraft {
  const { windowDays, windowMonths, ...fields } = requirement;
  return {
    ...fields,
    tagId: liveTagId(requirement, tags),
    minTenths: typedHours(requirement.minTenths || null),
    minCount: String(requirement.minCount ?? ''),
    simCreditTenths: typedHours(requirement.simCreditTenths),
    window: String(windowMonths ?? windowDays ?? ''),
    windowUnit: windowMonths ? 'months' : 'days',
    warnDays: String(requirement.warnDays),
    repeatMonths: String(requirement.repeatMonths ?? ''),
  };
}

type Counted = Pick<
  RequirementFields,
  'kind' | 'category' | 'tagId' | 'measure' | 'seats' | 'duties' | 'aircraftClass'
>;

/** A name that says what the requirement counts: `NVG currency`, `Front seat hours`, `Landings`. */
export function suggestedRequirementName(
  { kind, category, tagId, measure, seats, duties, aircraftClass }: Counted,
  { tags }: Pick<RequirementNames, 'tags'>,
): string {
  if (kind === 'readiness_item') return '';
  if (category === 'tag') return tags.find((tag) => tag.id === tagId)?.name ?? '';

  const words = [
    aircraftClass && AIRCRAFT_CLASS_LABELS[aircraftClass],
    duties.join('/'),
    seats.length > 0 && `${seats.join('/')} seat`,
    !countsAnyFlying(category) && categoryWord(category),
  ].filter(Boolean);
  const isCurrency = kind === 'currency' && measure === 'hours';
  if (words.length === 0 && measure === 'hours') {
    words.push(category === 'total' && !isCurrency ? 'total' : 'aircraft');
  }
  const name = [...words, isCurrency ? 'currency' : MEASURE_NOUNS[measure][1]].join(' ');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function customRequirement(kind: RequirementKind, today: Day): RequirementFields {
  const category = kind === 'readiness_item' ? null : 'total';
  const requirement: RequirementFields = { ...blankRequirement(kind), category, createdOn: today };
  return { ...requirement, name: suggestedRequirementName(requirement, { tags: [] }) };
}
