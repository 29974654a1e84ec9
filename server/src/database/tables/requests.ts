import { DISCIPLINES, PRECISIONS, REQUEST_STATUSES } from '@releve/core';
import { check, doublePrecision, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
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
    precision: text({ enum: PRECISIONS }).notNull(),
    timeZone: text().notNull(),
    discipline: text({ enum: DISCIPLINES }).notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    durationMin: smallint().notNull(),
    payCents: integer().notNull(),
    currency: text({ enum: ['EUR'] })
      .notNull()
      .default('EUR'),
    notes: text(),
    coveredAt: instant(),
    cancelledAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('requests_status', isOneOf(table.status, REQUEST_STATUSES)),
    index('requests_by_requester').on(table.requesterId, table.startsAt, table.id),
    index('requests_by_substitute').on(table.substituteId, table.startsAt, table.id),
  ],
);
export type RequestRow = typeof requests.$inferSelect;
