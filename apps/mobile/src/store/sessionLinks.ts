import { readSignInLink, type SignInLink } from '@rotorbook/domain';
import { create } from 'zustand';

import { onIncomingLink } from '@/services/incomingLinks';

import { useSession } from './sessionStore';
import { setSignInProgress, useSignIn } from './signInStore';
import { showToast } from './toastStore';

/** The mailed link that was opened, until it is used or put away. It is never stored. */
export const useSignInLink = create<{ link: SignInLink | null }>(() => ({ link: null }));

const NO_TARGET = /^\/(sign-in|paywall|reconnect)?\/?([?#]|$)/;

/** Keeps what a link asked for while the gate is in its way. Returns the way to stop. */
export function watchLinks(): () => void {
  let followed: { href: string; at: number; shown?: boolean } | null = null;

  function keepTarget(): void {
    const { gate, session } = useSession.getState();
    if (!followed || gate === 'starting') return;
    const { href, at, shown } = followed;
    if (gate === 'open') {
      // The app opens on what it last heard, and the server may yet say that the session is over.
      followed = session && session.access.heardAt < at ? { href, at, shown: true } : null;
      return;
    }
    followed = null;
    const choseToLeave = shown && !session && !useSignIn.getState().ended;
    if (!choseToLeave) setSignInProgress({ target: { href, at } });
  }

  function dropUnneededLink(): void {
    const { gate, session } = useSession.getState();
    const { link } = useSignInLink.getState();
    if (!link || !session || gate === 'starting') return;
    useSignInLink.setState({ link: null });
    if (link.email === session.user.email) return;
    showToast(`That link is for ${link.email}. Sign out, and then open it again.`, {
      failed: true,
    });
  }

  const judge = () => {
    keepTarget();
    dropUnneededLink();
  };
  const stops = [
    useSession.subscribe(judge),
    onIncomingLink((href) => {
      const link = readSignInLink(href);
      if (link) useSignInLink.setState({ link });
      else if (!NO_TARGET.test(href)) followed = { href, at: Date.now() };
      judge();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
