import { describeResend, readTypedCode } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { api } from '@/services/api';
import { sessionToken } from '@/services/storedValue';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';

import styles from './AccessPage.module.css';

type Props = { email: string; onBack: () => void };

export function CodeForm({ email, onBack }: Props) {
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const { label, waiting } = describeResend(sentAt, now);

  const verify = useMutation({
    mutationFn: (digits: string) => api.account.verifyCode(email, digits),
    onSuccess: ({ token }) => sessionToken.set(token),
  });
  const resend = useMutation({
    mutationFn: () => api.account.requestCode(email),
    onSuccess() {
      verify.reset();
      setCode('');
      setSentAt(Date.now());
    },
  });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  function take(text: string) {
    const typed = readTypedCode(text);
    setCode(typed.code);
    if (typed.isWhole && typed.code !== code) verify.mutate(typed.code);
  }

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        verify.mutate(code);
      }}
    >
      <Field label="Six-digit code" hint={`Sent to ${email}`} error={verify.error?.message}>
        {(control) => (
          <input
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            {...control}
            value={code}
            onChange={(event) => take(event.target.value)}
          />
        )}
      </Field>
      <Button type="submit" variant="primary" busy={verify.isPending}>
        Sign in
      </Button>
      <div className={styles.links}>
        <Button variant="quiet" onClick={onBack}>
          Use another address
        </Button>
        <Button
          variant="quiet"
          disabled={waiting}
          busy={resend.isPending}
          onClick={() => resend.mutate()}
        >
          {label}
        </Button>
      </div>
      {resend.error && <Notice variant="failure">{resend.error.message}</Notice>}
    </form>
  );
}
