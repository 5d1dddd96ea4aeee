import type { ImportFile } from '@rotorbook/client';
import type { ReactNode } from 'react';

import { pickImportFiles } from '@/services/importFiles';
import { StackScreen } from '@/shell/StackScreen';
import { useSyncState } from '@/store/syncStore';
import { usePullToRefresh } from '@/store/usePullToRefresh';
import { Column } from '@/ui/Column';
import { Hero } from '@/ui/Hero';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

import { NEEDS_CONNECTION } from '../importWords';
import { ReadingNotice } from '../ReadingNotice';
import type { Reading } from '../useReading';
import { DropZone } from './DropZone';

type PickStepProps = {
  title: string;
  eyebrow: string;
  headline: string;
  message: string;
  reading: Reading;
  children: ReactNode;
};

export const useIsOffline = () => useSyncState((sync) => sync.problem?.kind === 'offline');

/** Asks for files, by the picker or a drop. */
export function PickStep({ title, eyebrow, headline, message, reading, children }: PickStepProps) {
  const offline = useIsOffline();
  const { onRefresh } = usePullToRefresh();
  const picking = useAttempt();
  const open = (files: ImportFile[]) => reading.open({ files });
  const pick = () => picking.attempt(async () => open(await pickImportFiles()));
  const retry = { label: 'Try again', onPress: reading.worthRetrying ? reading.retry : onRefresh };

  return (
    <StackScreen title={title}>
      <Hero
        eyebrow={eyebrow}
        actions={[{ label: 'Choose files', icon: 'folder-open-outline', onPress: pick }]}
      >
        <Column gap="xxs">
          <Text variant="title">{headline}</Text>
          <Text tone="secondary">{message}</Text>
        </Column>
      </Hero>
      {offline ? (
        <Notice
          tone="grey"
          icon="cloud-offline-outline"
          message={NEEDS_CONNECTION}
          action={retry}
        />
      ) : (
        <ReadingNotice reading={reading} />
      )}
      {picking.failure ? <Notice tone="red" message={picking.failure} /> : null}
      <DropZone onDrop={open} />
      {children}
    </StackScreen>
  );
}
