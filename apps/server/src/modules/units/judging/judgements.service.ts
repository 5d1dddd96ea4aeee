import type { ServerContext } from '../../../context';
import type { Caller } from '../../../fairQueue';
import { todayOf } from '../../logbook/logbook.service';
import { batchesOf } from '../batches';
import { selectSharingAviators } from '../roster/roster.queries';
import { selectUnitIds } from '../units.queries';
import { type Judgeable, keyOf } from './judgementKey';
import { deleteOldJudgements, selectJudgements } from './judgements.queries';

/** Under a second's work, after which others get their turn at the job processes. */
const AVIATORS_AT_ONCE = 25;
/** An account has one job process at a time. All who wait for judgements share this second turn. */
const SHARED_TURN = 'judging';
/** Well inside the five minutes between rounds. The next round takes up what is left. */
const JUDGE_AHEAD_MS = 2 * 60_000;

/** Has those judged whose logbook or day has changed, a few at each turn. */
export async function judgeInTurns(
  { db, workers }: ServerContext,
  aviators: readonly Judgeable[],
  caller?: Caller,
): Promise<void> {
  const wanted = aviators.map(keyOf);
  const found = await selectJudgements(db, wanted, []);
  const waiting = wanted.filter(({ userId }) => !found.has(userId));
  const batches = batchesOf(waiting, AVIATORS_AT_ONCE);
  const callers = caller ? [caller, { ...caller, userId: SHARED_TURN }] : [undefined];
  await Promise.all(
    callers.map(async (each) => {
      for (const keys of batches) await workers.run('unitJudgements', keys, each);
    }),
  );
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
    await judgeInTurns(context, batch);
  }
}
