import { findAircraftNamed } from '../../aircraft/aircraft.service';
import type { Logbook } from '../../record/record.types';
import { sameValue } from '../../record/values.service';
import { REQUIREMENT_MERGES } from '../../requirement/requirement.merges';
import type { Requirement, RequirementFields } from '../../requirement/requirement.validation';
import { tagKey } from '../../tag/tag.service';

/** What stays the aviator's to change on an issued requirement. */
export const AVIATOR_FIELDS = ['dueDate', 'lastDoneOn', 'completed', 'startingPoint'] as const;

/** Stands for models that the logbook lacks, since an empty list would mean any aircraft. */
const NO_AIRCRAFT_ID = '00000000-0000-0000-0000-000000000000';

type Catalog = Pick<Logbook, 'aircraft' | 'tags'>;

/** Why a device may not make this change to a requirement, if a unit has issued it. */
export function issuedProblem(next: Requirement, held?: Requirement): string | undefined {
  if (!held?.issuedBy) return next.issuedBy ? 'Only a unit can issue a requirement' : undefined;
  const fields = Object.keys(REQUIREMENT_MERGES) as (keyof RequirementFields)[];
  const changesLockedField = fields.some(
    (field) => !AVIATOR_FIELDS.some((own) => own === field) && !sameValue(next[field], held[field]),
  );
  return changesLockedField || next.deleted !== held.deleted
    ? `${held.issuedBy.unitName} issued this requirement, so only its managers can change it`
    : undefined;
}

function militaryIdsOf(models: readonly string[], fleet: Catalog['aircraft']): string[] {
  return models.flatMap((model) => {
    const found = findAircraftNamed(fleet, model);
    return found?.civil === false ? [found.id] : [];
  });
}

/**
 * Points each issued requirement at the aircraft and tag that have the unit's names today. So it
 * takes in a model that is added later, and follows no rename or merge to some other flying.
 */
export function bindIssued({
  aircraft,
  tags,
  requirements,
}: Catalog & Pick<Logbook, 'requirements'>): readonly Requirement[] {
  if (!requirements.some(({ issuedBy }) => issuedBy)) return requirements;
  const tagIds = new Map(tags.map(({ id, name }) => [tagKey(name), id]));
  const bound = requirements.map((requirement) => {
    const { issuedBy } = requirement;
    if (!issuedBy) return requirement;
    const found = militaryIdsOf(issuedBy.aircraft, aircraft);
    const aircraftIds =
      found.length === 0 && issuedBy.aircraft.length > 0 ? [NO_AIRCRAFT_ID] : found;
    const tagId = (issuedBy.tag && tagIds.get(tagKey(issuedBy.tag))) || null;
    const isBound =
      tagId === requirement.tagId && aircraftIds.join() === requirement.aircraftIds.join();
    return isBound ? requirement : { ...requirement, aircraftIds, tagId };
  });
  return bound.every((each, index) => each === requirements[index]) ? requirements : bound;
}

/** The models and tags without which no flight can count toward some issued requirement. */
export function lackedByLogbook({
  aircraft,
  tags,
  requirements,
}: Catalog & Pick<Logbook, 'requirements'>): { models: string[]; tags: string[] } {
  const issued = requirements.flatMap(({ issuedBy }) => issuedBy ?? []);
  const tagKeys = new Set(issued.length > 0 ? tags.map(({ name }) => tagKey(name)) : []);
  const models = issued.flatMap((each) =>
    each.aircraft.some((model) => findAircraftNamed(aircraft, model))
      ? []
      : each.aircraft.slice(0, 1),
  );
  const lackedTags = issued.flatMap(({ tag }) => (tag && !tagKeys.has(tagKey(tag)) ? tag : []));
  return { models: [...new Set(models)], tags: [...new Set(lackedTags)] };
}
