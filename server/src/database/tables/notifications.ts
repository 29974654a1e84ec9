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
import { ofProfile, profiles } from './profiles';
import { requests } from './requests';

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    /** The order of writing, which also separates notifications of the same millisecond. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    profileId: ofProfile(),
    kind: text().$type<NotificationKind>().notNull(),
    requestId: uuid().references(() => requests.id, { onDelete: 'cascade' }),
    /** Finds the class as it was then: see `requestRevisions`. */
    requestVersion: integer(),
    certificationId: uuid().references(() => certifications.id, { onDelete: 'cascade' }),
    /** Whatever else its kind records, as the API gives it. */
    facts: jsonb().$type<object>(),
    // An alert's facts have columns, since alerts are most of the table and are searched by them.
    alertRound: integer(),
    /** The day at the venue. */
    alertedOn: date(),
    distanceM: integer(),
    classCount: smallint(),
    /** The classes of a batch that it told of, beside `requestId`. */
    otherRequestIds: uuid().array(),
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
    index('notifications_by_age')
      .on(table.createdAt)
      .where(sql`${table.kind} <> 'new_nearby'`),
    uniqueIndex('one_alert_a_day')
      .on(table.requestId, table.profileId, table.alertedOn)
      .where(sql`${table.kind} = 'new_nearby'`),
    uniqueIndex('one_reminder_per_version')
      .on(table.requestId, table.requestVersion)
      .where(sql`${table.kind} in ('still_open', 'cover_reminder')`),
    uniqueIndex('one_notice_per_certification')
      .on(table.certificationId, table.kind)
      .where(sql`${table.certificationId} is not null`),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

/** What the daily cap counts. */
export const alertCounts = pgTable(
  'alert_counts',
  { profileId: ofProfile(), day: date().notNull(), sent: smallint().notNull() },
  (table) => [primaryKey({ columns: [table.profileId, table.day] })],
);

/** What remains to do of the rounds of alerts. A round starts as one row, which adds one for each further slice. */
export const alertJobs = pgTable(
  'alert_jobs',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    cause: text({ enum: ['posted', 'reopened', 'new_terms', 'day_before'] }).notNull(),
    requestIds: uuid().array().notNull(),
    /** The substitute whom a reopening removed. */
    exceptId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** From 0, nearest first. */
    slice: integer().notNull().default(0),
    /** Null for the first slice, which finds the round's people. */
    profileIds: uuid().array(),
    failures: integer().notNull().default(0),
  },
  (table) => [index('alert_jobs_in_order').on(table.failures, table.slice, table.id)],
);
export type AlertJob = typeof alertJobs.$inferSelect;
