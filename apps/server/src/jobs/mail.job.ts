import type { Mail } from '../gateways/mail.gateway';
import type { DurableJob } from './jobs.types';

/** For a mail that stays true however late it leaves. */
export const mailJob: DurableJob<Mail> = { run: ({ mailer }, mail) => mailer.send(mail) };
