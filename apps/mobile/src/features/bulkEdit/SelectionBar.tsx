import { formatCount } from '@rotorbook/domain';
import { useState } from 'react';

import { useScreenBack } from '@/shell/useScreenBack';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';

import { BulkEditSheet } from './BulkEditSheet';
import type { Selection } from './useSelection';

export function SelectButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon="checkbox-outline" label="Select flights" onPress={onPress} />;
}

/** Stands under a list while its flights are being ticked. */
export function SelectionBar({ listed, chosen, choose, end }: Selection) {
  const [editing, setEditing] = useState(false);
  useScreenBack(true, end);
  const hasAll = chosen.length > 0 && chosen.length === listed.length;
  return (
    <Row role="toolbar" aria-label="Selection" gap="sm">
      <IconButton icon="close" label="Stop selecting" onPress={end} />
      <Row grow wrap justify="space-between" gap="none">
        <Text weight="semibold" aria-live="polite">
          {formatCount(chosen.length)} selected
        </Text>
        <TextLink
          label={hasAll ? 'Select none' : 'Select all'}
          disabled={listed.length === 0}
          onPress={() => choose(listed, !hasAll)}
        />
      </Row>
      <Button
        label="Edit"
        size="small"
        disabled={chosen.length === 0}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <BulkEditSheet flights={chosen} onClose={() => setEditing(false)} onSaved={end} />
      )}
    </Row>
  );
}
