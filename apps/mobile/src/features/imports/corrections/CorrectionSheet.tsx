import { COLUMN_ROLES, MAX_NOTES_LENGTH, type ImportRow, type RowCell } from '@rotorbook/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { showToast } from '@/store/toastStore';
import { FormTextField } from '@/ui/FormTextField';
import { Grid } from '@/ui/Grid';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import type { FilesRead, Reading } from '../useReading';

type CorrectionSheetProps = { row: ImportRow; reading: Reading; onClose: () => void };

function labelOf({ role, slice }: RowCell, cells: readonly RowCell[]): string {
  const isOneOfSeveral = slice !== undefined && cells.some((cell) => cell.slice);
  return COLUMN_ROLES[role].label + (isOneOfSeveral ? ` ${slice + 1}` : '');
}

/** Retypes the cells of one row. The server reads them as it reads the file, and says if they will do. */
export function CorrectionSheet({ row, reading, onClose }: CorrectionSheetProps) {
  const { cells = [], entry, place } = row;
  const source = reading.result?.sources[row.source]?.name ?? '';
  const [stillWrong, setStillWrong] = useState<string>();
  const { control, handleSubmit, reset, formState } = useForm({ defaultValues: { cells } });

  const submit = handleSubmit((typed) => {
    const onRead = ({ rows }: FilesRead) => {
      const error = rows.find(
        (each) =>
          each.source === row.source &&
          each.entry === entry &&
          !each.flight &&
          !each.broughtForward,
      );
      reset(typed);
      setStillWrong(error?.reason);
      if (error) return;
      onClose();
      showToast(`${place} corrected`);
    };
    reading.revise({ corrections: [{ source, entry, ...typed }] }, onRead);
  });

  return (
    <Sheet
      title={`Correct ${place.toLowerCase()}`}
      subtitle={`${source} itself is not changed.`}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Read it again"
          onPress={submit}
          busy={reading.busy}
          failure={reading.busy ? undefined : (reading.failure ?? stillWrong)}
        />
      }
    >
      {stillWrong || !row.reason ? null : <Notice tone="amber" message={row.reason} />}
      <Grid>
        {cells.map((cell, index) => (
          <FormTextField
            key={index}
            control={control}
            name={`cells.${index}.text`}
            label={labelOf(cell, cells)}
            maxLength={MAX_NOTES_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
