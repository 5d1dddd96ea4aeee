const CODE_LENGTH = 6;
const RESEND_WAIT_SECONDS = 30;

/** A pasted code may come with spaces, or with the rest of its line. */
export function readTypedCode(text: string): { code: string; isWhole: boolean } {
  const code = /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
  return { code, isWhole: code.length === CODE_LENGTH };
}

/** Counted by the clock, since timers stop while the mail is being read in another app or tab. */
export function describeResend(sentAt: number, now: number): { label: string; waiting: boolean } {
  const secondsGone = Math.max(0, Math.round((now - sentAt) / 1000));
  const secondsLeft = RESEND_WAIT_SECONDS - secondsGone;
  const waiting = secondsLeft > 0;
  return { label: waiting ? `Resend in ${secondsLeft} s` : 'Resend code', waiting };
}

/** What the link in a sign-in mail carries. The server checks that the two belong together. */
export type SignInLink = { email: string; key: string };

export function signInLinkParameters({ email, key }: SignInLink): string {
  // Mail programs end a link at an apostrophe.
  return `email=${encodeURIComponent(email).replace(/'/g, '%27')}&key=${key}`;
}

/** Finds the key in a pasted link, also in one that a mail filter has wrapped in its own. */
export function linkKeyIn(text: string): string | undefined {
  return /key(?:=|%3[dD])([0-9a-f]{64})/.exec(text)?.[1];
}

export function readSignInLink(url: string): SignInLink | null {
  const email = /[#?&]email=((?:[\w.'+@-]|%[2-7][0-9a-f])+)&/i.exec(url)?.[1];
  const key = linkKeyIn(url);
  return email && key ? { email: decodeURIComponent(email), key } : null;
}
