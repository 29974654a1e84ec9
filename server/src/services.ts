import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

/** What operations need from outside. Tests pass their own clock and mailer. */
export interface Services {
  database: Database;
  now: () => Date;
  mailer: Mailer;
  log: FastifyBaseLogger;
  /** Lower-case addresses that have the reviewer role. */
  reviewerEmails: ReadonlySet<string>;
  /** Where links in mails lead, without a final slash. */
  publicUrl: () => string;
}
