import type { CodeSent } from '@rotorbook/client';
import type { Account } from '@rotorbook/domain';
import { readStored, toStoredText } from '@rotorbook/sync';
import { create } from 'zustand';

import { deviceStorage } from '@/services/deviceStorage';

/** How far signing in has got. It is stored, since reading the mail often means leaving the app. */
type SignInProgress = {
  /** The account whose session the server ended, and why, once that is known. */
  ended?: Account['user'] & { reason?: 'signed_out' | 'deleted' };
  codeSent?: CodeSent;
  /** The screen that a link led to while the app was locked. */
  target?: { href: string; at: number };
};

const KEY = 'sign-in';
const KEPT_MS = 60 * 60_000;

export const useSignIn = create<SignInProgress>(() => ({}));

export async function loadSignInProgress(): Promise<void> {
  const stored = await readStored<SignInProgress>(deviceStorage, KEY);
  const { ended, codeSent, target } = stored && stored !== 'unreadable' ? stored : {};
  const ifRecent = <Step extends { at: number }>(step?: Step) =>
    step && Date.now() - step.at < KEPT_MS ? step : undefined;
  useSignIn.setState({ ended, codeSent: ifRecent(codeSent), target: ifRecent(target) });
}

export function setSignInProgress(change: SignInProgress): void {
  useSignIn.setState(change);
  // If it cannot be stored, a reload only starts from the first step.
  deviceStorage.set(KEY, toStoredText(useSignIn.getState())).catch(() => undefined);
}
