import {
  type BriefQuery,
  distinctLabels,
  joinWords,
  labelKey,
  readLabelKeys,
  withLabels,
} from '@rotorbook/domain';
import type { JobContext } from '../../../workers/jobs';
import { todayOf } from '../../logbook/logbook.service';
import { aviatorsInView, type UnitView } from '../roster/aviators.service';
import { boardOf, rosterOf } from '../roster/roster.service';
import { drawBrief } from './drawBrief';

const MOST_UNITS_NAMED = 3;

export async function briefOf(
  context: JobContext,
  view: UnitView,
  { columns, group, labels }: BriefQuery,
): Promise<Uint8Array> {
  const { units, aviators } = await aviatorsInView(context, view);
  const keys = readLabelKeys(labels);
  const board = await boardOf(context, view, columns);
  const roster = await rosterOf(context, view);

  const named = distinctLabels(board.aviators.flatMap((each) => each.labels)).filter((label) =>
    keys.includes(labelKey(label)),
  );
  const unitNames = units.length <= MOST_UNITS_NAMED && joinWords(units.map(({ name }) => name));
  // A manager who uses only the console has no time zone on record, but the aviators do.
  const madeOn = aviators.map(({ today }) => today).sort()[0] ?? todayOf(context, view.user);
  return drawBrief({
    subject: [unitNames || 'All units', ...named.map(({ name }) => name)].join(' · '),
    madeOn,
    day: view.on && view.on > madeOn ? view.on : madeOn,
    group,
    board: { ...board, aviators: withLabels(board.aviators, keys) },
    aviators: withLabels(roster.aviators, keys),
  });
}
