import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeSetSize,
  formatModes,
  type RequirementSet,
  setFormSchema,
  type SetRequirementFields,
  withSetRequirements,
} from '@rotorbook/domain';
import { clipboardOutline } from 'ionicons/icons';
import { useContext, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useKeptDraft } from '@/features/access';
import { api } from '@/services/api';
import { useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { DialogButton } from '@/ui/DialogButton';
import { OpenDialog } from '@/ui/DialogHost';
import { InputField } from '@/ui/FormFields';
import { Layout } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { useChange } from '@/ui/useChange';

import { RequirementDialog } from './RequirementDialog';
import { SetContents } from './SetContents';
import { TaskListDialog } from './TaskListDialog';
import { TemplateButton } from './TemplateButton';

type Props = { set?: RequirementSet; copyOf?: RequirementSet; onClose: () => void };

export function SetDialog({ set, copyOf, onClose }: Props) {
  const { unitId } = useUnit();
  const open = useContext(OpenDialog);
  const [newId] = useState(() => crypto.randomUUID());
  const copied = copyOf?.requirements.map(({ id, ...fields }) => fields);
  const form = useForm({
    resolver: zodResolver(setFormSchema),
    defaultValues: { name: set?.name ?? '', requirements: set?.requirements ?? copied ?? [] },
  });
  const close = useKeptDraft(
    `set/${set ? `${set.id}/${set.version}` : `new/${copyOf?.id ?? unitId}`}`,
    form,
    onClose,
  );
  const requirements = useWatch({ control: form.control, name: 'requirements' });
  const save = useChange(
    async (fields: { name: string; requirements: SetRequirementFields[] }) =>
      set
        ? api.units.changeSet(unitId, set.id, { ...fields, basedOn: set.version })
        : api.units.createSet(unitId, { ...fields, id: newId }),
    close,
  );

  const setList = (list: SetRequirementFields[]) =>
    form.setValue('requirements', list, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  const edit = (fields: SetRequirementFields) => {
    const others = requirements.filter((each) => each !== fields);
    const put = (edited: SetRequirementFields) =>
      setList(
        requirements.includes(fields)
          ? requirements.map((each) => (each === fields ? edited : each))
          : [...requirements, edited],
      );
    open((closeEditor) => (
      <RequirementDialog fields={fields} others={others} onSave={put} onClose={closeEditor} />
    ));
  };
  const lineActions = (title: string, line: SetRequirementFields[]) => (
    <div>
      {line.map((fields) => {
        const label = line.length > 1 ? `Edit ${formatModes(fields.modes)}` : 'Edit';
        return (
          <Button
            key={label}
            variant="quiet"
            aria-label={`${label}: ${title}`}
            onClick={() => edit(fields)}
          >
            {label}
          </Button>
        );
      })}
      <Button
        variant="quiet"
        aria-label={`Remove: ${title}`}
        onClick={() => setList(requirements.filter((each) => !line.includes(each)))}
      >
        Remove
      </Button>
    </div>
  );
  const problem = form.formState.errors.requirements?.message ?? save.error?.message;

  return (
    <Dialog
      title={set ? 'Edit set' : 'New set'}
      wide
      unsaved={form.formState.isDirty}
      problem={problem}
      onClose={close}
      onSubmit={form.handleSubmit((fields) => save.mutate(fields))}
      action={
        <Button type="submit" variant="primary" busy={save.isPending}>
          Save set
        </Button>
      }
    >
      <InputField form={form} name="name" label="Set name" placeholder="UH-60M FAC 1 with NVG" />
      {set && (
        <Notice>
          A changed figure applies at once, and aviators are told. A new requirement, or a change to
          what one counts, waits for each of them to accept it.
        </Notice>
      )}
      <Layout as="row">
        <TemplateButton
          aircraft={requirements.findLast(({ aircraft }) => aircraft.length > 0)?.aircraft ?? []}
          onChoose={edit}
        />
        <DialogButton
          icon={clipboardOutline}
          dialog={(closeList) => (
            <TaskListDialog
              onAdd={(tasks) => setList(withSetRequirements(requirements, tasks))}
              onClose={closeList}
            />
          )}
        >
          Paste a task list
        </DialogButton>
        <span className="caption">{requirements.length > 0 && describeSetSize(requirements)}</span>
      </Layout>
      <div>
        <SetContents requirements={requirements} actions={lineActions} />
      </div>
    </Dialog>
  );
}
