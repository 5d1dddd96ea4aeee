import type { Day } from '../day/day.types';
import { formatHours } from '../hours/hours.format';
import { CATEGORY_LABELS } from '../hours/hours.types';
import type { Logbook } from '../record/record.types';
import { findTagNamed } from '../tag/tag.service';
import { liveTagId } from './requirement.service';
import { requirementFromTemplate, type TemplateId } from './requirement.templates';
import type { RequirementNames } from './requirement.types';
import { type RequirementKind } from './requirement.choices';
import { blankRequirement, type RequirementFields } from './requirement.validation';

type TypedField = 'minTenths' | 'windowDays' | 'warnDays' | 'repeatMonths';

/** A requirement as its form holds it: numbers are the text that was typed. */
export type RequirementDraft = Omit<RequirementFields, TypedField> & Record<TypedField, string>;

export function draftOfRequirement(
  requirement: RequirementFields,
  { tags }: Pick<RequirementNames, 'tags'>,
): RequirementDraft {
  return {
    ...requirement,
    tagId: liveTagId(requirement, tags),
    minTenths: requirement.minTenths ? formatHours(requirement.minTenths) : '',
    windowDays: String(requirement.windowDays ?? ''),
    warnDays: String(requirement.warnDays),
    repeatMonths: String(requirement.repeatMonths ?? ''),
  };
}

/** A name that says what the requirement counts, to follow the form until the aviator types their own. */
export function suggestedRequirementName(
  { kind, category, tagId }: Pick<RequirementDraft, 'kind' | 'category' | 'tagId'>,
  { tags }: Pick<RequirementNames, 'tags'>,
): string {
  if (category === null) return '';
  if (category === 'tag') return tags.find((tag) => tag.id === tagId)?.name ?? '';
  const label = category === 'sim' ? 'Simulator' : CATEGORY_LABELS[category];
  if (kind !== 'currency') return `${label} hours`;
  return `${category === 'total' ? CATEGORY_LABELS.aircraft : label} currency`;
}

export function customRequirement(kind: RequirementKind, today: Day): RequirementFields {
  const category = kind === 'readiness_item' ? null : 'total';
  const requirement: RequirementFields = { ...blankRequirement(kind), category, createdOn: today };
  return { ...requirement, name: suggestedRequirementName(requirement, { tags: [] }) };
}

/**
 * A template with what the logbook can add: a task takes the tag of its name, and any other
 * currency the aircraft given or, failing that, the one last flown.
 */
export function startingRequirement(
  template: TemplateId,
  { profile, aircraft, tags, flights }: Logbook,
  today: Day,
  aircraftId = flights.find((flight) => flight.tenths.sim === 0)?.aircraftId,
): RequirementFields {
  const requirement = requirementFromTemplate(template, { today, birthMonth: profile.birthMonth });
  if (requirement.kind !== 'currency') return requirement;
  if (requirement.category === 'tag')
    return { ...requirement, tagId: findTagNamed(tags, requirement.name)?.id ?? null };
  const inUse = aircraft.filter((each) => !each.archived && !each.simulator);
  const chosen = inUse.find(({ id }) => id === aircraftId) ?? inUse[0];
  return { ...requirement, aircraftIds: chosen ? [chosen.id] : [] };
}
