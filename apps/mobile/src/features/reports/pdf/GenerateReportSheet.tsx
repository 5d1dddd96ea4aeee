import { zodResolver } from '@hookform/resolvers/zod';
import { describeWait } from '@rotorbook/client';
import {
  countOf,
  REPORT_FAILED,
  reportRequestSchema,
  monthRange,
  monthsUpTo,
  isSameRange,
  type ReportType,
} from '@rotorbook/domain';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useSyncState } from '@/store/syncStore';
import { useApi } from '@/store/useServices';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { Segments } from '@/ui/Segments';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { useAttempt } from '@/ui/useAttempt';

import { datesOf } from '../breakdowns';
import { RangeFields } from '../range/RangeFields';
import { useReportRange } from '../range/useReportRange';
import { generateReport } from './generateReport';
import { ReportPreview } from './ReportPreview';

const TYPES = [
  { value: 'summary', label: 'Summary' },
  { value: 'career', label: 'Career' },
  { value: 'readiness', label: 'Readiness' },
] as const;

type GenerateReportSheetProps = { onClose: () => void };

/** A summary starts with the dates that the tab shows, and the others with the last twelve months. */
export function GenerateReportSheet({ onClose }: GenerateReportSheetProps) {
  const today = useToday();
  const shown = useReportRange().range ?? monthRange(today);
  const usualRange = (type: ReportType) => (type === 'summary' ? shown : monthsUpTo(today, 12));
  const refused = useSyncState((sync) => sync.refused.length);
  const api = useApi();
  const { attempt, busy, failure } = useAttempt();
  const [ahead, setAhead] = useState<number | null>(null);
  const form = useForm({
    resolver: zodResolver(reportRequestSchema),
    defaultValues: { type: 'summary', withNotes: false, ...datesOf(shown) },
  });
  const [type, from, to, withNotes = false] = useWatch({
    control: form.control,
    name: ['type', 'from', 'to', 'withNotes'],
  });
  const range = { start: from, end: to };
  const chooseType = (chosen: ReportType) => {
    const next = isSameRange(range, usualRange(type)) ? usualRange(chosen) : range;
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
      <Segments label="Type of report" options={TYPES} value={type} onChange={chooseType} />
      <FormProvider {...form}>
        <RangeFields />
      </FormProvider>
      <RowGroup>
        <ReportPreview type={type} range={range} />
        {type === 'summary' && (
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
