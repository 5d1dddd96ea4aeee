const BRACKETED = /<([^<>]*)>/g;
const BETWEEN_WORDS = /[\s,<>()[\]"\u200b]+/;
/** `dana.okafor.army.mil` is an address with a slip in it, and not somebody's name. */
const LOST_ITS_AT = /\w\.[a-z]{2,}$/;
/** Quotes and brackets set a name apart from the address beside it. */
const NAME_SET_APART = /"[^"@]*"|\([^()@]*\)|^[^@([]*(?=[([][^\s@]+@)/g;
const NAME = /^["']?\p{Lu}[^\d_]*$/u;

const tidy = (address: string) => address.replace(/^(mailto:|')|['.]$/gi, '').toLowerCase();
const asTyped = (text: string) => text.trim().replace(/\s+/g, ' ');
const isMeantAsAddress = (word: string) => word.includes('@') || LOST_ITS_AT.test(word);

function addressesIn(cell: string): string[] {
  const bracketed = [...cell.matchAll(BRACKETED)].map((match) => (match[1] ?? '').trim());
  if (bracketed.length > 0) {
    const beside = cell.replace(BRACKETED, ' ').split(BETWEEN_WORDS);
    return [...beside.filter((word) => word.includes('@')), ...bracketed].map(tidy);
  }
  const words = cell.replace(NAME_SET_APART, ' ').split(BETWEEN_WORDS).filter(Boolean);
  if (!words.some(isMeantAsAddress)) return [];

  // `john. smith@army.mil` may be one address with a space in it, and its second half somebody
  // else's. So other words are passed over only where they are plainly a whole name.
  const others = words.filter((word) => !isMeantAsAddress(word));
  const isName = others.length > 1 && others.every((word) => /^\p{Lu}/u.test(word));
  const isBroken = /\w{2}[._-] +[^\s@]+@|@ | @|@\S+\. +[^\s@]+$|@\S+ \./;
  const isPlain = others.length === 0 ? !/@ | @/.test(cell) : isName && !isBroken.test(cell);
  return isPlain ? words.filter(isMeantAsAddress).map(tidy) : [asTyped(cell)];
}

function addressesInEntry(entry: string): string[] {
  // A row of a spreadsheet is one person, whatever commas its cells hold.
  const pieces = entry.includes('\t') ? [entry] : entry.split(',');
  return pieces.flatMap((piece, index) => {
    const found = piece.split('\t').flatMap(addressesIn);
    if (found.length > 0) return found;
    // The comma in `Okafor, Dana <dana@army.mil>` parts a name, and not two people.
    const isSurname = NAME.test(piece.trim()) && (pieces[index + 1] ?? '').trim().indexOf('<') > 0;
    return isSurname ? [] : [asTyped(piece)];
  });
}

/**
 * Each address in a pasted list, once, without the names around it. Text that stands where an
 * address should is kept, so that it can be named as bad and nobody is left out unnoticed.
 */
export function splitAddresses(list: string): string[] {
  return [...new Set(list.split(/[;\r\n]/).flatMap(addressesInEntry))].filter(Boolean);
}
