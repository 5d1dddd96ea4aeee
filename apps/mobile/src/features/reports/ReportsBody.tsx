import { summarizeCareer, type Logbook } from '@rotorbook/domain';
import { useLocalSearchParams, useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';

import { BroughtForwardGroup, ShortEntryNotice } from '@/features/broughtForward';
import { CivilTotals } from '@/features/civil';
import { AfterFirstPaint } from '@/ui/AfterFirstPaint';
import { EmptyView } from '@/ui/EmptyView';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Segments } from '@/ui/Segments';

import { CareerHero } from './CareerHero';
import { CareerSection } from './CareerSection';
import { GenerateReportSheet } from './pdf/GenerateReportSheet';
import { RangeSummary } from './range/RangeSummary';

const VIEWS = [
  { value: 'army', label: 'Army totals' },
  { value: 'civil', label: 'Civil totals' },
] as const;

type Params = { view?: string };
type ReportsBodyProps = { logbook: Logbook };

export function ReportsBody({ logbook }: ReportsBodyProps) {
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const view = useLocalSearchParams<Params>().view === 'civil' ? 'civil' : 'army';
  const [generating, setGenerating] = useState(false);
  const Totals = view === 'civil' ? CivilTotals : ArmyTotals;
  return (
    <>
      <Segments
        label="Kind of totals"
        options={VIEWS}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
      />
      <Totals logbook={logbook} onGenerate={() => setGenerating(true)} />
      {generating && (
        <GenerateReportSheet
          firstType={view === 'civil' ? 'faa' : 'summary'}
          onClose={() => setGenerating(false)}
        />
      )}
    </>
  );
}

function ArmyTotals({ logbook, onGenerate }: ReportsBodyProps & { onGenerate: () => void }) {
  const router = useRouter();
  const career = summarizeCareer(logbook);
  const lastFlown = logbook.flights[0]?.date;
  return (
    <>
      <CareerHero career={career} onGenerate={onGenerate} />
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
          <RowGroup>
            <ListRow
              icon="git-compare-outline"
              title="Compare records"
              subtitle="Check your logbook against CAFRS before the close-out"
              onPress={() => router.push('/import/compare')}
            />
          </RowGroup>
          <CareerSection career={career} />
          <BroughtForwardGroup title="Hours brought forward" carried={career.carried} />
        </AfterFirstPaint>
      )}
    </>
  );
}
