import { DISCIPLINES, PRECISIONS, REQUEST_STATUSES, type Card } from '@releve/core';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf, randomId } from '../columns';
import { ofProfile, profiles } from './profiles';

/** The overlap constraint and Browse's indexes are beyond Drizzle's schema: see the migrations. */
export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    /** Rises with any change, and decides which event wins in a list. */
    version: integer().notNull().default(1),
    /** The version of the last change of terms. A claim made on an older one is refused. */
    termsVersion: integer().notNull().default(1),
    /** Rises with each round of alerts, and tells who has heard of the class as it is now offered. */
    alertRound: integer().notNull().default(1),
    /** Null while the post's own round is the only one. */
    lastRoundAt: instant(),
    /** Shared by classes that were posted together. */
    batchId: uuid(),
    /** Recognises the post if it is sent again. Null until the first move, since the row still reads as posted. */
    postDigest: text(),
    /** What the limit on edits counts: how many were made, and when the first of them was. */
    editCount: smallint().notNull().default(0),
    editsSince: instant(),
    /** Null once the requester has deleted their account; likewise the substitute. */
    requesterId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    substituteId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('open'),
    venueName: text().notNull(),
    venueAddress: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The venue's place on Browse's two grids. */
    fineCell: integer().notNull(),
    coarseCell: integer().notNull(),
    precision: text({ enum: PRECISIONS }).notNull(),
    timeZone: text().notNull(),
    discipline: text({ enum: DISCIPLINES }).notNull(),
    startsAt: instant().notNull(),
    /** The day of the start, at the venue. */
    startsOn: date().notNull(),
    endsAt: instant().notNull(),
    durationMin: smallint().notNull(),
    payCents: integer().notNull(),
    currency: text({ enum: ['EUR'] })
      .notNull()
      .default('EUR'),
    title: text(),
    notes: text(),
    privateNotes: text(),
    coveredAt: instant(),
    releaseAskedAt: instant(),
    /** The substitute's private mark. It goes when they do. */
    paidAt: instant(),
    cancelledAt: instant(),
    /** When staff erased its text. */
    removedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('requests_status', isOneOf(table.status, REQUEST_STATUSES)),
    index('requests_by_age').on(table.createdAt, table.id),
    index('requests_by_requester').on(table.requesterId, table.startsAt, table.id),
    index('requests_cancelled_by_requester')
      .on(table.requesterId, table.startsAt, table.id)
      .where(sql`${table.status} = 'cancelled'`),
    index('requests_by_batch')
      .on(table.batchId)
      .where(sql`${table.batchId} is not null`),
    index('requests_by_substitute')
      .on(table.substituteId, table.startsAt, table.id)
      .where(sql`${table.substituteId} is not null`),
    index('requests_covered_by_start')
      .on(table.startsAt)
      .where(sql`${table.status} = 'covered'`),
    index('requests_unpaid_by_substitute')
      .on(table.substituteId, table.startsAt, table.id)
      .where(sql`${table.substituteId} is not null and ${table.paidAt} is null`),
    index('requests_open_by_start')
      .on(table.startsAt)
      .where(sql`${table.status} = 'open'`),
  ],
);
export type RequestRow = typeof requests.$inferSelect;

const ofRequest = () =>
  uuid()
    .notNull()
    .references(() => requests.id, { onDelete: 'cascade' });

/** What a batch was answered, so that it gets the same requests again whatever has become of them. */
export const batches = pgTable(
  'batches',
  {
    id: uuid().primaryKey(),
    profileId: ofProfile(),
    digest: text().notNull(),
    /** In the order sent, with those that were already posted. */
    requestIds: uuid().array().notNull(),
  },
  (table) => [index('batches_by_profile').on(table.profileId)],
);

/** The part of a card that is the same for every caller. */
export type CommonCard = Omit<Card, 'distanceM' | 'mine'>;

/**
 * A card that a move replaced. Notifications name a version and hold no copy, so thousands of alerts share
 * one row, and there is one place to erase a class's old text.
 */
export const requestRevisions = pgTable(
  'request_revisions',
  {
    requestId: ofRequest(),
    lastVersion: integer().notNull(),
    card: jsonb().$type<CommonCard>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.lastVersion] })],
);

/** Each person's latest withdrawal from a class, by which a late copy of an earlier call is recognised. */
export const withdrawals = pgTable(
  'withdrawals',
  {
    profileId: ofProfile(),
    requestId: ofRequest(),
    /** The request's version as the withdrawal left it. */
    version: integer().notNull(),
    times: smallint().notNull().default(1),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.requestId] })],
);

/** The latest version that each person fetched of a class with new terms, for a claim that names none. */
export const fetchedVersions = pgTable(
  'fetched_versions',
  {
    profileId: ofProfile(),
    requestId: ofRequest(),
    version: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.requestId] })],
);

/** Who has opened a class while they could cover it, and in which round they last did. */
export const requestViews = pgTable(
  'request_views',
  { requestId: ofRequest(), profileId: ofProfile(), alertRound: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.requestId, table.profileId] }),
    index('request_views_by_profile').on(table.profileId),
  ],
);

/** What the limit on posting counts. It is kept for a day, even if the account is deleted. */
export const recentPosts = pgTable(
  'recent_posts',
  { id: randomId(), mailboxDigest: text().notNull(), postedAt: instant().notNull() },
  (table) => [index('recent_posts_by_mailbox').on(table.mailboxDigest, table.postedAt)],
);
