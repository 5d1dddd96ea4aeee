import type { BriefQuery } from '@rotorbook/domain';
import type { JobContext } from '../../../workers/jobs';
import { writeDigest, writeReminders } from '../chasing/mails.service';
import type { UnitView } from './aviators.service';
import { hoursOf } from './hours.service';
import { overviewOf } from './overview.service';
import { aviatorOf, boardOf, planOf, rosterOf } from './roster.service';

function asJson<Given extends unknown[]>(read: (...given: Given) => Promise<object>) {
  return async (...given: Given) => Buffer.from(JSON.stringify(await read(...given)));
}

const VIEWS = {
  aviator: asJson(aviatorOf),
  board: asJson(boardOf),
  hours: asJson(hoursOf),
  overview: asJson(overviewOf),
  plan: asJson(planOf),
  roster: asJson(rosterOf),
  brief: async (context: JobContext, view: UnitView, query: BriefQuery) =>
    (await import('../brief/brief.service')).briefOf(context, view, query),
  digest: writeDigest,
  reminders: writeReminders,
};

export type Views = typeof VIEWS;

/** A large unit's judgements are megabytes of JSON, so the server gets only what it passes on. */
export default function assembleView(
  { name, view, query }: { name: keyof Views; view: UnitView; query: unknown },
  context: JobContext,
): Promise<unknown> {
  return VIEWS[name](context, view as never, query as never);
}
