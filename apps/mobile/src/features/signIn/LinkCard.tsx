import { type SignInLink, signInLinkParameters } from '@rotorbook/domain';
import { openURL } from 'expo-linking';
import { Platform, StyleSheet } from 'react-native';

import { signIn } from '@/store/sessionActions';
import { useSignInLink } from '@/store/sessionLinks';
import { useApi } from '@/store/useServices';
import { space } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { SubmitButton } from '@/ui/SubmitButton';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';
import { useAttempt } from '@/ui/useAttempt';

type LinkCardProps = { link: SignInLink };

/** A mailed link waits for a tap, so that a mail scanner that opens it does not use it up. */
export function LinkCard({ link }: LinkCardProps) {
  const api = useApi();
  const { attempt, ...progress } = useAttempt();
  const inBrowser = Platform.OS === 'web';
  const parameters = signInLinkParameters(link);
  return (
    <Card title="Finish signing in">
      <Text tone="secondary">
        This link signs in <Text weight="semibold">{link.email}</Text>, once.
      </Text>
      <SubmitButton
        label={inBrowser ? 'Sign in here' : 'Sign in'}
        onPress={() => attempt(() => api.account.verifyLink(link).then(signIn))}
        {...progress}
      />
      {inBrowser && (
        <Button
          label="Open in the phone app"
          variant="tinted"
          onPress={() => openURL(`rotorbook://sign-in?${parameters}`)}
        />
      )}
      <Row justify="space-between" gap="lg" wrap style={styles.links}>
        <TextLink label="Use a code" onPress={() => useSignInLink.setState({ link: null })} />
        {inBrowser && (
          <TextLink
            label="Open the unit console"
            onPress={() => openURL(`/console/#${parameters}`)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: space.xxs },
});
