import {
  type IssuingLogbook,
  issuingPatches,
  leavingPatches,
  type RecordPatch,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../../context';
import type { DurableJob } from '../../../jobs/jobs.types';
import { Refusal } from '../../../refusal';
import { todayOf, writeLogbook } from '../../logbook/logbook.service';
import { selectSharingAviators } from '../roster/roster.queries';
import { assignedSetsOf } from './assigned.service';
import { markApplied, selectRequirementsAndNames } from './sets.queries';

// An issued requirement is an ordinary record in the aviator's logbook, so it syncs, works offline
// and is judged by the same code as their own.

type AviatorInUnit = { userId: string; unitId: string };

/** Changes an aviator's requirements as `decide` says, which sees them under the logbook's lock. */
export function changeRequirements(
  { now }: ServerContext,
  db: Knex,
  userId: string,
  decide: (logbook: IssuingLogbook, trx: Knex) => RecordPatch[] | Promise<RecordPatch[]>,
): Promise<void> {
  return writeLogbook(db, userId, async ({ trx, change }) => {
    const logbook = await selectRequirementsAndNames(trx, userId);
    const patches = await decide(logbook, trx);
    if (patches.length > 0) await change(patches, now());
  });
}

export function releaseIssued(
  context: ServerContext,
  db: Knex,
  { userId, unitId }: AviatorInUnit,
  keep: boolean,
): Promise<void> {
  return changeRequirements(context, db, userId, (logbook) =>
    leavingPatches(logbook, unitId, keep),
  );
}

/** Brings a logbook in line with the sets that the aviator now has in a unit, or had in a gone one. */
export function reissue(
  context: ServerContext,
  db: Knex,
  { userId, unitId }: AviatorInUnit,
  retire?: readonly string[],
): Promise<void> {
  return changeRequirements(context, db, userId, async (logbook, trx) => {
    const [aviator] = await selectSharingAviators(trx, [unitId], userId);
    const membership = aviator?.memberships[0];
    if (!membership) return leavingPatches(logbook, unitId, true);
    const sets = (await assignedSetsOf(trx, [membership.id]))(membership.id);
    for (const set of sets) {
      if (set.appliedVersion < set.version) await markApplied(trx, membership.id, set);
    }
    return issuingPatches(logbook, {
      unit: { id: unitId, name: membership.unitName },
      sets,
      retire,
      today: todayOf(context, aviator),
      newId: () => crypto.randomUUID(),
    });
  });
}

/** A set can be in 2,000 logbooks, which is too many to change within the manager's request. */
export const reissueJob: DurableJob<AviatorInUnit> = {
  urgent: true,
  async run(context, aviator) {
    try {
      await reissue(context, context.db, aviator);
    } catch (error) {
      const isAccountDeleted = error instanceof Refusal && error.status === 401;
      if (!isAccountDeleted) throw error;
    }
  },
};
