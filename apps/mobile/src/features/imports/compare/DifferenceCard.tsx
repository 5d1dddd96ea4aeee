import {
  COMPARED_LABELS,
  describeHours,
  flightParticulars,
  formatDay,
  formatHours,
  tenthsFlown,
  type Difference,
  type DifferenceKind,
} from '@rotorbook/domain';

import { useTheme } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import type { IconName } from '@/ui/Icon';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Segments } from '@/ui/Segments';
import { Text } from '@/ui/Text';

import { SidesTable } from './SidesTable';

type DifferenceCardProps = {
  difference: Difference;
  taken: boolean;
  onTake: (taken: boolean) => void;
};

export const KIND_WORDS: Record<
  DifferenceKind,
  { label: string; icon: IconName; ifTaken: string }
> = {
  only_logbook: {
    label: 'Only in logbook',
    icon: 'book-outline',
    ifTaken: 'It will be deleted from your logbook.',
  },
  only_file: {
    label: 'Only in file',
    icon: 'document-text-outline',
    ifTaken: 'It will be added to your logbook.',
  },
  differs: {
    label: 'Different',
    icon: 'git-compare-outline',
    ifTaken: 'Your flight will be changed. Its notes and tags stay.',
  },
};

const SIDES = [
  { value: 'mine', label: 'Keep mine' },
  { value: 'theirs', label: 'Take theirs' },
];

export function DifferenceCard({ difference, taken, onTake }: DifferenceCardProps) {
  const { accents } = useTheme();
  const { kind, date, logbook, file, fields, place } = difference;
  const { label, icon, ifTaken } = KIND_WORDS[kind];
  const flights = kind === 'only_file' ? file : logbook;
  const lines = flights.flatMap((flight) => [
    flightParticulars(flight).join('\u00a0· '),
    describeHours(flight),
  ]);

  return (
    <Card role="group" aria-label={`${formatDay(date)}, ${label}`}>
      <Row gap="sm">
        <Column gap="xxs" grow>
          <Row gap="xs" wrap>
            <Text weight="bold">{formatDay(date)}</Text>
            <Pill
              label={label}
              icon={icon}
              swatch={kind === 'differs' ? accents.action : undefined}
            />
          </Row>
          <Caption>{[lines.join('\n'), place].filter(Boolean).join('\u00a0· ')}</Caption>
        </Column>
        <Text variant="number" maxFontSizeMultiplier={1.4}>
          {formatHours(tenthsFlown(flights))}
        </Text>
      </Row>
      {fields.length > 0 && (
        <SidesTable
          rows={fields.map((each) => ({ ...each, label: COMPARED_LABELS[each.field] }))}
        />
      )}
      <Segments
        label="Which is right?"
        options={SIDES}
        value={taken ? 'theirs' : 'mine'}
        onChange={(side) => onTake(side === 'theirs')}
      />
      {taken && <Caption align="center">{ifTaken}</Caption>}
    </Card>
  );
}
