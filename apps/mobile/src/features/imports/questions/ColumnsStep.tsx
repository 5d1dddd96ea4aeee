import { zodResolver } from '@hookform/resolvers/zod';
import {
  COLUMN_ROLE_NAMES,
  COLUMN_ROLES,
  columnMatchSchema,
  columnsProblem,
  countOf,
  namesDuty,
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

import type { Reading } from '../useReading';
import { DutyCard } from './DutyCard';
import { StepIntro } from './StepIntro';

type ColumnsStepProps = {
  title: string;
  name: string;
  /** What the reader was unsure of. */
  question?: string;
  columns: NonNullable<PreviewSource['columns']>;
  reading: Reading;
  onBack: () => void;
};

const LEAVE_OUT = 'Leave out';
type Choice = ColumnRole | typeof LEAVE_OUT;

export function ColumnsStep({
  title,
  name,
  question,
  columns: { samples, doubted = [], ...match },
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
    // The roles that have no headings belong to one program's export.
    ...COLUMN_ROLE_NAMES.filter(
      (role) => COLUMN_ROLES[role].headings || match.roles.includes(role),
    ).map((role) => ({ value: role, ...COLUMN_ROLES[role] })),
  ];
  const choose = (choice: Choice) =>
    roles.onChange(
      roles.value.map((role, column) =>
        column !== open ? role : choice === LEAVE_OUT ? null : choice,
      ),
    );
  const submit = handleSubmit((chosen) => reading.revise({ columns: [chosen] }));

  const problem = columnsProblem({ roles: roles.value, duty: duty.value });
  const filled = match.roles.flatMap((role, column) =>
    role || samples[column]?.length ? column : [],
  );
  const empty = match.roles.length - filled.length;
  const isDoubted = (column: number) => doubted.includes(column);
  const rowOf = (column: number) => {
    const role = roles.value[column];
    return (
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
    );
  };

  return (
    <StackScreen
      title={title}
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
      {question ? <Notice tone="amber" message={question} /> : null}
      {problem || !question ? (
        <Notice message={problem ?? 'Everything that a flight needs is matched.'} />
      ) : null}
      {doubted.length > 0 && (
        <RowGroup title="Check these">{filled.filter(isDoubted).map(rowOf)}</RowGroup>
      )}
      {namesDuty(roles.value) && !duty.value ? null : (
        <DutyCard value={duty.value} onChange={duty.onChange} />
      )}
      <RowGroup
        title={doubted.length > 0 ? 'Other columns' : undefined}
        footnote={
          empty > 0
            ? `${countOf(empty, 'empty column is', 'empty columns are')} left out.`
            : undefined
        }
      >
        {filled.filter((column) => !isDoubted(column)).map(rowOf)}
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
