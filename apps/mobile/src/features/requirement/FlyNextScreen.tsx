import {
  countOf,
  describeWayToFly,
  formatDay,
  formatHours,
  formatPlannedTime,
  isOnTaskList,
  joinWords,
  lineOfRequirement,
  nameRequirements,
  periodOf,
  shiftDays,
  TASK_LIST_ID,
  whatToFlyNext,
  type PlannedFlying,
  type Readiness,
} from '@rotorbook/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openRequirement, OtherDayBanner, SummaryRow, useOtherDay } from '@/features/readiness';
import { StackScreen } from '@/shell/StackScreen';
import { useLogbook } from '@/store/logbookStore';
import { useReadiness } from '@/store/useReadiness';
import { space } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column } from '@/ui/Column';
import { DateChip } from '@/ui/DateChip';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { Skeleton } from '@/ui/Skeleton';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Text } from '@/ui/Text';

const DAYS_AHEAD = 30;
const NAMED_TASKS = 3;

export function FlyNextScreen() {
  const otherDay = useOtherDay();
  const shown = useReadiness(otherDay);
  return (
    <StackScreen title="What to fly next" leave="back">
      {otherDay && <OtherDayBanner variant="box" day={otherDay} />}
      {shown.loading ? <Skeleton count={3} height={120} /> : <Plan key={shown.day} shown={shown} />}
    </StackScreen>
  );
}

/** Flying is always planned from today. Each row has its status on the day that Readiness shows. */
function Plan({ shown }: { shown: Readiness }) {
  const logbook = useLogbook();
  const readiness = useReadiness();
  const { day: today } = readiness;
  const [chosen, setChosen] = useState(shown.day);
  const through = chosen > today ? chosen : today;
  const { tenths, flying, inOneFlight, unplanned } = whatToFlyNext(readiness, logbook, through);

  const { birthMonth } = logbook.profile;
  const shortcuts = [
    { label: 'Today', to: today },
    { label: `${DAYS_AHEAD} days`, to: shiftDays(today, DAYS_AHEAD) },
    ...(birthMonth ? [{ label: 'End of period', to: periodOf(today, birthMonth).end }] : []),
  ];
  const shortcut = shortcuts.find(({ to }) => to === through);
  const goal = `amber, red or behind pace${through > today ? `, or due by ${formatDay(through, today)}` : ''}`;
  const untimed = flying.filter((line) => line.tenths === 0).length;
  const total = [
    tenths > 0 && `${formatHours(tenths)} h`,
    untimed > 0 && countOf(untimed, 'flight'),
  ];

  const served = new Set(flying.flatMap(({ serves }) => serves.map((item) => item.requirement.id)));
  const notByFlying = shown.lines.filter(({ id, kind, status }) =>
    kind === 'task_list'
      ? unplanned.some(isOnTaskList) || status === 'grey'
      : status !== 'green' && !served.has(id),
  );

  return (
    <>
      <Card role="group" aria-label="Plan">
        <Column gap="none">
          <Text variant="title">{total.filter(Boolean).join(' + ') || 'Nothing to fly'}</Text>
          <Caption>
            {flying.length > 0
              ? `The least flying that clears what is ${goal}`
              : `No currency or minimum that flying would clear is ${goal}`}
          </Caption>
        </Column>
        <ChipGroup label="Plan through">
          {shortcuts.map((each) => (
            <Chip
              key={each.label}
              label={each.label}
              selected={each === shortcut}
              onPress={() => setChosen(each.to)}
            />
          ))}
          <DateChip
            label="Another day"
            text={shortcut ? undefined : formatDay(through, today)}
            selected={!shortcut}
            value={through}
            min={today}
            onChange={setChosen}
          />
        </ChipGroup>
      </Card>
      {inOneFlight.length > 0 && (
        <Notice message={`Fly the hours for ${nameRequirements(inOneFlight)} in one flight.`} />
      )}
      {flying.map((line) => (
        <PlannedCard key={describeWayToFly(line)} line={line} shown={shown} />
      ))}
      {notByFlying.length > 0 && (
        <RowGroup title="Not in this plan">
          {notByFlying.map((line) => (
            <SummaryRow key={line.id} line={line} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function PlannedCard({ line, shown }: { line: PlannedFlying; shown: Readiness }) {
  const title = describeWayToFly(line);
  const served = line.serves.map(({ requirement }) => requirement.id);
  const tasks = line.serves.filter(isOnTaskList);
  const names = [...new Set(tasks.map(({ requirement }) => requirement.name))];
  const unnamed = names.length - NAMED_TASKS;
  return (
    <View role="group" aria-label={title}>
      <RowGroup>
        <SpaceBetween style={styles.heading}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          <Text variant="number">{formatPlannedTime(line)}</Text>
        </SpaceBetween>
        {shown.items
          .filter((item) => !isOnTaskList(item) && served.includes(item.requirement.id))
          .map((item) => (
            <SummaryRow key={item.requirement.id} line={lineOfRequirement(item)} />
          ))}
        {tasks.length > 0 && (
          <ListRow
            title={nameRequirements(tasks)}
            subtitle={joinWords([
              ...names.slice(0, NAMED_TASKS),
              ...(unnamed > 0 ? [`${unnamed} more`] : []),
            ])}
            onPress={() => openRequirement(TASK_LIST_ID)}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
