import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { everyRow } from '../../test/databases';
import { notificationsOf } from '../../test/notifications';
import { northOfParis } from '../../test/people';
import { applyMove } from '../../test/requests';
import { heardSoFar, socketOf } from '../../test/socket';
import { certifications } from '../database/tables/certifications';
import { covering, moveRequest } from './move';
import { readRequest } from './repository';

const app = useTestApp();

it('leaves each notification the class as it was then, with its present status', async () => {
  const [author, substitute] = [await app.verified(), await app.verified()];
  const { id } = await app.postRequest(author, { payCents: 3000 });
  await applyMove(app, id, { change: { payCents: 4000 } });
  await substitute.post(`/requests/${id}/claim`);
  await applyMove(app, id, { change: { payCents: 5000 } });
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
  await applyMove(app, id, { change: { venueName: 'Insult again' } });
  await applyMove(app, id, { change: { venueName: 'Hidden' }, erasesHistory: true });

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

it.each([
  [{ notes: 'Bring a mat' }, '200'],
  [{ payCents: 3501 }, '200'],
  [{ payCents: 3499 }, '412 outdated'],
  [{ durationMin: 45 }, '412 outdated'],
  [{ venueName: 'Another studio' }, '412 outdated'],
  [{ startsAt: new Date('2027-03-02T09:15Z') }, '412 outdated'],
])('answers a claim made before the change %j with %s', async (change, outcome) => {
  const claimant = await app.verified();
  const { id } = await app.postRequest(await app.instructor());
  await applyMove(app, id, { change });
  expect(outcomeOf(await claimant.post(`/requests/${id}/claim?version=1`))).toBe(outcome);
  expect(outcomeOf(await claimant.post(`/requests/${id}/claim?version=2`))).toBe('200');
});

it('removes a class from the lists that held only its old venue', async () => {
  const { id } = await app.postRequest(await app.instructor());
  const listeners = [];
  for (const metres of [-10_000, 5000, 50_000]) {
    const person = await app.instructor({ baseLat: northOfParis(metres).lat });
    listeners.push({ person, live: await socketOf(app.url, person) });
  }

  await applyMove(app, id, { change: northOfParis(10_000) });

  expect(await Promise.all(listeners.map(({ person, live }) => heardSoFar(app, live, person)))).toMatchObject(
    [
      [{ type: 'request.removed', id, version: 2 }],
      [{ type: 'request.new', request: { id, version: 2 } }],
      [],
    ],
  );
});

it('refuses a third claim from someone who has handed the class back twice', async () => {
  const [fickle, other] = [await app.verified(), await app.verified()];
  const { id } = await app.postRequest(await app.instructor());
  const outcomes = [];
  for (const action of ['claim', 'withdraw', 'withdraw', 'claim', 'withdraw', 'claim']) {
    outcomes.push(outcomeOf(await fickle.post(`/requests/${id}/${action}`)));
  }

  expect(outcomes).toEqual([...Array(5).fill('200'), '403 withdrew_twice']);
  expect((await fickle.get(`/requests/${id}`)).body.coverBlock).toBe('withdrew_twice');
  expect(outcomeOf(await other.post(`/requests/${id}/claim`))).toBe('200');
});
