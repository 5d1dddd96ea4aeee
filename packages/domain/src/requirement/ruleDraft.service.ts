import { formatHours } from '../hours/hours.format';
import { CATEGORY_LABELS } from '../hours/hours.types';
import type { RuleNames } from './requirement.types';
import type { RequirementFields } from './requirement.validation';

type TypedField = 'minTenths' | 'windowDays' | 'warnDays' | 'repeatMonths';

/** A rule as its form holds it: numbers are the text that was typed. */
export type RuleDraft = Omit<RequirementFields, TypedField> & Record<TypedField, string>;

export function draftOfRule(rule: RequirementFields): RuleDraft {
  return {
    ...rule,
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
