import { bindIssued, judgeAviator, type Judgement, type StatusLogbook } from '@rotorbook/domain';
import type { Knex } from 'knex';
import type { JobContext } from '../../../workers/jobs';
import { inSnapshot } from '../../logbook/logbook.queries';
import { selectRequirementsAndNames } from '../sets/sets.queries';
import { type Judgeable, keyOf } from './judgementKey';
import {
  type JudgementKey,
  type Part,
  saveJudgement,
  selectJudgements,
  selectStatusFlights,
} from './judgements.queries';

const FOREIGN_KEY_VIOLATION = '23503';

function readStatusLogbook(db: Knex, userId: string): Promise<StatusLogbook> {
  return inSnapshot(db, async (snapshot) => {
    const { birthMonth, ...logbook } = await selectRequirementsAndNames(snapshot, userId);
    const flights = await selectStatusFlights(snapshot, userId);
    return { ...logbook, profile: { birthMonth }, requirements: bindIssued(logbook), flights };
  });
}

/** The wanted parts, by user. Logbooks whose kept judgement no longer holds are judged anew. */
async function judgementsOf(
  db: Knex,
  keys: readonly JudgementKey[],
  parts: readonly Part[],
): Promise<Map<string, Partial<Judgement>>> {
  const found: Map<string, Partial<Judgement>> = await selectJudgements(db, keys, parts);
  const waiting = keys.filter(({ userId }) => !found.has(userId)).values();

  async function judgeInTurn(): Promise<void> {
    for (const key of waiting) {
      const judgement = judgeAviator(await readStatusLogbook(db, key.userId), key.today, key.day);
      try {
        await saveJudgement(db, key, judgement);
        found.set(key.userId, Object.fromEntries(parts.map((part) => [part, judgement[part]])));
      } catch (error) {
        const isAccountDeleted = Reflect.get(Object(error), 'code') === FOREIGN_KEY_VIOLATION;
        if (!isAccountDeleted) throw error;
      }
    }
  }

  // The database reads one logbook while this process judges another.
  await Promise.all([judgeInTurn(), judgeInTurn()]);
  return found;
}

/** Adds parts of each aviator's judgement. */
export async function withJudgements<Aviator extends Judgeable, Wanted extends Part>(
  { db }: JobContext,
  aviators: readonly Aviator[],
  parts: readonly Wanted[],
): Promise<(Aviator & Pick<Judgement, Wanted>)[]> {
  const found = await judgementsOf(db, aviators.map(keyOf), parts);
  return aviators.flatMap((aviator) => {
    const judgement = found.get(aviator.userId) as Pick<Judgement, Wanted> | undefined;
    return judgement ? [{ ...aviator, ...judgement }] : [];
  });
}

export default async function keepJudgements(keys: JudgementKey[], { db }: JobContext) {
  await judgementsOf(db, keys, []);
}
