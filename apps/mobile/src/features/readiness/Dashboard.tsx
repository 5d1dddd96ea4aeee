import { hasMinimums, minimumsOf, type Readiness } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { useIsAfterFirstPaint } from '@/ui/AfterFirstPaint';
import { SideBySide } from '@/ui/SideBySide';

import { AircraftHero } from './AircraftHero';
import { CivilSection } from './CivilSection';
import { CurrencySection } from './CurrencySection';
import { ItemsSection } from './ItemsSection';
import { MinimumsCard } from './MinimumsCard';
import { TaskListCard } from './TaskListCard';

const MINIMUMS_ON_FIRST_SCREEN = 3;

type DashboardProps = { readiness: Readiness; onCheckDay: () => void };

export function Dashboard({ readiness, onCheckDay }: DashboardProps) {
  const whole = useIsAfterFirstPaint();
  const minimums = minimumsOf(readiness);
  const offersMinimums = useLogbook(({ profile }) => hasMinimums(profile.trainingStage));
  return (
    <SideBySide>
      <>
        <AircraftHero readiness={readiness} onCheckDay={onCheckDay} />
        {(offersMinimums || minimums.length > 0) && (
          <MinimumsCard minimums={whole ? minimums : minimums.slice(0, MINIMUMS_ON_FIRST_SCREEN)} />
        )}
        {whole && <TaskListCard taskList={readiness.taskList} />}
      </>
      <>
        {whole && (
          <>
            <CurrencySection readiness={readiness} />
            <ItemsSection readiness={readiness} />
            <CivilSection readiness={readiness} />
          </>
        )}
      </>
    </SideBySide>
  );
}
