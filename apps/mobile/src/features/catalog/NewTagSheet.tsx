import { zodResolver } from '@hookform/resolvers/zod';
import { findTagNamed, type Tag, type TagFields, tagFormSchema } from '@rotorbook/domain';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { TAG_COLORS } from '@/theme';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { TagInputs } from './TagInputs';

type NewTagSheetProps = { onClose: () => void; onCreated?: (tag: Tag) => void };

/** Adds a tag. Naming an archived one restores it instead. */
export function NewTagSheet({ onClose, onCreated }: NewTagSheetProps) {
  const tags = useLogbook((logbook) => logbook.tags);
  const { attempt, ...progress } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tagFormSchema(tags.filter((tag) => !tag.archived))),
    // Each new tag starts on the next colour.
    defaultValues: { name: '', color: TAG_COLORS[tags.length % TAG_COLORS.length] },
  });
  const { isDirty } = useFormState({ control });
  const name = useWatch({ control, name: 'name' });
  const archived = findTagNamed(
    tags.filter((tag) => tag.archived),
    name,
  );

  const add = async (typed: TagFields) => {
    const tag = await saveRecord('tag', { ...(archived ?? typed), archived: false });
    onClose();
    onCreated?.(tag);
  };
  const submit = () => attempt(handleSubmit(add));

  const label = archived ? `Restore ${archived.name}` : 'Add tag';
  return (
    <Sheet
      title="New tag"
      unsaved={isDirty}
      onClose={onClose}
      footer={<SubmitButton label={label} onPress={submit} {...progress} />}
    >
      <TagInputs control={control} autoFocus onSubmit={submit} />
    </Sheet>
  );
}
