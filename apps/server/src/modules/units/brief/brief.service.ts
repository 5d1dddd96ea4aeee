import {
  type BriefQuery,
  distinctLabels,
  joinWords,
  labelKey,
  readLabelKeys,
  withLabels,
} from '@rotorbook/domain';
import type { ServerContext } from '../../../context';
import { todayOf } from '../../logbook/logbook.service';
import { DOWNLOAD_LIMIT } from '../../reports/reports.service';
import { aviatorsInView, type UnitView } from '../roster/aviators.service';
import { boardOf, rosterOf } from '../roster/roster.service';

const MOST_UNITS_NAMED = 3;

export async function briefOf(
  context: ServerContext,
  view: UnitView,
  { columns, group, labels }: BriefQuery,
): Promise<Uint8Array> {
  const { units, aviators } = await aviatorsInView(context, view);
  await context.limiter.take(DOWNLOAD_LIMIT, view.user.id);
  const keys = readLabelKeys(labels);
  const board = await boardOf(context, view, columns);
  const roster = await rosterOf(context, view);

  const named = distinctLabels(board.aviators.flatMap((each) => each.labels)).filter((label) =>
    keys.includes(labelKey(label)),
  );
  const unitNames = units.length <= MOST_UNITS_NAMED && joinWords(units.map(({ name }) => name));
  // A manager who uses only the console has no time zone on record, but the aviators do.
  const madeOn = aviators.map(({ today }) => today).sort()[0] ?? todayOf(context, view.user);
  const brief = {
    subject: [unitNames || 'All units', ...named.map(({ name }) => name)].join(' · '),
    madeOn,
    day: view.on && view.on > madeOn ? view.on : madeOn,
    group,
    board: { ...board, aviators: withLabels(board.aviators, keys) },
    aviators: withLabels(roster.aviators, keys),
  };
  return context.workers.run('unitBrief', brief, view.caller);
}
