import { countOf, type ImportPreview, type ImportRow } from '@rotorbook/domain';
import { useState } from 'react';

import { haptic } from '@/services/haptics';
import { StackScreen } from '@/shell/StackScreen';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { Assumptions } from '../assumptions/Assumptions';
import { CardList } from '../CardList';
import { CorrectionSheet } from '../corrections/CorrectionSheet';
import { nameOfFiles, placeAmong } from '../importWords';
import { ReadingNotice } from '../ReadingNotice';
import { SourceNotices } from '../SourceNotices';
import type { Reading } from '../useReading';
import { BalanceCard } from './BalanceCard';
import { ExtraRows } from './ExtraRows';
import { PreviewHero } from './PreviewHero';
import { PreviewRow } from './PreviewRow';
import { RowControls } from './RowControls';
import { ROW_VIEWS, type RowView } from './rowViews';
import type { Chosen, RowChoices } from './useRowChoices';

type PreviewStepProps = {
  preview: ImportPreview;
  reading: Reading;
  choices: RowChoices;
  onBack: () => void;
  onCompare: () => void;
  onMatchColumns: (source: number) => void;
  onSave: () => Promise<void>;
};

/** Undefined when nothing is chosen. */
function saveLabelOf({ flights, broughtForward = [], restore }: Chosen): string | undefined {
  const parts = [
    flights.length > 0 && countOf(flights.length, 'flight'),
    broughtForward.length > 0 && countOf(broughtForward.length, 'total'),
  ].filter(Boolean);
  return parts.length > 0 ? `Import ${parts.join(' and ')}` : restore && 'Import without flights';
}

export function PreviewStep({
  preview,
  reading,
  choices,
  onBack,
  onCompare,
  onMatchColumns,
  onSave,
}: PreviewStepProps) {
  const { rows, chosen, tick, setAtNight } = choices;
  const [view, setView] = useState<RowView>('All');
  const [correcting, setCorrecting] = useState<ImportRow>();
  const { attempt, busy, failure } = useAttempt();
  const shown = rows.filter(ROW_VIEWS[view]);
  const differing = preview.rows.filter((row) => row.differs).length;
  const saveLabel = saveLabelOf(chosen);

  const dock = (
    <>
      <ReadingNotice reading={reading} />
      {saveLabel || reading.busy ? (
        <SubmitButton
          label={saveLabel ?? 'Import'}
          onPress={() => attempt(() => onSave().then(() => haptic('success')))}
          busy={busy || reading.busy}
          failure={failure}
        />
      ) : (
        <Button label="Choose other files" variant="secondary" onPress={onBack} />
      )}
    </>
  );

  return (
    <StackScreen
      title="Check and import"
      subtitle={nameOfFiles(reading.files)}
      leave="back"
      onLeave={onBack}
      scroll={false}
      dock={dock}
    >
      <CardList
        items={shown}
        typeOf={(row) => row.status}
        renderCard={(row) => (
          <PreviewRow
            row={row}
            place={placeAmong(preview.sources, row)}
            tick={tick}
            setAtNight={setAtNight}
            onCorrect={() => setCorrecting(row)}
          />
        )}
      >
        <PreviewHero preview={preview} ticked={chosen.flights} />
        <SourceNotices read={preview} onMatchColumns={onMatchColumns} />
        {differing > 0 && (
          <Notice
            icon="git-compare-outline"
            message={`${countOf(differing, 'row differs', 'rows differ')} from what you logged.`}
            action={{ label: 'Compare', onPress: onCompare }}
          />
        )}
        <BalanceCard preview={preview} />
        <Assumptions read={preview} reading={reading} onMatchColumns={onMatchColumns}>
          <ExtraRows preview={preview} choices={choices} />
        </Assumptions>
        <RowControls rows={preview.rows} shown={shown} view={view} onView={setView} onTick={tick} />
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
