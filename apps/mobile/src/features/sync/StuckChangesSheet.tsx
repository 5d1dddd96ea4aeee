import { formatCount } from '@rotorbook/domain';
import { router, type Href } from 'expo-router';

import { discardRefused, discardUnreadable } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { useSyncState } from '@/store/syncStore';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { StuckChange } from './StuckChange';
import { describeDetails, describeRecord, namesIn } from './syncWords';

const MOST_SHOWN = 25;

type StuckChangesSheetProps = { onClose: () => void };

export function StuckChangesSheet({ onClose }: StuckChangesSheetProps) {
  const refused = useSyncState((state) => state.refused);
  const unreadable = useSyncState((state) => state.unreadable);
  const nameOf = namesIn(useLogbook());

  function fixIn(editor: Href) {
    onClose();
    router.push(editor);
  }

  return (
    <Sheet
      title="Changes that could not sync"
      subtitle="They are on this device only."
      onClose={onClose}
    >
      {refused.slice(0, MOST_SHOWN).map((change) => {
        const { title, editor } = describeRecord(change);
        return (
          <StuckChange
            key={change.changeId}
            title={title}
            details={describeDetails([change], nameOf)}
            reason={change.refusal}
            onFix={editor ? () => fixIn(editor) : undefined}
            onDiscard={() => discardRefused(change)}
          />
        );
      })}
      {refused.length > MOST_SHOWN && (
        <Text tone="secondary" align="center">
          and {formatCount(refused.length - MOST_SHOWN)} more
        </Text>
      )}
      {unreadable > 0 && (
        <StuckChange
          title="Damaged in storage"
          reason="Something saved here can no longer be read. Check your recent flights and enter any that are missing."
          onDiscard={discardUnreadable}
        />
      )}
    </Sheet>
  );
}
