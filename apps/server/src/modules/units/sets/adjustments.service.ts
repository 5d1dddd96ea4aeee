import { adjustIssued, type IssuedAdjustment, type RecordPatch } from '@rotorbook/domain';

import type { ServerContext } from '../../../context';
import { Refusal } from '../../../refusal';
import { todayOf } from '../../logbook/logbook.service';
import { selectMembers } from '../members.queries';
import { sharingAviator } from '../roster/aviators.service';
import type { UnitCall } from '../unitCall';
import { changeAsManager, chosenAviators, senderOf } from '../units.service';
import { assignedSetsOf } from './assigned.service';
import { changeRequirements } from './issuing.service';
import { tellHolders } from './sets.service';

const NOT_ISSUED = 'Only a minimum that this unit issued can be prorated or waived here.';
const NO_PERIODS = 'This aviator has not set a birth month, so has no periods yet.';

/** Prorates or waives one period of an aviator's issued minimums, and tells them. */
export function adjustForAviator(
  context: ServerContext,
  call: UnitCall,
  userId: string,
  adjustment: IssuedAdjustment,
): Promise<void> {
  return changeAsManager(context, call, async (trx, unit) => {
    const today = todayOf(context, await sharingAviator(trx, unit.id, userId));
    const news: { setId?: string; words: string }[] = [];
    await changeRequirements(context, trx, userId, (logbook) =>
      [...new Set(adjustment.requirementIds)].map((id): RecordPatch => {
        const held = logbook.requirements.find((each) => each.id === id);
        if (held?.kind !== 'semiannual_min' || held.issuedBy?.unitId !== unit.id) {
          throw new Refusal(404, 'not_issued', NOT_ISSUED);
        }
        const { birthMonth } = logbook;
        if (!birthMonth) throw new Refusal(409, 'no_birth_month', NO_PERIODS);
        const { adjustments, words } = adjustIssued(
          held,
          adjustment,
          { ...logbook, birthMonth },
          today,
        );
        news.push({ setId: held.issuedBy.setId, words });
        return { kind: 'requirement', record: { id, adjustments } };
      }),
    );

    const members = chosenAviators(await selectMembers(trx, unit.id), [userId]);
    const setsOf = await assignedSetsOf(
      trx,
      members.map(({ id }) => id),
    );
    const told = members.flatMap((member) =>
      setsOf(member.id).flatMap((held) => {
        const ofSet = news.flatMap(({ setId, words }) => (setId === held.id ? words : []));
        return ofSet.length > 0 ? { member, held, news: ofSet, waiting: [] } : [];
      }),
    );
    await tellHolders(context, trx, await senderOf(context, trx, call.user, unit), told);
  });
}
