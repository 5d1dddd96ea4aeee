import type { ImportSource } from '@rotorbook/domain';

import { readCsv } from './csv.reader';
import { IS_A_SCAN } from './formEntries';
import { UnreadableFile } from './unreadable';

export type Upload = { name: string; bytes: Uint8Array };

type Format = {
  /** Tested on the file's first bytes, since names and media types are often wrong. */
  signature: RegExp;
  read?: (name: string, bytes: Buffer) => Promise<ImportSource[]>;
  /** What the pilot is told when there is no reader, or its library gives up. */
  failure: string;
};

const SIGNATURE_BYTES = 1024;

// The two large libraries load only when a file needs them.
const FORMATS: Format[] = [
  {
    signature: /^PK[^ -~]/,
    read: async (name, bytes) => {
      const sheets = await (await import('./xlsx.reader')).readXlsx(bytes);
      return sheets.map(({ sheet, table }) => ({
        name: sheets.length > 1 ? `${name} (${sheet})` : name,
        kind: 'table',
        table,
      }));
    },
    failure:
      'This is not an xlsx workbook, or it is damaged or cut off. Save it again as xlsx or CSV.',
  },
  {
    signature: /%PDF-\d/,
    read: async (name, bytes) => [
      { name, kind: 'form', entries: await (await import('./pdf.reader')).readPdf(bytes) },
    ],
    failure: 'This PDF is damaged or cut off. Download or save it again.',
  },
  {
    signature: /^\xd0\xcf.\xe0/,
    failure:
      'This workbook has a password or is in the old xls format. Save it as xlsx or CSV, with no password.',
  },
  { signature: /^(\xff\xd8\xff|\x89PNG|GIF8|II\*|[^]{4}ftyp)/, failure: IS_A_SCAN },
];

const TEXT: Omit<Format, 'signature'> = {
  read: async (name, bytes) => [{ name, kind: 'table', table: readCsv(bytes) }],
  failure: 'This is not a PDF, CSV, TSV or xlsx file.',
};

/** What one file holds. A file that cannot be read gives its reason, and throws nothing. */
export async function readUpload({ name, bytes }: Upload): Promise<ImportSource[]> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const start = buffer.toString('latin1', 0, SIGNATURE_BYTES);
  const { read, failure } = FORMATS.find(({ signature }) => signature.test(start)) ?? TEXT;
  const unreadable = (error?: unknown): ImportSource[] => [
    {
      name,
      kind: 'unreadable',
      problem: error instanceof UnreadableFile ? error.message : failure,
    },
  ];
  return read ? read(name, buffer).catch(unreadable) : unreadable();
}
