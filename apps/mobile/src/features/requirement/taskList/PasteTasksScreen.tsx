import {
  countOf,
  describeListedTask,
  pastedTasksFormSchema,
  readTaskList,
} from '@rotorbook/domain';
import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { StackScreen } from '@/shell/StackScreen';
import { Card } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SubmitButton } from '@/ui/SubmitButton';
import { Text } from '@/ui/Text';

import { AircraftChips } from '../AircraftChips';
import { SpanField } from '../SpanField';
import { STARTING_SCOPE, useTasksForm } from './useTasksForm';

const EXAMPLE = '1058 VMC approach: 2 day, 2 NG\n2048 Sling load: 1 day, 1 NG';
const MOST_LEFT_OUT_ROWS = 50;
const SPAN_WORDS = { half_year: ' · semiannual', year: ' · yearly' };

export function PasteTasksScreen() {
  const { form, saving } = useTasksForm({
    name: 'task-list/new',
    noun: 'task list',
    schema: pastedTasksFormSchema,
    start: { ...STARTING_SCOPE, text: '' },
  });
  const { control, setValue } = form;
  const [text, span, aircraftIds] = useWatch({ control, name: ['text', 'span', 'aircraftIds'] });
  const { tasks, leftOut } = readTaskList(useDeferredValue(text));

  return (
    <StackScreen
      title="Paste a task list"
      dock={
        <>
          {leftOut.length > 0 && (
            <Text variant="caption" weight="semibold" tone="amber">
              {`${leftOut.length} left out`}
            </Text>
          )}
          <SubmitButton
            label={tasks.length > 0 ? `Add ${countOf(tasks.length, 'task')}` : 'Add tasks'}
            {...saving}
          />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="text"
          label="Task list"
          placeholder={EXAMPLE}
          hint="Copy the cells with their heading row (Task, D, N, NG), or type a task on each line. Write “1 of 2” for what you did this period before today."
          multiline
          autoCorrect={false}
          style={styles.text}
        />
      </Card>
      {leftOut.length > 0 && (
        <RowGroup title="Left out" note="Correct these above, or go without">
          {leftOut.slice(0, MOST_LEFT_OUT_ROWS).map((line, index) => (
            <ListRow
              key={index}
              icon="warning"
              accent="amber"
              title={line.text}
              subtitle={line.reason}
            />
          ))}
        </RowGroup>
      )}
      <Card>
        <SpanField value={span} onChange={(chosen) => setValue('span', chosen)} />
        <AircraftChips value={aircraftIds} onChange={(ids) => setValue('aircraftIds', ids)} />
      </Card>
      {tasks.length > 0 && (
        <RowGroup
          title="Tasks read"
          note={countOf(tasks.length, 'task')}
          footnote="A task that you already have takes the new numbers and keeps its flights."
        >
          {tasks.map((task) => (
            <ListRow
              key={`${task.span} ${task.name}`}
              title={task.name}
              subtitle={describeListedTask(task) + (task.span ? SPAN_WORDS[task.span] : '')}
            />
          ))}
        </RowGroup>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  text: { height: 176 },
});
