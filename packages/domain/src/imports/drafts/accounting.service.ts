import { countOf } from '../../text/text.format';
import { writtenTenths, type Countings } from '../cells/categories.reader';
import { legibleTenths } from '../cells/cells.reader';
import { groupedBy } from '../grouping';
import type { ImportEntry } from '../imports.types';
import type { PassReason } from '../passedOver.choices';
import type { ImportPreview, PreviewSource } from '../replies.validation';
import { comesTo, runningSums } from '../tables/runningSums';

const MOST_NAMED_PLACES = 6;
const MOST_DISAGREEING = 20;

/** `Lines 1, 4–9 and 12`. */
function placeOf(
  entries: readonly [ImportEntry, ...ImportEntry[]],
  lines: readonly number[],
): string {
  const [noun] = entries[0].place.split(' ');
  const runs = [...groupedBy(lines.entries(), ([index, line]) => line - index).values()];
  const named = runs
    .slice(0, MOST_NAMED_PLACES)
    .map((run) => (run.length > 1 ? `${run[0][1]}–${run.at(-1)?.[1]}` : run[0][1]));
  const rest = runs.slice(MOST_NAMED_PLACES).flat().length;
  return `${noun}${lines.length > 1 ? 's' : ''} ${named.join(', ')}${rest ? ` and ${countOf(rest, 'more', 'more')}` : ''}`;
}

/** The entries that are neither flights nor errors, by reason. A total holds no hours of its own. */
export function passedOverOf(
  entries: readonly ImportEntry[],
  source: number,
  countings: Countings,
): ImportPreview['passedOver'] {
  return [...groupedBy(entries, ({ passed }): PassReason | undefined => passed)].flatMap(
    ([reason, own]) => {
      if (!reason) return [];
      const lines = [...new Set(own.map(({ line }) => line))];
      const tenths =
        reason === 'total'
          ? 0
          : own.reduce((sum, entry) => sum + writtenTenths(entry, countings), 0);
      return { source, reason, lines, place: placeOf(own, lines), tenths };
    },
  );
}

/** Checks each total that a file states against the rows that it could stand for. */
export function checkTotals(
  entries: readonly ImportEntry[],
  countings: Countings,
): PreviewSource['totals'] {
  if (!entries.some(({ passed, cells }) => passed === 'total' || cells.runningTotal))
    return undefined;
  const sums = runningSums();
  let [whole, lastStated] = [0, 0];

  const checks = entries.flatMap((entry) => {
    const { passed, cells, place } = entry;
    const tenths = writtenTenths(entry, countings);
    if (passed !== 'total' && tenths > 0) {
      sums.add(entry, [tenths]);
      whole += tenths;
    }
    const ownTotal = passed === 'total' ? legibleTenths(cells.total) || tenths : 0;
    const stated = ownTotal || legibleTenths(cells.runningTotal);
    const above = stated > 0 ? sums.above(cells.aircraft) : [];
    if (stated > 0 || entry.catchUp || (passed && passed !== 'other_crew')) sums.addBreak();
    if (stated === 0) return [];

    // A running total may have begun before the file did.
    const sinceLast = stated - lastStated;
    const agrees = above.some(
      (sum, nth) => comesTo(sum, 0, stated) || (nth === 0 && comesTo(sum, 0, sinceLast)),
    );
    const [added = 0] = above
      .map((sum) => sum.tenths[0] ?? 0)
      .sort((a, b) => Math.abs(a - stated) - Math.abs(b - stated));
    lastStated = stated;
    return { place, stated, added, agrees };
  });

  const disagreeing = checks.filter(({ agrees, stated }) => !agrees && stated !== whole);
  if (checks.length === 0) return undefined;
  return {
    agreeing: checks.length - disagreeing.length,
    disagreeing: disagreeing
      .slice(0, MOST_DISAGREEING)
      .map(({ place, stated, added }) => ({ place, stated, added: added || whole })),
  };
}
