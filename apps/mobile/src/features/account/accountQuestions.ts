import { countOf, type Entitlement } from '@rotorbook/domain';

import type { Question } from '@/store/confirmStore';

const sentences = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' ');

const unsentWarning = (unsent: number) =>
  unsent > 0 &&
  `${countOf(unsent, 'change')} not yet synced will wait on this device until you sign in here again.`;

export const signOutQuestion = (unsent: number): Question => ({
  title: 'Sign out?',
  message:
    unsentWarning(unsent) || 'Your logbook leaves this device and stays safe in your account.',
  confirmLabel: 'Sign out',
});

export const signOutEverywhereQuestion = (unsent: number): Question => ({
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
    entitlement?.willRenew &&
      'This does not stop the store from billing you: cancel under Manage subscription first.',
    unitsWarning,
  ),
  confirmLabel: 'Delete account',
  destructive: true,
});
