import { zodResolver } from '@hookform/resolvers/zod';
import {
  countOf,
  requirementsNeedingTag,
  type TagFields,
  tagFormSchema,
  type TagUsage,
} from '@rotorbook/domain';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { type Edit, saveRecord, saveRecords } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { showToast } from '@/store/toastStore';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { ArchiveOrDeleteSheet } from './ArchiveOrDeleteSheet';
import { ArchiveRow } from './ArchiveRow';
import type { CatalogItem } from './catalogEdits';
import { TagInputs } from './TagInputs';

type EditTagSheetProps = { usage: TagUsage; onClose: () => void };

export function EditTagSheet({ usage: { tag, flightCount }, onClose }: EditTagSheetProps) {
  const tags = useLogbook((logbook) => logbook.tags);
  const requirements = useLogbook((logbook) => logbook.requirements);
  const { attempt, ...progress } = useAttempt();
  const [deleting, setDeleting] = useState(false);
  const { id, name, color, archived } = tag;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tagFormSchema(tags.filter((each) => each.id !== id))),
    defaultValues: { name, color, archived },
  });
  const { isDirty } = useFormState({ control });
  const item: CatalogItem = { kind: 'tag', fields: tag };
  const dependents = requirementsNeedingTag(requirements, id);

  const save = async (fields: TagFields) => {
    await saveRecord('tag', { ...fields, id });
    onClose();
  };
  const submit = () => attempt(handleSubmit(save));

  const remove = async (going: Edit[]) => {
    await saveRecords([...going, item].map((edit) => ({ ...edit, deleted: true })));
    showToast(`${name} deleted`);
    onClose();
  };

  return (
    <Sheet
      title="Edit tag"
      unsaved={isDirty}
      onClose={onClose}
      footer={<SubmitButton label="Save" onPress={submit} {...progress} />}
    >
      <TagInputs control={control} onSubmit={submit} />
      <RowGroup>
        <ArchiveRow item={item} requirements={dependents} onDone={onClose} />
        <ListRow
          icon="trash-outline"
          title="Delete"
          destructive
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      {deleting && (
        <ArchiveOrDeleteSheet
          title={`Delete ${name}?`}
          message={
            flightCount === 0
              ? 'No flight carries this tag.'
              : `It will be removed from ${countOf(flightCount, 'flight')}. This cannot be undone.`
          }
          confirmLabel="Delete tag"
          destructive
          requirements={dependents}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Sheet>
  );
}
