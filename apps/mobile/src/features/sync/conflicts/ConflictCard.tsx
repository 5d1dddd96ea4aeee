import type { FieldDifference } from '@rotorbook/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { reviewConflicts } from '@/store/logbookActions';
import { offerUndo } from '@/store/saveWithUndo';
import { useToday } from '@/store/useToday';
import { corners, space, themed } from '@/theme';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { IconTile } from '@/ui/IconTile';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/useAction';

import { describeDetails, describeRecord, formatSyncTime, type NameOf } from '../syncWords';
import type { ConflictChoice } from './conflictChoices';

// With less room than this for each, or with longer values, the versions go one above the other.
const LEAST_VERSION_WIDTH = 120;
const LONGEST_VALUE_SIDE_BY_SIDE = 60;

type ConflictCardProps = { choice: ConflictChoice; nameOf: NameOf };

export function ConflictCard({ choice, nameOf }: ConflictCardProps) {
  const { conflicts, summary, differences } = choice;
  const today = useToday();
  const { title, icon } = describeRecord(conflicts[0].kept);
  const records = conflicts.map(({ kept }) => kept);
  const keep = useAction(() => reviewConflicts(conflicts, 'kept'));
  const takeOther = useAction(async () => {
    const { undo } = await reviewConflicts(conflicts, 'other');
    offerUndo('Other version used', undo);
  });

  return (
    <Card role="group" aria-label={title}>
      <Row gap="sm">
        <IconTile icon={icon} />
        <Column gap="none" grow>
          <Text weight="semibold">{title}</Text>
          <Caption>{describeDetails(records, nameOf)}</Caption>
        </Column>
      </Row>
      <Row wrap align="stretch">
        <Version name="Now" side={0} differences={differences}>
          <Button label="Keep" variant="secondary" size="small" {...keep} />
        </Version>
        <Version name="Other version" side={1} differences={differences}>
          <Button label="Use this" variant="secondary" size="small" {...takeOther} />
        </Version>
      </Row>
      <Caption>
        {`${summary} The other version is from ${formatSyncTime(conflicts[0].madeAt, today)}.`}
      </Caption>
    </Card>
  );
}

type VersionProps = {
  name: string;
  side: 0 | 1;
  differences: FieldDifference[];
  children: ReactNode;
};

function Version({ name, side, differences, children }: VersionProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isCurrent = side === 0;
  const isLong = differences.some(({ values }) =>
    values.some(({ length }) => length > LONGEST_VALUE_SIDE_BY_SIDE),
  );
  const flexBasis = isLong ? '100%' : LEAST_VERSION_WIDTH * fontScale;

  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.version, isCurrent && styles.current, { flexBasis }]}
    >
      <Column gap="xs">
        <Text variant="badge" tone={isCurrent ? 'action' : 'secondary'}>
          {name}
        </Text>
        {differences.map(({ label, values }) => (
          <Column key={label} gap="none">
            <Caption>{label}</Caption>
            <Text weight={isLong ? 'regular' : 'semibold'} tabular selectable>
              {values[side]}
            </Text>
          </Column>
        ))}
      </Column>
      {children}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  version: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.well,
    borderRadius: corners.control,
  },
  current: { backgroundColor: colors.actionTint },
}));
