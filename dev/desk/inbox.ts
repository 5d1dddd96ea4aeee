import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Mail } from '@rotorbook/server/gateways/mail.gateway';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

export function signInCodeIn(mail: Mail): string | undefined {
  return /sign-in code is (\d{6})/.exec(mail.text)?.[1];
}

const PLAIN = { disabledCommands: ['STARTTLS', 'AUTH'] };

const smtpError = (responseCode: number, text: string) =>
  Object.assign(new Error(text), { responseCode });

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox(options: SMTPServerOptions = PLAIN) {
  const mails: Mail[] = [];
  const listeners: ((mail: Mail) => void)[] = [];
  /** For a test to set: an outage, and addresses that do not exist. */
  const faults = { down: false, unknownAddresses: new Set<string>() };

  const smtp = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, done) => done(faults.down ? smtpError(451, 'Try later') : null),
    onRcptTo: ({ address }, _session, done) =>
      done(faults.unknownAddresses.has(address) ? smtpError(550, 'No such user') : null),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '', headerLines }) => {
        const unsubscribe = headerLines.find(({ key }) => key === 'list-unsubscribe');
        const mail = { to, subject, text, unsubscribeUrl: unsubscribe?.line.match(/<(.+)>/)?.[1] };
        mails.unshift(mail);
        for (const listener of listeners) listener(mail);
        done();
      }, done);
    },
  });
  // A sender that hangs up is its own problem.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    port: (socket.address() as AddressInfo).port,
    /** Newest first. A mail is here before its sender hears that it was accepted. */
    mails,
    faults,
    onMail(listener: (mail: Mail) => void): void {
      listeners.push(listener);
    },
    /** The newest sign-in code sent to an address. */
    codeFor(email: string): string {
      const code = mails
        .filter(({ to }) => to === email)
        .map(signInCodeIn)
        .find(Boolean);
      if (!code) throw new Error(`No sign-in code has been sent to ${email}`);
      return code;
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
