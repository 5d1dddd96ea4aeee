import { formatCount, percentOf, type TaskListProgress } from '@rotorbook/domain';

import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Meter } from '@/ui/Meter';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Text } from '@/ui/Text';

import { StatusLine } from './StatusLine';

type TaskListSummaryProps = { taskList: TaskListProgress };

export function TaskListSummary({ taskList }: TaskListSummaryProps) {
  const { line, done, required, owedByMode } = taskList;
  const isJudged = line.standing !== 'loading' && line.standing !== 'no_birth_month';
  return (
    <Column gap="xs">
      <SpaceBetween>
        <Row gap="xxs" align="baseline" wrap>
          <Text variant="number">
            {isJudged && `${formatCount(done)} of `}
            {formatCount(required)}
          </Text>
          <Caption>iterations</Caption>
        </Row>
        <StatusLine status={line.status} label={line.badge} />
      </SpaceBetween>
      {isJudged && (
        <Meter label="Iterations done" percent={percentOf(done, required)} status={line.status} />
      )}
      <Caption>{line.advice}</Caption>
      {isJudged && owedByMode.length > 0 && (
        <Row gap="xxs" wrap>
          {owedByMode.map(({ modes, owed }) => (
            <Pill key={modes} label={`${owed} ${modes}`} />
          ))}
        </Row>
      )}
    </Column>
  );
}
