import { findAircraftNamed } from '../../aircraft/aircraft.service';
import type { Day } from '../../day/day.types';
import type { Logbook } from '../../record/record.types';
import { omitFields, pickFields, sameValue } from '../../record/values.service';
import { reviseRequirement } from '../../requirement/adjustment.service';
import type { IssuedBy } from '../../requirement/issuedBy.validation';
import { countsTheSame } from '../../requirement/requirement.service';
import type { Requirement } from '../../requirement/requirement.validation';
import type { RecordPatch } from '../../sync/sync.types';
import { findTagNamed } from '../../tag/tag.service';
import { AVIATOR_FIELDS } from './issued.service';
import { asRequirement, twinFinder, withNameKeys } from './set.service';
import type { AssignedSet, SetRequirement } from './set.validation';

/** As stored, and not as `bindIssued` shows it. */
export type IssuingLogbook = Pick<Logbook, 'aircraft' | 'tags' | 'requirements'> & {
  birthMonth: number | null;
};

type Issuing = {
  unit: { id: string; name: string };
  sets: readonly AssignedSet[];
  /** The aviator's own requirements to retire, where one that is issued now counts the same. */
  retire?: readonly string[];
  today: Day;
  newId: () => string;
};

const NOT_FIGURES = ['id', 'since', 'aircraftIds', 'tagId', 'createdOn', 'adjustments'];

const patch = (record: Partial<Requirement> & { id: string }): RecordPatch => ({
  kind: 'requirement',
  record,
});

const idsOf = (models: readonly string[], fleet: readonly { id: string; designation: string }[]) =>
  models.flatMap((model) => findAircraftNamed(fleet, model)?.id ?? []);

/** Makes an issued requirement the aviator's own, so that even a deleted one can be restored. */
function release(held: Requirement, logbook: IssuingLogbook, keep: boolean): RecordPatch[] {
  const { id, kind, dueDate, issuedBy } = held;
  // With no date it would be no valid item, and it holds nothing of theirs.
  if (kind === 'readiness_item' && !dueDate) return [patch({ id, deleted: true })];
  const named = idsOf(issuedBy?.aircraft ?? [], logbook.aircraft);
  const own = patch({
    id,
    issuedBy: null,
    aircraftIds: named.length > 0 ? named : held.aircraftIds,
    tagId: findTagNamed(logbook.tags, issuedBy?.tag ?? '')?.id ?? held.tagId,
  });
  return keep ? [own] : [own, patch({ id, deleted: true })];
}

/** What leaving a unit does to the requirements that it issued. */
export function leavingPatches(
  logbook: IssuingLogbook,
  unitId: string,
  keep: boolean,
): RecordPatch[] {
  const issued = logbook.requirements.filter(({ issuedBy }) => issuedBy?.unitId === unitId);
  return issued.flatMap((held) => release(held, logbook, keep));
}

/** Gives the ids of a requirement's models and tag, and adds to the logbook what it needs to count. */
function catalogOf(logbook: IssuingLogbook, newId: () => string, patches: RecordPatch[]) {
  const fleet: { id: string; designation: string }[] = [...logbook.aircraft];
  const tags: { id: string; name: string }[] = [...logbook.tags];
  return ({ aircraft: models, tag }: SetRequirement) => {
    if (models[0] && idsOf(models, fleet).length === 0) {
      const record = { id: newId(), designation: models[0], civil: false };
      fleet.push(record);
      patches.push({ kind: 'aircraft', record });
    }
    if (tag && !findTagNamed(tags, tag)) {
      const record = { id: newId(), name: tag };
      tags.push(record);
      patches.push({ kind: 'tag', record });
    }
    return { aircraftIds: idsOf(models, fleet), tagId: findTagNamed(tags, tag ?? '')?.id ?? null };
  };
}

/**
 * The changes that bring a logbook in line with the sets that a unit has assigned to it. There are
 * none if it is in line, so this can be run again at any time.
 */
export function issuingPatches(logbook: IssuingLogbook, issuing: Issuing): RecordPatch[] {
  const { unit, sets, retire = [], today, newId } = issuing;
  const patches: RecordPatch[] = [];
  const idsFor = catalogOf(logbook, newId, patches);
  const twinsOf = twinFinder(logbook);
  const issued = logbook.requirements.filter(({ issuedBy }) => issuedBy?.unitId === unit.id);
  const withdrawn = new Set(issued);
  const retired = new Set<string>();

  function revise(held: Requirement, wanted: SetRequirement, issuedBy: IssuedBy) {
    const before = withNameKeys(held, logbook);
    const figures = omitFields(asRequirement(wanted), [...NOT_FIGURES, ...AVIATOR_FIELDS]);
    const calendar = { today, birthMonth: logbook.birthMonth };
    const dueDate = held.dueDate ?? wanted.dueDate;
    const after = Object.entries(
      reviseRequirement(before, { ...figures, dueDate, issuedBy }, calendar),
    );
    const changed = after.filter(([name, value]) => !sameValue(value, Reflect.get(before, name)));
    if (changed.length > 0) patches.push(patch({ ...Object.fromEntries(changed), id: held.id }));
  }

  function add(wanted: SetRequirement, issuedBy: IssuedBy) {
    const twins = twinsOf(wanted);
    const replaced = twins.filter((each) => !each.issuedBy && retire.includes(each.id));
    const dated = [...replaced, ...twins].find((each) => each.dueDate ?? each.startingPoint);
    const record = {
      ...omitFields(asRequirement(wanted), NOT_FIGURES),
      ...idsFor(wanted),
      ...(dated && pickFields(dated, AVIATOR_FIELDS)),
      // What was done once and for all is due again if the unit repeats it.
      completed: Boolean(dated?.completed) && wanted.repeatMonths === null,
      // A period that was missed stays missed, whoever's requirement counts it from now on.
      createdOn: twins.flatMap(({ createdOn }) => createdOn ?? []).sort()[0] ?? today,
      issuedBy: { ...issuedBy, replacedOwn: replaced.length > 0 },
    };
    patches.push(patch({ ...record, id: newId() }));
    for (const { id } of replaced) retired.add(id);
  }

  for (const set of sets) {
    for (const wanted of set.requirements) {
      const held = issued.find(({ issuedBy }) => issuedBy?.requirementId === wanted.id);
      const isAccepted = wanted.since <= set.acceptedVersion;
      const isSame = held && countsTheSame(withNameKeys(held, logbook), asRequirement(wanted));
      // Until a change is accepted, the aviator keeps the requirement as they accepted it.
      if (held && (isSame || !isAccepted)) withdrawn.delete(held);
      if (!isAccepted) continue;

      const issuedBy = {
        unitId: unit.id,
        unitName: unit.name,
        setId: set.id,
        setName: set.name,
        requirementId: wanted.id,
        aircraft: wanted.aircraft,
        tag: wanted.tag,
        replacedOwn: held?.issuedBy?.replacedOwn ?? false,
      };
      if (isSame) revise(held, wanted, issuedBy);
      else add(wanted, issuedBy);
    }
  }

  // A manager takes away nothing that the aviator entered, or gave up a requirement for.
  const holdsTheirs = ({ dueDate, startingPoint, issuedBy }: Requirement) =>
    Boolean(dueDate ?? startingPoint ?? issuedBy?.replacedOwn);
  // Those that go come first, to make room in a logbook that is near its limit.
  return [
    ...[...withdrawn].flatMap((held) => release(held, logbook, holdsTheirs(held))),
    ...[...retired].map((id) => patch({ id, deleted: true })),
    ...patches,
  ];
}
