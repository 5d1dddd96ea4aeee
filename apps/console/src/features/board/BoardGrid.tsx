import {
  type BoardAviator,
  type BoardColumn,
  type BoardLayout,
  countRoster,
  formatRosterCount,
  ROSTER_STATUSES,
} from '@rotorbook/domain';
import { useVirtualizer, type Virtualizer } from '@tanstack/react-virtual';
import { type CSSProperties, useRef } from 'react';

import { useAviatorLink } from '@/store/useAviatorLink';

import { AviatorCell, RequirementCell } from './BoardCells';
import styles from './BoardGrid.module.css';
import { useBoardChoices } from './useBoardChoices';

const ROW_REM = 2;
const COLUMN_REM = 6.125;
/** Up to this many columns are all drawn, and stretch to fill the width. */
const COLUMNS_DRAWN = 16;

type Group = BoardLayout['groups'][number];

/** The items in view, and the room that those before and after them would take. */
function windowOf<Item>(items: readonly Item[], virtualizer: Virtualizer<HTMLDivElement, Element>) {
  const inView = virtualizer.getVirtualItems();
  const [first, last] = [inView[0], inView.at(-1)];
  const start = first?.index ?? 0;
  return {
    start,
    items: items.slice(start, start + inView.length),
    before: first?.start ?? 0,
    after: virtualizer.getTotalSize() - (last?.end ?? 0),
  };
}

function describeGroup({ people }: Group): string {
  const counts = countRoster(people);
  return ROSTER_STATUSES.flatMap((status) =>
    counts[status] > 0 ? formatRosterCount(counts, status) : [],
  ).join(' · ');
}

/** Draws only the cells in view, so 1,500 aviators by 400 tasks scroll like a company. */
export function BoardGrid({ layout: { columns, groups } }: { layout: BoardLayout }) {
  const scroller = useRef<HTMLDivElement>(null);
  const linkTo = useAviatorLink();
  const { sort, setSort } = useBoardChoices();
  const lines = groups.flatMap((group): (Group | BoardAviator)[] =>
    group.name ? [group, ...group.people] : group.people,
  );

  const rem = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const getScrollElement = () => scroller.current;
  const rows = windowOf(
    lines,
    // eslint-disable-next-line react-hooks/incompatible-library -- the console is not built with React Compiler
    useVirtualizer({
      count: lines.length,
      getScrollElement,
      estimateSize: () => ROW_REM * rem,
      overscan: 4,
    }),
  );
  const across = windowOf(
    columns,
    useVirtualizer({
      horizontal: true,
      count: columns.length,
      getScrollElement,
      estimateSize: () => COLUMN_REM * rem,
      overscan: columns.length > COLUMNS_DRAWN ? 3 : COLUMNS_DRAWN,
    }),
  );

  const gap = (width: number) => width > 0 && <td aria-hidden style={{ width }} />;
  const spacer = (height: number) => height > 0 && <tr aria-hidden style={{ height }} />;
  const heading = ({ key, title }: Pick<BoardColumn, 'key' | 'title'>) => (
    <th key={key} scope="col" aria-sort={sort === key ? 'other' : undefined}>
      <button
        type="button"
        title={`${title}: most urgent first`}
        onClick={() => setSort(sort === key ? '' : key)}
      >
        <span>{title}</span>
      </button>
    </th>
  );
  const sizes = {
    '--row': `${ROW_REM}rem`,
    '--columns': `${columns.length * COLUMN_REM}rem`,
  } as CSSProperties;

  return (
    <div ref={scroller} role="group" aria-label="Board" tabIndex={0} className={styles.scroller}>
      <table
        aria-label="Board"
        aria-rowcount={lines.length + 1}
        className={styles.board}
        style={sizes}
      >
        <thead>
          <tr aria-rowindex={1}>
            {heading({ key: 'status', title: 'Aviator' })}
            {gap(across.before)}
            {across.items.map(heading)}
            {gap(across.after)}
          </tr>
        </thead>
        <tbody>
          {spacer(rows.before)}
          {rows.items.map((line, index) =>
            'people' in line ? (
              <tr key={line.name} aria-rowindex={rows.start + index + 2} className={styles.group}>
                <th scope="row">{line.name}</th>
                <td
                  colSpan={across.items.length + Math.sign(across.before) + Math.sign(across.after)}
                >
                  <span>{describeGroup(line)}</span>
                </td>
              </tr>
            ) : (
              <tr key={line.userId} aria-rowindex={rows.start + index + 2}>
                <AviatorCell aviator={line} to={linkTo(line)} />
                {gap(across.before)}
                {across.items.map((column) => (
                  <RequirementCell key={column.key} aviator={line} column={column} />
                ))}
                {gap(across.after)}
              </tr>
            ),
          )}
          {spacer(rows.after)}
        </tbody>
      </table>
    </div>
  );
}
