import type { Day } from '../day/day.types';
import { formatHours } from '../hours/hours.format';
import { CATEGORY_LABELS } from '../hours/hours.types';
import type { Logbook } from '../record/record.types';
import { findTagNamed } from '../tag/tag.service';
import { liveTagId } from './requirement.service';
import { ruleFromTemplate, type TemplateId } from './requirement.templates';
import type { RuleNames } from './requirement.types';
import { blankRule, type RequirementFields, type RequirementKind } from './requirement.validation';

type TypedField = 'minTenths' | 'windowDays' | 'warnDays' | 'repeatMonths';

/** A rule as its form holds it: numbers are the text that was typed. */
export type RuleDraft = Omit<RequirementFields, TypedField> & Record<TypedField, string>;

export function draftOfRule(rule: RequirementFields, { tags }: Pick<RuleNames, 'tags'>): RuleDraft {
  return {
    ...rule,
    tagId: liveTagId(rule, tags),
    minTenths: rule.minTenths ? formatHours(rule.minTenths) : '',
    windowDays: String(rule.windowDays ?? ''),
    warnDays: String(rule.warnDays),
    repeatMonths: String(rule.repeatMonths ?? ''),
  };
}

/** A name that says what the rule counts, to follow the form until the aviator types their own. */
export function suggestedRuleName(
  { kind, category, tagId }: Pick<RuleDraft, 'kind' | 'category' | 'tagId'>,
  { tags }: Pick<RuleNames, 'tags'>,
): string {
  if (category === null) return '';
  if (category === 'tag') return tags.find((tag) => tag.id === tagId)?.name ?? '';
  const label = category === 'sim' ? 'Simulator' : CATEGORY_LABELS[category];
  if (kind !== 'currency') return `${label} hours`;
  return `${category === 'total' ? CATEGORY_LABELS.aircraft : label} currency`;
}

export function customRule(kind: RequirementKind, today: Day): RequirementFields {
  const category = kind === 'readiness_item' ? null : 'total';
  const rule: RequirementFields = { ...blankRule(kind), category, createdOn: today };
  return { ...rule, name: suggestedRuleName(rule, { tags: [] }) };
}

/**
 * A template with what the logbook can add: a task takes the tag of its name, and any other
 * currency the aircraft given or, failing that, the one last flown.
 */
export function startingRule(
  template: TemplateId,
  { profile, aircraft, tags, flights }: Logbook,
  today: Day,
  aircraftId = flights.find((flight) => flight.tenths.sim === 0)?.aircraftId,
): RequirementFields {
  const rule = ruleFromTemplate(template, { today, birthMonth: profile.birthMonth });
  if (rule.kind !== 'currency') return rule;
  if (rule.category === 'tag') return { ...rule, tagId: findTagNamed(tags, rule.name)?.id ?? null };
  const inUse = aircraft.filter((each) => !each.archived && !each.simulator);
  const chosen = inUse.find(({ id }) => id === aircraftId) ?? inUse[0];
  return { ...rule, aircraftIds: chosen ? [chosen.id] : [] };
}
