import type { PreviewSource } from '@rotorbook/domain';
import { useState } from 'react';

import { ListRow } from '@/ui/ListRow';
import { PickerSheet } from '@/ui/PickerSheet';

import { nameSome } from '../importWords';

type ColumnsRowProps = { sources: readonly PreviewSource[]; onMatch: (source: number) => void };

function leftOutOf({ columns, problem }: PreviewSource): string[] {
  if (!columns || problem) return [];
  return columns.headings.flatMap((heading, column) =>
    !columns.roles[column] && columns.samples[column]?.length
      ? heading || `column ${column + 1}`
      : [],
  );
}

/** Names the columns that hold something and were not read. */
export function ColumnsRow({ sources, onMatch }: ColumnsRowProps) {
  const [open, setOpen] = useState(false);
  const tables = sources.flatMap(({ name, columns }, value) =>
    columns ? { value, label: name } : [],
  );
  const leftOut = [...new Set(sources.flatMap(leftOutOf))];
  const [first] = tables;
  if (!first) return null;

  return (
    <>
      <ListRow
        title="Columns"
        subtitle={leftOut.length > 0 ? `Left out: ${nameSome(leftOut)}` : undefined}
        value={leftOut.length > 0 ? undefined : 'All read'}
        onPress={() => (tables.length > 1 ? setOpen(true) : onMatch(first.value))}
      />
      <PickerSheet
        title="Which file’s columns?"
        visible={open}
        options={tables}
        value={null}
        onChange={onMatch}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
