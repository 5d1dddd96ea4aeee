import { countOf, type TagUsage } from '@rotorbook/domain';
import { useState } from 'react';

import { ListRow } from '@/ui/ListRow';

import { EditTagSheet } from './EditTagSheet';
import { TagTile } from './TagTile';

type TagRowProps = { usage: TagUsage };

export function TagRow({ usage }: TagRowProps) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<TagTile color={usage.tag.color} />}
        title={usage.tag.name}
        subtitle={countOf(usage.flightCount, 'flight')}
        onPress={() => setEditing(true)}
      />
      {editing && <EditTagSheet usage={usage} onClose={() => setEditing(false)} />}
    </>
  );
}
