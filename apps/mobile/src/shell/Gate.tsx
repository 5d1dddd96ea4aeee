import {
  DarkTheme,
  DefaultTheme,
  type Href,
  router,
  ThemeProvider,
  useSegments,
} from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { useSession, type SessionState } from '@/store/sessionStore';
import { setSignInProgress, useSignIn } from '@/store/signInStore';
import { useTheme } from '@/theme';
import { QuestionDialog } from '@/ui/dialog/QuestionDialog';

import { AppFrame } from './AppFrame';
import { GateNavigator } from './GateNavigator';

/**
 * The router keeps a state for Back only from navigators that mount after its own first effects.
 * Without one, Back to the first page would build every screen anew and lose the list's place.
 */
function useRouterListens(): boolean {
  const [listens, setListens] = useState(false);
  useEffect(() => void Promise.resolve(true).then(setListens), []);
  return listens;
}

/** Shows the one part of the app that the session and its entitlement allow. */
export function Gate() {
  const routerListens = useRouterListens();
  const gate = useSession((state) => (routerListens ? state.gate : 'starting'));
  const theme = useLogbook((logbook) => logbook.profile.theme);
  const target = useSignIn((progress) => progress.target);
  const starting = gate === 'starting';

  useEffect(() => {
    if (!starting) hideSplash();
  }, [starting]);

  if (starting) return null;
  return (
    <AppFrame theme={theme} dialog={<QuestionDialog />}>
      <GateStack gate={gate} />
      {gate === 'open' && target && <FollowLink href={target.href} />}
    </AppFrame>
  );
}

/** Opens a link that met the gate, once the router has left the gate's screens. */
function FollowLink({ href }: { href: string }) {
  const through = useSegments()[0] === '(pilot)';
  useEffect(() => {
    if (!through) return;
    setSignInProgress({ target: undefined });
    router.navigate(href as Href, { withAnchor: true });
  }, [through, href]);
  return null;
}

function GateStack({ gate }: Pick<SessionState, 'gate'>) {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <GateNavigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <GateNavigator.Protected guard={gate === 'open'}>
          <GateNavigator.Screen name="(pilot)" />
        </GateNavigator.Protected>
        <GateNavigator.Protected guard={gate === 'signed_out'}>
          <GateNavigator.Screen name="sign-in" />
        </GateNavigator.Protected>
        <GateNavigator.Protected guard={gate === 'lapsed'}>
          <GateNavigator.Screen name="paywall" />
        </GateNavigator.Protected>
        <GateNavigator.Protected guard={gate === 'unconfirmed'}>
          <GateNavigator.Screen name="reconnect" />
        </GateNavigator.Protected>
      </GateNavigator>
    </ThemeProvider>
  );
}
