import { failedWith } from '@rotorbook/client';
import { create } from 'zustand';

const READ_MS = 4000;
const DECIDE_MS = 10_000;

type ToastOptions = {
  action?: { label: string; onPress: () => void };
  failed?: boolean;
};

export type ToastContent = ToastOptions & { message: string };

export const useToast = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Replaces the toast that is showing, if any. */
export function showToast(message: string, options: ToastOptions = {}): void {
  clearTimeout(timer);
  timer = setTimeout(dismissToast, options.action || options.failed ? DECIDE_MS : READ_MS);
  useToast.setState({ toast: { message, ...options } });
}

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

/** For work whose screen may be gone by the time it fails, such as an Undo. */
export function toastFailure(error: Error): void {
  // The sign-in screen says why a session ended, and whoever signs in next is not told.
  if (!failedWith(error, 'signed_out')) showToast(error.message, { failed: true });
}
