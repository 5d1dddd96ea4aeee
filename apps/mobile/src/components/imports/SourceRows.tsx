import { joinWords, type PreviewSource } from '@rotorbook/domain';

import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { Revision } from './useImportPreview';

type SourceRowsProps = {
  source: PreviewSource;
  /** Among several files, each row says which it is about. */
  named: boolean;
  onRevise: (revision: Revision) => void;
  onMatchColumns: () => void;
};

/** How one file's dates and columns were read. */
export function SourceRows({
  source: { name, dateOrder, columns },
  named,
  onRevise,
  onMatchColumns,
}: SourceRowsProps) {
  const inFile = named ? ` in ${name}` : '';
  const dayFirst = dateOrder === 'day_first';
  const leftOut = columns?.headings.filter(
    (heading, column) => heading && !columns.roles[column] && columns.samples[column]?.length,
  );

  return (
    <>
      {dateOrder ? (
        <SwitchRow
          title={`Day comes first${inFile}`}
          subtitle={
            dayFirst
              ? 'Dates are read day first: 10/3 is 10 March'
              : 'Dates are read month first: 10/3 is 3 October'
          }
          value={dayFirst}
          onChange={(on) =>
            onRevise({ dateOrders: [{ source: name, order: on ? 'day_first' : 'month_first' }] })
          }
        />
      ) : null}
      {leftOut ? (
        <ListRow
          title={`Columns${inFile}`}
          subtitle={leftOut.length > 0 ? `Left out: ${joinWords(leftOut)}` : 'All are matched'}
          onPress={onMatchColumns}
        />
      ) : null}
    </>
  );
}
