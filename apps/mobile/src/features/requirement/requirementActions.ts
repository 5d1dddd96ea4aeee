import { needsNewerApp, taskTagIds, type Requirement } from '@rotorbook/domain';

import { haptic } from '@/services/haptics';
import { confirm } from '@/store/confirmStore';
import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';
import { toastFailure } from '@/store/toastStore';

/** Of what a unit issued, the aviator can edit only an item's due date. */
export function isEditable(requirement: Requirement): boolean {
  const { issuedBy, kind } = requirement;
  return !needsNewerApp(requirement) && (!issuedBy || kind === 'readiness_item');
}

/** Saves a change that took one tap, and offers Undo. */
export function changeRequirement(
  fields: Partial<Requirement> & { id: string },
  message: string,
): void {
  saveWithUndo(message, [{ kind: 'requirement', fields }]).then(
    () => haptic('success'),
    toastFailure,
  );
}

/** The tags of deleted tasks would otherwise all turn up in the tag picker. */
function archiveTaskTags(deleted: readonly Requirement[]): Edit[] {
  const { requirements, tags } = useLogbook.getState();
  const unused = taskTagIds(deleted);
  for (const { id, tagId } of requirements) {
    if (tagId && !deleted.some((each) => each.id === id)) unused.delete(tagId);
  }
  return tags
    .filter(({ id }) => unused.has(id))
    .map(({ id }) => ({ kind: 'tag', fields: { id, archived: true } }));
}

/** Asks first, and resolves to whether the requirements are gone. */
export async function deleteRequirements(
  title: string,
  requirements: readonly Requirement[],
): Promise<boolean> {
  const tagEdits = archiveTaskTags(requirements);
  const tagNote = tagEdits.length > 1 ? ', and its tags are archived' : ', and its tag is archived';
  const confirmed = await confirm({
    title: `Delete ${title}?`,
    message: `It will no longer be tracked${tagEdits.length > 0 ? tagNote : ''}. Your flights stay as they are.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!confirmed) return false;
  const deletions = requirements.map(({ id }): Edit => ({
    kind: 'requirement',
    fields: { id },
    deleted: true,
  }));
  await saveWithUndo(`${title} deleted`, [...deletions, ...tagEdits]);
  haptic('success');
  return true;
}
