import { sql } from 'drizzle-orm';
import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';

export const accounts = pgTable(
  'users',
  {
    id: randomId(),
    email: text().notNull().unique(),
    passwordHash: text(),
    createdAt: instant().notNull(),
  },
  // Finds the addresses that may share a mailbox.
  (table) => [index('users_by_undotted_email').on(sql`replace(${table.email}, '.', '') text_pattern_ops`)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    accountId: uuid('user_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull().unique(),
    openedWith: text({ enum: ['code', 'password'] }).notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.accountId)],
);

/** A session may hold several, so that a refresh whose answer is lost or late revokes nothing. */
export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('access_tokens_by_session').on(table.sessionId)],
);

/** An address may have several: mails arrive late, and a stranger's request must not void the owner's code. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: randomId(),
    email: text().notNull(),
    network: text().notNull(),
    codeHash: text().notNull(),
    tries: smallint().notNull(),
    triesFromElsewhere: smallint().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sign_in_codes_by_email').on(table.email)],
);

/** What the sign-in limits count. A `call` has no address; each `code` also counts against its `mailbox`. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    id: randomId(),
    kind: text({ enum: ['call', 'code', 'mailbox', 'password'] }).notNull(),
    email: text(),
    network: text().notNull(),
    madeAt: instant().notNull(),
  },
  (table) => [
    index('sign_in_attempts_by_email').on(table.email, table.kind, table.madeAt),
    index('sign_in_attempts_by_network').on(table.network, table.kind, table.madeAt),
  ],
);
