import { countOf, type ImportRow } from '@rotorbook/domain';

import { SectionHeading } from '@/ui/SectionHeading';
import { Segments } from '@/ui/Segments';

import { ROW_VIEW_NAMES, ROW_VIEWS, type RowView } from './rowViews';
import { isSurelyNew, type ChosenRow, type RowChoices } from './useRowChoices';

type RowControlsProps = {
  rows: readonly ImportRow[];
  shown: readonly ChosenRow[];
  view: RowView;
  onView: (view: RowView) => void;
  onTick: RowChoices['tick'];
};

export function RowControls({ rows, shown, view, onView, onTick }: RowControlsProps) {
  const views = ROW_VIEW_NAMES.filter(
    (name) =>
      name === 'All' ||
      name === view ||
      (rows.some(ROW_VIEWS[name]) && !rows.every(ROW_VIEWS[name])),
  );
  const ticked = shown.filter((row) => row.ticked);
  const fresh = shown.filter(isSurelyNew);
  const action =
    ticked.length > 0
      ? { label: 'Select none', onPress: () => onTick(ticked, false) }
      : { label: 'Select all new', onPress: () => onTick(fresh, true) };

  return (
    <>
      <SectionHeading
        title={countOf(shown.length, 'row')}
        action={ticked.length + fresh.length > 0 ? action : undefined}
      />
      {views.length > 1 ? (
        <Segments
          label="Rows to show"
          options={views.map((name) => ({ value: name, label: name }))}
          value={view}
          onChange={onView}
        />
      ) : null}
    </>
  );
}
