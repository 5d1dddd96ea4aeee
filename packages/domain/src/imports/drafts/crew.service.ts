import { distance } from 'fastest-levenshtein';

import type { ImportEntry } from '../imports.types';

const RANK = /^(WO1|CW[2-5]|[12]LT|CPT|MAJ|LTC|COL)$/;
const CLOSING_LINE = /\b(LAST ?(ENTRY|ITEM)|NOTHING FOLLOWS)\b/;
const UNNAMED = 'The line under yours has no name, and its time was counted as yours.';
const ANYONES = 'This line has no name, so its hours could be anyone’s.';

function wordsOf(name: string): string[] {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toUpperCase()
    .split(/[^A-Z0-9\u00c0-\u1fff\u3040-\ud7ff]+/)
    .filter((word) => word !== '' && !RANK.test(word));
}

/** `Reyes, M.` and `REYES M` are one person. Blank for a line that names nobody. */
const crewKey = (name: string) => wordsOf(name).join(' ');

/** Whether the shorter name is part of the longer, by whole words and initials: `M Reyes`, `REYES MARIA`. */
function namesAgree(one: string, other: string): boolean {
  const [shorter = [], longer = []] = [wordsOf(one), wordsOf(other)].sort(
    (a, b) => a.length - b.length,
  );
  const shared = shorter.filter((word) => word.length > 1 && longer.includes(word));
  const rest = longer.filter((word) => !shared.includes(word));
  const isInitialled = (word: string) => rest.some((each) => word === each[0] || each === word[0]);
  return shared.length > 0 && shorter.every((word) => shared.includes(word) || isInitialled(word));
}

const LETTERS_PER_SLIP = 4;
const LONGEST_NAME = 80;

/** Whether two names could be one person's, written short or with a letter or two wrong. */
export function mayBeOnePerson(one: string, other: string): boolean {
  const [a = '', b = ''] = [one, other].map((name) =>
    wordsOf(name).join('').slice(0, LONGEST_NAME),
  );
  const slips = Math.min(2, Math.ceil(Math.min(a.length, b.length) / LETTERS_PER_SLIP));
  return namesAgree(one, other) || distance(a, b) <= slips;
}

const flightOf = ({ block, cells }: ImportEntry) =>
  block ?? [cells.date, cells.tail, cells.flightNumber, cells.takeoff].join('|');

/**
 * Passes over the lines that close a crew list. Slices under no name go on from the line above in
 * the same flight, as they do on the form when four are not enough.
 */
export function crewLines(entries: readonly ImportEntry[]): ImportEntry[] {
  const lines: ImportEntry[] = [];
  for (const entry of entries) {
    const key = entry.cells.name ? crewKey(entry.cells.name) : '';
    const above = lines.at(-1);
    const name = above?.passed || entry.passed ? undefined : above?.cells.name;
    if (CLOSING_LINE.test(key)) {
      lines.push({ ...entry, passed: 'title' });
    } else if (!key && entry.slices && above && name && flightOf(above) === flightOf(entry)) {
      lines.push({ ...entry, cells: { ...entry.cells, name }, warnings: [UNNAMED] });
    } else {
      lines.push(entry);
    }
  }
  return lines;
}

/** Each person once, as first spelled. */
export function crewNames(entries: readonly ImportEntry[]): string[] {
  const names = new Map<string, string>();
  const written = entries.flatMap(({ problem, passed, cells }) =>
    problem || passed ? [] : (cells.name ?? []),
  );
  for (const name of new Set(written)) {
    const key = crewKey(name);
    if (key && !names.has(key)) names.set(key, name);
  }
  return [...names.values()];
}

/** The names that the pilot chose; with no choice, the only name or the only one like the profile's. */
export function chooseCrew(
  names: readonly string[],
  asked: readonly string[],
  profileName: string,
): string[] {
  if (asked.length > 0) {
    const byKey = new Map(names.map((name) => [crewKey(name), name]));
    return asked.flatMap((name) => byKey.get(crewKey(name)) ?? []);
  }
  const likely = names.length === 1 ? names : names.filter((name) => namesAgree(name, profileName));
  return likely.length === 1 ? [...likely] : [];
}

/** Passes over the lines that are not the pilot's. In a file that names nobody, all are theirs. */
export function withoutOthers(
  entries: readonly ImportEntry[],
  chosen: readonly string[],
): readonly ImportEntry[] {
  const names = crewNames(entries);
  if (names.length === 0) return entries;
  const keys = chosen.map(crewKey);
  const isAlone = names.every((name) => keys.includes(crewKey(name)));

  return entries.map((entry): ImportEntry => {
    const key = crewKey(entry.cells.name ?? '');
    if (entry.passed || keys.includes(key) || (!key && isAlone)) return entry;
    if (chosen.length === 0 || (key && !entry.problem)) return { ...entry, passed: 'other_crew' };
    return { ...entry, problem: entry.problem ?? ANYONES };
  });
}
