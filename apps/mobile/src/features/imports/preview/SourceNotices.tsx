import type { ImportPreview } from '@rotorbook/domain';

import { Notice } from '@/ui/Notice';

type SourceNoticesProps = { preview: ImportPreview; onMatchColumns: (source: number) => void };

/** Names each file or sheet that gave no rows, and why. */
export function SourceNotices({
  preview: { sources, rows, chosenCrew },
  onMatchColumns,
}: SourceNoticesProps) {
  const used = new Set(rows.map((row) => row.source));
  return sources.map(({ name, problem, columns }, index) =>
    used.has(index) ? null : (
      <Notice
        key={index}
        tone={problem ? 'amber' : 'grey'}
        title={`Nothing was read from ${name}`}
        message={problem ?? `It does not list ${chosenCrew[0] ?? 'any crew member'}.`}
        action={
          problem && columns
            ? { label: 'Match columns', onPress: () => onMatchColumns(index) }
            : undefined
        }
      />
    ),
  );
}
