import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { COMPARE_TITLE } from '../importWords';
import { PickStep } from '../pick/PickStep';
import { Questions } from '../questions/Questions';
import { ReadingStep } from '../ReadingStep';
import { DifferencesStep } from './DifferencesStep';
import { useComparison, type Comparing } from './useComparison';

type CompareStepsProps = { reading: Comparing };

export function CompareSteps({ reading }: CompareStepsProps) {
  const { result } = reading;
  if (result) {
    return (
      <Questions title={COMPARE_TITLE} read={result} reading={reading}>
        {(matchColumns) => (
          <DifferencesStep comparison={result} reading={reading} onMatchColumns={matchColumns} />
        )}
      </Questions>
    );
  }
  if (reading.busy) return <ReadingStep reading={reading} />;

  return (
    <PickStep
      title={COMPARE_TITLE}
      eyebrow="Before your close-out"
      headline="Check the official record"
      message="Pick the CAFRS file from flight operations, or your DA Forms 2408-12. Comparing saves nothing."
      reading={reading}
    >
      <RowGroup
        title="How it works"
        footnote="Only military flights are compared. Files are not kept."
      >
        <ListRow
          icon="git-compare-outline"
          title="See every difference"
          subtitle="Flights that either side lacks, and fields that disagree"
        />
        <ListRow
          icon="checkmark-circle-outline"
          title="Say which side is right"
          subtitle="Keep yours, or take theirs into your logbook"
        />
        <ListRow
          icon="document-text-outline"
          title="Hand in the rest"
          subtitle="What you keep makes a short PDF for flight operations"
        />
      </RowGroup>
    </PickStep>
  );
}

export function CompareScreen() {
  return <CompareSteps reading={useComparison()} />;
}
