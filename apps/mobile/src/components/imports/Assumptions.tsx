import { countOf, type ImportPreview } from '@rotorbook/domain';

import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { CrewRows } from './CrewRows';
import { SourceRows } from './SourceRows';
import type { Revision } from './useImportPreview';
import { HOIST_TAG, type RowChoices } from './useRowChoices';

type AssumptionsProps = Pick<RowChoices, 'tagHoist' | 'setTagHoist'> & {
  preview: ImportPreview;
  onRevise: (revision: Revision) => void;
  onMatchColumns: (source: number) => void;
};

// More than this means that some other column was taken for the model.
const MOST_AIRCRAFT_SHOWN = 20;

export function Assumptions({
  preview,
  tagHoist,
  setTagHoist,
  onRevise,
  onMatchColumns,
}: AssumptionsProps) {
  const { sources, newAircraft, rows } = preview;
  const hoists = rows.filter((row) => row.hoist).length;
  const unshown = newAircraft.length - MOST_AIRCRAFT_SHOWN;

  return (
    <RowGroup
      footnote={
        unshown > 0
          ? `${countOf(unshown, 'more aircraft', 'more aircraft')} will be created. Check which column is the model.`
          : undefined
      }
    >
      <CrewRows preview={preview} onChange={(crewMembers) => onRevise({ crewMembers })} />
      {sources.map((source, index) =>
        source.problem ? null : (
          <SourceRows
            key={index}
            source={source}
            named={sources.length > 1}
            onRevise={onRevise}
            onMatchColumns={() => onMatchColumns(index)}
          />
        ),
      )}
      {newAircraft.slice(0, MOST_AIRCRAFT_SHOWN).map(({ designation, simulator }) => (
        <SwitchRow
          key={designation}
          title={`Is ${designation} a simulator?`}
          subtitle={`It will be added to your aircraft ${simulator ? 'as a simulator' : 'as a real one'}`}
          value={simulator}
          onChange={(on) => onRevise({ aircraft: [{ designation, simulator: on }] })}
        />
      ))}
      {hoists > 0 ? (
        <SwitchRow
          title={`Add the ${HOIST_TAG} tag`}
          subtitle={`Hoist cycles are recorded on ${countOf(hoists, 'flight')}`}
          value={tagHoist}
          onChange={setTagHoist}
        />
      ) : null}
    </RowGroup>
  );
}
