import { zodResolver } from '@hookform/resolvers/zod';
import { findTagNamed, type Tag, type TagFields, tagFormSchema } from '@rotorbook/domain';
import { useForm, useWatch } from 'react-hook-form';

import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useAttempt } from '@/hooks/useAttempt';
import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { TAG_COLORS } from '@/theme';

import { TagInputs } from './TagInputs';

type NewTagSheetProps = { visible?: boolean; onClose: () => void; onCreated?: (tag: Tag) => void };

/** Each new tag starts on the next colour. */
function blankTag(): Partial<TagFields> & { name: string } {
  return { name: '', color: TAG_COLORS[useLogbook.getState().tags.length % TAG_COLORS.length] };
}

/** Adds a tag. Naming an archived one restores it instead. */
export function NewTagSheet({ visible, onClose, onCreated }: NewTagSheetProps) {
  const tags = useLogbook((logbook) => logbook.tags);
  const { attempt, ...progress } = useAttempt();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(tagFormSchema(tags.filter((tag) => !tag.archived))),
    defaultValues: blankTag(),
  });
  const name = useWatch({ control, name: 'name' });
  const archived = findTagNamed(
    tags.filter((tag) => tag.archived),
    name,
  );

  const close = () => {
    onClose();
    reset(blankTag());
  };

  const add = async (typed: TagFields) => {
    const tag = await saveRecord('tag', { ...(archived ?? typed), archived: false });
    close();
    onCreated?.(tag);
  };
  const submit = () => attempt(handleSubmit(add));

  const label = archived ? `Restore ${archived.name}` : 'Add tag';
  return (
    <Sheet
      title="New tag"
      visible={visible}
      onClose={close}
      footer={<SubmitButton label={label} onPress={submit} {...progress} />}
    >
      <TagInputs control={control} autoFocus onSubmit={submit} />
    </Sheet>
  );
}
