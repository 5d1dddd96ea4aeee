import manifest from '../../../../package.json' with { type: 'json' };
import type { ViewedAviator } from '../roster/aviators.service';
import type { JudgementKey } from './judgements.queries';

export type Judgeable = Pick<ViewedAviator, 'userId' | 'revision' | 'today' | 'day'>;

/** An accepted set is part of the logbook, so a change to it raises the revision too. */
export function keyOf({ userId, revision, today, day }: Judgeable): JudgementKey {
  return { userId, today, day, basis: `${manifest.version} ${revision} ${today}` };
}
