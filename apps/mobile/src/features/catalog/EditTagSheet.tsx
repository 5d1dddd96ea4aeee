import { countOf, requirementsNeedingTag, tagFormSchema, type TagUsage } from '@rotorbook/domain';
import { useWatch } from 'react-hook-form';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { useLogbook } from '@/store/logbookStore';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import { CatalogActions } from './CatalogActions';
import { TagInputs } from './TagInputs';

type EditTagSheetProps = { usage: TagUsage; onClose: () => void };

export function EditTagSheet({ usage: { tag, flightCount }, onClose }: EditTagSheetProps) {
  const tags = useLogbook((logbook) => logbook.tags);
  const requirements = useLogbook((logbook) => logbook.requirements);
  const { id, name, color, archived } = tag;
  const { form, changed, submit, busy, failure } = useRecordForm({
    name: `tag/${id}`,
    noun: 'tag',
    schema: tagFormSchema(tags.filter((each) => each.id !== id)),
    saved: { name, color, archived },
    edits: (fields) => [{ kind: 'tag', fields: { ...fields, id } }],
  });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const saveAndClose = () => submit((save) => save().then(onClose));

  return (
    <Sheet
      title="Edit tag"
      unsaved={changed}
      onClose={onClose}
      footer={<SubmitButton label="Save" onPress={saveAndClose} busy={busy} failure={failure} />}
    >
      <TagInputs control={form.control} onSubmit={saveAndClose} />
      <CatalogActions
        item={{ kind: 'tag', id, name: typedName.trim(), archived }}
        requirements={requirementsNeedingTag(requirements, id)}
        deletion={
          flightCount === 0
            ? 'No flight carries this tag.'
            : `It will be removed from ${countOf(flightCount, 'flight')}.`
        }
        submit={submit}
        onDone={onClose}
      />
    </Sheet>
  );
}
