import { useState } from 'react';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { useSendCode } from './useSendCode';

const ENDINGS = {
  signed_out: {
    title: 'Your session has ended',
    message: 'Sign in again to carry on. Everything you logged is still on this device.',
  },
  deleted: {
    title: 'This account was deleted',
    message: 'Its logbook has been removed from this device.',
  },
};

type EmailCardProps = { email: string; ending?: keyof typeof ENDINGS };

/** The server checks the address, so that this first screen loads no form library or schema. */
export function EmailCard({ email, ending }: EmailCardProps) {
  const [typed, setTyped] = useState(email);
  const { send, busy, failure } = useSendCode();
  const [sentTo, setSentTo] = useState<string>();
  const submit = () => {
    setSentTo(typed);
    send(typed);
  };

  return (
    <Card title="Sign in">
      {ending ? (
        <Notice {...ENDINGS[ending]} />
      ) : (
        <Text tone="secondary">
          We’ll e-mail you a one-time code. If you’re new, this creates your account.
        </Text>
      )}
      <TextField
        label="E-mail"
        value={typed}
        error={typed === sentTo ? failure : undefined}
        onChangeText={setTyped}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label="Send code" busy={busy} onPress={submit} />
    </Card>
  );
}
