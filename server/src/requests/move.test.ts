import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { everyRow } from '../../test/databases';
import { notificationsOf } from '../../test/notifications';
import { certifications } from '../database/tables/certifications';
import { covering, moveRequest, type Move } from './move';
import { lockRequest, readRequest } from './repository';

const app = useTestApp();

const apply = (id: string, move: Move) =>
  app.database.transaction(async (tx) => moveRequest(tx, await lockRequest(tx, id), move, app.clock.now()));

it('leaves each notification the class as it was then, with its present status', async () => {
  const [author, substitute] = [await app.verified(), await app.verified()];
  const { id } = await app.postRequest(author, { payCents: 3000 });
  await apply(id, { change: { payCents: 4000 } });
  await substitute.post(`/requests/${id}/claim`);
  await apply(id, { change: { payCents: 5000 } });
  await author.post(`/requests/${id}/cancel`);

  const paying = (payCents) => [{ request: { payCents, status: 'cancelled' }, certification: null }];
  expect(await notificationsOf(substitute, 'new_nearby')).toMatchObject(paying(3000));
  expect(await notificationsOf(author, 'covered')).toMatchObject(paying(4000));
  expect(await notificationsOf(substitute, 'cancelled')).toMatchObject(paying(5000));
});

it('leaves a verdict as it was given', async () => {
  const person = await app.instructor();
  const { id } = await app.certify(person, { status: 'pending' });
  await (await app.reviewer()).post(`/review/certifications/${id}/approve`);
  await app.database.db.update(certifications).set({ status: 'rejected' }).where(eq(certifications.id, id));

  expect(await notificationsOf(person, 'certification_reviewed')).toMatchObject([
    { certification: { id, status: 'approved' }, request: null, requestId: null },
  ]);
});

it('can erase a text from every table', async () => {
  const reader = await app.verified();
  const { id } = await app.postRequest(await app.verified(), { venueName: 'Insult' });
  await apply(id, { change: { venueName: 'Insult again' } });
  await apply(id, { change: { venueName: 'Hidden' }, erasesHistory: true });

  expect((await everyRow(app.database)).join()).not.toContain('Insult');
  expect(await notificationsOf(reader, 'new_nearby')).toMatchObject([{ request: { venueName: 'Hidden' } }]);
});

it('refuses to move a row that has changed since it was read', async () => {
  const [winner, loser] = [await app.verified(), await app.verified()];
  const { id } = await app.postRequest(await app.instructor());
  const stale = await readRequest(app.database.db, id);
  await winner.post(`/requests/${id}/claim`);

  const now = app.clock.now();
  await expect(moveRequest(app.database.db, stale, covering(loser.profileId, now), now)).rejects.toThrow(
    'lock',
  );
  expect((await winner.get(`/requests/${id}`)).body.myCover).toBe(true);
});
