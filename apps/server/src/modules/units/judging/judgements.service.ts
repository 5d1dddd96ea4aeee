import type { Judgement } from '@rotorbook/domain';
import manifest from '../../../../package.json' with { type: 'json' };
import type { ServerContext } from '../../../context';
import type { Caller } from '../../../fairQueue';
import { todayOf } from '../../logbook/logbook.service';
import { batchesOf } from '../batches';
import type { ViewedAviator } from '../roster/aviators.service';
import { selectSharingAviators } from '../roster/roster.queries';
import { selectUnitIds } from '../units.queries';
import {
  deleteOldJudgements,
  type JudgementKey,
  type Part,
  selectJudgements,
} from './judgements.queries';

/** About a second's work, after which others get their turn at the job processes. */
const AVIATORS_AT_ONCE = 50;
/** Well inside the five minutes between rounds. The next round takes up what is left. */
const JUDGE_AHEAD_MS = 2 * 60_000;

type Judgeable = Pick<ViewedAviator, 'userId' | 'revision' | 'today' | 'day'>;

/** An accepted set is part of the logbook, so a change to it raises the revision too. */
function keyOf({ userId, revision, today, day }: Judgeable): JudgementKey {
  return { userId, today, day, basis: `${manifest.version} ${revision} ${today}` };
}

/** Adds parts of each aviator's judgement, judging only those whose logbook or day has changed. */
export async function withJudgements<Aviator extends Judgeable, Wanted extends Part>(
  { db, workers }: ServerContext,
  aviators: readonly Aviator[],
  parts: readonly Wanted[],
  caller?: Caller,
): Promise<(Aviator & Pick<Judgement, Wanted>)[]> {
  const wanted = aviators.map(keyOf);
  const found = await selectJudgements(db, wanted, parts);
  for (const keys of batchesOf(
    wanted.filter(({ userId }) => !found.has(userId)),
    AVIATORS_AT_ONCE,
  )) {
    const judged = await workers.run('unitJudgements', { keys, parts }, caller);
    judged.forEach((judgement, userId) => found.set(userId, judgement as Pick<Judgement, Wanted>));
  }
  return aviators.flatMap((aviator) => {
    const judgement = found.get(aviator.userId);
    return judgement ? [{ ...aviator, ...judgement }] : [];
  });
}

/** Judges each aviator soon after their midnight or a change, so that no manager waits for it. */
export async function judgeAhead(context: ServerContext): Promise<void> {
  const { db } = context;
  const deadline = performance.now() + JUDGE_AHEAD_MS;
  await deleteOldJudgements(db);
  const aviators = (await selectSharingAviators(db, await selectUnitIds(db))).map((aviator) => {
    const today = todayOf(context, aviator);
    return { ...aviator, today, day: today };
  });
  for (const batch of batchesOf(aviators, AVIATORS_AT_ONCE)) {
    if (performance.now() > deadline) return;
    await withJudgements(context, batch, []);
  }
}
