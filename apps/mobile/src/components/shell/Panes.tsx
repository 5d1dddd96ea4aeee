import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SlideIn } from '@/components/ui/SlideIn';
import { TapShield } from '@/components/ui/TapShield';
import { PaneWidthContext } from '@/hooks/usePane';
import { themed } from '@/theme';

import { Pane } from './Pane';
import { TaskOpenContext, usePaneLayout } from './usePaneLayout';

type PanesProps = { tabs: ReactNode; tasks: { key: string; screen: ReactNode }[] };

/**
 * Tasks cover the tabs on a phone and stand beside them in a wide window. The tree is the same
 * either way, so turning a tablet loses nothing that was typed.
 */
export function Panes({ tabs, tasks }: PanesProps) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { wide, contentWidth, taskWidth } = usePaneLayout();
  const taskOpen = tasks.length > 0;
  const yielded = wide && taskOpen ? taskWidth : 0;
  return (
    <View style={[styles.panes, { marginLeft: left, marginRight: right }]}>
      <Pane
        kind="tabs"
        onTop={!taskOpen}
        covered={taskOpen && !wide}
        style={{ left: 0, right: yielded }}
      >
        <TaskOpenContext value={taskOpen}>
          <PaneWidthContext value={contentWidth - yielded}>{tabs}</PaneWidthContext>
        </TaskOpenContext>
      </Pane>
      <PaneWidthContext value={taskWidth}>
        {tasks.map(({ key, screen }, index) => (
          <Pane
            key={key}
            kind="task"
            role="main"
            onTop={index === tasks.length - 1}
            covered={index < tasks.length - 1}
            style={[styles.task, wide && styles.beside, { width: taskWidth }]}
          >
            <SlideIn style={styles.screen}>{screen}</SlideIn>
          </Pane>
        ))}
      </PaneWidthContext>
      <TapShield screenKey={tasks.at(-1)?.key} />
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  panes: { flex: 1, overflow: 'hidden' },
  task: { right: 0, backgroundColor: colors.page },
  beside: { borderLeftWidth: 1, borderColor: colors.hairline },
  screen: { flex: 1 },
}));
