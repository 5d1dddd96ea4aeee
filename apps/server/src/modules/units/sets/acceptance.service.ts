import type { AssignedSet, SetAcceptance } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../../context';
import { Refusal } from '../../../refusal';
import { lockUser } from '../../logbook/write.queries';
import { selectMemberships } from '../members.queries';
import type { UnitCall } from '../unitCall';
import { lockUnit } from '../units.queries';
import { assignedSetsOf } from './assigned.service';
import { reissue } from './issuing.service';
import { updateAssignments } from './sets.queries';
import { noSuchSet } from './sets.service';

async function ownSet(db: Knex, { user, unitId }: UnitCall, setId: string) {
  const membership = (await selectMemberships(db, user.email)).find(
    (each) => each.unitId === unitId && each.role === 'aviator',
  );
  if (!membership) throw noSuchSet();
  const { memberId, status } = membership;
  const set = (await assignedSetsOf(db, [memberId]))(memberId).find(({ id }) => id === setId);
  if (!set) throw noSuchSet();
  return { set, memberId, status };
}

/** Someone who is only invited can read it too, to see what joining would ask of them. */
export async function readOwnSet(
  { db }: ServerContext,
  call: UnitCall,
  setId: string,
): Promise<AssignedSet> {
  return (await ownSet(db, call, setId)).set;
}

export function acceptSet(
  context: ServerContext,
  call: UnitCall,
  { setId, version = Infinity, retire }: Partial<SetAcceptance> & { setId: string },
): Promise<void> {
  return context.db.transaction(async (trx) => {
    await lockUnit(trx, call.unitId, 'shared');
    // The logbook before the assignment, as `reissue` locks them.
    await lockUser(trx, call.user.id);
    const { set, memberId, status } = await ownSet(trx, call, setId);
    if (status !== 'active') {
      throw new Refusal(409, 'not_a_member', 'Accept the unit’s invitation first.');
    }
    const acceptedVersion = Math.max(set.acceptedVersion, Math.min(version, set.version));
    await updateAssignments(trx, [{ setId, memberId, acceptedVersion, news: [] }]);
    await reissue(context, trx, { userId: call.user.id, unitId: call.unitId }, retire);
  });
}

export function dismissNews({ db }: ServerContext, call: UnitCall, setId: string): Promise<void> {
  return db.transaction(async (trx) => {
    await lockUnit(trx, call.unitId);
    const { set, memberId } = await ownSet(trx, call, setId);
    await updateAssignments(trx, [
      { setId, memberId, acceptedVersion: set.acceptedVersion, news: [] },
    ]);
  });
}
