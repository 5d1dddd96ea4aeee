const BRACKETED = /<([^<>]*)>/g;
const BETWEEN_WORDS = /[\s<>()[\]"\u200b]+/;
/** `dana.okafor.army.mil` is an address with a slip in it, and not somebody's name. */
const MEANT_AS_ADDRESS = /@|\w\.[a-z]{2,}$/;

function addressesIn(piece: string): string[] {
  const bracketed = [...piece.matchAll(BRACKETED)].map((match) => (match[1] ?? '').trim());
  const loose = piece.replace(BRACKETED, ' ').split(BETWEEN_WORDS);
  return [...loose.filter((word) => MEANT_AS_ADDRESS.test(word)), ...bracketed].map((address) =>
    address.replace(/^(mailto:|')|['.]$/gi, '').toLowerCase(),
  );
}

function addressesInEntry(entry: string): string[] {
  const pieces = entry.split(',');
  return pieces.flatMap((piece, index) => {
    const found = addressesIn(piece);
    if (found.length > 0) return found;
    // The comma in `Okafor, Dana <dana@army.mil>` parts a name, and not two people.
    const isSurname = /\S *[<\t]/.test(pieces[index + 1] ?? '');
    return isSurname ? [] : [piece.trim()];
  });
}

/**
 * Each address in a pasted list, once, without the names around it. Text that stands where an
 * address should is kept, so that it can be named as bad and nobody is left out unnoticed.
 */
export function splitAddresses(list: string): string[] {
  return [...new Set(list.split(/[;\r\n]/).flatMap(addressesInEntry))].filter(Boolean);
}
