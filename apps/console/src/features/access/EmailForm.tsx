import { zodResolver } from '@hookform/resolvers/zod';
import type { CodeSent } from '@rotorbook/client';
import { codeRequestSchema } from '@rotorbook/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { api, lastUserId } from '@/services/api';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';

import { draftOwners, eraseDrafts } from './drafts';

type Props = { onSent: (sent: CodeSent) => void };

export function EmailForm({ onSent }: Props) {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
  });
  const request = useMutation({ mutationFn: api.account.startSignIn, onSuccess: onSent });

  return (
    <form noValidate onSubmit={handleSubmit(({ email }) => request.mutate(email))}>
      <EndedNotice />
      <Field
        label="E-mail"
        hint="We send you a six-digit code. There is no password."
        error={formState.errors.email?.message ?? request.error?.message}
      >
        {(control) => (
          <input type="email" autoComplete="email" autoFocus {...control} {...register('email')} />
        )}
      </Field>
      <Button type="submit" variant="primary" busy={request.isPending}>
        Send code
      </Button>
    </form>
  );
}

/** Why the last session ended, if the server ended it. Deleted accounts lose their drafts. */
async function explainEnding(): Promise<string | null> {
  const id = lastUserId();
  const ids = [...new Set(draftOwners().concat(id ?? []))];
  const deleted = ids.length > 0 ? await api.account.deletedAmong(ids) : [];
  eraseDrafts(deleted);
  if (!id) return null;
  return deleted.includes(id)
    ? 'This account was deleted.'
    : 'Your session has ended. Sign in again to carry on.';
}

function EndedNotice() {
  const { data: ending } = useQuery({ queryKey: ['ending'], queryFn: explainEnding });
  return ending && <Notice>{ending}</Notice>;
}
