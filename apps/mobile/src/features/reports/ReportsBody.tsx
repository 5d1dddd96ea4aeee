import { summarizeCareer, type Logbook } from '@rotorbook/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { BroughtForwardGroup, ShortEntryNotice } from '@/features/broughtForward';
import { EmptyView } from '@/ui/EmptyView';

import { AfterFirstPaint } from './AfterFirstPaint';
import { CareerHero } from './CareerHero';
import { CareerSection } from './CareerSection';
import { GenerateReportSheet } from './pdf/GenerateReportSheet';
import { RangeSummary } from './range/RangeSummary';

type ReportsBodyProps = { logbook: Logbook };

export function ReportsBody({ logbook }: ReportsBodyProps) {
  const router = useRouter();
  const [generating, setGenerating] = useState(false);
  const career = summarizeCareer(logbook);
  const lastFlown = logbook.flights[0]?.date;
  return (
    <>
      <CareerHero career={career} onGenerate={() => setGenerating(true)} />
      {career.carried.map((carried) => (
        <ShortEntryNotice key={carried.entry.id} {...carried} />
      ))}
      {lastFlown ? (
        <RangeSummary logbook={logbook} lastFlown={lastFlown} />
      ) : (
        <EmptyView
          icon="bar-chart-outline"
          title="No flights to sum up yet"
          message="Trends start with your first flight. Earlier years can come in as totals from your DA 759."
          actions={[
            { label: 'Log a flight', icon: 'add', onPress: () => router.push('/flight/new') },
            { label: 'Enter totals', onPress: () => router.push('/brought-forward/new') },
          ]}
        />
      )}
      {career.totals.total > 0 && (
        <AfterFirstPaint>
          <CareerSection career={career} />
          <BroughtForwardGroup title="Hours brought forward" carried={career.carried} />
        </AfterFirstPaint>
      )}
      {generating && <GenerateReportSheet onClose={() => setGenerating(false)} />}
    </>
  );
}
