import { emailSchema } from '@rotorbook/domain';
import { createTransport } from 'nodemailer';

import type { Config } from '../config/config';
import { Refusal } from '../refusal';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send: (mail: Mail) => Promise<void> };

// Short enough that the person who is waiting hears of a failure before their call times out.
const STEP_DEADLINE_MS = 6000;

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
    async send({ to, subject, text }) {
      // Given as a string, `to` would be read as a list.
      const recipient = { name: '', address: emailSchema.parse(to) };
      try {
        await transport.sendMail({ from: smtp.from, to: recipient, subject, text });
      } catch (cause) {
        const message = 'The e-mail could not be sent. Check the address and try again.';
        throw new Refusal(502, 'mail_failed', message, { cause });
      }
    },
  };
}
