import { zodResolver } from '@hookform/resolvers/zod';
import {
  COLUMN_ROLE_NAMES,
  COLUMN_ROLES,
  columnMatchSchema,
  columnsProblem,
  type ColumnRole,
  type PreviewSource,
} from '@rotorbook/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { StackScreen } from '@/shell/StackScreen';
import { useTheme } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { PickerSheet, type PickerOption } from '@/ui/PickerSheet';
import { Pill } from '@/ui/Pill';
import { RowGroup } from '@/ui/RowGroup';
import { SubmitButton } from '@/ui/SubmitButton';

import { IMPORT_TITLE } from '../importWords';
import type { Reading } from '../useImportPreview';
import { DutyCard } from './DutyCard';
import { StepIntro } from './StepIntro';

type ColumnsStepProps = {
  name: string;
  columns: NonNullable<PreviewSource['columns']>;
  reading: Reading;
  onBack: () => void;
};

const LEAVE_OUT = 'Leave out';
type Choice = ColumnRole | typeof LEAVE_OUT;

export function ColumnsStep({
  name,
  columns: { samples, ...match },
  reading,
  onBack,
}: ColumnsStepProps) {
  const { accents } = useTheme();
  const [open, setOpen] = useState<number>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(columnMatchSchema),
    defaultValues: match,
  });
  const { field: roles, fieldState } = useController({ control, name: 'roles' });
  const { field: duty } = useController({
    control,
    name: 'duty',
    rules: { deps: ['roles'] },
  });

  const headingOf = (column: number) => match.headings[column] || `Column ${column + 1}`;
  const options: PickerOption<Choice>[] = [
    { value: LEAVE_OUT, label: LEAVE_OUT },
    ...COLUMN_ROLE_NAMES.map((role) => ({ value: role, ...COLUMN_ROLES[role] })),
  ];
  const choose = (choice: Choice) =>
    roles.onChange(
      roles.value.map((role, column) =>
        column !== open ? role : choice === LEAVE_OUT ? null : choice,
      ),
    );
  const submit = handleSubmit((chosen) => reading.revise({ columns: [chosen] }));

  return (
    <StackScreen
      title={IMPORT_TITLE}
      subtitle={name}
      leave="back"
      onLeave={onBack}
      dock={
        <SubmitButton
          label="Preview flights"
          onPress={submit}
          busy={reading.busy}
          failure={fieldState.error?.message ?? reading.failure}
        />
      }
    >
      <StepIntro
        title="Match the columns"
        message="Say what each column holds. Rotorbook remembers it for files with these headings."
      />
      <Notice
        message={
          columnsProblem({ roles: roles.value, duty: duty.value }) ??
          'Everything that a flight needs is matched.'
        }
      />
      {roles.value.includes('duty') && !duty.value ? null : (
        <DutyCard value={duty.value} onChange={duty.onChange} />
      )}
      <RowGroup>
        {roles.value.map((role, column) => (
          <ListRow
            key={column}
            title={headingOf(column)}
            subtitle={samples[column]?.join(' · ') || 'Empty'}
            trailing={
              role ? (
                <Pill label={COLUMN_ROLES[role].label} swatch={accents.action} />
              ) : (
                <Pill label={LEAVE_OUT} />
              )
            }
            onPress={() => setOpen(column)}
          />
        ))}
      </RowGroup>
      {open === undefined ? null : (
        <PickerSheet
          title={`What is in “${headingOf(open)}”?`}
          subtitle={samples[open]?.join(' · ')}
          options={options}
          value={roles.value[open] ?? LEAVE_OUT}
          onChange={choose}
          onClose={() => setOpen(undefined)}
        />
      )}
    </StackScreen>
  );
}
