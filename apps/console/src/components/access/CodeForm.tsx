import { zodResolver } from '@hookform/resolvers/zod';
import { codeCheckSchema } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { api } from '../../services/api';
import { sessionToken } from '../../services/storedValue';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import styles from './Doorway.module.css';

const RESEND_SECONDS = 30;

type Props = { email: string; onBack: () => void };

export function CodeForm({ email, onBack }: Props) {
  const form = useForm({
    resolver: zodResolver(codeCheckSchema),
    defaultValues: { email, code: '' },
  });
  const [wait, setWait] = useState(RESEND_SECONDS);
  const onError = ({ message }: Error) => form.setError('code', { message }, { shouldFocus: true });

  const verify = useMutation({
    mutationFn: (code: string) => api.account.verifyCode(email, code),
    onSuccess: ({ token }) => sessionToken.set(token),
    onError,
  });
  const resend = useMutation({
    mutationFn: () => api.account.requestCode(email),
    onSuccess() {
      form.reset();
      setWait(RESEND_SECONDS);
    },
    onError,
  });

  useEffect(() => {
    const timer = setInterval(() => setWait((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  const submit = form.handleSubmit(({ code }) => verify.mutate(code));
  const submitWhenWhole = () => codeCheckSchema.safeParse(form.getValues()).success && submit();

  return (
    <form noValidate onSubmit={submit}>
      <Field
        label="Six-digit code"
        hint={`Sent to ${email}`}
        error={form.formState.errors.code?.message}
      >
        {(control) => (
          <input
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            {...control}
            {...form.register('code', { onChange: submitWhenWhole })}
          />
        )}
      </Field>
      <Button type="submit" variant="primary" busy={verify.isPending}>
        Sign in
      </Button>
      <div className={styles.links}>
        <Button variant="quiet" onClick={onBack}>
          Change e-mail
        </Button>
        <Button
          variant="quiet"
          disabled={wait > 0}
          busy={resend.isPending}
          onClick={() => resend.mutate()}
        >
          {wait > 0 ? `Resend in ${wait} s` : 'Resend code'}
        </Button>
      </div>
    </form>
  );
}
