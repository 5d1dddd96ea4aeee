import type { CodeSent } from '@rotorbook/client';
import { describeResend, linkKeyIn, readTypedCode, type SignIn } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { api } from '@/services/api';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';

import styles from './AccessPage.module.css';

type Props = {
  sent: CodeSent;
  onSent: (sent: CodeSent) => void;
  onSignedIn: (session: SignIn) => void;
  onBack: () => void;
};

export function CodeForm({ sent, onSent, onSignedIn, onBack }: Props) {
  const { email, caveat } = sent;
  const [code, setCode] = useState('');
  const [now, setNow] = useState(Date.now);
  const { label, waiting } = describeResend(sent.at, now);

  const verify = useMutation({
    mutationFn(text: string) {
      const key = linkKeyIn(text);
      return key ? api.account.verifyLink({ email, key }) : api.account.verifyCode(email, text);
    },
    onSuccess: onSignedIn,
  });
  const resend = useMutation({
    mutationFn: () => api.account.startSignIn(email),
    onSuccess: onSent,
  });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  function take(text: string) {
    if (linkKeyIn(text)) return verify.mutate(text);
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
      {caveat && <Notice>{caveat}</Notice>}
      <Field
        label="Six-digit code"
        hint={`Sent to ${email}. You can also paste the e-mail’s link here.`}
        error={verify.error?.message}
      >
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
