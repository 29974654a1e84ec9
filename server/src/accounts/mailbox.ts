import { digestOf } from '../secrets';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Where mail to this lower-case address arrives: a `+tag` changes nothing, nor do dots at Gmail. */
export function mailboxOf(email: string) {
  const [name = '', domain = ''] = email.replace(/\+[^@]*/, '').split('@');
  return GMAIL_DOMAINS.includes(domain) ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

/** Stands for the mailbox in what outlives an account. */
export const mailboxDigestOf = (email: string) => digestOf(mailboxOf(email));
