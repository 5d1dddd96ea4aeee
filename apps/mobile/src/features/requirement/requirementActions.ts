import { requirementTitle, type Requirement } from '@rotorbook/domain';

import { haptic } from '@/services/haptics';
import { confirm } from '@/store/confirmStore';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';

/** Saves a change that was made outside the editor, and offers Undo. */
export async function changeRequirement(
  before: Requirement,
  after: Requirement,
  message: string,
): Promise<void> {
  const kind = 'requirement';
  await saveWithUndo(
    message,
    [{ kind, fields: after, deleted: after.deleted }],
    [{ kind, fields: before }],
  );
  haptic('success');
}

/** Asks first, and resolves to whether the requirement is gone. */
export async function deleteRequirement(requirement: Requirement): Promise<boolean> {
  const title = requirementTitle(requirement, useLogbook.getState());
  const confirmed = await confirm({
    title: `Delete ${title}?`,
    message: 'It will no longer be tracked. Your flights stay as they are.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (confirmed)
    await changeRequirement(requirement, { ...requirement, deleted: true }, `${title} deleted`);
  return confirmed;
}
