import { DISCIPLINES, REPORT_KINDS, STAFF_ACTION_KINDS, type RequestText } from '@releve/core';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';
import { accounts } from './accounts';
import { profiles } from './profiles';
import { requests } from './requests';

const orderOfWriting = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
const aProfile = () => uuid().references(() => profiles.id, { onDelete: 'cascade' });
const aRequest = () => uuid().references(() => requests.id, { onDelete: 'cascade' });
const aReviewer = () => uuid().references(() => accounts.id, { onDelete: 'set null' });

/** A report goes with the account of either person. */
export const reports = pgTable(
  'reports',
  {
    id: randomId(),
    position: orderOfWriting(),
    kind: text({ enum: REPORT_KINDS }).notNull(),
    reporterId: aProfile(),
    reportedId: aProfile(),
    requestId: aRequest(),
    /** A copy, so that an edit cannot hide what was reported. Closing the report or removing the class erases it. */
    requestText: jsonb().$type<RequestText>(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    closedBy: aReviewer(),
    closedAt: instant(),
  },
  (table) => [
    index('reports_open')
      .on(table.position)
      .where(sql`${table.closedAt} is null`),
    index('reports_by_reporter').on(table.reporterId, table.createdAt),
    index('reports_by_reported').on(table.reportedId),
    index('reports_by_request').on(table.requestId),
    uniqueIndex('one_open_name_change')
      .on(table.reportedId)
      .where(sql`${table.kind} = 'name_change' and ${table.closedAt} is null`),
  ],
);

export const staffActions = pgTable(
  'staff_actions',
  {
    id: randomId(),
    position: orderOfWriting(),
    kind: text({ enum: STAFF_ACTION_KINDS }).notNull(),
    /** Null for the removal of a class whose author had deleted their account. */
    profileId: aProfile(),
    requestId: aRequest(),
    discipline: text({ enum: DISCIPLINES }),
    reason: text().notNull(),
    reviewerId: aReviewer(),
    createdAt: instant().notNull(),
  },
  (table) => [index('staff_actions_by_profile').on(table.profileId, table.position)],
);

/** All that is left of a suspension once the account is deleted. A new profile at that mailbox starts suspended. */
export const suspendedMailboxes = pgTable('suspended_mailboxes', { mailboxDigest: text().primaryKey() });
