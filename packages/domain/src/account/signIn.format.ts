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
