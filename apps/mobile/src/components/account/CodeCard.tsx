import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { useApi } from '@/hooks/useServices';
import { signIn } from '@/store/sessionActions';
import { space, typeScale } from '@/theme';

import { ResendLink } from './ResendLink';

const CODE_LENGTH = 6;

type CodeCardProps = { email: string; onBack: () => void };

export function CodeCard({ email, onBack }: CodeCardProps) {
  const api = useApi();
  const [code, setCode] = useState('');
  const checking = useMutation({ mutationFn: (digits: string) => signIn(api, email, digits) });

  function check(digits: string) {
    if (!checking.isPending) checking.mutate(digits);
  }

  // A pasted code may come with spaces, or with the rest of its line.
  function take(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) check(digits);
  }

  return (
    <Card title="Check your e-mail">
      <Text tone="secondary">
        We sent a six-digit code to <Text weight="semibold">{email}</Text>.
      </Text>
      <TextField
        label="Code"
        value={code}
        error={checking.error?.message}
        onChangeText={take}
        onSubmitEditing={() => check(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        style={styles.code}
      />
      <Button label="Sign in" busy={checking.isPending} onPress={() => check(code)} />
      <Row justify="space-between" gap="lg" wrap style={styles.links}>
        <TextLink label="Use another address" onPress={onBack} />
        <ResendLink email={email} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontSize: typeScale.title.fontSize,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
  links: { marginTop: space.xxs },
});
