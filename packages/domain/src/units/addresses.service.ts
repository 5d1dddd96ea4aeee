const BRACKETED = /<([^<>]*)>/g;
const BETWEEN_WORDS = /[\s,<>()[\]"\u200b]+/;
/** `dana.okafor.army.mil` is an address with a slip in it, and not somebody's name. */
const LOST_ITS_AT = /\w\.[a-z]{2,}$/;

function addressesIn(piece: string): string[] {
  const bracketed = [...piece.matchAll(BRACKETED)].map((match) => (match[1] ?? '').trim());
  const loose = piece
    .replace(BRACKETED, ' ')
    .split(BETWEEN_WORDS)
    .filter((word) => word.includes('@') || (bracketed.length === 0 && LOST_ITS_AT.test(word)));
  return [...loose, ...bracketed].map((address) =>
    address.replace(/^(mailto:|')|['.]$/gi, '').toLowerCase(),
  );
}

function addressesInEntry(entry: string): string[] {
  // A row of a spreadsheet is one person, whatever commas its cells hold.
  const pieces = entry.includes('\t') ? [entry] : entry.split(',');
  return pieces.flatMap((piece, index) => {
    const found = addressesIn(piece);
    if (found.length > 0) return found;
    // The comma in `Okafor, Dana <dana@army.mil>` parts a name, and not two people.
    const isSurname = (pieces[index + 1] ?? '').trim().indexOf('<') > 0;
    return isSurname ? [] : [piece.trim().replace(/\s+/g, ' ')];
  });
}

/**
 * Each address in a pasted list, once, without the names around it. Text that stands where an
 * address should is kept, so that it can be named as bad and nobody is left out unnoticed.
 */
export function splitAddresses(list: string): string[] {
  return [...new Set(list.split(/[;\r\n]/).flatMap(addressesInEntry))].filter(Boolean);
}
