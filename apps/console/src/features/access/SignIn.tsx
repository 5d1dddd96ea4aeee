import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { api } from '@/services/api';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';

import { AccessPage } from './AccessPage';
import { CodeForm } from './CodeForm';

export function SignIn() {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
  });
  const request = useMutation({ mutationFn: (email: string) => api.account.requestCode(email) });

  return (
    <AccessPage
      title="Rotorbook"
      line="See who can fly, who is about to lapse and who is behind on hours."
    >
      {request.isSuccess ? (
        <CodeForm email={request.variables} onBack={request.reset} />
      ) : (
        <form noValidate onSubmit={handleSubmit(({ email }) => request.mutate(email))}>
          <Field
            label="E-mail"
            hint="We send you a six-digit code. There is no password."
            error={formState.errors.email?.message ?? request.error?.message}
          >
            {(control) => (
              <input
                type="email"
                autoComplete="email"
                autoFocus
                {...control}
                {...register('email')}
              />
            )}
          </Field>
          <Button type="submit" variant="primary" busy={request.isPending}>
            Send code
          </Button>
        </form>
      )}
    </AccessPage>
  );
}
