import { aircraftKey } from '../../aircraft/aircraft.service';
import type { Logbook } from '../../record/record.types';
import {
  describeRequirement,
  requirementDesignations,
  requirementTitle,
} from '../../requirement/requirement.format';
import {
  countsTheSame,
  isCivilRequirement,
  requirementKey,
} from '../../requirement/requirement.service';
import type { RequirementNames } from '../../requirement/requirement.types';
import type { Requirement, RequirementFields } from '../../requirement/requirement.validation';
import { tagKey } from '../../tag/tag.service';
import { countOf } from '../../text/text.format';
import type {
  AssignedSet,
  RequirementSet,
  SetRequirement,
  SetRequirementFields,
} from './set.validation';

// Ids mean nothing outside one logbook. Here a requirement holds the keys of its models and tag in
// their place, so that the functions for a pilot's own requirements also work across a unit.

export function asRequirement({
  aircraft,
  tag,
  ...fields
}: SetRequirementFields): RequirementFields {
  return {
    ...fields,
    aircraftIds: aircraft.map(aircraftKey),
    tagId: tag && tagKey(tag),
    lastDoneOn: null,
    completed: false,
    createdOn: null,
    adjustments: [],
    startingPoint: null,
    issuedBy: null,
  };
}

/** A logbook's requirement in the form that `asRequirement` gives. */
export function withNameKeys<Fields extends RequirementFields>(
  requirement: Fields,
  names: RequirementNames,
): Fields {
  const { issuedBy, tagId } = requirement;
  const models = issuedBy?.aircraft ?? requirementDesignations(requirement, names);
  const tag = issuedBy ? issuedBy.tag : names.tags.find(({ id }) => id === tagId)?.name;
  return { ...requirement, aircraftIds: models.map(aircraftKey), tagId: tag ? tagKey(tag) : tagId };
}

export function namesOfSetRequirement({ aircraft, tag }: SetRequirementFields): RequirementNames {
  return {
    aircraft: aircraft.map((designation) => ({ id: aircraftKey(designation), designation })),
    tags: tag ? [{ id: tagKey(tag), name: tag }] : [],
  };
}

export function setRequirementTitle(fields: SetRequirementFields): string {
  return requirementTitle(asRequirement(fields), namesOfSetRequirement(fields));
}

export function describeSetRequirement(fields: SetRequirementFields): string {
  const { kind, dueDate, repeatMonths } = fields;
  if (kind !== 'readiness_item' || dueDate) {
    return describeRequirement(asRequirement(fields), namesOfSetRequirement(fields));
  }
  const when = repeatMonths ? `every ${countOf(repeatMonths, 'month')}` : 'once';
  return `Complete ${when}, by a due date that the aviator enters.`;
}

export function setRequirementKey(fields: SetRequirementFields): string {
  return requirementKey(asRequirement(fields));
}

/** Adds requirements to a list. One that it has already takes the new figures, and keeps its id. */
export function withSetRequirements(
  held: readonly SetRequirementFields[],
  added: readonly SetRequirementFields[],
): SetRequirementFields[] {
  const byKey = new Map(held.map((each) => [setRequirementKey(each), each]));
  for (const each of added) {
    const key = setRequirementKey(each);
    byKey.set(key, { ...each, id: byKey.get(key)?.id });
  }
  return [...byKey.values()];
}

/** A set's next version. What is new in it, or counts something else, dates from that version. */
export function reviseSet(
  set: RequirementSet,
  sent: readonly SetRequirementFields[],
  newId: () => string,
): RequirementSet {
  const version = set.version + 1;

  // A client that sends no ids still keeps the requirements that it has not changed.
  const unclaimed = set.requirements.filter(({ id }) => !sent.some((each) => each.id === id));
  const byKey = new Map(unclaimed.map((each) => [setRequirementKey(each), each]));
  const requirements = sent.map((fields) => {
    const held =
      set.requirements.find(({ id }) => id === fields.id) ?? byKey.get(setRequirementKey(fields));
    const isSame = held && countsTheSame(asRequirement(held), asRequirement(fields));
    return { ...fields, id: held?.id ?? newId(), since: isSame ? held.since : version };
  });
  return { ...set, version, requirements };
}

export function unacceptedRequirements(set: AssignedSet): SetRequirement[] {
  return set.requirements.filter(({ since }) => since > set.acceptedVersion);
}

type Held = Pick<Logbook, 'requirements' | 'aircraft' | 'tags'>;

/** Finds the requirements of a logbook that count the same as one of a set. */
export function twinFinder(logbook: Held): (fields: SetRequirementFields) => Requirement[] {
  const army = logbook.requirements.filter(
    (each) => each.issuedBy ?? !isCivilRequirement(each, logbook.aircraft),
  );
  const keyed = army.map((each) => withNameKeys(each, logbook));
  return (fields) => {
    const wanted = asRequirement(fields);
    return army.filter((each, index) => countsTheSame(keyed[index] ?? each, wanted));
  };
}

/** The aviator's own requirements that accepting a set offers to retire. */
export function ownTwinsOf(set: AssignedSet, logbook: Held): Requirement[] {
  const twins = unacceptedRequirements(set).flatMap(twinFinder(logbook));
  return [...new Set(twins)].filter(({ issuedBy }) => !issuedBy);
}
