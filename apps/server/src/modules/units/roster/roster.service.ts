import {
  assembleBoard,
  type AviatorDetail,
  type Board,
  type BoardQuery,
  type Judgement,
  type Roster,
  type RosterAviator,
  type RosterItemsQuery,
  sumOfTenths,
  unacceptedItems,
  type UnitPlan,
  withEachTask,
  withItems,
  withNoDetail,
} from '@rotorbook/domain';
import type { ServerContext } from '../../../context';
import { withJudgements } from '../judging/judgements.service';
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
  context: ServerContext,
  view: UnitView,
  tasks: RosterItemsQuery['tasks'] = 'list',
): Promise<Roster> {
  const { aviators } = await aviatorsInView(context, view);
  const parts =
    tasks === 'each' ? (['totals', 'summary', 'tasks'] as const) : (['totals', 'summary'] as const);
  const judged = await withJudgements(context, aviators, parts, view.caller);
  return {
    recentTenths: sumOfTenths(judged.map(({ totals }) => totals.recentTenths)),
    aviators: judged.map((each) => {
      const aviator = rosterAviatorOf(each, view);
      return tasks === 'each' ? withEachTask(aviator, each.tasks) : aviator;
    }),
  };
}

export async function boardOf(
  context: ServerContext,
  view: UnitView,
  columns: BoardQuery['columns'],
): Promise<Board> {
  const { units, aviators } = await aviatorsInView(context, view);
  const part = columns === 'tasks' ? 'taskBoard' : 'board';
  const judged = await withJudgements(context, aviators, ['totals', part], view.caller);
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
export async function planOf(context: ServerContext, view: UnitView): Promise<UnitPlan> {
  const { aviators } = await aviatorsInView(context, view);
  const judged = await withJudgements(context, aviators, ['totals', 'plan'], view.caller);
  return {
    aviators: judged.map((each) => ({ ...personOf(each, each.totals.status, view), ...each.plan })),
  };
}

export async function aviatorOf(
  context: ServerContext,
  view: UnitView,
  userId: string,
): Promise<AviatorDetail> {
  const {
    aviators: [aviator],
  } = await aviatorsInView(context, view, userId);
  if (!aviator || !view.unitId) throw notOnRoster();
  const { today, day } = aviator;
  const detail = await context.workers.run(
    'unitAviator',
    { userId, unitId: view.unitId, today, day },
    view.caller,
  );
  const person = personOf(aviator, detail.status, view);
  return withItems({ ...detail, ...person }, unacceptedItems(person.sets).map(withNoDetail));
}
