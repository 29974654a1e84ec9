import { DISCIPLINES, PRECISIONS } from '@releve/core';
import { doublePrecision, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { profiles } from './profiles';

export const timetableEntries = pgTable(
  'timetable_entries',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** Chosen by the client, and unique only within one timetable. */
    id: uuid().notNull(),
    weekday: smallint().notNull(),
    startMin: smallint().notNull(),
    durationMin: smallint().notNull(),
    discipline: text({ enum: DISCIPLINES }).notNull(),
    venueName: text().notNull(),
    venueAddress: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    precision: text({ enum: PRECISIONS }).notNull(),
    timeZone: text().notNull(),
    payCents: integer().notNull(),
    title: text(),
    notes: text(),
    privateNotes: text(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.id] })],
);
