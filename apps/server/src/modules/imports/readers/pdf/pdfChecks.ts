import { constants, inflateSync } from 'node:zlib';

import { IMPORT_LIMITS, MAX_UNPACKED_BYTES } from '@rotorbook/domain';

import { UnreadableFile } from '../unreadable';

const TOO_LARGE = `This PDF unpacks to more than ${IMPORT_LIMITS.unpackedMegabytes} MB. Split it and import each part.`;
export const PDF_DAMAGED =
  'This PDF is damaged, and some of its flights may be gone. Download or save it again.';

/** Longer than any run of zeros in text, or in packed or enciphered bytes. */
const ZEROED = '\0'.repeat(256);
const UNPACKING_FILTER = /\/(FlateDecode|Fl|LZWDecode|LZW|RunLengthDecode|RL)\b/g;

/** A stream and the plain text before it, which ends with its dictionary. */
function partsOf(pdf: string) {
  return pdf.split('endstream').map((part) => {
    const opening = /stream\r?\n/.exec(part);
    const text = part.slice(0, opening?.index);
    const dictionary = opening ? text.slice(Math.max(0, text.lastIndexOf(' obj'))) : '';
    return {
      text,
      stream: part.slice(text.length + (opening?.[0].length ?? 0)),
      isPicture: /\/Subtype\s*\/Image/.test(dictionary),
      filters: dictionary.match(UNPACKING_FILTER) ?? [],
      deflations:
        /\/Filter[\s[]*((\/Fl(ateDecode)?\b\s*)*)/.exec(dictionary)?.[1]?.match(/\//g)?.length ?? 0,
    };
  });
}

/** Gives how many bytes unpacking takes, counting every layer, and stops once that is more than `room`. */
function unpackedSize(
  { stream, deflations, filters }: ReturnType<typeof partsOf>[number],
  room: number,
): number {
  // Layers that cannot be measured here could multiply without end, and no form has them.
  if (filters.length > Math.max(1, deflations)) throw new UnreadableFile(TOO_LARGE);
  let [bytes, size] = [Buffer.from(stream, 'latin1'), 0];
  try {
    for (let layer = 0; layer < deflations && bytes.length > '\r\n'.length; layer++) {
      bytes = inflateSync(bytes, {
        maxOutputLength: room - size,
        finishFlush: constants.Z_SYNC_FLUSH,
      });
      size += bytes.length;
    }
  } catch (error) {
    throw new UnreadableFile(error instanceof RangeError ? TOO_LARGE : PDF_DAMAGED);
  }
  return size;
}

/** pdf.js reads what is left of a cut-off or damaged file as if it were all, and unpacks without limit. */
export function checkPdf(bytes: Buffer): { isLocked: boolean } {
  const pdf = bytes.toString('latin1');
  const end = pdf.lastIndexOf('%%EOF');
  if (end <= pdf.lastIndexOf(' obj')) {
    throw new UnreadableFile('This PDF is cut off before its end. Download or save it again.');
  }
  const isLocked = pdf.includes('/Encrypt');
  let room = MAX_UNPACKED_BYTES;
  for (const part of partsOf(pdf.slice(0, end))) {
    if (part.text.includes(ZEROED) || (isLocked && part.stream.includes(ZEROED)))
      throw new UnreadableFile(PDF_DAMAGED);
    // Pictures are never opened. A locked file's streams are opaque, so only the job's memory cap bounds them.
    if (!part.isPicture) room -= unpackedSize(isLocked ? { ...part, deflations: 0 } : part, room);
  }
  return { isLocked };
}
