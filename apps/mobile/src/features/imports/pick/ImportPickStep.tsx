import { useRouter } from 'expo-router';

import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { COMPARE_TITLE, IMPORT_TITLE } from '../importWords';
import type { Reading } from '../useReading';
import { PastImports } from './PastImports';
import { PickStep, useIsOffline } from './PickStep';

type ImportPickStepProps = { reading: Reading };

export function ImportPickStep({ reading }: ImportPickStepProps) {
  const router = useRouter();
  const offline = useIsOffline();
  return (
    <PickStep
      title={IMPORT_TITLE}
      eyebrow="Forms and logbooks"
      headline="Skip the retyping"
      message="Pick one form or a whole career. You check every row before anything is saved."
      reading={reading}
    >
      <RowGroup>
        <ListRow
          icon="git-compare-outline"
          title={COMPARE_TITLE}
          subtitle="Find what CAFRS missed or mis-keyed"
          onPress={() => router.push('/import/compare')}
        />
      </RowGroup>
      <RowGroup
        title="What you can import"
        footnote="Files are not kept. Nor are other people’s names, identifiers or contact details."
      >
        <ListRow
          icon="document-text-outline"
          title="DA Form 2408-12 as a PDF"
          subtitle="Filled in or printed to PDF, but not scanned"
        />
        <ListRow
          icon="server-outline"
          title="CAFRS records"
          subtitle="Detailed or short, as CSV or xlsx"
        />
        <ListRow
          icon="book-outline"
          title="Another logbook’s export"
          subtitle="ForeFlight, MyFlightbook, LogTen, Logbook Pro, Garmin Pilot, mccPILOTLOG, CrewLounge, PostFlight or Rotorbook"
        />
        <ListRow
          icon="grid-outline"
          title="Your own spreadsheet"
          subtitle="Any columns: you match them once"
        />
      </RowGroup>
      {offline ? null : <PastImports />}
    </PickStep>
  );
}
