import { formatDay, onOneLine, type Day, type Reminder } from '@rotorbook/domain';

import type { Mail } from '../../gateways/mail.gateway';

export function reminderMail(
  { email, token }: { email: string; token: string },
  reminders: readonly Reminder[],
  { day, publicUrl }: { day: Day; publicUrl: string },
): Mail {
  const [first, ...others] = reminders.map(({ title }) => onOneLine(title));
  const unsubscribeUrl = `${publicUrl}/mail-reminders/unsubscribe/${token}`;
  return {
    to: email,
    subject: `${first}${others.length > 0 ? `, and ${others.length} more` : ''}`,
    unsubscribeUrl,
    text: [
      `Your Rotorbook reminders for ${formatDay(day)}:`,
      ...reminders.map(({ title, body }) => `- ${onOneLine(title)}\n  ${onOneLine(body)}`),
      `They count the flights that have synced. See where you stand:\n${publicUrl}/app/readiness`,
      `To stop these e-mails:\n${unsubscribeUrl}`,
    ].join('\n\n'),
  };
}
