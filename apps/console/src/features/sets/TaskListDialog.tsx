import { zodResolver } from '@hookform/resolvers/zod';
import {
  countOf,
  describeListedTask,
  readTaskList,
  type SetRequirementFields,
  setTasksFormSchema,
} from '@rotorbook/domain';
import { useForm, useWatch } from 'react-hook-form';

import { useKeptDraft } from '@/features/access';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { InputField, SelectField } from '@/ui/FormFields';
import { Layout } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { SettingLine } from '@/ui/SettingLine';

import { AIRCRAFT_FIELD, SPANS } from './formChoices';

type Props = { onAdd: (tasks: SetRequirementFields[]) => void; onClose: () => void };

export function TaskListDialog({ onAdd, onClose }: Props) {
  const form = useForm({
    resolver: zodResolver(setTasksFormSchema),
    defaultValues: { text: '', span: 'year' as const, aircraft: '' },
  });
  const close = useKeptDraft('task-list', form, onClose);
  const { tasks, leftOut } = readTaskList(useWatch({ control: form.control, name: 'text' }));
  const add = form.handleSubmit((requirements) => {
    onAdd(requirements);
    close();
  });

  return (
    <Dialog
      title="Paste a task list"
      wide
      unsaved={form.formState.isDirty}
      onClose={close}
      onSubmit={add}
      action={
        <Button type="submit" variant="primary">
          Add {countOf(tasks.length, 'task')}
        </Button>
      }
    >
      <Field
        label="Task list"
        hint="Copy cells from a spreadsheet, with headings such as Task, D, N and NG, or type a task on each line."
        error={form.formState.errors.text?.message}
      >
        {(control) => (
          <textarea
            rows={6}
            spellCheck={false}
            placeholder="1062 Slope operations: 2 D, 1 NG"
            {...control}
            {...form.register('text')}
          />
        )}
      </Field>
      <Layout as="fields">
        <SelectField
          form={form}
          name="span"
          label="Period"
          hint="Where the list does not say"
          choices={SPANS}
        />
        <InputField form={form} {...AIRCRAFT_FIELD} />
      </Layout>
      {leftOut.length > 0 && (
        <Notice variant="failure">
          Left out:
          <ul>
            {leftOut.map(({ text, reason }, index) => (
              <li key={index}>
                <strong>{text}</strong>: {reason}
              </li>
            ))}
          </ul>
        </Notice>
      )}
      <div>
        {tasks.map((task) => (
          <SettingLine
            key={task.name + task.span}
            title={task.name}
            line={describeListedTask(task)}
            compact
          />
        ))}
      </div>
    </Dialog>
  );
}
