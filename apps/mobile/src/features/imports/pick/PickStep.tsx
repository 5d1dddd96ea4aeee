import { pickImportFiles } from '@/services/importFiles';
import { StackScreen } from '@/shell/StackScreen';
import { useSyncState } from '@/store/syncStore';
import { usePullToRefresh } from '@/store/usePullToRefresh';
import { Column } from '@/ui/Column';
import { Hero } from '@/ui/Hero';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

import { IMPORT_TITLE, NEEDS_CONNECTION } from '../importWords';
import { ReadingNotice } from '../ReadingNotice';
import type { Reading } from '../useImportPreview';
import { DropZone } from './DropZone';
import { PastImports } from './PastImports';

type PickStepProps = { reading: Reading };

export function PickStep({ reading }: PickStepProps) {
  const offline = useSyncState((sync) => sync.problem?.kind === 'offline');
  const { onRefresh } = usePullToRefresh();
  const picking = useAttempt();
  const pick = () => picking.attempt(async () => reading.open(await pickImportFiles()));
  const retry = { label: 'Try again', onPress: reading.worthRetrying ? reading.retry : onRefresh };

  return (
    <StackScreen title={IMPORT_TITLE}>
      <Hero
        eyebrow="DA Form 2408-12"
        actions={[{ label: 'Choose files', icon: 'folder-open-outline', onPress: pick }]}
      >
        <Column gap="xxs">
          <Text variant="title">Skip the retyping</Text>
          <Text tone="secondary">
            Pick one form or years of records. You check every row before anything is saved.
          </Text>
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
      <DropZone onDrop={reading.open} />
      <RowGroup
        title="What you can import"
        footnote="Files are not kept. Nor are the crew’s names or personal identifiers."
      >
        <ListRow
          icon="document-text-outline"
          title="The form as a PDF"
          subtitle="Filled in or printed to PDF, but not scanned"
        />
        <ListRow
          icon="server-outline"
          title="CAFRS records"
          subtitle="Detailed or short, as CSV or xlsx"
        />
        <ListRow
          icon="grid-outline"
          title="Your own spreadsheet"
          subtitle="Any columns: you match them once"
        />
      </RowGroup>
      {offline ? null : <PastImports />}
    </StackScreen>
  );
}
