export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

/** The mail server refuses this mail in particular, as opposed to being down or refusing all of ours. */
export class MailRefused extends Error {
  /** How many tries the mail is worth in all. */
  readonly maxAttempts: number;

  constructor(maxAttempts: number, options: ErrorOptions) {
    super('The mail was refused.', options);
    this.maxAttempts = maxAttempts;
  }
}
