import { countOf, taskListRecords, type ListedTask, type TaskListScope } from '@rotorbook/domain';
import { router } from 'expo-router';
import type { z } from 'zod';

import { newId } from '@/services/ids';
import { useRecordForm } from '@/shell/forms/useRecordForm';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { offerReminders } from '@/store/reminderStore';
import { showToast } from '@/store/toastStore';
import { useToday } from '@/store/useToday';

export const STARTING_SCOPE: TaskListScope = { span: 'year', aircraftIds: [] };

type TasksToAdd = { scope: TaskListScope; tasks: ListedTask[] };

/** A form that adds tasks. Saving it twice adds none twice, since a task is known by its name. */
export function useTasksForm<Draft extends TaskListScope>(options: {
  name: string;
  noun: string;
  schema: z.ZodType<TasksToAdd, Draft>;
  start: Draft;
}) {
  const today = useToday();
  const { form, changed, submit, busy, failure } = useRecordForm({
    ...options,
    edits: ({ tasks, scope }) => {
      const records = taskListRecords(tasks, scope, useLogbook.getState(), { today, newId });
      return [
        ...records.tags.map((fields): Edit => ({ kind: 'tag', fields })),
        ...records.requirements.map((fields): Edit => ({ kind: 'requirement', fields })),
      ];
    },
  });
  const leave = useLeaveGuard(changed);
  const onPress = () =>
    submit(async (store, { tasks }) => {
      await store();
      showToast(`${countOf(tasks.length, 'task')} saved`);
      leave(() => {
        router.dismissAll();
        router.push('/requirement/tasks');
      });
      void offerReminders();
    });
  return { form, saving: { busy, failure, onPress } };
}
