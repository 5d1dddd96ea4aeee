import {
  assembleBoard,
  type AviatorDetail,
  type Board,
  type BoardQuery,
  type Judgement,
  type Roster,
  type RosterAviator,
  type RosterItemsQuery,
  shareDetail,
  sumOfTenths,
  unacceptedItems,
  type UnitPlan,
  withEachTask,
  withItems,
  withNoDetail,
} from '@rotorbook/domain';
import type { JobContext } from '../../../workers/jobs';
import { readLogbook } from '../../logbook/logbook.service';
import { withJudgements } from '../judging/judgements.worker';
import { notOnRoster } from '../units.service';
import { aviatorsInView, personOf, type UnitView, type ViewedAviator } from './aviators.service';

export function rosterAviatorOf(
  aviator: ViewedAviator & Pick<Judgement, 'summary'>,
  view: UnitView,
): RosterAviator {
  const person = personOf(aviator, aviator.summary.status, view);
  return withItems({ ...aviator.summary, ...person }, unacceptedItems(person.sets));
}

export async function rosterOf(
  context: JobContext,
  view: UnitView,
  tasks: RosterItemsQuery['tasks'] = 'list',
): Promise<Roster> {
  const { aviators } = await aviatorsInView(context, view);
  const parts =
    tasks === 'each' ? (['totals', 'summary', 'tasks'] as const) : (['totals', 'summary'] as const);
  const judged = await withJudgements(context, aviators, parts);
  return {
    recentTenths: sumOfTenths(judged.map(({ totals }) => totals.recentTenths)),
    aviators: judged.map((each) => {
      const aviator = rosterAviatorOf(each, view);
      return tasks === 'each' ? withEachTask(aviator, each.tasks) : aviator;
    }),
  };
}

export async function boardOf(
  context: JobContext,
  view: UnitView,
  columns: BoardQuery['columns'],
): Promise<Board> {
  const { units, aviators } = await aviatorsInView(context, view);
  const part = columns === 'tasks' ? 'taskBoard' : 'board';
  const judged = await withJudgements(context, aviators, ['totals', part]);
  const rows = judged.map((each) => ({
    person: personOf(each, each.totals.status, view),
    entries: each[part],
    sets: each.sets,
  }));
  return assembleBoard(
    rows,
    units.map(({ id }) => id),
    columns,
  );
}

/** What each aviator must fly from today to be good through the day in view. */
export async function planOf(context: JobContext, view: UnitView): Promise<UnitPlan> {
  const { aviators } = await aviatorsInView(context, view);
  const judged = await withJudgements(context, aviators, ['totals', 'plan']);
  return {
    aviators: judged.map((each) => ({ ...personOf(each, each.totals.status, view), ...each.plan })),
  };
}

export async function aviatorOf(
  context: JobContext,
  view: UnitView,
  userId: string,
): Promise<AviatorDetail> {
  const {
    aviators: [aviator],
  } = await aviatorsInView(context, view, userId);
  if (!aviator || !view.unitId) throw notOnRoster();
  const { today, day } = aviator;
  const detail = shareDetail(await readLogbook(context.db, userId), day, {
    unitId: view.unitId,
    today,
  });
  const person = personOf(aviator, detail.status, view);
  return withItems({ ...detail, ...person }, unacceptedItems(person.sets).map(withNoDetail));
}
