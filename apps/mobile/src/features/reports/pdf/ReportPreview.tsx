import {
  assessLogbook,
  countOf,
  flightsDuring,
  formatHours,
  formatStatusCounts,
  leftOutWords,
  summarizeCareer,
  totalsOf,
  type Day,
  type DayRange,
  type Logbook,
  type ReportType,
  type Totals,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { ListRow } from '@/ui/ListRow';

const CONTENTS: Record<ReportType, string> = {
  summary: 'Totals, the trend and every flight of these dates',
  career: 'Your career up to the end date, then the flying of these dates',
  readiness: 'Every item’s status today, then the flying of these dates',
  faa: 'One page: your times, the Form 8710 grid and each model',
  logbook: 'A cover, then these flights in civil columns on pages to sign',
};

type ReportPreviewProps = { type: ReportType; range: DayRange };

const tally = ({ flights, total }: Totals) =>
  `${countOf(flights, 'flight')} · ${formatHours(total)} h`;

function previewOf({ type, range }: ReportPreviewProps, logbook: Logbook, today: Day) {
  if (type === 'readiness') return { headline: formatStatusCounts(assessLogbook(logbook, today)) };
  if (type === 'summary')
    return { headline: tally(totalsOf(flightsDuring(logbook.flights, range))) };
  const { totals, leftOut } = summarizeCareer(logbook, range.end);
  const headline =
    type === 'career' ? tally(totals) : `${formatHours(totals.aircraft)} h of flight time to date`;
  return { headline, warning: leftOutWords(leftOut) };
}

/** What the PDF will say, before it is made. */
export function ReportPreview(report: ReportPreviewProps) {
  const logbook = useLogbook();
  const today = useToday();
  const { headline, warning } = previewOf(report, logbook, today);
  return (
    <>
      <ListRow icon="document-text-outline" title={headline} subtitle={CONTENTS[report.type]} />
      {warning ? (
        <ListRow icon="warning" accent="amber" title="Not your whole career" subtitle={warning} />
      ) : null}
    </>
  );
}
