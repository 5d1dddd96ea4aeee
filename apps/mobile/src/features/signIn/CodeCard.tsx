import type { CodeSent } from '@rotorbook/client';
import { describeResend, linkKeyIn, readTypedCode } from '@rotorbook/domain';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { signIn } from '@/store/sessionActions';
import { showToast } from '@/store/toastStore';
import { useApi } from '@/store/useServices';
import { space, typeScale } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { TextLink } from '@/ui/TextLink';
import { useAttempt } from '@/ui/useAttempt';
import { useBackKey } from '@/ui/useBackKey';

import { useSendCode } from './useSendCode';

type CodeCardProps = { sent: CodeSent; onBack: () => void };

export function CodeCard({ sent, onBack }: CodeCardProps) {
  const { email, caveat } = sent;
  const { account } = useApi();
  const [code, setCode] = useState('');
  useBackKey(Platform.OS !== 'web', onBack);
  const { attempt, busy, failure } = useAttempt();
  const check = (digits: string) => attempt(() => account.verifyCode(email, digits).then(signIn));

  function take(text: string) {
    const key = linkKeyIn(text);
    if (key) return attempt(() => account.verifyLink({ email, key }).then(signIn));
    const typed = readTypedCode(text);
    setCode(typed.code);
    if (typed.isWhole && typed.code !== code) check(typed.code);
  }

  const resend = useSendCode(() => showToast('A new code is on its way'));
  const [now, setNow] = useState(Date.now);
  const { label, waiting } = describeResend(sent.at, now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Card title="Check your e-mail">
      {caveat ? (
        <Notice title={email} message={caveat} />
      ) : (
        <Text tone="secondary">
          We sent a six-digit code to <Text weight="semibold">{email}</Text>.
        </Text>
      )}
      <TextField
        label="Code"
        hint="Or open the link in the e-mail, or paste it here"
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
        <TextLink
          label={label}
          disabled={waiting || resend.busy}
          onPress={() => resend.send(email)}
        />
      </Row>
      {resend.failure ? <Notice tone="red" message={resend.failure} /> : null}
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
