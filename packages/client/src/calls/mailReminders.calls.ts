import type { Transport } from '../transport';

/** `enabled` is null until the aviator has chosen. */
type Choice = { enabled: boolean | null };

export function mailRemindersCalls({ json }: Transport) {
  return {
    read: () => json<Choice>('GET', '/mail-reminders'),
    choose: (enabled: boolean) => json<Choice>('PATCH', '/mail-reminders', { body: { enabled } }),
  };
}
