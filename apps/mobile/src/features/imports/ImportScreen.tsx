import { useState } from 'react';

import { useApi } from '@/store/useServices';

import { CompareSteps } from './compare/CompareScreen';
import { useComparison } from './compare/useComparison';
import { ImportPickStep } from './pick/ImportPickStep';
import { ReadingStep } from './ReadingStep';
import { Review } from './Review';
import { SummaryStep, type ImportOutcome } from './SummaryStep';
import { useReading } from './useReading';

export function ImportScreen() {
  const reading = useReading(useApi().imports.parse);
  const comparing = useComparison();
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const finish = (saved: ImportOutcome) => {
    setOutcome(saved);
    reading.close();
  };
  const compareInstead = () => {
    if (reading.request) comparing.open(reading.request);
    reading.close();
  };

  if (outcome) return <SummaryStep outcome={outcome} onImportMore={() => setOutcome(undefined)} />;
  if (comparing.files.length > 0) return <CompareSteps reading={comparing} />;
  if (reading.result) {
    return (
      <Review
        preview={reading.result}
        reading={reading}
        onSaved={finish}
        onCompare={compareInstead}
      />
    );
  }
  return reading.busy ? <ReadingStep reading={reading} /> : <ImportPickStep reading={reading} />;
}
