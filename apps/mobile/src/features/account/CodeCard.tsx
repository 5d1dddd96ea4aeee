import { readTypedCode } from '@rotorbook/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { signIn } from '@/store/sessionActions';
import { useApi } from '@/store/useServices';
import { space, typeScale } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { TextLink } from '@/ui/TextLink';
import { useAttempt } from '@/ui/useAttempt';

import { ResendLink } from './ResendLink';

type CodeCardProps = { email: string; onBack: () => void };

export function CodeCard({ email, onBack }: CodeCardProps) {
  const api = useApi();
  const [code, setCode] = useState('');
  const { attempt, busy, failure } = useAttempt();
  const check = (digits: string) => attempt(() => signIn(api, email, digits));

  function take(text: string) {
    const typed = readTypedCode(text);
    setCode(typed.code);
    if (typed.isWhole && typed.code !== code) check(typed.code);
  }

  return (
    <Card title="Check your e-mail">
      <Text tone="secondary">
        We sent a six-digit code to <Text weight="semibold">{email}</Text>.
      </Text>
      <TextField
        label="Code"
        value={code}
        error={failure}
        onChangeText={take}
        onSubmitEditing={() => check(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        style={styles.code}
      />
      <Button label="Sign in" busy={busy} onPress={() => check(code)} />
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
