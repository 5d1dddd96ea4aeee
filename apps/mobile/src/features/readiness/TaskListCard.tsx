import { TASK_LIST_ID, TASK_LIST_TITLE, type TaskListProgress } from '@rotorbook/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { openRequirement } from './readinessRoutes';
import { TaskListSummary } from './TaskListSummary';

const owedOfAll = ({ tasks }: TaskListProgress) =>
  `${tasks.filter(({ owed }) => owed > 0).length} of ${tasks.length}`;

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
            value={taskList.line.status === 'grey' ? undefined : owedOfAll(taskList)}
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
