import { countOf, type ImportPreview } from '@rotorbook/domain';

import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import { HOIST_TAG, type RowChoices } from '../preview/useRowChoices';
import type { Reading } from '../useImportPreview';
import { ColumnsRow } from './ColumnsRow';
import { CountingRows } from './CountingRows';
import { CrewRows } from './CrewRows';
import { DatesRow } from './DatesRow';
import { NewAircraftRow } from './NewAircraftRow';

type AssumptionsProps = Pick<RowChoices, 'tagHoist' | 'setTagHoist'> & {
  preview: ImportPreview;
  reading: Reading;
  onMatchColumns: (source: number) => void;
};

export function Assumptions({
  preview,
  reading,
  tagHoist,
  setTagHoist,
  onMatchColumns,
}: AssumptionsProps) {
  const hoists = preview.rows.filter((row) => row.hoist).length;
  return (
    <RowGroup>
      <CrewRows preview={preview} onChange={(crewMembers) => reading.revise({ crewMembers })} />
      <DatesRow sources={preview.sources} reading={reading} />
      <ColumnsRow sources={preview.sources} onMatch={onMatchColumns} />
      <CountingRows sources={preview.sources} reading={reading} />
      <NewAircraftRow aircraft={preview.newAircraft} reading={reading} />
      {hoists > 0 ? (
        <SwitchRow
          title={`Add the ${HOIST_TAG} tag`}
          subtitle={`${countOf(hoists, 'flight')} with hoist cycles`}
          value={tagHoist}
          onChange={setTagHoist}
        />
      ) : null}
    </RowGroup>
  );
}
