import { readFileSync, rmSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestApp, type TestApp } from '../../test/app';
import { clientWith, type Client } from '../../test/client';
import { createDatabase, queryOnce } from '../../test/cluster';
import { engine } from '../../test/databases';
import { REVIEWER_EMAIL, SAMPLE_PDF } from '../../test/people';
import { releasedDataDir } from '../../test/releases/dataDir';
import { codesIn, visitorOf } from '../../test/signIn';
import { MIGRATIONS_FOLDER } from '../packaged';
import { rowsOf } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

const DUMP = readFileSync(new URL('../../test/releases/0.1.0.sql', import.meta.url), 'utf8');
const dataDir = releasedDataDir('0.1.0');

async function restoreAndMigrate() {
  if (engine.name === 'postgres') {
    const databaseUrl = await createDatabase(engine.url);
    await queryOnce(databaseUrl, DUMP);
    return { database: await openPostgres(databaseUrl), databaseUrl };
  }
  return { database: await openEmbedded(dataDir), databaseUrl: '' };
}

let app: TestApp;
let requester: Client;
let substitute: Client;
const signedIn = ({ body }) => clientWith(app.url, body.accessToken);
const itemsOf = async (client: Client, path: string) => (await client.get(path)).body.items;

beforeAll(async () => {
  app = await startTestApp(await restoreAndMigrate());
  requester = signedIn(await visitorOf(app).refresh('sample-refresh-token'));
  substitute = signedIn(await visitorOf(app).signIn('substitute@example.org'));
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

test('sessions, passwords, profiles and files are kept', async () => {
  const me = (await substitute.get('/me')).body;
  expect(me).toMatchObject({
    profile: { firstName: 'Substitute', phone: '+33639980002', radiusKm: 15, verificationStatus: 'verified' },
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

  const alerts = (await itemsOf(substitute, '/me/notifications')).filter(({ kind }) => kind === 'new_nearby');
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

test('a queued mail leaves, and its code opens the review queue', async () => {
  const mail = (await app.takeMails()).find(({ to }) => to === REVIEWER_EMAIL);
  const reviewer = signedIn(await visitorOf(app).verify(REVIEWER_EMAIL, codesIn(mail)[0]));
  expect(await itemsOf(reviewer, '/review/certifications')).toMatchObject([{ discipline: 'aqua' }]);
});

test('imported streets are still found', async () => {
  const { body } = await requester.get(
    `/geo/resolve?address=${encodeURIComponent('12 rue des Exemples, St Etienne')}`,
  );
  expect(body).toMatchObject({ precision: 'number', lat: 45.44, lng: 4.39 });
});
