import { joinWords } from '@rotorbook/domain';
import type { ReactNode } from 'react';

import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import type { FilesRead, Reading } from '../useReading';
import { ColumnsRow } from './ColumnsRow';
import { CountingRows } from './CountingRows';
import { CrewRows } from './CrewRows';
import { DatesRow } from './DatesRow';
import { NewAircraftRow } from './NewAircraftRow';

type AssumptionsProps = {
  read: FilesRead;
  reading: Reading;
  onMatchColumns: (source: number) => void;
  /** More rows. */
  children: ReactNode;
};

/** How the files were read, with the way to overrule each guess. */
export function Assumptions({ read, reading, onMatchColumns, children }: AssumptionsProps) {
  const { sources } = read;
  const formats = [...new Set(sources.flatMap(({ format }) => format ?? []))];
  const named = formats.length > 1 ? { subtitle: joinWords(formats) } : { value: formats[0] };
  return (
    <RowGroup>
      <ListRow title="Read as" {...named} />
      <CrewRows read={read} onChange={(crewMembers) => reading.revise({ crewMembers })} />
      <DatesRow sources={sources} reading={reading} />
      <ColumnsRow sources={sources} onMatch={onMatchColumns} />
      <CountingRows sources={sources} reading={reading} />
      <NewAircraftRow aircraft={read.newAircraft} reading={reading} />
      {children}
    </RowGroup>
  );
}
