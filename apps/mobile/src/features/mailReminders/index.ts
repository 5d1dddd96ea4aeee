export { MailRemindersOffer } from './MailRemindersOffer';
export { MailRemindersRow } from './MailRemindersRow';
