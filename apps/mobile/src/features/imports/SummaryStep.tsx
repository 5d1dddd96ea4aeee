import {
  countOf,
  daysCovered,
  formatCount,
  formatHours,
  tenthsFlown,
  type ImportPreview,
  type ImportResult,
} from '@rotorbook/domain';

import { StackScreen } from '@/shell/StackScreen';
import { useCloseScreen } from '@/shell/useCloseScreen';
import { Button } from '@/ui/Button';
import { Hero } from '@/ui/Hero';
import { Icon } from '@/ui/Icon';
import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { formatDays, nameSome } from './importWords';
import { describeRestored, type Restored } from './preview/ExtraRows';
import { ROW_VIEWS } from './preview/rowViews';
import type { ChosenRow } from './preview/useRowChoices';

export type ImportOutcome = ImportResult &
  Pick<ImportPreview, 'newAircraft'> & { rows: readonly ChosenRow[]; restored?: Restored };

type SummaryStepProps = { outcome: ImportOutcome; onImportMore: () => void };

function linesOf({ rows, skipped, newAircraft, restored }: ImportOutcome) {
  const ticked = rows.filter((row) => row.ticked);
  const used = new Set(ticked.map((row) => (row.flight ?? row.broughtForward)?.aircraft));
  const added = newAircraft.map((each) => each.designation).filter((model) => used.has(model));
  const earlier = tenthsFlown(ticked.flatMap((row) => row.broughtForward ?? []));
  const flights = ticked.flatMap((row) => row.flight ?? []);
  const sorties = new Set(flights.map((flight) => flight.sortieId ?? flight)).size;
  const joined = `A sortie’s parts show as one flight, so the Logbook counts ${formatCount(sorties)}`;
  const unticked = rows.filter((row) => !row.ticked);
  const duplicates = unticked.filter(ROW_VIEWS.Duplicates).length;
  const errors = unticked.filter(ROW_VIEWS.Errors).length;
  const count = (rowCount: number) => (rowCount > 0 ? formatCount(rowCount) : '');

  const lines: ListRowProps[] = [
    {
      icon: 'time-outline',
      title: 'Hours brought forward',
      value: earlier ? formatHours(earlier) : '',
    },
    {
      icon: 'link-outline',
      title: 'Sorties',
      subtitle: sorties < flights.length && !skipped ? joined : '',
    },
    { icon: 'add-circle-outline', title: 'Aircraft added', subtitle: nameSome(added) },
    { icon: 'archive-outline', title: 'Also restored', subtitle: describeRestored(restored) },
    { icon: 'copy-outline', title: 'Duplicates skipped', value: count(duplicates) },
    { icon: 'sync-outline', title: 'Already saved since the preview', value: count(skipped) },
    {
      icon: 'remove-circle-outline',
      title: 'Rows left unticked',
      value: count(unticked.length - duplicates - errors),
    },
    { icon: 'alert-circle-outline', title: 'Rows with errors', value: count(errors) },
  ];
  return lines.filter((line) => line.value || line.subtitle);
}

function datesOf(rows: readonly ChosenRow[]): string | undefined {
  const flights = rows.flatMap((row) => (row.ticked && row.flight) || []);
  return flights.length > 0 ? formatDays(daysCovered(flights)) : undefined;
}

export function SummaryStep({ outcome, onImportMore }: SummaryStepProps) {
  const close = useCloseScreen();
  const lines = linesOf(outcome);
  const headline = `${countOf(outcome.imported, 'flight')} imported`;
  const hasErrors = outcome.rows.some(ROW_VIEWS.Errors);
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
