import { useState } from 'react';

import { PickStep } from './pick/PickStep';
import { ReadingStep } from './ReadingStep';
import { Review } from './Review';
import { SummaryStep, type ImportOutcome } from './SummaryStep';
import { useImportPreview } from './useImportPreview';

export function ImportScreen() {
  const reading = useImportPreview();
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const { preview } = reading;
  const finish = (saved: ImportOutcome) => {
    setOutcome(saved);
    reading.close();
  };

  if (outcome) return <SummaryStep outcome={outcome} onImportMore={() => setOutcome(undefined)} />;
  // Another crew member has other rows, so the ticks start afresh.
  if (preview)
    return (
      <Review
        key={preview.chosenCrew.join()}
        preview={preview}
        reading={reading}
        onSaved={finish}
      />
    );
  return reading.busy ? <ReadingStep reading={reading} /> : <PickStep reading={reading} />;
}
