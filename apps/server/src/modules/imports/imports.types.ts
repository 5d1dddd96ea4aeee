import type { ColumnMatch, ImportChoices, PreviewContext } from '@rotorbook/domain';

import type { Upload } from './readers/upload.reader';

export type ParseRequest = { files: Upload[]; crewMembers: string[]; choices: ImportChoices };

/** Columns as the pilot matched them, by the digest of their headings. */
export type ColumnMatches = Map<string, Omit<ColumnMatch, 'headings'>>;

export type ParseJob = Omit<PreviewContext, 'newId' | 'flights'> & {
  files: Upload[];
  matches: ColumnMatches;
  packedFlights: string;
};
