import { CERTIFICATION_STATUSES, DISCIPLINES } from '@releve/core';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';
import { accounts } from './accounts';
import { files } from './files';
import { profiles } from './profiles';

export const certifications = pgTable(
  'certifications',
  {
    id: randomId(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    discipline: text({ enum: DISCIPLINES }).notNull(),
    number: text().notNull(),
    issuer: text().notNull(),
    expiresOn: date().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    /** The document that gives way once this is approved. It may be gone already. */
    replacesFileId: uuid(),
    status: text({ enum: CERTIFICATION_STATUSES }).notNull().default('pending'),
    rejectReason: text(),
    reviewedBy: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    reviewedAt: instant(),
    /** Reviewers have been mailed since it arrived. */
    announced: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('certifications_by_profile').on(table.profileId, table.discipline, table.status, table.expiresOn),
    index('certifications_by_file').on(table.fileId),
    index('certifications_by_reviewer').on(table.reviewedBy),
    index('certifications_by_expiry')
      .on(table.expiresOn)
      .where(sql`${table.status} = 'approved'`),
    index('certifications_by_approval')
      .on(table.reviewedAt)
      .where(sql`${table.status} = 'approved'`),
    index('certifications_pending')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'pending'`),
  ],
);
export type CertificationRow = typeof certifications.$inferSelect;

/** One row: when reviewers were last told that documents wait. */
export const reviewMailing = pgTable('review_mailing', {
  id: smallint().primaryKey().default(1),
  mailedAt: instant().notNull(),
});
