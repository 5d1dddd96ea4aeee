import type { RequirementKind, TemplateId } from '@rotorbook/domain';
import { router } from 'expo-router';

/** Opens the templates: all of them, or `only` one kind's. */
export function chooseTemplate(only?: RequirementKind): void {
  router.push({ pathname: '/requirement/new', params: only ? { only } : {} });
}

/** Opens the form on a template, or on a custom requirement of a kind. */
export function newRequirement(start: TemplateId | RequirementKind, aircraft?: string): void {
  router.push({
    pathname: '/requirement/new/[start]',
    params: aircraft ? { start, aircraft } : { start },
  });
}
