import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GateScreen } from '@/shell/GateScreen';
import { LegalLinks } from '@/shell/LegalLinks';
import { useSignInLink } from '@/store/sessionLinks';
import { setSignInProgress, useSignIn } from '@/store/signInStore';
import { space } from '@/theme';
import { BrandMark } from '@/ui/BrandMark';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Text } from '@/ui/Text';

import { CodeCard } from './CodeCard';
import { EmailCard } from './EmailCard';
import { LinkCard } from './LinkCard';

export function SignInScreen() {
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
      <Step />
      <Caption align="center">The personal logbook for Army aviators</Caption>
      <LegalLinks />
    </GateScreen>
  );
}

function Step() {
  const { link } = useSignInLink();
  const { ended, codeSent } = useSignIn();
  const [lastAddress, setLastAddress] = useState<string>();

  if (link) return <LinkCard key={link.key} link={link} />;
  if (codeSent) {
    const back = () => {
      setLastAddress(codeSent.email);
      setSignInProgress({ codeSent: undefined });
    };
    // With the key, a new mail starts the step afresh: no old code, and no old error.
    return <CodeCard key={codeSent.at} sent={codeSent} onBack={back} />;
  }
  const email = lastAddress ?? ended?.email ?? '';
  return <EmailCard key={email} email={email} ending={ended?.reason} />;
}

const styles = StyleSheet.create({
  brand: { marginBottom: space.xs },
});
