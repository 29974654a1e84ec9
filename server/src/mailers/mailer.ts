export interface Message {
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Mail extends Message {
  to: string;
}

export interface Mailer {
  /** How many mails it can send at once. */
  connections: number;
  send: (mail: Mail) => Promise<void>;
  /** Hangs up. The sends under way fail. */
  close: () => void;
}

/** A mailer that needs no mail server. */
export const localMailer = (deliver: (mail: Mail) => unknown): Mailer => ({
  connections: 8,
  async send(mail) {
    await deliver(mail);
  },
  close: () => undefined,
});

/** The mail server refuses this mail in particular, as opposed to being down or refusing all of ours. */
export class MailRefused extends Error {
  /** How many tries the mail is worth in all. */
  readonly maxAttempts: number;

  constructor(maxAttempts: number, options: ErrorOptions) {
    super('The mail was refused.', options);
    this.maxAttempts = maxAttempts;
  }
}
