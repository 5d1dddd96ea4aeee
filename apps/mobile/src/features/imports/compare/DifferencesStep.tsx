import {
  countOf,
  DIFFERENCE_KINDS,
  formatCount,
  totalsTable,
  type Comparison,
  type Difference,
  type ImportRow,
} from '@rotorbook/domain';
import { useState } from 'react';

import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { confirmDiscard } from '@/store/confirmStore';
import { useApi } from '@/store/useServices';
import { Card } from '@/ui/Card';
import { Hero } from '@/ui/Hero';
import { Notice } from '@/ui/Notice';
import { SectionHeading } from '@/ui/SectionHeading';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { Assumptions } from '../assumptions/Assumptions';
import { CardList } from '../CardList';
import { CorrectionSheet } from '../corrections/CorrectionSheet';
import { ErrorCard } from '../corrections/ErrorCard';
import { COMPARE_TITLE, formatDays, nameOfFiles, placeAmong } from '../importWords';
import { rowKey } from '../preview/useRowChoices';
import { ReadingNotice } from '../ReadingNotice';
import { SourceNotices } from '../SourceNotices';
import { Tallies } from '../Tallies';
import { shareDifferences, takeTheirs } from './compareActions';
import { ComparedDatesRow } from './ComparedDatesRow';
import { DifferenceCard, KIND_WORDS } from './DifferenceCard';
import { SidesTable } from './SidesTable';
import type { Comparing } from './useComparison';

type DifferencesStepProps = {
  comparison: Comparison;
  reading: Comparing;
  onMatchColumns: (source: number) => void;
};

function Overview({ comparison }: { comparison: Comparison }) {
  const { from, to, differences, agreeing, rows: errors, sources } = comparison;
  const tallies = DIFFERENCE_KINDS.map((kind) => ({
    count: formatCount(differences.filter((each) => each.kind === kind).length),
    note: KIND_WORDS[kind].label,
  }));
  const isAllRead = errors.length === 0 && !sources.some(({ problem }) => problem);
  return (
    <>
      <Hero
        eyebrow={formatDays({ start: from, end: to })}
        figure={formatCount(differences.length)}
        unit={`${differences.length === 1 ? 'difference' : 'differences'} · ${countOf(agreeing, 'flight agrees', 'flights agree')}`}
      >
        {differences.length > 0 && <Tallies tallies={tallies} />}
      </Hero>
      {errors.length > 0 && (
        <Notice
          tone="amber"
          title={`${countOf(errors.length, 'row')} could not be read`}
          message="A flight that is not read looks missing from the file. Correct it below."
        />
      )}
      {differences.length === 0 &&
        isAllRead &&
        (agreeing > 0 ? (
          <Notice tone="green" message="Your logbook and the file agree on these days." />
        ) : (
          <Notice tone="grey" message="Neither side has a military flight on these days." />
        ))}
    </>
  );
}

export function DifferencesStep({ comparison, reading, onMatchColumns }: DifferencesStepProps) {
  const { differences, sources } = comparison;
  const api = useApi();
  const [takenKeys, setTakenKeys] = useState<readonly string[]>([]);
  const [correcting, setCorrecting] = useState<ImportRow>();
  const { attempt, busy, failure } = useAttempt();
  const filename = nameOfFiles(reading.files);

  const isTaken = ({ key }: Difference) => takenKeys.includes(key);
  const taken = differences.filter(isTaken);
  const take = ({ key }: Difference, theirs: boolean) =>
    setTakenKeys((keys) => (theirs ? [...keys, key] : keys.filter((each) => each !== key)));
  const leave = useLeaveGuard(taken.length > 0);
  const back = async () => {
    if (taken.length === 0 || (await confirmDiscard())) reading.close();
  };

  function mainAction() {
    if (taken.length > 0) {
      const save = async () => (await takeTheirs(taken)) && setTakenKeys([]);
      return { label: `Save ${countOf(taken.length, 'change')}`, onPress: () => attempt(save) };
    }
    if (differences.length === 0) return { label: 'Done', onPress: () => leave() };
    const share = () => shareDifferences(api, comparison, filename);
    return { label: 'PDF for flight operations', onPress: () => attempt(share) };
  }

  const dock = (
    <>
      <ReadingNotice reading={reading} />
      {/* Acting on an outdated comparison could add a flight twice. */}
      {reading.outdated && reading.failure ? null : (
        <SubmitButton
          {...mainAction()}
          busy={busy || reading.busy || reading.outdated}
          failure={failure}
        />
      )}
    </>
  );

  return (
    <StackScreen
      title={COMPARE_TITLE}
      subtitle={filename}
      leave="back"
      onLeave={back}
      scroll={false}
      dock={dock}
    >
      <CardList
        items={[...comparison.rows.map((row) => ({ ...row, key: rowKey(row) })), ...differences]}
        typeOf={(item) => ('kind' in item ? item.kind : item.status)}
        renderCard={(item) =>
          'kind' in item ? (
            <DifferenceCard
              difference={item}
              taken={isTaken(item)}
              onTake={(theirs) => take(item, theirs)}
            />
          ) : (
            <ErrorCard
              row={item}
              place={placeAmong(sources, item)}
              onCorrect={() => setCorrecting(item)}
            />
          )
        }
      >
        <Overview comparison={comparison} />
        <SourceNotices read={comparison} onMatchColumns={onMatchColumns} />
        <Card role="group" aria-label="Totals" title="Totals" note="Military flights only">
          <SidesTable rows={totalsTable(comparison.totals)} />
        </Card>
        <Assumptions read={comparison} reading={reading} onMatchColumns={onMatchColumns}>
          <ComparedDatesRow comparison={comparison} reading={reading} />
        </Assumptions>
        {differences.length > 0 && (
          <SectionHeading title="Differences" note="What you keep goes in the PDF" />
        )}
      </CardList>
      {correcting && (
        <CorrectionSheet
          row={correcting}
          reading={reading}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </StackScreen>
  );
}
