import type { ImportPreview } from '@rotorbook/domain';

import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { confirm, type Question } from '@/store/confirmStore';

import { IMPORT_TITLE, nameOfFiles } from './importWords';
import { PreviewStep } from './preview/PreviewStep';
import { useRowChoices } from './preview/useRowChoices';
import { Questions } from './questions/Questions';
import type { ImportOutcome } from './SummaryStep';
import { useSaveImport } from './useImportBatches';
import type { Reading } from './useReading';

type ReviewProps = {
  preview: ImportPreview;
  reading: Reading;
  onSaved: (outcome: ImportOutcome) => void;
  onCompare: () => void;
};

const DISCARD: Question = {
  title: 'Discard this preview?',
  message: 'Nothing has been imported, and your changes to the rows will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep checking',
  destructive: true,
};

/** Asks what the files leave open, then shows their rows. */
export function Review({ preview, reading, onSaved, onCompare }: ReviewProps) {
  const choices = useRowChoices(preview);
  const saveImport = useSaveImport(preview);
  const unsaved = choices.touched || Boolean(reading.request?.choices?.corrections?.length);
  useLeaveGuard(unsaved, DISCARD);

  const askingFirst = (leave: () => void) => async () => {
    if (!unsaved || (await confirm(DISCARD))) leave();
  };
  const save = async () => {
    const result = await saveImport(choices.chosen, nameOfFiles(reading.files));
    const restored = choices.chosen.restore && preview.restore?.adds;
    onSaved({ ...result, rows: choices.rows, newAircraft: preview.newAircraft, restored });
  };

  return (
    <Questions title={IMPORT_TITLE} read={preview} reading={reading}>
      {(matchColumns) => (
        <PreviewStep
          preview={preview}
          reading={reading}
          choices={choices}
          onBack={askingFirst(reading.close)}
          onCompare={askingFirst(onCompare)}
          onMatchColumns={matchColumns}
          onSave={save}
        />
      )}
    </Questions>
  );
}
