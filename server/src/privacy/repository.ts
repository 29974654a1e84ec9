import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { DbClient } from '../database/database';
import { accounts, sessions, signInAttempts, signInCodes } from '../database/tables/accounts';
import { blockCounts, blocks } from '../database/tables/blocks';
import { certifications } from '../database/tables/certifications';
import { files } from '../database/tables/files';
import { queuedMails } from '../database/tables/mail';
import { alertCounts, notifications } from '../database/tables/notifications';
import { availabilitySlots, profiles } from '../database/tables/profiles';
import {
  batches,
  fetchedVersions,
  recentPosts,
  requestRevisions,
  requests,
  requestViews,
  withdrawals,
} from '../database/tables/requests';
import { reports, staffActions, suspendedMailboxes } from '../database/tables/staff';
import { timetableEntries } from '../database/tables/timetable';

/** What a row can know a person by. */
interface Identity {
  accountId: string;
  profileId: string | undefined;
  email: string;
  mailboxDigest: string;
}

export interface Section {
  table: PgTable;
  key: keyof Identity;
  where: (value: string) => SQL;
  columns: Record<string, PgColumn>;
  /** What is read from other tables. */
  lookedUp?: Record<string, SQL>;
}

/** The rows of `table` whose `owner` is the person's `key`. Only the columns named leave the database. */
function section<Table extends PgTable>(
  table: Table,
  [owner, key]: [PgColumn | Section['where'], keyof Identity],
  names: (keyof Table['_']['columns'])[],
): Section {
  return {
    table,
    key,
    where: typeof owner === 'function' ? owner : (value) => eq(owner, value),
    columns: Object.fromEntries(
      Object.entries(getTableColumns(table)).filter(([name]) => names.includes(name)),
    ),
  };
}

const VENUE = ['venueName', 'venueAddress', 'city', 'lat', 'lng', 'precision', 'timeZone'] as const;
const OFFER = ['id', 'discipline', 'title', ...VENUE, 'durationMin', 'payCents', 'notes'] as const;
const REQUEST = [
  ...OFFER,
  'currency',
  'startsAt',
  'status',
  'coveredAt',
  'releaseAskedAt',
  'cancelledAt',
  'removedAt',
] as const;

const revisesRequestOf = (profileId: string) =>
  sql`${requestRevisions.requestId} in (select id from requests where requester_id = ${profileId})`;

/** Any other report on a person is withheld from them, since its words or its class would give its author away. */
const isNameChangeOf = (profileId: string) =>
  sql`${reports.reportedId} = ${profileId} and ${reports.kind} = 'name_change'`;

/** A person's export, list by list. `personalData.test.ts` fails on a column that is neither here nor withheld. */
// prettier-ignore
export const SECTIONS: Record<string, Section> = {
  account: section(accounts, [accounts.id, 'accountId'], ['id', 'email', 'createdAt']),
  profile: section(profiles, [profiles.id, 'profileId'], [
    'id', 'firstName', 'lastName', 'phone', 'photoId', 'disciplines', 'baseLabel', 'baseLat', 'baseLng', 'radiusKm',
    'available', 'verificationStatus', 'locale', 'alertBanners', 'alertEmails', 'createdAt', 'suspendedAt',
    'suspensionReason',
  ]),
  slots: section(availabilitySlots, [availabilitySlots.profileId, 'profileId'], ['weekday', 'startMin', 'endMin']),
  timetable: section(timetableEntries, [timetableEntries.profileId, 'profileId'], [
    ...OFFER, 'privateNotes', 'weekday', 'startMin',
  ]),
  certifications: section(certifications, [certifications.profileId, 'profileId'], [
    'id', 'discipline', 'number', 'issuer', 'expiresOn', 'fileId', 'replacesFileId', 'status', 'rejectReason',
    'reviewedAt', 'createdAt',
  ]),
  reviews: section(certifications, [certifications.reviewedBy, 'accountId'], ['id', 'status', 'reviewedAt']),
  files: section(files, [files.ownerId, 'accountId'], ['id', 'purpose', 'mediaType', 'createdAt']),
  requests: section(requests, [requests.requesterId, 'profileId'], [...REQUEST, 'privateNotes', 'batchId', 'createdAt']),
  batches: section(batches, [batches.profileId, 'profileId'], ['id', 'requestIds']),
  requestRevisions: section(requestRevisions, [revisesRequestOf, 'profileId'], ['requestId', 'lastVersion', 'card']),
  covers: section(requests, [requests.substituteId, 'profileId'], [...REQUEST, 'paidAt']),
  withdrawals: section(withdrawals, [withdrawals.profileId, 'profileId'], ['requestId', 'version', 'times']),
  requestViews: section(requestViews, [requestViews.profileId, 'profileId'], ['requestId', 'alertRound']),
  fetchedVersions: section(fetchedVersions, [fetchedVersions.profileId, 'profileId'], ['requestId', 'version']),
  blocks: {
    ...section(blocks, [blocks.blockerId, 'profileId'], ['id', 'createdAt']),
    lookedUp: { firstName: sql`(select first_name from profiles where profiles.id = blocked_id)` },
  },
  blockCounts: section(blockCounts, [blockCounts.profileId, 'profileId'], ['day', 'made']),
  recentPosts: section(recentPosts, [recentPosts.mailboxDigest, 'mailboxDigest'], ['postedAt']),
  notifications: section(notifications, [notifications.profileId, 'profileId'], [
    'id', 'kind', 'requestId', 'otherRequestIds', 'certificationId', 'facts', 'distanceM', 'classCount', 'readAt',
    'createdAt',
  ]),
  reports: section(reports, [reports.reporterId, 'profileId'], ['kind', 'requestId', 'reason', 'createdAt', 'closedAt']),
  nameChanges: section(reports, [isNameChangeOf, 'profileId'], ['reason', 'createdAt', 'closedAt']),
  staffActions: section(staffActions, [staffActions.profileId, 'profileId'], [
    'kind', 'requestId', 'discipline', 'reason', 'createdAt',
  ]),
  suspendedMailboxes: section(suspendedMailboxes, [suspendedMailboxes.mailboxDigest, 'mailboxDigest'], ['mailboxDigest']),
  actionsAsReviewer: section(staffActions, [staffActions.reviewerId, 'accountId'], ['kind', 'createdAt']),
  reportsClosed: section(reports, [reports.closedBy, 'accountId'], ['id', 'closedAt']),
  alertCounts: section(alertCounts, [alertCounts.profileId, 'profileId'], ['day', 'sent']),
  queuedMails: section(queuedMails, [queuedMails.to, 'email'], ['to', 'attempts', 'dueAt', 'expiresAt']),
  sessions: section(sessions, [sessions.accountId, 'accountId'], ['openedWith', 'createdAt', 'expiresAt']),
  signInCodes: section(signInCodes, [signInCodes.email, 'email'], ['email', 'tries', 'triesFromElsewhere', 'expiresAt']),
  signInAttempts: section(signInAttempts, [signInAttempts.email, 'email'], ['email', 'kind', 'madeAt']),
};

export async function rowsOfSection(
  db: DbClient,
  { table, key, where, columns, lookedUp }: Section,
  identity: Identity,
) {
  const value = identity[key];
  return value === undefined
    ? []
    : db
        .select({ ...columns, ...lookedUp })
        .from(table)
        .where(where(value));
}
