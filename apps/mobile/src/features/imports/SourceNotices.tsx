import { formatHours, type PreviewSource } from '@rotorbook/domain';

import { Notice } from '@/ui/Notice';

import type { FilesRead } from './useReading';

type SourceNoticesProps = { read: FilesRead; onMatchColumns: (source: number) => void };

const MOST_SHOWN = 3;

function disagreements({ totals }: PreviewSource): string[] {
  return (totals?.disagreeing ?? [])
    .slice(0, MOST_SHOWN)
    .map(
      ({ place, stated, added }) =>
        `${place} says ${formatHours(stated)} h, but its rows add up to ${formatHours(added)} h.`,
    );
}

/** Names each file or sheet that gave no rows, and each whose own totals are not its rows'. */
export function SourceNotices({
  read: { sources, chosenCrew },
  onMatchColumns,
}: SourceNoticesProps) {
  return sources.map((source, index) => {
    const { name, problem, columns, rows } = source;
    if (!rows) {
      const match = { label: 'Match columns', onPress: () => onMatchColumns(index) };
      return (
        <Notice
          key={index}
          tone={problem ? 'amber' : 'grey'}
          title={problem ? `Nothing was read from ${name}` : `No flights in ${name}`}
          message={problem ?? `It lists no time for ${chosenCrew[0] ?? 'you'}.`}
          action={problem && columns ? match : undefined}
        />
      );
    }
    const message = disagreements(source).join(' ');
    const title = `The totals in ${name} do not agree`;
    return message ? <Notice key={index} tone="amber" title={title} message={message} /> : null;
  });
}
