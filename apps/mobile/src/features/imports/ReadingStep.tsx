import { StackScreen } from '@/shell/StackScreen';
import { Skeleton } from '@/ui/Skeleton';

import { nameOfFiles } from './importWords';
import { ReadingNotice } from './ReadingNotice';
import type { Reading } from './useReading';

type ReadingStepProps = { reading: Reading };

export function ReadingStep({ reading }: ReadingStepProps) {
  return (
    <StackScreen
      title="Reading…"
      subtitle={nameOfFiles(reading.files)}
      leave="back"
      onLeave={reading.close}
    >
      <ReadingNotice reading={reading} />
      <Skeleton label="Adding up the hours" count={1} height={168} />
      <Skeleton label="Reading the flights" count={4} height={88} />
    </StackScreen>
  );
}
