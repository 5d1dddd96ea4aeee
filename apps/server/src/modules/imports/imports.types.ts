import type { Day, ImportChoices, OwnMatch } from '@rotorbook/domain';

import type { Upload } from './readers/upload.reader';

export type ParseRequest = {
  files: Upload[];
  crewMembers: string[];
  choices: ImportChoices;
  /** The days that a comparison covers beyond its files' own. */
  range: { from?: Day; to?: Day };
};

/** Columns as the pilot matched them, by the digest of their headings. */
export type ColumnMatches = Map<string, OwnMatch>;

export type ImportTask =
  | { task: 'parse' | 'compare'; request: ParseRequest }
  | { task: 'confirm' | 'report'; body: Uint8Array }
  | { task: 'undo'; batchId: string };
