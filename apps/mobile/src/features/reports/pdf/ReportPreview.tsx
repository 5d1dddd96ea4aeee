import {
  assessLogbook,
  countOf,
  flightsDuring,
  formatHours,
  formatStatusCounts,
  summarizeCareer,
  totalsOf,
  type Day,
  type DayRange,
  type Logbook,
  type ReportType,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { ListRow } from '@/ui/ListRow';

const CONTENTS: Record<ReportType, string> = {
  summary: 'Totals, the trend and every flight of these dates',
  career: 'Your career up to the end date, then the flying of these dates',
  readiness: 'Every item’s status today, then the flying of these dates',
};

type ReportPreviewProps = { type: ReportType; range: DayRange };

function headlineOf({ type, range }: ReportPreviewProps, logbook: Logbook, today: Day): string {
  if (type === 'readiness') return formatStatusCounts(assessLogbook(logbook, today));
  const { flights, total } =
    type === 'career'
      ? summarizeCareer(logbook, range.end).totals
      : totalsOf(flightsDuring(logbook.flights, range));
  return `${countOf(flights, 'flight')} · ${formatHours(total)} h`;
}

/** What the PDF will say, before it is made. */
export function ReportPreview(report: ReportPreviewProps) {
  const logbook = useLogbook();
  const today = useToday();
  return (
    <ListRow
      icon="document-text-outline"
      title={headlineOf(report, logbook, today)}
      subtitle={CONTENTS[report.type]}
    />
  );
}
