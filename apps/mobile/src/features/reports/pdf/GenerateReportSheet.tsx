import { zodResolver } from '@hookform/resolvers/zod';
import { describeWait } from '@rotorbook/client';
import {
  countOf,
  EARLIEST_DAY,
  REPORT_FAILED,
  REPORT_TYPES,
  reportRequestSchema,
  monthRange,
  monthsUpTo,
  isSameRange,
  type ReportType,
} from '@rotorbook/domain';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { useSyncState } from '@/store/syncStore';
import { useApi } from '@/store/useServices';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormDateField } from '@/ui/FormDateField';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { useAttempt } from '@/ui/useAttempt';

import { datesOf } from '../breakdowns';
import { RangeFields } from '../range/RangeFields';
import { useReportRange } from '../range/useReportRange';
import { generateReport } from './generateReport';
import { ReportPreview } from './ReportPreview';

const TYPE_LABELS: Record<ReportType, string> = {
  summary: 'Summary',
  career: 'Career',
  readiness: 'Readiness',
  faa: 'FAA times',
  logbook: 'Civil logbook',
};

type GenerateReportSheetProps = { firstType: ReportType; onClose: () => void };

/** Each type starts with its usual dates, until the pilot chooses others. */
export function GenerateReportSheet({ firstType, onClose }: GenerateReportSheetProps) {
  const today = useToday();
  const { range: shown, firstFlown } = useReportRange(useLogbook());
  const usualRange = (type: ReportType) => {
    if (type === 'summary') return shown ?? monthRange(today);
    if (type === 'faa') return { start: EARLIEST_DAY, end: today };
    return type === 'logbook' ? { start: firstFlown, end: today } : monthsUpTo(today, 12);
  };
  const refused = useSyncState((sync) => sync.refused.length);
  const api = useApi();
  const { attempt, busy, failure } = useAttempt();
  const [ahead, setAhead] = useState<number | null>(null);
  const form = useForm({
    resolver: zodResolver(reportRequestSchema),
    defaultValues: { type: firstType, withNotes: false, ...datesOf(usualRange(firstType)) },
  });
  const [type, from, to, withNotes = false] = useWatch({
    control: form.control,
    name: ['type', 'from', 'to', 'withNotes'],
  });
  const range = { start: from, end: to };
  const chooseType = (chosen: ReportType) => {
    // FAA times have only an end date, so no range is carried into or out of them.
    const keepsDates = ![type, chosen].includes('faa') && !isSameRange(range, usualRange(type));
    const next = keepsDates ? range : usualRange(chosen);
    form.reset({ type: chosen, withNotes, ...datesOf(next) });
  };
  const submit = form.handleSubmit((request) =>
    attempt(() => generateReport(api, request, setAhead).then(onClose)),
  );

  const footer = (
    <>
      {failure ? (
        <Notice
          tone="red"
          title={failure === REPORT_FAILED ? undefined : REPORT_FAILED}
          message={failure}
        />
      ) : null}
      {ahead !== null && (
        <Notice
          icon="time-outline"
          title={describeWait(ahead)}
          message="The server is busy. Your PDF opens as soon as it is ready."
        />
      )}
      <Button label="Generate PDF" busy={busy} onPress={submit} />
    </>
  );
  return (
    <Sheet title="Generate report" onClose={onClose} footer={footer}>
      <ChipGroup label="Type of report">
        {REPORT_TYPES.map((each) => (
          <Chip
            key={each}
            label={TYPE_LABELS[each]}
            selected={each === type}
            onPress={() => chooseType(each)}
          />
        ))}
      </ChipGroup>
      <FormProvider {...form}>
        {type === 'faa' ? (
          <FormDateField control={form.control} name="to" label="Up to" />
        ) : (
          <RangeFields />
        )}
      </FormProvider>
      <RowGroup>
        <ReportPreview type={type} range={range} />
        {(type === 'summary' || type === 'logbook') && (
          <SwitchRow
            title="Include tags and notes"
            value={withNotes}
            onChange={(chosen) => form.setValue('withNotes', chosen)}
          />
        )}
      </RowGroup>
      {refused > 0 && (
        <Notice
          tone="amber"
          message={`The PDF leaves out ${countOf(refused, 'change')} that the server refused.`}
        />
      )}
    </Sheet>
  );
}
