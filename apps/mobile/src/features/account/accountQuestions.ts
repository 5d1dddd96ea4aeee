import { countOf, type Entitlement } from '@rotorbook/domain';

import type { Question } from '@/store/confirmStore';

/** How the sync before a sign-out went. */
export type LastSync = { offline: boolean; unsent: number };

const sentences = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' ');

const unsentWarning = (unsent: number) =>
  unsent > 0 &&
  `${countOf(unsent, 'change')} not yet synced will wait on this device until you sign in here again.`;

export const signOutQuestion = ({ offline, unsent }: LastSync): Question => ({
  title: offline ? 'Sign out with no signal?' : 'Sign out?',
  message: sentences(
    offline && 'Getting back in needs a signal, so until then you cannot see or log flights here.',
    unsentWarning(unsent) || 'Your logbook leaves this device and stays safe in your account.',
  ),
  confirmLabel: 'Sign out',
  destructive: offline,
});

export const signOutEverywhereQuestion = ({ unsent }: LastSync): Question => ({
  title: 'Sign out everywhere?',
  message: sentences(
    'Every phone, tablet and browser will need a new code, this one too.',
    unsentWarning(unsent),
  ),
  confirmLabel: 'Sign out everywhere',
});

export const deleteAccountQuestion = (
  entitlement: Entitlement | null,
  unitsWarning: string | null,
): Question => ({
  title: 'Delete your account?',
  message: sentences(
    'Every flight, requirement and report is erased for good. Export your flights first if you may want them.',
    entitlement?.kind === 'lifetime' && 'Your lifetime access ends with it.',
    entitlement?.willRenew && 'Your subscription will not renew.',
    unitsWarning,
  ),
  confirmLabel: 'Delete account',
  destructive: true,
});

export const CANCEL_FIRST_QUESTION: Question = {
  title: 'Cancel your subscription first',
  message:
    'Rotorbook cannot stop this store from billing you, so nothing has been deleted. Turn renewal off on the store’s page, and then delete your account.',
  confirmLabel: 'Manage subscription',
  cancelLabel: 'Not now',
};
