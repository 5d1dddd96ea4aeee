import { create } from 'zustand';

type ToastOptions = {
  action?: { label: string; onPress: () => void };
  failed?: boolean;
};

type ToastContent = ToastOptions & { message: string };

export const useToast = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

/** Replaces the toast that is showing, if any. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToast.setState({ toast: { message, ...options } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

/** For work whose screen may be gone by the time it fails, such as an Undo. */
export function toastFailure(error: Error): void {
  showToast(error.message, { failed: true });
}
