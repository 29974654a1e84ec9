import { readFileSync, rmSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { START, startTestApp, type TestApp } from '../../test/app';
import { clientWith, outcomeOf, type Client } from '../../test/client';
import { createDatabase, queryOnce } from '../../test/cluster';
import { engine } from '../../test/databases';
import { REVIEWER_EMAIL, SAMPLE_PDF } from '../../test/people';
import { releasedDataDir } from '../../test/releases/dataDir';
import { codesIn, visitorOf } from '../../test/signIn';
import { MIGRATIONS_FOLDER } from '../packaged';
import { tablesOf } from './catalog';
import { rowsOf } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

const dumpOf = (version: string) =>
  readFileSync(new URL(`../../test/releases/${version}.sql`, import.meta.url), 'utf8');

async function restoreAndMigrate(version: string, dataDir: string) {
  if (engine.name === 'postgres') {
    const databaseUrl = await createDatabase(engine.url);
    await queryOnce(databaseUrl, dumpOf(version));
    return { database: await openPostgres(databaseUrl), databaseUrl };
  }
  return { database: await openEmbedded(dataDir), databaseUrl: '' };
}

let app: TestApp;
let rowCounts: Record<string, number>;
let requester: Client;
let substitute: Client;
let reviewer: Client;
const signedIn = ({ body }) => clientWith(app.url, body.accessToken);
const itemsOf = async (client: Client, path: string) => (await client.get(path)).body.items;

/** Opens what a release stored, and tests what every release has. */
function useRelease(version: string) {
  let dataDir: string;
  beforeAll(async () => {
    dataDir = releasedDataDir(version);
    app = await startTestApp(await restoreAndMigrate(version, dataDir));
    rowCounts = {};
    for (const { name } of await tablesOf(app.database.db)) {
      rowCounts[name] = (await rowsOf(app.database.db, sql.raw(`select 1 from ${name}`))).length;
    }
    requester = signedIn(await visitorOf(app).refresh('sample-refresh-token'));
    substitute = signedIn(await visitorOf(app).signIn('substitute@example.org'));
    const [code] = (await app.takeMails()).filter(({ to }) => to === REVIEWER_EMAIL).flatMap(codesIn);
    reviewer = signedIn(await visitorOf(app).verify(REVIEWER_EMAIL, code));
  });
  afterAll(async () => {
    await app.close();
    rmSync(dataDir, { recursive: true });
  });

  test('no released migration has been edited', async () => {
    const applied = await rowsOf(
      app.database.db,
      sql`select hash from drizzle.__drizzle_migrations order by id`,
    );
    const files = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
    expect(applied).toEqual(files.map(({ hash }) => ({ hash })));
  });

  test('a queued mail leaves, and its code opens the review queue', async () => {
    expect(await itemsOf(reviewer, '/review/certifications')).toMatchObject([{ discipline: 'aqua' }]);
  });

  test('staff find a member by name and address', async () => {
    expect(await itemsOf(reviewer, '/review/members?q=SAMPLE+substitute@')).toMatchObject([
      { firstName: 'Substitute' },
    ]);
  });

  test('imported streets are still found', async () => {
    const { body } = await requester.get(
      `/geo/resolve?address=${encodeURIComponent('12 rue des Exemples, St Etienne')}`,
    );
    expect(body).toMatchObject({ precision: 'number', lat: 45.44, lng: 4.39 });
  });
}

describe('0.1.0', () => {
  useRelease('0.1.0');

  test('sessions, passwords, profiles and files are kept', async () => {
    const me = (await substitute.get('/me')).body;
    expect(me).toMatchObject({
      profile: {
        firstName: 'Substitute',
        phone: '+33639980002',
        radiusKm: 15,
        verificationStatus: 'verified',
      },
      slots: [{ weekday: 2, startMin: 480, endMin: 1440 }],
    });
    expect(
      me.certifications.map((one) => [one.discipline, one.status, one.expiresOn, one.rejectReason]).sort(),
    ).toEqual([
      ['aqua', 'pending', '2028-06-30', null],
      ['pilates', 'rejected', '2028-06-30', 'Not on the document'],
      ['yoga', 'approved', '2028-06-30', null],
    ]);
    expect((await substitute.get(me.certifications[0].fileUrl)).body).toEqual(SAMPLE_PDF);
    const photo = await requester.get((await requester.get('/me')).body.profile.photoUrl);
    expect(photo.headers.get('content-type')).toBe('image/jpeg');
  });

  test('classes and notifications are kept, and an open class can still be found and claimed', async () => {
    expect(await itemsOf(substitute, '/me/covers')).toMatchObject([
      {
        startsAt: '2027-03-02T17:00:00.000Z',
        payCents: 3550,
        notes: 'Code à l’entrée 🧘',
        contact: { email: 'requester@example.org' },
      },
    ]);
    expect(await itemsOf(requester, '/me/requests?segment=cancelled')).toMatchObject([
      { venueName: 'Cancelled studio' },
    ]);
    const notifications = await itemsOf(requester, '/me/notifications');
    expect(notifications.map(({ kind }) => kind)).toEqual(['withdrawn', 'covered', 'covered']);

    expect(notifications[0].request).toMatchObject({ venueName: 'Reopened studio', status: 'open' });
    expect((await itemsOf(substitute, '/me/notifications')).slice(-2)).toMatchObject([
      { certification: { status: 'rejected', rejectReason: 'Not on the document' } },
      { certification: { discipline: 'yoga', status: 'approved', expiresOn: '2028-06-30' } },
    ]);

    const alerts = (await itemsOf(substitute, '/me/notifications')).filter(
      ({ kind }) => kind === 'new_nearby',
    );
    expect(alerts).toMatchObject(
      [0, 1490, 0].map((distanceM) => ({ distanceM, classCount: 1, batchId: null })),
    );

    for (const radiusKm of [5, 100]) {
      const cards = await itemsOf(substitute, `/requests?radiusKm=${radiusKm}&from=2027-03-02&to=2027-03-02`);
      expect(cards).toMatchObject([{ venueName: 'Reopened studio', distanceM: 1490, version: 3 }]);
    }
    const { requestId } = notifications[0];
    expect((await substitute.post(`/requests/${requestId}/withdraw`)).status).toBe(200);
    expect((await substitute.post(`/requests/${requestId}/claim`)).body).toMatchObject({
      status: 'covered',
      myCover: true,
    });
    expect((await itemsOf(requester, '/me/notifications'))[0]).toMatchObject({ kind: 'covered', requestId });
  });
});

describe('0.2.0', () => {
  useRelease('0.2.0');

  const atVenue = (items, name: string) => items.find(({ venueName }) => venueName === name);
  const alertAt = async (name: string) =>
    (await itemsOf(substitute, '/me/notifications')).find(
      ({ kind, request }) => kind === 'new_nearby' && request.venueName === name,
    );

  test('every table keeps all its rows', () => {
    const dump = dumpOf('0.2.0');
    const inserts = [...dump.matchAll(/^INSERT INTO (public\.\w+) .*\n((?:\t.*\n)+)/gm)];
    expect(inserts).toHaveLength([...dump.matchAll(/^CREATE TABLE public\./gm)].length);
    expect(rowCounts).toMatchObject(
      Object.fromEntries(inserts.map(([, table, rows]) => [table, rows.trim().split('\n').length])),
    );
  });

  test('a timetable, a batch and its alert are kept', async () => {
    expect(await itemsOf(requester, '/me/timetable')).toMatchObject([
      { weekday: 2, startMin: 1080, title: 'Yoga du soir' },
    ]);
    const batches = await itemsOf(requester, '/me/batches');
    expect(batches).toMatchObject([{ firstDay: '2027-03-09', lastDay: '2027-03-16', classCount: 2 }]);
    expect(await alertAt('Batch studio')).toMatchObject({
      batchId: batches[0].id,
      classCount: 2,
      openCount: 2,
    });
  });

  test('covers keep their private notes, their request for release and their paid mark', async () => {
    expect(atVenue(await itemsOf(substitute, '/me/covers'), 'Covered studio')).toMatchObject({
      title: 'Yoga du soir',
      privateNotes: 'Code à l’entrée 🧘',
      releaseAskedAt: START,
    });
    const { months } = (await substitute.get('/me/earnings?year=2027')).body;
    expect(months[1]).toMatchObject({ classCount: 1, earnedCents: 3550, paidCents: 3550 });
  });

  test('an edited class keeps its former terms, and who has seen the new ones', async () => {
    const edited = atVenue(await itemsOf(requester, '/me/requests'), 'Edited studio');
    expect(edited).toMatchObject({ payCents: 3000, seenCount: 1 });
    expect((await alertAt('Edited studio')).request.payCents).toBe(4000);
    expect(outcomeOf(await substitute.post(`/requests/${edited.id}/claim?version=1`))).toBe('412 outdated');
    expect(outcomeOf(await substitute.post(`/requests/${edited.id}/claim`))).toBe('200');
  });

  test('a block and two withdrawals still bar a claim', async () => {
    expect(await itemsOf(substitute, '/me/blocks')).toMatchObject([{ firstName: 'Blocked' }]);
    const [hidden] = await itemsOf(
      signedIn(await visitorOf(app).signIn('blocked@example.org')),
      '/me/requests',
    );
    expect(outcomeOf(await substitute.post(`/requests/${hidden.id}/claim`))).toBe('404 not_found');
    const reopened = atVenue(await itemsOf(requester, '/me/requests'), 'Reopened studio');
    expect(outcomeOf(await substitute.post(`/requests/${reopened.id}/claim`))).toBe('403 withdrew_twice');
  });

  test('a report, a removal and a suspension are kept', async () => {
    const reports = await itemsOf(reviewer, '/review/reports');
    expect(reports).toMatchObject([{ reason: 'An advertisement', request: { removed: true } }]);
    const { actions } = (await reviewer.get(`/review/members/${reports[0].reported.id}`)).body;
    expect(actions.map(({ kind, reason }) => [kind, reason]).sort()).toEqual([
      ['remove', 'Not a class'],
      ['suspend', 'Posts advertisements'],
    ]);
    const suspended = signedIn(await visitorOf(app).signIn('suspended@example.org'));
    expect(outcomeOf(await suspended.get('/requests'))).toBe('403 suspended');
  });

  test('a waiting round of alerts still runs', async () => {
    expect(await alertAt('Unannounced studio')).toBeUndefined();
    await app.sendAlerts();
    expect(await alertAt('Unannounced studio')).toMatchObject({ readAt: null });
  });
});
