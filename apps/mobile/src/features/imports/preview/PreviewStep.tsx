import { countOf, type ImportPreview } from '@rotorbook/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { haptic } from '@/services/haptics';
import { StackScreen } from '@/shell/StackScreen';
import { PAGE_INSET, space } from '@/theme';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Column';
import { ListCell } from '@/ui/ListCell';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { Assumptions } from '../assumptions/Assumptions';
import { nameOfFiles } from '../importWords';
import { ReadingNotice } from '../ReadingNotice';
import type { ImportOutcome } from '../SummaryStep';
import { useSaveImport } from '../useImportBatches';
import type { Reading } from '../useImportPreview';
import { PreviewHero } from './PreviewHero';
import { PreviewRow } from './PreviewRow';
import { RowControls } from './RowControls';
import { ROW_VIEWS, type RowView } from './rowViews';
import { SourceNotices } from './SourceNotices';
import type { RowChoices } from './useRowChoices';

type PreviewStepProps = {
  preview: ImportPreview;
  reading: Reading;
  choices: RowChoices;
  onBack: () => void;
  onMatchColumns: (source: number) => void;
  onSaved: (outcome: ImportOutcome) => void;
};

export function PreviewStep({
  preview,
  reading,
  choices,
  onBack,
  onMatchColumns,
  onSaved,
}: PreviewStepProps) {
  const { rows, flights, tick, setAtNight, tagHoist, setTagHoist } = choices;
  const [view, setView] = useState<RowView>('All');
  const saveImport = useSaveImport();
  const { attempt, busy, failure } = useAttempt();
  const shown = rows.filter(ROW_VIEWS[view]);
  const filename = nameOfFiles(reading.files);

  const save = () =>
    attempt(async () => {
      onSaved({ ...(await saveImport(flights, filename)), rows, newAircraft: preview.newAircraft });
      haptic('success');
    });

  const header = (
    <Column gap="sm" style={styles.header}>
      <PreviewHero rows={preview.rows} ticked={flights} />
      <SourceNotices preview={preview} onMatchColumns={onMatchColumns} />
      <Assumptions
        preview={preview}
        tagHoist={tagHoist}
        setTagHoist={setTagHoist}
        reading={reading}
        onMatchColumns={onMatchColumns}
      />
      <RowControls rows={preview.rows} shown={shown} view={view} onView={setView} onTick={tick} />
    </Column>
  );
  const dock = (
    <>
      <ReadingNotice reading={reading} />
      {flights.length > 0 || reading.busy ? (
        <SubmitButton
          label={`Import ${countOf(flights.length, 'flight')}`}
          onPress={save}
          busy={busy || reading.busy}
          failure={failure}
        />
      ) : (
        <Button label="Choose other files" variant="secondary" onPress={reading.close} />
      )}
    </>
  );

  return (
    <StackScreen
      title="Check and import"
      subtitle={filename}
      leave="back"
      onLeave={onBack}
      scroll={false}
      dock={dock}
    >
      <FlashList
        data={shown}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.status}
        renderItem={({ item }) => (
          <PreviewRow
            row={item}
            file={preview.sources.length > 1 ? preview.sources[item.source]?.name : undefined}
            tick={tick}
            setAtNight={setAtNight}
          />
        )}
        ListHeaderComponent={header}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_INSET, paddingBottom: space.sm },
  header: { paddingTop: space.xxs, paddingBottom: space.sm },
});
