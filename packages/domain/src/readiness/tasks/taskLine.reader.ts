import type { ListedTask, TaskCount } from './taskList.types';
import { MODE_WORD, readModes, takeSpan } from './taskWords.reader';

export const NO_NUMBER = 'It has no number of times';

const COUNT = '(?:(?<done>\\d{1,3}) of )?(?<count>\\d{1,3})';
const MODE = `(?<mode>${MODE_WORD})`;
const endingWith = (pattern: string) => new RegExp(`(?:^|[\\s,;:(])${pattern}$`, 'i');

/** `2 NG`, `NG × 2`, and a number that a colon, comma or tab sets apart from the name. */
const NOTATIONS = [
  endingWith(`${COUNT}\\s*[x×]?\\s*${MODE}`),
  endingWith(`${MODE}\\s*[x×:=]?\\s*${COUNT}`),
];
const BARE_NUMBER = new RegExp(`(?:[\\t,;:×]| x) *${COUNT}$`, 'i');
const UNREAD_NUMBER = /[\t,;:] *(?:[a-z]+ )?\d{1,3}(?!\d)/i;

const withoutJoiner = (text: string) => text.replace(/(?:[\s,;:.+&–—-]|\band\b)+$/i, '');

/** Reads `Task 1058: 2 day, 2 NG, each training year`, or says why it cannot. */
export function readTaskLine(line: string): ListedTask | string {
  const { span, rest } = takeSpan(line);
  let name = withoutJoiner(rest);
  const counts: TaskCount[] = [];
  const take = (notation: RegExp) => {
    const found = notation.exec(name);
    if (!found) return false;
    const { mode = '', count, done = 0 } = found.groups ?? {};
    counts.unshift({ modes: readModes(mode) ?? [], count: Number(count), doneSoFar: Number(done) });
    name = withoutJoiner(name.slice(0, found.index));
    return true;
  };

  const notation = NOTATIONS.find((each) => each.test(name));
  if (notation) while (take(notation));
  else take(BARE_NUMBER);

  // Among blank cells, a number's column is all that tells its mode.
  const hasBlankCells = !notation && /\t(\t|$)|,,/.test(line);
  if (counts.length > 0 && hasBlankCells) return 'Copy the heading row too, to tell its modes';
  if (UNREAD_NUMBER.test(name)) {
    return 'A number has no mode. Copy the heading row too, or write it as “2 NG”';
  }
  return counts.length > 0 ? { name, span, counts } : NO_NUMBER;
}
