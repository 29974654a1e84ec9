import { DISCIPLINES, LOCALES, VERIFICATION_STATUSES } from '@releve/core';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';
import { RADIUS_BOX } from '../radiusBox';
import { accounts } from './accounts';
import { files } from './files';

export const profiles = pgTable(
  'profiles',
  {
    id: randomId(),
    accountId: uuid('user_id')
      .notNull()
      .unique('profiles_userId_unique')
      .references(() => accounts.id, { onDelete: 'cascade' }),
    firstName: text().notNull(),
    lastName: text().notNull(),
    /** From the names and the account's address: see `searchTextOf`. */
    searchText: text().notNull(),
    phone: text(),
    photoId: uuid().references(() => files.id, { onDelete: 'set null' }),
    disciplines: text({ enum: DISCIPLINES }).array().notNull(),
    baseLabel: text().notNull(),
    baseLat: doublePrecision().notNull(),
    baseLng: doublePrecision().notNull(),
    radiusKm: smallint().notNull(),
    available: boolean().notNull().default(true),
    verificationStatus: text({ enum: VERIFICATION_STATUSES }).notNull().default('none'),
    suspendedAt: instant(),
    suspensionReason: text(),
    locale: text({ enum: LOCALES }).notNull(),
    alertBanners: boolean().notNull().default(true),
    alertEmails: boolean().notNull().default(true),
    /** In every alert's mail. All that it allows is to turn `alertEmails` off. */
    unsubscribeToken: uuid().notNull().defaultRandom().unique('profiles_by_unsubscribe_token'),
    pushToken: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('profiles_by_photo').on(table.photoId),
    index('profiles_by_age').on(table.createdAt, table.id),
    index('profiles_to_alert')
      .using('gist', RADIUS_BOX)
      .where(sql`${table.available} and ${table.verificationStatus} = 'verified'`),
  ],
);
export type ProfileRow = typeof profiles.$inferSelect;

/** The column of a row that is deleted with its profile. */
export const ofProfile = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const availabilitySlots = pgTable(
  'availability_slots',
  {
    id: randomId(),
    profileId: ofProfile(),
    weekday: smallint().notNull(),
    startMin: smallint().notNull(),
    endMin: smallint().notNull(),
  },
  (table) => [index('slots_by_profile').on(table.profileId, table.weekday, table.startMin, table.endMin)],
);
