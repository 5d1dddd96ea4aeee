import { countOf, type Entitlement } from '@rotorbook/domain';

import type { Question } from '@/store/confirmStore';

/** How things stand after the sync before a sign-out. */
export type LeftBehind = { offline: boolean; unsent: number; drafts: number };

const sentences = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' ');

const unsentWarning = (unsent: number) =>
  unsent > 0 &&
  `${countOf(unsent, 'change')} not yet synced will wait on this device until you sign in here again.`;

const draftWarning = (drafts: number) =>
  drafts > 0 && `${countOf(drafts, 'unsaved form')} will be kept here for you alone.`;

export const signOutQuestion = ({ offline, unsent, drafts }: LeftBehind): Question => ({
  title: offline ? 'Sign out with no signal?' : 'Sign out?',
  message: sentences(
    offline && 'Getting back in needs a signal, so until then you cannot see or log flights here.',
    unsentWarning(unsent) || 'Your logbook leaves this device and stays safe in your account.',
    draftWarning(drafts),
  ),
  confirmLabel: 'Sign out',
  destructive: offline,
});

export const signOutEverywhereQuestion = ({ unsent, drafts }: LeftBehind): Question => ({
  title: 'Sign out everywhere?',
  message: sentences(
    'Every phone, tablet and browser will need a new code, this one too.',
    unsentWarning(unsent),
    draftWarning(drafts),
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
