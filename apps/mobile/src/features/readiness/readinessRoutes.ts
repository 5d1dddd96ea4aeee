import type { RequirementKind, SummaryLine, TemplateId } from '@rotorbook/domain';
import { router } from 'expo-router';

import { useLogbook } from '@/store/logbookStore';

/** Opens the templates: all of them, or `only` some. */
export function chooseTemplate(only?: RequirementKind | 'civil'): void {
  router.push({ pathname: '/requirement/new', params: only ? { only } : {} });
}

/** Opens the form on a template, or on a custom requirement of a kind. */
export function newRequirement(start: TemplateId | RequirementKind, aircraft?: string): void {
  router.push({
    pathname: '/requirement/new/[start]',
    params: aircraft ? { start, aircraft } : { start },
  });
}

/** Opens a requirement's detail, or the task list by its id. */
export function openRequirement(id: string): void {
  router.push(`/requirement/${id}`);
}

/** Opens what a line stands for. For an aircraft that is not set up, that is its first currency. */
export function openLine({ kind, id }: Pick<SummaryLine, 'kind' | 'id'>): void {
  if (kind !== 'aircraft') return openRequirement(id);
  const isCivil = useLogbook.getState().aircraftById.get(id)?.civil;
  newRequirement(isCivil ? 'civil_landings' : 'aircraft_currency', id);
}
