import { formatCount } from '@rotorbook/domain';
import { arrowDownOutline, arrowUpOutline } from 'ionicons/icons';
import { useEffect, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';

import { Button } from './Button';
import { Icon } from './Icon';
import styles from './Table.module.css';

export type Column<Row> = {
  heading: string;
  cell: (row: Row) => ReactNode;
  /** `figure` aligns to the right. `actions` does too, hides its heading and is not printed. */
  kind?: 'figure' | 'actions';
  /** For tables that stand one above another, to line them up. */
  width?: string;
  sort?: { direction?: 'ascending' | 'descending'; onPress: () => void };
};

type Props<Row> = {
  label: string;
  /** The first column heads its row. A link in it makes the whole row a target. */
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  keyOf: (row: Row) => string;
};

// Every keystroke of a search draws these again.
const FIRST_ROWS = 30;
const MORE_ROWS = 200;

export function Table<Row>({ label, columns, rows, keyOf }: Props<Row>) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const shown = usePrinting() ? rows : rows.slice(0, limit);
  return (
    <div role="group" aria-label={label} tabIndex={0} className={styles.scroller}>
      <table aria-label={label} className={styles.table}>
        <thead>
          <tr>
            {columns.map(({ heading, kind, width, sort }) => (
              <th
                key={heading}
                scope="col"
                data-kind={kind}
                aria-sort={sort?.direction}
                style={{ width }}
              >
                {sort ? (
                  <button type="button" onClick={sort.onPress}>
                    {heading}
                    <Icon
                      icon={sort.direction === 'descending' ? arrowDownOutline : arrowUpOutline}
                    />
                  </button>
                ) : (
                  <span className={kind === 'actions' ? 'spoken' : undefined}>{heading}</span>
                )}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {shown.map((row) => (
            <tr key={keyOf(row)}>
              {columns.map(({ heading, kind, cell }, index) =>
                index === 0 ? (
                  <th key={heading} scope="row">
                    {cell(row)}
                  </th>
                ) : (
                  <td key={heading} data-kind={kind} data-heading={heading}>
                    {cell(row)}
                  </td>
                ),
              )}
            </tr>
          ))}
        </tbody>
      </table>
      {shown.length < rows.length && (
        <div className={styles.more}>
          <span className="caption">
            {formatCount(shown.length)} of {formatCount(rows.length)}
          </span>
          <Button variant="quiet" onClick={() => setLimit(limit + MORE_ROWS)}>
            Show more
          </Button>
        </div>
      )}
    </div>
  );
}

/** True while the browser lays the page out for paper. */
function usePrinting(): boolean {
  const [printing, setPrinting] = useState(false);
  useEffect(() => {
    const listeners = new AbortController();
    const { signal } = listeners;
    // The browser takes its copy of the page as soon as this handler returns.
    addEventListener('beforeprint', () => flushSync(() => setPrinting(true)), { signal });
    addEventListener('afterprint', () => setPrinting(false), { signal });
    return () => listeners.abort();
  }, []);
  return printing;
}
