/** `1284` reads `1,284`. Written out because `Intl.NumberFormat` is slow on Hermes. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 flight`, `1,284 flights`. */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** `UH-60M, HH-60M and UH-60L`. */
export function joinWords(words: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

/** For a name in a mail, where a line break could pass what follows off as the sender's words. */
export function onOneLine(text: string): string {
  return text.replace(/[\s\u0085]+/g, ' ').trim();
}
