import type { TagMode } from '../../condition/condition.service';
import type { PeriodSpan } from '../../requirement/requirement.choices';

const MODE_WORDS: [words: string, modes: TagMode[]][] = [
  ['ds|day system', ['DS']],
  ['ns|nvs|night system', ['NS']],
  ['d|day', ['D']],
  ['n|night unaided|unaided night|night|unaided', ['N']],
  ['ng|nvgs?|goggles?', ['NG']],
  ['nvd|ng/ns|nvg/nvs', ['NG', 'NS']],
  ['h|hood', ['H']],
  ['w|wx|weather', ['W']],
  ['inst|instruments?|h/w|hood/wx|hood/weather', ['H', 'W']],
  ['sim|simulator', ['SIM']],
  ['any mode|any|times?|iterations?', []],
];

/** A pattern for any word that names a mode. */
export const MODE_WORD = MODE_WORDS.map(([words]) => words).join('|');

const MODE_PATTERNS = MODE_WORDS.map(([words, modes]) => ({
  pattern: new RegExp(`^(?:${words})$`, 'i'),
  modes,
}));

/** `NVG` is NG, and `any` is no mode in particular. Undefined for any other word. */
export function readModes(word: string): TagMode[] | undefined {
  return MODE_PATTERNS.find(({ pattern }) => pattern.test(word))?.modes;
}

const HALF_YEAR = 'semi-? ?annual(?:ly| period)?|half[ -]year|period';
const YEAR = 'annual(?:ly)?|yearly|(?:training |atp )?year';
const ENDS_WITH_SPAN = new RegExp(
  `\\(?\\b(?:(?:each|every|per|a) )?(?:(${HALF_YEAR})|${YEAR})\\)?\\.?\\s*$`,
  'i',
);

/** Takes `each training year` or `semiannual` off the end of some text. */
export function takeSpan(text: string): { span: PeriodSpan | null; rest: string } {
  const found = ENDS_WITH_SPAN.exec(text);
  if (!found) return { span: null, rest: text };
  return { span: found[1] ? 'half_year' : 'year', rest: text.slice(0, found.index) };
}

/** The period that a name or a heading mentions anywhere, as in `Semiannual tasks`. */
export function spanMentioned(text: string): PeriodSpan | null {
  if (/\bsemi-? ?annual/i.test(text)) return 'half_year';
  return /\b(annual|yearly)/i.test(text) ? 'year' : null;
}
