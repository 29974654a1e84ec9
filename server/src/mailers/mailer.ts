export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

/** The mail server will never take this mail, so trying again is useless. */
export class Undeliverable extends Error {}
