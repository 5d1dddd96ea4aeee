import {
  countOf,
  formatCount,
  formatDay,
  formatHours,
  formatRange,
  joinWords,
  type ImportPreview,
  type ImportResult,
} from '@rotorbook/domain';

import { StackScreen } from '@/shell/StackScreen';
import { useCloseScreen } from '@/shell/useCloseScreen';
import { Button } from '@/ui/Button';
import { Hero } from '@/ui/Hero';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { ChosenRow } from './preview/useRowChoices';

export type ImportOutcome = ImportResult &
  Pick<ImportPreview, 'newAircraft'> & { rows: readonly ChosenRow[] };

type SummaryStepProps = { outcome: ImportOutcome; onImportMore: () => void };

function linesOf({ rows, skipped, newAircraft }: ImportOutcome) {
  const flown = new Set(rows.map((row) => row.ticked && row.flight?.aircraft));
  const added = newAircraft.map((each) => each.designation).filter((model) => flown.has(model));
  const unticked = (status: ChosenRow['status']) =>
    formatCount(rows.filter((row) => row.status === status && !row.ticked).length);
  const lines = [
    { icon: 'add-circle-outline', title: 'Aircraft added', value: joinWords(added) || '0' },
    { icon: 'copy-outline', title: 'Duplicates skipped', value: unticked('duplicate') },
    { icon: 'sync-outline', title: 'Already saved since the preview', value: formatCount(skipped) },
    { icon: 'remove-circle-outline', title: 'Rows you left out', value: unticked('new') },
    { icon: 'alert-circle-outline', title: 'Rows with errors', value: unticked('error') },
  ] as const;
  return lines.filter((line) => line.value !== '0');
}

function datesOf(rows: readonly ChosenRow[]): string {
  const days = rows.flatMap((row) => (row.ticked && row.flight?.date) || []).sort();
  const [start = '', end = ''] = [days[0], days.at(-1)];
  return start === end ? formatDay(start) : formatRange({ start, end });
}

export function SummaryStep({ outcome, onImportMore }: SummaryStepProps) {
  const close = useCloseScreen();
  const lines = linesOf(outcome);
  const headline = `${countOf(outcome.imported, 'flight')} imported`;
  const hasErrors = outcome.rows.some((row) => row.status === 'error');
  useAnnouncement(headline);

  return (
    <StackScreen
      title="Import finished"
      dock={
        <Row wrap>
          <Button label="Import more" variant="secondary" grow onPress={onImportMore} />
          <Button label="Done" grow onPress={close} />
        </Row>
      }
    >
      <Hero eyebrow={datesOf(outcome.rows)} figure={formatHours(outcome.tenths)} unit="hours added">
        <Row gap="xs" role="status">
          <Icon name="checkmark-circle" size={20} tone="action" />
          <Text weight="semibold">{headline}</Text>
        </Row>
      </Hero>
      {lines.length > 0 ? (
        <RowGroup>
          {lines.map((line) => (
            <ListRow key={line.title} {...line} />
          ))}
        </RowGroup>
      ) : null}
      <Text variant="caption" tone="secondary">
        {hasErrors
          ? 'Fix the rows with errors and import the file again: what is saved already is skipped. '
          : ''}
        You can undo this import under Past imports.
      </Text>
    </StackScreen>
  );
}
