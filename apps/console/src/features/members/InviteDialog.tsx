import { zodResolver } from '@hookform/resolvers/zod';
import {
  countOf,
  type InvitationList,
  invitationListSchema,
  type UnitRole,
} from '@rotorbook/domain';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useKeptDraft } from '@/features/access';
import { api } from '@/services/api';
import { useSets, useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { type Choice, Segments } from '@/ui/Segments';
import { useChange } from '@/ui/useChange';

const ROLES: Choice<UnitRole>[] = [
  { value: 'aviator', label: 'As aviators' },
  { value: 'manager', label: 'As managers' },
];

const MEANINGS: Record<UnitRole, string> = {
  aviator:
    'Once they accept, you see their requirements and hour totals. They need no account yet.',
  manager: 'Once they accept, they see all that you see, and can invite and remove people.',
};

type Props = { onClose: () => void };

export function InviteDialog({ onClose }: Props) {
  const { unitId, unitName } = useUnit();
  const sets = useSets().data ?? [];
  const form = useForm({
    resolver: zodResolver(invitationListSchema),
    defaultValues: { addresses: '' },
  });
  const close = useKeptDraft(`invite/${unitId}`, form, onClose);
  const { value: role = 'aviator', onChange } = useController({
    control: form.control,
    name: 'role',
  }).field;
  const addresses = useWatch({ control: form.control, name: 'addresses' });
  const send = useChange(
    (list: InvitationList) => api.units.inviteList(unitId, list),
    // What did not go stays in the box, to be put right and sent again.
    ({ notSent }) => form.setValue('addresses', notSent.map(({ address }) => address).join('\n')),
  );
  const { sent = [], waiting = [], notSent = [] } = send.data ?? {};
  const mailed = sent.length - waiting.length;

  return (
    <Dialog
      title={`Invite to ${unitName}`}
      closeLabel={send.isSuccess ? 'Done' : 'Cancel'}
      unsaved={addresses.trim() !== ''}
      onClose={close}
      onSubmit={form.handleSubmit((list) => send.mutate(list))}
      action={
        <Button type="submit" variant="primary" busy={send.isPending}>
          Send invitations
        </Button>
      }
    >
      <Field
        label="E-mail addresses"
        hint="Type one, or paste a list from your mail or a spreadsheet."
        error={form.formState.errors.addresses?.message ?? send.error?.message}
      >
        {(control) => (
          <textarea
            rows={4}
            spellCheck={false}
            autoCapitalize="none"
            {...control}
            {...form.register('addresses')}
          />
        )}
      </Field>
      <Segments label="Role" value={role} choices={ROLES} onChange={onChange} />
      <p className="caption">{MEANINGS[role]}</p>
      {role === 'aviator' && sets.length > 0 && (
        <Field label="Requirement set">
          {(control) => (
            <select
              {...control}
              {...form.register('setId', { setValueAs: (id) => id || undefined })}
            >
              <option value="">None for now</option>
              {sets.map(({ id, name }) => (
                <option key={id} value={id}>
                  {name}
                </option>
              ))}
            </select>
          )}
        </Field>
      )}
      {mailed > 0 && <Notice>Sent {countOf(mailed, 'invitation')}.</Notice>}
      {waiting.length > 0 && (
        <Notice>
          {countOf(waiting.length, 'invitation')} will be sent as soon as the mail server is ready.
          There is no need to send again.
        </Notice>
      )}
      {notSent.length > 0 && (
        <Notice variant="failure">
          <ul>
            {notSent.map(({ address, reason }) => (
              <li key={address}>
                <strong>{address}</strong>: {reason}
              </li>
            ))}
          </ul>
        </Notice>
      )}
    </Dialog>
  );
}
