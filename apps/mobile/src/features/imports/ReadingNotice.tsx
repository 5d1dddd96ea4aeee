import { CALL_DEADLINE_MS, describeWait } from '@rotorbook/client';

import { Notice } from '@/ui/Notice';
import { useHasLasted } from '@/ui/useHasLasted';

import type { Reading } from './useReading';

type ReadingNoticeProps = { reading: Reading };

/** Says that reading the files has failed, is slow, or waits its turn. */
export function ReadingNotice({ reading }: ReadingNoticeProps) {
  const slow = useHasLasted(reading.busy, CALL_DEADLINE_MS);
  const retry = { label: 'Try again', onPress: reading.retry };
  if (reading.ahead !== null) {
    return <Notice icon="time-outline" message={describeWait(reading.ahead)} />;
  }
  if (slow) {
    return (
      <Notice
        icon="time-outline"
        message="Still reading. A large file or a weak signal takes longer."
        action={retry}
      />
    );
  }
  if (!reading.failure) return null;
  return (
    <Notice
      tone="red"
      title="The file could not be read"
      message={reading.failure}
      action={reading.worthRetrying ? retry : undefined}
    />
  );
}
