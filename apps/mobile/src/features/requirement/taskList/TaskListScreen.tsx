import { matchesTaskSearch, TASK_LIST_TITLE, type TaskListProgress } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { OtherDayBanner, TaskListSummary, useOtherDay } from '@/features/readiness';
import { StackScreen } from '@/shell/StackScreen';
import { toastFailure } from '@/store/toastStore';
import { useReadiness } from '@/store/useReadiness';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyView } from '@/ui/EmptyView';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SearchField } from '@/ui/SearchField';
import { Segments } from '@/ui/Segments';
import { Skeleton } from '@/ui/Skeleton';

import { deleteRequirements } from '../requirementActions';
import { TaskRow } from './TaskRow';

const ROWS_ON_FIRST_SCREEN = 10;

const pasteList = () => router.push('/requirement/new/task-list');
const addTask = () => router.push('/requirement/new/task');

export function TaskListScreen() {
  const otherDay = useOtherDay();
  const { taskList, loading } = useReadiness(otherDay);
  return (
    <StackScreen
      title={TASK_LIST_TITLE}
      leave="back"
      actions={<IconButton icon="add" label="Add a task" onPress={addTask} />}
    >
      {otherDay && <OtherDayBanner variant="box" day={otherDay} />}
      {taskList && !loading && <Tasks taskList={taskList} />}
      {loading && <Skeleton count={3} height={96} />}
      {!taskList && !loading && (
        <EmptyView
          icon="checkbox-outline"
          title="No tasks yet"
          message="Paste your task list from a spreadsheet, then tick tasks off as you log each flight."
          actions={[
            { label: 'Paste a task list', onPress: pasteList },
            { label: 'Add one task', onPress: addTask },
          ]}
        />
      )}
    </StackScreen>
  );
}

function Tasks({ taskList }: { taskList: TaskListProgress }) {
  const { tasks } = taskList;
  const owed = tasks.filter((task) => task.owed > 0);
  const [search, setSearch] = useState('');
  const [showing, setShowing] = useState(owed.length > 0 ? 'owed' : 'all');
  const rowCount = useDeferredValue(Infinity, ROWS_ON_FIRST_SCREEN);
  const shown =
    search || showing === 'all'
      ? tasks.filter(({ title }) => matchesTaskSearch(title, search))
      : owed;
  const own = tasks
    .flatMap(({ items }) => items.map((item) => item.requirement))
    .filter(({ issuedBy }) => !issuedBy);

  return (
    <>
      <Card role="group" aria-label="Status">
        <TaskListSummary taskList={taskList} />
      </Card>
      <SearchField
        label="Search tasks"
        placeholder="Number or name"
        value={search}
        onChangeText={setSearch}
      />
      {!search && (
        <Segments
          label="Tasks to show"
          options={[
            { value: 'owed', label: `Owed · ${owed.length}` },
            { value: 'all', label: `All · ${tasks.length}` },
          ]}
          value={showing}
          onChange={setShowing}
        />
      )}
      <RowGroup>
        {shown.slice(0, rowCount).map((task) => (
          <TaskRow key={task.key} task={task} />
        ))}
        {shown.length === 0 && (
          <ListRow
            icon={search ? 'search-outline' : 'checkmark'}
            accent="grey"
            title={search ? 'No task has that name' : 'Nothing is owed'}
            subtitle={search ? 'Try its number, or fewer words' : 'Every task is done for now'}
          />
        )}
      </RowGroup>
      <Button
        label="Paste a task list"
        icon="clipboard-outline"
        variant="quiet"
        onPress={pasteList}
      />
      {own.length > 0 && (
        <Button
          label="Delete my task list"
          icon="trash-outline"
          variant="dangerQuiet"
          onPress={() => void deleteRequirements(TASK_LIST_TITLE, own).catch(toastFailure)}
        />
      )}
    </>
  );
}
