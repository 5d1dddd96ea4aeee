import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@rotorbook/domain';
import { useForm } from 'react-hook-form';

import { useApi } from '@/store/useServices';
import { Card } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { Notice } from '@/ui/Notice';
import { SubmitButton } from '@/ui/SubmitButton';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

type EmailCardProps = { email: string; sessionEnded: boolean; onSent: (email: string) => void };

export function EmailCard({ email, sessionEnded, onSent }: EmailCardProps) {
  const api = useApi();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const { attempt, ...sending } = useAttempt();
  const send = handleSubmit(async (typed) => {
    await api.account.requestCode(typed.email);
    onSent(typed.email);
  });
  const submit = () => attempt(send);

  return (
    <Card title="Sign in">
      {sessionEnded ? (
        <Notice
          title="Your session has ended"
          message="Sign in again to carry on. Everything you logged is still on this device."
        />
      ) : (
        <Text tone="secondary">
          We’ll e-mail you a one-time code. If you’re new, this creates your account.
        </Text>
      )}
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <SubmitButton label="Send code" {...sending} onPress={submit} />
    </Card>
  );
}
