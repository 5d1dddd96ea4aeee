import { type Href, router, Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { useSession } from '@/store/sessionStore';
import { setSignInProgress, useSignIn } from '@/store/signInStore';

import { AppFrame } from './AppFrame';

/** Shows the one part of the app that the session and its entitlement allow. */
export function Gate() {
  const gate = useSession((state) => state.gate);
  const theme = useLogbook((logbook) => logbook.profile.theme);
  const starting = gate === 'starting';

  useEffect(() => {
    if (!starting) hideSplash();
  }, [starting]);

  // A link that met the gate opens over the Logbook once the pilot is through.
  const target = useSignIn((progress) => progress.target);
  useEffect(() => {
    if (gate !== 'open' || !target) return;
    setSignInProgress({ target: undefined });
    router.navigate(target.href as Href, { withAnchor: true });
  }, [gate, target]);

  if (starting) return null;
  return (
    <AppFrame theme={theme}>
      <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Protected guard={gate === 'open'}>
          <Stack.Screen name="(pilot)" />
        </Stack.Protected>
        <Stack.Protected guard={gate === 'signed_out'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={gate === 'lapsed'}>
          <Stack.Screen name="paywall" />
        </Stack.Protected>
        <Stack.Protected guard={gate === 'unconfirmed'}>
          <Stack.Screen name="reconnect" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
