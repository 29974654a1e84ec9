// Walks the database's own schema, so that neither the export nor deletion can forget a new table or column.
import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app';
import { everyRow } from '../../test/databases';
import { busyLeaver } from '../../test/leaver';
import { authenticate } from '../accounts/authenticate';
import { tablesOf } from '../database/catalog';
import { insertFile } from '../files/repository';
import { exportAccount } from './export';
import { SECTIONS } from './repository';

/** Tables that are in nobody's export, and why. */
const NOT_EXPORTED = {
  streets: 'public data',
  access_tokens: 'secrets, which go with their session',
  review_mailing: 'one date, about nobody',
  alert_jobs: 'work in hand, gone within moments',
};

/** Columns that an export leaves out: secrets, what may be another person's, and bookkeeping. */
const WITHHELD = {
  users: ['password_hash'],
  sessions: ['refresh_token_hash'],
  sign_in_codes: ['code_hash', 'network'],
  sign_in_attempts: ['network'],
  profiles: ['push_token', 'unsubscribe_token', 'search_text'],
  certifications: ['reviewed_by', 'announced'],
  blocks: ['blocker_id', 'blocked_id'],
  batches: ['digest'],
  requests: [
    'requester_id',
    'substitute_id',
    'version',
    'terms_version',
    'alert_round',
    'last_round_at',
    'post_digest',
    'edit_count',
    'edits_since',
    'fine_cell',
    'coarse_cell',
    'starts_on',
    'ends_at',
  ],
  notifications: ['position', 'request_version', 'alert_round', 'alerted_on', 'mail_due_at'],
  reports: ['position', 'reporter_id', 'reported_id', 'request_text', 'closed_by'],
  staff_actions: ['position', 'reviewer_id'],
  queued_mails: ['content', 'rank', 'position'],
};

/** These only name the row or its owner. */
const KEYS = ['id', 'user_id', 'owner_id', 'profile_id', 'mailbox_digest'];

/** The lists of an export that outlive the account. The privacy page must say so of each. */
const OUTLIVING = ['recentPosts', 'suspendedMailboxes'];

const app = useTestApp();

async function columnsWithoutRule(db) {
  const listed = Object.values(SECTIONS).flatMap(({ table, columns }) =>
    Object.values(columns).map(({ name }) => `${getTableName(table)}.${toSnakeCase(name)}`),
  );
  const exported = [...listed, 'files.content'];
  return (await tablesOf(db)).flatMap(({ name, columns }) => {
    const table = name.replace('public.', '');
    if (table in NOT_EXPORTED) return [];
    if (!exported.some((column) => column.startsWith(`${table}.`))) return [table];
    return columns
      .replaceAll('"', '')
      .split(', ')
      .filter((column) => !KEYS.includes(column) && !WITHHELD[table]?.includes(column))
      .map((column) => `${table}.${column}`)
      .filter((column) => !exported.includes(column));
  });
}

const filledListsOf = (exported) =>
  Object.keys(SECTIONS).filter((name) => [exported[name] ?? []].flat().length > 0);

test('every table and column is in SECTIONS, NOT_EXPORTED or WITHHELD', async () => {
  expect(await columnsWithoutRule(app.database.db)).toEqual([]);
});

test('a new table or column is noticed', async () => {
  const noticed = await app.database.transaction(async (tx) => {
    await tx.execute(sql`savepoint before`);
    await tx.execute(sql`create table hobbies (profile_id uuid)`);
    await tx.execute(sql`alter table profiles add nickname text`);
    const found = await columnsWithoutRule(tx);
    await tx.execute(sql`rollback to before`);
    return found;
  });
  expect(noticed).toEqual(expect.arrayContaining(['hobbies', 'profiles.nickname']));
});

test('deletion empties every list of the export, and leaves no trace in any table', async () => {
  const { leaver, other, traces } = await busyLeaver(app);
  const caller = await authenticate(app.services, await leaver.token());
  const rowsWithTraces = async () =>
    (await everyRow(app.database)).filter((row) => traces.some((trace) => row.includes(trace)));

  const { body } = await leaver.get('/account/export');
  expect(filledListsOf(body), 'busyLeaver needs a row in every list').toEqual(Object.keys(SECTIONS));
  expect(traces.filter((trace) => !JSON.stringify(body).includes(trace))).toEqual([]);
  expect((await rowsWithTraces()).filter((row) => row.split(':')[0] in NOT_EXPORTED)).toEqual([]);

  expect((await leaver.delete('/account')).status).toBe(204);

  expect(filledListsOf(await exportAccount(app.services, caller))).toEqual(OUTLIVING);
  expect(await rowsWithTraces()).toEqual([]);
  expect(await app.database.db.$count(sql`requests`, sql`paid_at is not null`)).toBe(0);
  expect((await other.get('/account/export')).body.files).toHaveLength(1);
});

test("an export holds no secret, and nothing private of the other party's", async () => {
  const { leaver, other } = await busyLeaver(app);
  const own = await leaver.get('/account/export');
  expect(own.headers.get('content-disposition')).toBe('attachment; filename="releve.json"');
  expect(JSON.stringify(own.body)).not.toMatch(/argon2|hash|token/i);

  const theirs = JSON.stringify((await other.get('/account/export')).body);
  const { email, userId, profileId, profile } = leaver;
  const hidden = [
    email,
    userId,
    profileId,
    profile.lastName,
    profile.phone,
    profile.baseLabel,
    'LeaverDoorCode',
  ];
  expect(hidden.filter((trace) => theirs.includes(trace))).toEqual([]);
  expect(theirs).not.toMatch(/"paidAt":"/);
});

test('an export holds each file whole, and names those whom one has blocked', async () => {
  const [person, other] = [await app.instructor(), await app.instructor({ firstName: 'Blocked' })];
  await person.post(`/requests/${(await app.postRequest(other)).id}/block`);
  const contents = [1, 600_001].map((size) => Buffer.alloc(size, 'é\0"sample'));
  const file = { ownerId: person.userId, mediaType: 'application/pdf', createdAt: app.clock.now() };
  for (const content of contents)
    await insertFile(app.database.db, { ...file, purpose: 'document', content });

  const { files, blocks } = (await person.get('/account/export')).body;
  expect(new Set(files.map(({ contentBase64 }) => contentBase64))).toEqual(
    new Set(contents.map((content) => content.toString('base64'))),
  );
  expect(blocks).toMatchObject([{ firstName: 'Blocked' }]);
  expect((await other.get('/account/export')).body).toMatchObject({ blocks: [], files: [] });
});

test('an account without a profile has an export too', async () => {
  const newcomer = await app.account();
  const { body } = await newcomer.get('/account/export');
  expect(body).toMatchObject({ account: { email: newcomer.email }, profile: null });
  expect(filledListsOf(body)).toEqual(['account', 'sessions']);
});
