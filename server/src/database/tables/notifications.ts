import type { NotificationKind } from '@releve/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';
import { certifications } from './certifications';
import { profiles } from './profiles';
import { requests } from './requests';

const owner = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    /** The order of writing, which also separates notifications of the same millisecond. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    profileId: owner(),
    kind: text().$type<NotificationKind>().notNull(),
    requestId: uuid().references(() => requests.id, { onDelete: 'cascade' }),
    /** Finds the class as it was then: see `requestRevisions`. */
    requestVersion: integer(),
    certificationId: uuid().references(() => certifications.id, { onDelete: 'cascade' }),
    /** Whatever else its kind records, as the API gives it. */
    facts: jsonb().$type<object>(),
    /** Null once the mail is queued, or when there is to be none. */
    mailDueAt: instant(),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notifications_by_profile').on(table.profileId, table.position),
    index('notifications_unread')
      .on(table.profileId)
      .where(sql`${table.readAt} is null`),
    index('notifications_by_request').on(table.requestId, table.requestVersion),
    index('notifications_to_mail')
      .on(table.mailDueAt)
      .where(sql`${table.mailDueAt} is not null`),
    uniqueIndex('one_still_open_notice')
      .on(table.requestId)
      .where(sql`${table.kind} = 'still_open'`),
    uniqueIndex('one_notice_per_certification')
      .on(table.certificationId, table.kind)
      .where(sql`${table.certificationId} is not null`),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

/** Concurrent posts queue on this row, which a count of notifications could not make them do. */
export const alertCounts = pgTable(
  'alert_counts',
  { profileId: owner(), day: date().notNull(), sent: smallint().notNull() },
  (table) => [primaryKey({ columns: [table.profileId, table.day] })],
);
