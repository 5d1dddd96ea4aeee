import type { ImportRow } from '@rotorbook/domain';

/** The ways to narrow the preview, by their labels. */
export const ROW_VIEWS = {
  All: () => true,
  Duplicates: (row) => row.status === 'duplicate',
  Errors: (row) => row.status === 'error' && !row.broughtForward,
  Check: (row) =>
    Boolean(
      row.status === 'new' ? (row.reason ?? row.warnings ?? row.instrument) : row.broughtForward,
    ),
} satisfies Record<string, (row: ImportRow) => boolean>;

export type RowView = keyof typeof ROW_VIEWS;

export const ROW_VIEW_NAMES = Object.keys(ROW_VIEWS) as RowView[];
