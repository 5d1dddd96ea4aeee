import { TASK_LIST_ID, TASK_LIST_TITLE, type TaskListProgress } from '@rotorbook/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { openRequirement } from './readinessRoutes';
import { TaskListSummary } from './TaskListSummary';

type TaskListCardProps = { taskList: TaskListProgress | null };

/** However many tasks there are, they take one card. */
export function TaskListCard({ taskList }: TaskListCardProps) {
  return (
    <RowGroup title={TASK_LIST_TITLE}>
      {taskList ? (
        <>
          <View style={styles.summary}>
            <TaskListSummary taskList={taskList} />
          </View>
          <ListRow
            icon="search-outline"
            title="See what is owed"
            value={`${taskList.tasks.filter(({ owed }) => owed > 0).length} of ${taskList.tasks.length}`}
            onPress={() => openRequirement(TASK_LIST_ID)}
          />
        </>
      ) : (
        <ListRow
          icon="add"
          title="Add your task list"
          subtitle="Paste it from a spreadsheet"
          onPress={() => router.push('/requirement/new/task-list')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.md, paddingTop: space.sm },
});
