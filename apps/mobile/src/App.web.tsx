import { useEffect, useState, type ComponentType } from 'react';
import { ActivityIndicator } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { SignInScreen } from './features/signIn';
import { tokenVault } from './services/tokenVault';
import { AppFrame } from './shell/AppFrame';
import { GateScreen } from './shell/GateScreen';
import { useSession } from './store/sessionStore';
import { useSignIn } from './store/signInStore';
import { FailedView } from './ui/FailedView';
import { useHasLasted } from './ui/useHasLasted';

const SPINNER_AFTER_MS = 1500;

const useRoutes = create<{ Routes?: ComponentType; failed?: boolean }>(() => ({}));

// Not `React.lazy`: once it has shown a fallback, React holds the real screen back for 300 ms.
function loadRoutes(): void {
  useRoutes.setState({ failed: false });
  import('./shell/Routes').then(
    ({ Routes }) => useRoutes.setState({ Routes }),
    () => useRoutes.setState({ failed: true }),
  );
}

void tokenVault.read().then((token) => token && loadRoutes(), loadRoutes);

/** A first visit loads sign-in alone. The router and its screens follow while the code is mailed. */
export function App() {
  const { Routes, failed } = useRoutes();
  const signedIn = useSession(({ session }) => session !== null);
  const signedOut = useSession(({ gate }) => gate === 'signed_out');
  const codeSent = useSignIn((progress) => progress.codeSent !== undefined);
  const slow = useHasLasted(signedIn && !Routes, SPINNER_AFTER_MS);

  const [entered, setEntered] = useState(false);
  if (Routes && signedIn && !entered) setEntered(true);

  useEffect(() => {
    if (signedIn || codeSent) loadRoutes();
  }, [signedIn, codeSent]);

  if (Routes && entered) return <Routes />;
  if (!signedOut && !failed && !slow) return null;
  return (
    <SafeAreaProvider>
      <AppFrame theme="system">
        {signedOut ? <SignInScreen /> : <Loading failed={failed} />}
      </AppFrame>
    </SafeAreaProvider>
  );
}

function Loading({ failed }: { failed?: boolean }) {
  return (
    <GateScreen title="Opening">
      {failed ? (
        <FailedView
          title="Rotorbook couldn’t load"
          message="Check your connection. Everything you logged is still on this device."
          onRetry={() => window.location.reload()}
        />
      ) : (
        <ActivityIndicator size="large" aria-label="Opening Rotorbook" />
      )}
    </GateScreen>
  );
}
