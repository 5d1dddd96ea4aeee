import { findAircraftNamed } from '../../aircraft/aircraft.service';
import { aircraftSchema } from '../../aircraft/aircraft.validation';
import { entriesInForce } from '../../broughtForward/broughtForward.service';
import { PROFILE_ID, profileFieldsSchema } from '../../profile/profile.validation';
import type { KindedRecord } from '../../record/record.kinds';
import type { Logbook } from '../../record/record.types';
import type { RecordStamp } from '../../record/record.validation';
import { requirementKey } from '../../requirement/requirement.service';
import { requirementSchema, type Requirement } from '../../requirement/requirement.validation';
import { referencesOf } from '../../sync/references.service';
import { findTagNamed } from '../../tag/tag.service';
import { tagSchema } from '../../tag/tag.validation';
import type { Restore } from './backup.validation';

type Present = Omit<Logbook, 'flights'>;

/** Stamps a new record. It keeps the id that it is offered if the account has never used that id. */
export type Stamper = (id?: string) => RecordStamp;

const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** The profile with the export's values where it still has its defaults, or null if none would change. */
function filledProfile(exported: Restore['profile'], present: Present['profile']) {
  const text = JSON.stringify;
  const defaults = profileFieldsSchema.parse({});
  const unset = profileFieldsSchema
    .keyof()
    .options.filter(
      (field) =>
        text(present[field]) === text(defaults[field]) &&
        text(present[field]) !== text(exported[field]),
    );
  return unset.length > 0
    ? unset.reduce((filled, field) => ({ ...filled, [field]: exported[field] }), present)
    : null;
}

/** What a unit issued becomes the pilot's own, unless it lacks the due date or aircraft that would need. */
function ownRequirements({ requirements, aircraft }: Restore): Requirement[] {
  return requirements.flatMap((requirement) => {
    if (!requirement.issuedBy) return requirement;
    const hasAircraft = requirement.aircraftIds.every((id) =>
      aircraft.some((each) => each.id === id),
    );
    return (
      (hasAircraft && requirementSchema.safeParse({ ...requirement, issuedBy: null }).data) || []
    );
  });
}

/** A requirement outlives its tag or aircraft, and stays red. It needs a deleted one to point to. */
function deletedReferences(
  records: readonly KindedRecord[],
  known: Set<string>,
  stamp: Stamper,
): KindedRecord[] {
  const gone = (kind: 'aircraft' | 'tag') =>
    [...new Set(records.flatMap((each) => referencesOf(each)[kind]))]
      .filter((id) => !known.has(id) && stamp(id).id === id)
      .map((id) => ({ ...stamp(), id, deleted: true }));
  return [
    ...gone('aircraft').map((stub) => ({
      kind: 'aircraft' as const,
      record: aircraftSchema.parse({ ...stub, designation: 'Deleted aircraft' }),
    })),
    ...gone('tag').map((stub) => ({
      kind: 'tag' as const,
      record: tagSchema.parse({ ...stub, name: 'Deleted tag' }),
    })),
  ];
}

/**
 * The records of a whole export that the logbook lacks. Nothing that it has is changed. Ids are
 * swapped wherever they stand, so a field that a record gains needs no word here.
 */
export function restoredRecords(
  restore: Restore,
  present: Present,
  stamp: Stamper,
): KindedRecord[] {
  const { aircraft, tags, requirements, broughtForward } = present;
  const held = new Set([aircraft, tags, requirements, broughtForward].flat().map(({ id }) => id));
  const ids = new Map<string, string>();
  const isLacking = ({ id }: RecordStamp, same?: RecordStamp) => {
    if (!held.has(id)) ids.set(id, same?.id ?? stamp(id).id);
    return !held.has(id) && !same;
  };
  const repointed = <Each>(record: Each): Each =>
    JSON.parse(JSON.stringify(record).replace(ANY_ID, (id) => ids.get(id) ?? id));

  const lacking: KindedRecord[] = [];
  for (const record of restore.aircraft) {
    if (isLacking(record, findAircraftNamed(aircraft, record.designation)))
      lacking.push({ kind: 'aircraft', record });
  }
  for (const record of restore.tags) {
    if (isLacking(record, findTagNamed(tags, record.name))) lacking.push({ kind: 'tag', record });
  }
  const byKey = new Map(requirements.map((each) => [requirementKey(each), each]));
  for (const record of ownRequirements(restore)) {
    if (isLacking(record, byKey.get(requirementKey(repointed(record)))))
      lacking.push({ kind: 'requirement', record });
  }
  for (const record of entriesInForce(restore.broughtForward)) {
    const same = broughtForward.find(
      ({ aircraftId }) => aircraftId === repointed(record.aircraftId),
    );
    if (!isLacking(record, same)) continue;
    // An export lacks the entries that a merge replaced, so their sum must never give way to them.
    lacking.push({ kind: 'brought_forward', record: { ...record, joinedAircraftId: null } });
  }

  const { updatedAt } = stamp();
  const records = repointed(lacking);
  for (const { record } of records) Object.assign(record, { updatedAt, deleted: false });
  const profile = filledProfile(restore.profile, present.profile);
  if (profile)
    records.push({ kind: 'profile', record: { ...profile, ...stamp(), id: PROFILE_ID } });
  return [...deletedReferences(records, new Set([...held, ...ids.values()]), stamp), ...records];
}
