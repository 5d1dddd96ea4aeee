import { type ReactNode, useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { Skeleton } from '@/ui/Skeleton';

import { StackScreen } from './StackScreen';

type WhenLogbookLoadedProps = { title: string; children: ReactNode };

/** Holds a form back until the whole logbook is here, so that it never starts from half of it. */
export function WhenLogbookLoaded({ title, children }: WhenLogbookLoadedProps) {
  const complete = useLogbook((logbook) => logbook.complete);
  const [opened, setOpened] = useState(complete);
  if (complete && !opened) setOpened(true);
  if (opened) return children;
  return (
    <StackScreen title={title}>
      <Skeleton count={2} height={200} />
    </StackScreen>
  );
}
