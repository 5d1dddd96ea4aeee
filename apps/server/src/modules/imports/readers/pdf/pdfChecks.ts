import { constants, inflateSync } from 'node:zlib';

import { IMPORT_LIMITS, MAX_UNPACKED_BYTES } from '@rotorbook/domain';

import { UnreadableFile } from '../unreadable';

const TOO_LARGE = `This PDF unpacks to more than ${IMPORT_LIMITS.unpackedMegabytes} MB. Split it and import each part.`;

/** The deflated streams that reading may open. Pictures are never opened. */
function packedStreams(pdf: string): Buffer[] {
  return pdf.split('endstream').flatMap((part) => {
    const opening = /stream\r?\n/.exec(part);
    if (!opening) return [];
    const dictionary = part.slice(
      Math.max(0, part.lastIndexOf(' obj', opening.index)),
      opening.index,
    );
    if (!/\/Filter[\s[]*\/FlateDecode/.test(dictionary) || /\/Subtype\s*\/Image/.test(dictionary))
      return [];
    return Buffer.from(part.slice(opening.index + opening[0].length), 'latin1');
  });
}

/** pdf.js reads what is left of a cut-off or damaged file as if it were all, and unpacks without limit. */
export function checkPdf(bytes: Buffer): void {
  const pdf = bytes.toString('latin1');
  if (pdf.lastIndexOf('%%EOF') <= pdf.lastIndexOf(' obj')) {
    throw new UnreadableFile('This PDF is cut off before its end. Download or save it again.');
  }
  // A locked file's streams are opaque here, so only the worker pool's memory limit bounds them.
  if (pdf.includes('/Encrypt')) return;

  let room = MAX_UNPACKED_BYTES;
  try {
    for (const stream of packedStreams(pdf).filter(({ length }) => length > '\r\n'.length)) {
      room -= inflateSync(stream, {
        maxOutputLength: room,
        finishFlush: constants.Z_SYNC_FLUSH,
      }).length;
    }
  } catch (error) {
    throw error instanceof RangeError ? new UnreadableFile(TOO_LARGE) : error;
  }
}
