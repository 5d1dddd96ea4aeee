import { emailSchema } from '@rotorbook/domain';
import { createTransport } from 'nodemailer';

import type { Config } from '../config/config';
import { Refusal } from '../refusal';

export type Mail = {
  to: string;
  subject: string;
  text: string;
  /** Where a mail program's own Unsubscribe button posts (RFC 8058). */
  unsubscribeUrl?: string;
};
export type Mailer = { send: (mail: Mail) => Promise<void> };

// Short enough that the person who is waiting hears of a failure before their call times out.
const STEP_DEADLINE_MS = 6000;

/** Whether the mail server turned the recipient down for good, so that trying again is no use. */
export function isRefusedAddress(error: unknown): boolean {
  if (!(error instanceof Refusal && error.cause instanceof Error)) return false;
  const { command, responseCode }: Record<string, unknown> = { ...error.cause };
  return command === 'RCPT TO' && Number(responseCode) >= 500;
}

const unsubscribeHeaders = (url: string) => ({
  // Prepared, because some mail programs miss an address that is folded onto a second line.
  'List-Unsubscribe': { prepared: true, value: `<${url}>` },
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

export function createMailer(smtp: Config['smtp']): Mailer {
  const transport = createTransport({
    host: smtp.host,
    port: smtp.port,
    secure: smtp.tls === 'implicit',
    requireTLS: smtp.tls === 'starttls',
    ignoreTLS: smtp.tls === 'off',
    auth: smtp.user ? { user: smtp.user, pass: smtp.password } : undefined,
    dnsTimeout: STEP_DEADLINE_MS,
    connectionTimeout: STEP_DEADLINE_MS,
    greetingTimeout: STEP_DEADLINE_MS,
    socketTimeout: 2 * STEP_DEADLINE_MS,
  });

  return {
    async send({ to, subject, text, unsubscribeUrl }) {
      // Given as a string, `to` would be read as a list.
      const recipient = { name: '', address: emailSchema.parse(to) };
      const headers = unsubscribeUrl ? unsubscribeHeaders(unsubscribeUrl) : {};
      try {
        await transport.sendMail({ from: smtp.from, to: recipient, subject, text, headers });
      } catch (cause) {
        const message = 'The e-mail could not be sent. Check the address and try again.';
        throw new Refusal(502, 'mail_failed', message, { cause });
      }
    },
  };
}
