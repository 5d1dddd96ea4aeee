import type { CodeSent } from '@rotorbook/client';
import { readSignInLink, type SignIn as Session } from '@rotorbook/domain';
import { useLocation, useNavigate } from 'react-router';

import { signIn } from '@/services/api';

import { AccessPage } from './AccessPage';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { LegalLinks } from './LegalLinks';
import { LinkForm } from './LinkForm';
import { useTabState } from './useTabState';

export function SignIn() {
  return (
    <AccessPage
      title="Rotorbook"
      line="See who can fly, who is about to lapse and who is behind on hours."
    >
      <Step />
      <LegalLinks />
    </AccessPage>
  );
}

function Step() {
  const { hash, search } = useLocation();
  const navigate = useNavigate();
  const link = readSignInLink(hash);
  const [sent, setSent] = useTabState<CodeSent | null>('code-sent', null);

  function startAgain() {
    setSent(null);
    if (link) void navigate({ search }, { replace: true });
  }
  function enter(session: Session) {
    startAgain();
    signIn(session);
  }

  if (link) return <LinkForm link={link} onSignedIn={enter} onBack={startAgain} />;
  if (!sent) return <EmailForm onSent={setSent} />;
  // With the key, a new mail starts the step afresh: no old code, and no old error.
  return (
    <CodeForm key={sent.at} sent={sent} onSent={setSent} onSignedIn={enter} onBack={startAgain} />
  );
}
