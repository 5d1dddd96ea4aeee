import type { ColumnRole, PreviewSource } from '@rotorbook/domain';

import { SwitchRow } from '@/components/ui/SwitchRow';

import type { Reading } from '../useImportPreview';

type CountingRowProps = { sources: readonly PreviewSource[]; reading: Reading };
type Columns = NonNullable<PreviewSource['columns']>;

const PARTS: ColumnRole[] = ['nvg', 'nvs', 'hood', 'weather'];
const isNight = (role: ColumnRole | null) => role === 'night' || role === 'unaided';

/** With no total to check against, Night 1.0 beside NVG 1.0 is one hour or two. */
const isOpenToDoubt = ({ roles }: Columns) =>
  !roles.includes('total') &&
  roles.filter(isNight).length === 1 &&
  PARTS.some((part) => roles.includes(part));

export function CountingRow({ sources, reading }: CountingRowProps) {
  const sheets = sources.flatMap(({ columns }) => columns ?? []).filter(isOpenToDoubt);
  if (sheets.length === 0) return null;

  const onTop = sheets.every(({ roles }) => roles.includes('unaided'));
  const matchNightAs = (night: ColumnRole) =>
    reading.revise({
      columns: sheets.map(({ headings, roles, duty }) => ({
        headings,
        duty,
        roles: roles.map((role) => (isNight(role) ? night : role)),
      })),
    });
  return (
    <SwitchRow
      title="Add all time columns"
      subtitle={`NVG, NVS, hood and weather ${onTop ? 'come on top' : 'are part'} of day and night`}
      value={onTop}
      onChange={(on) => matchNightAs(on ? 'unaided' : 'night')}
    />
  );
}
