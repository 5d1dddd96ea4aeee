import type { ImportPreview } from '@rotorbook/domain';
import { useState } from 'react';

import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { confirm, type Question } from '@/store/confirmStore';

import { PreviewStep } from './preview/PreviewStep';
import { useRowChoices } from './preview/useRowChoices';
import { ColumnsStep } from './questions/ColumnsStep';
import { CrewStep } from './questions/CrewStep';
import type { ImportOutcome } from './SummaryStep';
import type { Reading } from './useImportPreview';

type ReviewProps = {
  preview: ImportPreview;
  reading: Reading;
  onSaved: (outcome: ImportOutcome) => void;
};

const DISCARD: Question = {
  title: 'Discard this preview?',
  message: 'Nothing has been imported, and your changes to the rows will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep checking',
  destructive: true,
};

/** Asks what the files leave open, then shows their rows. */
export function Review({ preview, reading, onSaved }: ReviewProps) {
  const { sources, crewMembers, chosenCrew } = preview;
  const choices = useRowChoices(preview.rows);
  // Matching ends by itself when the preview that it asked for arrives.
  const [matching, setMatching] = useState<{ preview: ImportPreview; source: number }>();
  useLeaveGuard(choices.touched, DISCARD);

  const asked = matching?.preview === preview ? sources[matching.source] : undefined;
  const unmatched = sources.every((each) => each.problem)
    ? sources.find((each) => each.columns)
    : undefined;
  const source = asked ?? unmatched;
  const matchColumns = (index: number) => setMatching({ preview, source: index });
  const back = async () => {
    if (!choices.touched || (await confirm(DISCARD))) reading.close();
  };

  if (source?.columns) {
    const onBack = asked ? () => setMatching(undefined) : reading.close;
    return (
      <ColumnsStep
        key={source.name}
        name={source.name}
        columns={source.columns}
        reading={reading}
        onBack={onBack}
      />
    );
  }
  if (crewMembers.length > 0 && chosenCrew.length === 0) {
    const table = sources.findIndex((each) => each.columns?.roles.includes('name'));
    return (
      <CrewStep
        names={crewMembers}
        reading={reading}
        onMatchColumns={table < 0 ? undefined : () => matchColumns(table)}
      />
    );
  }
  return (
    <PreviewStep
      preview={preview}
      reading={reading}
      choices={choices}
      onBack={back}
      onMatchColumns={matchColumns}
      onSaved={onSaved}
    />
  );
}
