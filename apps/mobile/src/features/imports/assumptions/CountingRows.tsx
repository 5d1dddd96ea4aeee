import type { ColumnRole, PreviewSource } from '@rotorbook/domain';

import { SwitchRow } from '@/ui/SwitchRow';

import type { Reading } from '../useReading';

type CountingRowsProps = { sources: readonly PreviewSource[]; reading: Reading };
type Columns = NonNullable<PreviewSource['columns']>;

const PARTS: ColumnRole[] = ['nvg', 'nvs', 'hood', 'weather'];
const isNight = (role: ColumnRole | null) => role === 'night' || role === 'unaided';

/** With no total to check against, Night 1.0 beside NVG 1.0 is one hour or two. */
const isOpenToDoubt = ({ roles }: Columns) =>
  !roles.includes('total') &&
  roles.filter(isNight).length === 1 &&
  PARTS.some((part) => roles.includes(part));

/** One switch for each set of headings, since that is what the choice is remembered by. */
export function CountingRows({ sources, reading }: CountingRowsProps) {
  const sheets = sources.flatMap(({ name, columns }) =>
    columns && isOpenToDoubt(columns) ? { name, ...columns } : [],
  );
  const distinct = [...new Map(sheets.map((sheet) => [sheet.headings.join(), sheet]))];

  return distinct.map(([key, { name, headings, roles, duty }]) => {
    const onTop = roles.includes('unaided');
    const counting = `NVG, NVS, hood and weather ${onTop ? 'come on top' : 'are part'} of day and night`;
    const otherNight = onTop ? 'night' : 'unaided';
    const switched = roles.map((role) => (isNight(role) ? otherNight : role));
    return (
      <SwitchRow
        key={key}
        title="Add all time columns"
        subtitle={distinct.length > 1 ? `In ${name}, ${counting}` : counting}
        value={onTop}
        onChange={() => reading.revise({ columns: [{ headings, roles: switched, duty }] })}
      />
    );
  });
}
