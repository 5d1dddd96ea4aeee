import { findTagNamed, type Tag, tagFormSchema } from '@rotorbook/domain';
import { useWatch } from 'react-hook-form';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { useLogbook } from '@/store/logbookStore';
import { TAG_COLORS } from '@/theme';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import { TagInputs } from './TagInputs';

type NewTagSheetProps = { onClose: () => void; onCreated?: (tag: Tag) => void };

/** Adds a tag. Naming an archived one restores it instead. */
export function NewTagSheet({ onClose, onCreated }: NewTagSheetProps) {
  const tags = useLogbook((logbook) => logbook.tags);
  const archivedNamed = (name: string) =>
    findTagNamed(
      tags.filter((tag) => tag.archived),
      name,
    );
  const { form, changed, submit, busy, failure } = useRecordForm({
    name: 'tag/new',
    noun: 'tag',
    schema: tagFormSchema(tags.filter((tag) => !tag.archived)),
    // Each new tag starts on the next colour.
    start: { name: '', color: TAG_COLORS[tags.length % TAG_COLORS.length] },
    edits: (typed, id) => {
      const archived = archivedNamed(typed.name);
      const fields = archived ? { id: archived.id, archived: false } : { ...typed, id };
      return [{ kind: 'tag', fields }];
    },
  });
  const archived = archivedNamed(useWatch({ control: form.control, name: 'name' }));

  const add = () =>
    submit(async (save) => {
      const [saved] = await save();
      onClose();
      if (saved?.kind === 'tag') onCreated?.(saved.record);
    });

  const label = archived ? `Restore ${archived.name}` : 'Add tag';
  return (
    <Sheet
      title="New tag"
      unsaved={changed}
      onClose={onClose}
      footer={<SubmitButton label={label} onPress={add} busy={busy} failure={failure} />}
    >
      <TagInputs control={form.control} autoFocus onSubmit={add} />
    </Sheet>
  );
}
