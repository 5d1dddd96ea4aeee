import {
  distinctLabels,
  LABEL_KIND_NAMES,
  LABEL_KINDS,
  labelKey,
  type MemberLabel,
  USUAL_LABELS,
  withLabels,
} from '@rotorbook/domain';
import { useId, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { api } from '@/services/api';
import { type RosterMember, useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { InputField, SelectField } from '@/ui/FormFields';
import { Layout } from '@/ui/Layout';
import { useChange } from '@/ui/useChange';

import { AviatorPicker, tickChanges } from './AviatorPicker';

const KINDS = LABEL_KINDS.filter((kind) => kind !== 'unit').map((value) => ({
  value,
  label: LABEL_KIND_NAMES[value],
}));

type Props = { aviators: readonly RosterMember[]; onClose: () => void };

/** Gives one label to many aviators, or takes it from them. */
export function LabelDialog({ aviators, onClose }: Props) {
  const { unitId } = useUnit();
  const namesId = useId();
  const form = useForm<MemberLabel>({ defaultValues: { kind: 'company', name: '' } });
  const [kind, name] = useWatch({ control: form.control, name: ['kind', 'name'] });
  const label = { kind, name };
  const known = distinctLabels([
    ...USUAL_LABELS,
    ...aviators.flatMap(({ labels }) => labels),
  ]).filter((each) => each.kind === kind);

  // Only what the manager changed is kept, so that typing another name takes nobody's label away.
  const [ticks, setTicks] = useState({ added: [] as string[], removed: [] as string[] });
  const held = new Set(withLabels(aviators, [labelKey(label)]).map(({ userId }) => userId));
  const chosen = new Set([...held, ...ticks.added].filter((id) => !ticks.removed.includes(id)));
  const forgetRemoved = () => setTicks(({ added }) => ({ added, removed: [] }));
  const { added, removed } = tickChanges(aviators, held, chosen);

  const save = useChange(async () => {
    if (added.length > 0) await api.units.relabel(unitId, { userIds: added, add: [label] });
    if (removed.length > 0) await api.units.relabel(unitId, { userIds: removed, remove: [label] });
  }, onClose);
  const submit = () =>
    name.trim()
      ? save.mutate()
      : form.setError('name', { message: 'Enter a name for the label' }, { shouldFocus: true });

  return (
    <Dialog
      title="Label aviators"
      wide
      unsaved={added.length + removed.length > 0}
      onClose={onClose}
      problem={save.error?.message}
      onSubmit={form.handleSubmit(submit)}
      action={
        <Button type="submit" variant="primary" busy={save.isPending}>
          Save
        </Button>
      }
    >
      <Layout as="fields">
        <SelectField
          form={form}
          name="kind"
          label="Kind"
          choices={KINDS}
          onChange={forgetRemoved}
        />
        <InputField
          form={form}
          name="name"
          label="Label"
          list={namesId}
          placeholder={known[0]?.name ?? 'A Co'}
          onChange={forgetRemoved}
        />
      </Layout>
      <datalist id={namesId}>
        {known.map((each) => (
          <option key={each.name} value={each.name} />
        ))}
      </datalist>
      <p className="caption">
        Tick who has it.
        {kind !== 'qualification' && ' It replaces any other of its kind that they have.'}
      </p>
      <AviatorPicker
        aviators={aviators}
        chosen={chosen}
        onChange={(next) => setTicks(tickChanges(aviators, held, next))}
      />
    </Dialog>
  );
}
