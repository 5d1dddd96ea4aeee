import { IMPORT_TOO_LONG, type ImportSource } from '@rotorbook/domain';

import { holdsTooManyValues } from '../json';
import { IS_A_SCAN, UnreadableFile } from './unreadable';

export type Upload = { name: string; bytes: Uint8Array };

type Reader = (name: string, bytes: Buffer) => ImportSource[] | Promise<ImportSource[]>;

type Format = {
  /** A reader's libraries load only when a file needs them. */
  load?: () => Promise<Reader>;
  /** What the pilot is told when there is no reader, or its library gives up. */
  failure: string;
};

const readJson: Reader = (name, bytes) => {
  if (holdsTooManyValues(bytes)) throw new UnreadableFile(IMPORT_TOO_LONG);
  return [{ name, kind: 'backup', content: JSON.parse(new TextDecoder().decode(bytes)) }];
};

/** On Node 20, pdf.js swaps built-ins for slow polyfills, which the process's later jobs would pay for. */
async function loadPdfReader(): Promise<Reader> {
  const [{ parse, stringify }, { push }] = [JSON, Array.prototype];
  const { readPdf } = await import('./pdf/pdf.reader');
  return (name, bytes) =>
    readPdf(name, bytes).finally(() => {
      Object.assign(JSON, { parse, stringify });
      Object.assign(Array.prototype, { push });
    });
}

/** By the file's first bytes, since names and media types are often wrong. */
const FORMATS: (Format & { signature: RegExp })[] = [
  {
    signature: /^PK[^ -~]/,
    load: async () => (await import('./xlsx.reader')).readXlsx,
    failure:
      'This is not an xlsx workbook, or it is damaged or cut off. Save it again as xlsx or CSV.',
  },
  {
    signature: /^(\xef\xbb\xbf)?\s*\{\s*"/,
    load: async () => readJson,
    failure: 'This export is damaged or cut off. Export it again.',
  },
  {
    signature: /%PDF-\d/,
    load: loadPdfReader,
    failure: 'This PDF is damaged or cut off. Download or save it again.',
  },
  {
    signature: /^\xd0\xcf.\xe0/,
    failure:
      'This workbook has a password or is in the old xls format. Save it as xlsx or CSV, with no password.',
  },
  { signature: /^(\xff\xd8\xff|\x89PNG|GIF8|II\*|[^]{4}ftyp)/, failure: IS_A_SCAN },
];

const TEXT: Format = {
  load: async () => (await import('./csv.reader')).readCsv,
  failure: 'This is not a PDF, CSV, TSV or xlsx file.',
};

/** What one file holds, or why it cannot be read. */
export async function readUpload({ name, bytes }: Upload): Promise<ImportSource[]> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const start = buffer.toString('latin1', 0, 1024);
  const { load, failure } = FORMATS.find(({ signature }) => signature.test(start)) ?? TEXT;
  const unreadable = (problem: string): ImportSource[] => [{ name, kind: 'unreadable', problem }];
  if (!load) return unreadable(failure);

  const read = await load();
  try {
    return await read(name, buffer);
  } catch (error) {
    return unreadable(error instanceof UnreadableFile ? error.message : failure);
  }
}
