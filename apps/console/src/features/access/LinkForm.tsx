import type { SignIn, SignInLink } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';

import { api } from '@/services/api';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

type Props = { link: SignInLink; onSignedIn: (session: SignIn) => void; onBack: () => void };

/** A mailed link waits for a click, so that a mail scanner that opens it does not use it up. */
export function LinkForm({ link, onSignedIn, onBack }: Props) {
  const verify = useMutation({
    mutationFn: () => api.account.verifyLink(link),
    onSuccess: onSignedIn,
  });
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        verify.mutate();
      }}
    >
      <p>
        This link signs in <strong>{link.email}</strong>, once.
      </p>
      {verify.error && <Notice variant="failure">{verify.error.message}</Notice>}
      <Button type="submit" variant="primary" busy={verify.isPending}>
        Sign in
      </Button>
      <Button variant="quiet" onClick={onBack}>
        Use a code
      </Button>
    </form>
  );
}
