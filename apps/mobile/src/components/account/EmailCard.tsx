import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApi } from '@/hooks/useServices';

type EmailCardProps = { email: string; sessionEnded: boolean; onSent: (email: string) => void };

export function EmailCard({ email, sessionEnded, onSent }: EmailCardProps) {
  const api = useApi();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const sending = useMutation({
    mutationFn: api.account.requestCode,
    onSuccess: (_reply, sentTo) => onSent(sentTo),
  });
  const submit = handleSubmit((values) => {
    if (!sending.isPending) sending.mutate(values.email);
  });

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
        onSubmitEditing={() => submit()}
      />
      {sending.error && <Notice tone="red" message={sending.error.message} />}
      <Button label="Send code" busy={sending.isPending} onPress={submit} />
    </Card>
  );
}
