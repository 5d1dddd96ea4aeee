import type { RequirementKind, TemplateId } from '@rotorbook/domain';
import { router } from 'expo-router';

/** With neither `template` nor `kind`, the templates come first: all, or `only` one kind's. */
export type RuleStart = {
  only?: RequirementKind;
  kind?: RequirementKind;
  template?: TemplateId;
  aircraft?: string;
};

export function newRule(params: RuleStart = {}): void {
  router.push({ pathname: '/requirement/new', params });
}
