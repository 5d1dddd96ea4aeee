import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeSetRequirement,
  draftOfSetRequirement,
  type SetRequirementFields,
  setRequirementDraftSchema,
} from '@rotorbook/domain';
import { useForm, useWatch } from 'react-hook-form';

import { useKeptDraft } from '@/features/access';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { InputField } from '@/ui/FormFields';
import { Layout } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';

import { CountingFields, NarrowingFields, suggestWarning } from './RequirementFields';

const TITLES = { currency: 'Currency', semiannual_min: 'Minimum', readiness_item: 'Dated item' };

type Props = {
  fields: SetRequirementFields;
  others: readonly SetRequirementFields[];
  onSave: (fields: SetRequirementFields) => void;
  onClose: () => void;
};

export function RequirementDialog({ fields, others, onSave, onClose }: Props) {
  const schema = setRequirementDraftSchema(others);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: draftOfSetRequirement(fields),
  });
  // One that is not saved yet has no id, so it is known by what it started as.
  const close = useKeptDraft(`requirement/${JSON.stringify(fields)}`, form, onClose);
  const preview = schema.safeParse(useWatch({ control: form.control })).data;
  const isItem = fields.kind === 'readiness_item';
  const save = form.handleSubmit((edited) => {
    onSave(edited);
    close();
  });

  return (
    <Dialog
      title={TITLES[fields.kind]}
      wide
      unsaved={form.formState.isDirty}
      onClose={close}
      onSubmit={save}
      action={
        <Button type="submit" variant="primary">
          Done
        </Button>
      }
    >
      <Layout as="fields">
        <InputField form={form} name="name" label="Name" />
        {isItem ? (
          <>
            <InputField
              form={form}
              name="repeatMonths"
              label="Repeats every (months)"
              inputMode="numeric"
              placeholder="Does not repeat"
              onChange={() => suggestWarning(form)}
            />
            <InputField
              form={form}
              name="dueDate"
              type="date"
              label="First due date"
              hint="Left blank, each aviator enters their own"
            />
          </>
        ) : (
          <CountingFields form={form} />
        )}
        <InputField form={form} name="warnDays" label="Warn (days ahead)" inputMode="numeric" />
      </Layout>
      {!isItem && <NarrowingFields form={form} />}
      {preview && <Notice>{describeSetRequirement(preview)}</Notice>}
    </Dialog>
  );
}
