import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '@/store/sessionStore';
import { space } from '@/theme';
import { BrandMark } from '@/ui/BrandMark';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Text } from '@/ui/Text';

import { CodeCard } from './CodeCard';
import { EmailCard } from './EmailCard';
import { GateScreen } from './GateScreen';

export function SignInScreen() {
  const endedFor = useSession((state) => state.endedFor);
  const [{ email, codeSent }, setStep] = useState({ email: endedFor ?? '', codeSent: false });
  return (
    <GateScreen title="Sign in">
      <Column align="center" style={styles.brand}>
        <BrandMark />
        <Column gap="xxs">
          <Text variant="figure" level={1} align="center">
            Rotorbook
          </Text>
          <Text tone="secondary" align="center">
            Log it in seconds. Know you’re current.
          </Text>
        </Column>
      </Column>
      {codeSent ? (
        <CodeCard email={email} onBack={() => setStep({ email, codeSent: false })} />
      ) : (
        <EmailCard
          email={email}
          sessionEnded={endedFor !== null}
          onSent={(sentTo) => setStep({ email: sentTo, codeSent: true })}
        />
      )}
      <Caption align="center">The personal logbook for Army aviators</Caption>
    </GateScreen>
  );
}

const styles = StyleSheet.create({
  brand: { marginBottom: space.xs },
});
