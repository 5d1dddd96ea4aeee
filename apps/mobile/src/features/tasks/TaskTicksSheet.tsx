import {
  formatModes,
  joinWords,
  matchesTaskSearch,
  MAX_FLIGHT_COUNT,
  modesFlown,
  tickableTasks,
  withTaskCount,
  type TagMode,
  type TickableTask,
} from '@rotorbook/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { space, themed } from '@/theme';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import type { TaskTicksProps } from './TaskTicks';

type TaskTicksSheetProps = TaskTicksProps & { onClose: () => void };

export function TaskTicksSheet({ flight, otherParts, onChange, onClose }: TaskTicksSheetProps) {
  const logbook = useLogbook();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [showsDone, setShowsDone] = useState(false);

  const modes = joinWords(modesFlown(flight).map((mode) => formatModes([mode])));
  const tasks = tickableTasks(flight, logbook, today, otherParts);
  const owed = tasks.filter(({ ticks }) => ticks.some((tick) => tick.owed + tick.count > 0));
  const shown =
    search || showsDone ? tasks.filter(({ name }) => matchesTaskSearch(name, search)) : owed;
  const nothing = search ? 'No task of these modes has that name.' : `Nothing is owed in ${modes}.`;

  return (
    <Sheet
      title="Tasks done on this flight"
      subtitle={modes && `Flown in ${modes}. Tap a mode once for each time.`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {tasks.length > 0 && (
        <SearchField
          label="Search tasks"
          placeholder="Number or name"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {shown.length === 0 && (
        <Notice
          message={modes ? nothing : 'Enter the hours first. They tell which modes were flown.'}
        />
      )}
      <View>
        {shown.map((task) => (
          <TaskRow
            key={task.tagId}
            task={task}
            onCount={(mode, count) =>
              onChange(withTaskCount(flight, { tagId: task.tagId, mode, count }))
            }
          />
        ))}
      </View>
      {!search && shown.length < tasks.length && (
        <Button
          label={`Show ${tasks.length - shown.length} already done`}
          variant="quiet"
          size="small"
          onPress={() => setShowsDone(true)}
        />
      )}
    </Sheet>
  );
}

type TaskRowProps = { task: TickableTask; onCount: (mode: TagMode, count: number) => void };

function TaskRow({ task: { name, ticks }, onCount }: TaskRowProps) {
  const styles = useStyles();
  const left = ticks
    .filter(({ owed }) => owed > 0)
    .map(({ mode, owed }) => `${owed} ${formatModes([mode])}`);
  return (
    <View role="group" aria-label={name} style={styles.task}>
      <View style={styles.words}>
        <Text weight="semibold">{name}</Text>
        <Caption>{left.length > 0 ? `${left.join(' · ')} owed` : 'None owed'}</Caption>
      </View>
      <Row gap="xxs" wrap>
        {ticks.map(({ mode, count }) => {
          const word = formatModes([mode]);
          return (
            <Row key={mode} gap="none">
              {count > 0 && (
                <IconButton
                  icon="remove"
                  variant="plain"
                  tone="action"
                  label={`One fewer in ${word}`}
                  onPress={() => onCount(mode, count - 1)}
                />
              )}
              <Chip
                role="button"
                aria-checked={undefined}
                label={count > 0 ? `${word} × ${count}` : word}
                icon={count > 0 ? undefined : 'add'}
                selected={count > 0}
                onPress={() => onCount(mode, Math.min(MAX_FLIGHT_COUNT, count + 1))}
              />
            </Row>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  task: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
