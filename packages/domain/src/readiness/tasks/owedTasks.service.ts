import { modesFlown, TAG_MODES, type TagMode } from '../../condition/condition.service';
import type { Day } from '../../day/day.types';
import type { TagCount } from '../../flight/flightDetail.validation';
import { tagCountsOf, withTagCount } from '../../flight/tagCount.service';
import { needsNewerApp } from '../../record/newer.service';
import { periodOf } from '../../requirement/period.service';
import { TENTHS_PER_COUNT } from '../../requirement/requirement.choices';
import { isTask, requiredTenths } from '../../requirement/requirement.service';
import { compareText } from '../../text/text.service';
import { counterOf } from '../counting.service';
import { flightsDuring, liveNewestFirst } from '../flightRange.service';
import { flyingUpTo } from '../history.service';
import { progressIn } from '../minimum.service';
import type { StatusFlight, StatusLogbook } from '../readiness.types';

/** `count` is what this flight adds, and `owed` what the period still lacks with it. */
type TaskTick = { mode: TagMode; count: number; owed: number };
export type TickableTask = { tagId: string; name: string; ticks: TaskTick[] };

/**
 * The tasks that a flight can count toward, in the modes that it was flown in and any that it has
 * a count for, by name. It and the sortie's `otherParts` count as typed, not as they are saved.
 */
export function tickableTasks(
  flight: StatusFlight,
  logbook: StatusLogbook,
  today: Day,
  otherParts: readonly StatusFlight[] = [],
): TickableTask[] {
  const { birthMonth } = logbook.profile;
  const typed = [flight, ...otherParts];
  const typedIds = typed.map(({ id }) => id);
  const sameYear = birthMonth
    ? flightsDuring(logbook.flights, periodOf(flight.date, birthMonth, 'year'))
    : [];
  const flights = liveNewestFirst([
    ...typed,
    ...sameYear.filter(({ id }) => !typedIds.includes(id)),
  ]);
  const history = flyingUpTo({ ...logbook, flights }, today);
  const names = new Map(logbook.tags.map(({ id, name }) => [id, name]));
  const flown = modesFlown(flight);

  const tasks = new Map<string, TickableTask>();
  for (const requirement of logbook.requirements.filter(isTask)) {
    const tagId = requirement.tagId ?? '';
    const name = names.get(tagId);
    if (!name || needsNewerApp(requirement)) continue;

    const period = birthMonth && periodOf(flight.date, birthMonth, requirement.span);
    const counter = counterOf(requirement, logbook.aircraft);
    const left = period
      ? progressIn(period, requirement, history).remainingTenths
      : Math.max(0, requiredTenths(requirement) - counter.weigh(typed).tenths);
    const task = tasks.get(tagId) ?? { tagId, name, ticks: [] };
    for (const mode of TAG_MODES) {
      const count = timesTicked(flight, tagId, mode, flown);
      const doneOnce = { ...flight, tagIds: [tagId], tagCounts: [{ tagId, mode, count: 1 }] };
      const counts = flown.includes(mode) && counter.weigh([doneOnce]).tenths > 0;
      if (!counts && count === 0) continue;
      const owed = counts ? Math.ceil(left / TENTHS_PER_COUNT) : 0;
      const tick = task.ticks.find((each) => each.mode === mode);
      if (tick) tick.owed = Math.max(tick.owed, owed);
      else task.ticks.push({ mode, owed, count });
    }
    task.ticks.sort((a, b) => TAG_MODES.indexOf(a.mode) - TAG_MODES.indexOf(b.mode));
    if (task.ticks.length > 0) tasks.set(tagId, task);
  }
  return [...tasks.values()].sort((a, b) =>
    compareText(a.name.toLowerCase(), b.name.toLowerCase()),
  );
}

/** A tag with no count was done once, in the flight's mode if it has only one. */
function timesTicked(flight: StatusFlight, tagId: string, mode: TagMode, flown: TagMode[]): number {
  if (!flight.tagIds.includes(tagId)) return 0;
  const counts = flight.tagCounts?.filter((each) => each.tagId === tagId) ?? [];
  if (counts.length === 0) return Number(flown.length === 1 && flown[0] === mode);
  return counts.reduce((sum, each) => sum + (each.mode === mode ? each.count : 0), 0);
}

/** A flight's tags with one count set. A tag comes off the flight with its last count. */
export function withTaskCount(
  { tagIds, tagCounts = [] }: Pick<StatusFlight, 'tagIds' | 'tagCounts'>,
  set: TagCount,
): { tagIds: string[]; tagCounts: TagCount[] } {
  const counts = withTagCount(tagCountsOf({ tagIds: [...tagIds], tagCounts }), set);
  const others = tagIds.filter((id) => id !== set.tagId);
  const isDone = counts.some(({ tagId }) => tagId === set.tagId);
  return { tagIds: isDone ? [...others, set.tagId] : others, tagCounts: counts };
}
