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
import { instant, isOneOf } from '../columns';
import { profiles } from './profiles';

/** The overlap constraint and Browse's indexes are beyond Drizzle's schema: see the second migration. */
export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    version: integer().notNull().default(1),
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
    cancelledAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('requests_status', isOneOf(table.status, REQUEST_STATUSES)),
    index('requests_by_requester').on(table.requesterId, table.startsAt, table.id),
    index('requests_cancelled_by_requester')
      .on(table.requesterId, table.startsAt, table.id)
      .where(sql`${table.status} = 'cancelled'`),
    index('requests_by_posting').on(table.requesterId, table.createdAt),
    index('requests_by_substitute')
      .on(table.substituteId, table.startsAt, table.id)
      .where(sql`${table.substituteId} is not null`),
    index('requests_open_by_start')
      .on(table.startsAt)
      .where(sql`${table.status} = 'open'`),
  ],
);
export type RequestRow = typeof requests.$inferSelect;

export const ofRequest = () =>
  uuid()
    .notNull()
    .references(() => requests.id, { onDelete: 'cascade' });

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
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    requestId: ofRequest(),
    /** The request's version as the withdrawal left it. */
    version: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.requestId] })],
);

/** The latest version that each person fetched of a class with new terms, for a claim that names none. */
export const fetchedVersions = pgTable(
  'fetched_versions',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    requestId: ofRequest(),
    version: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.requestId] })],
);
