import { HOUR_MS } from '@releve/core';
import { eq, sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { notificationKindsOf } from '../../test/requests';
import { several } from '../../test/several';
import { rowsOf } from '../database/database';
import { sqlStateOf } from '../database/failures';
import { profiles } from '../database/tables/profiles';
import { lockProfile } from '../profiles/repository';
import { expireStartedRequests } from './expiry';
import { covering, moveRequest } from './move';
import { lockRequest } from './repository';

const app = useTestApp();

const act = async (person, action, { id }) => outcomeOf(await person.post(`/requests/${id}/${action}`));
const hoursAhead = (hours) => ({
  startsAt: new Date(app.clock.now().getTime() + hours * HOUR_MS).toISOString(),
});

/** Confirms a substitute, whatever the rules say. */
const cover = async (tx, { id }, { profileId }) =>
  moveRequest(tx, await lockRequest(tx, id), covering(profileId, app.clock.now()), app.clock.now());

/** Sends `call` while `hold` has its locks, and commits once the call is waiting for one of them. */
async function behind(hold, call, meanwhile = () => {}) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const { answer } = await app.database.transaction(async (tx) => {
    await hold(tx);
    const answer = call();
    await vi.waitUntil(async () => (await rowsOf(app.database.db, waiting)).length > 0, {
      timeout: 30_000,
    });
    meanwhile();
    return { answer };
  });
  return answer;
}

it('sees an overlapping cover that was committed while the claim waited', async () => {
  const [requester, claimant] = [await app.instructor(), await app.verified()];
  const [first, second] = await several(2, () => app.postRequest(requester));
  const outcome = await behind(
    async (tx) => {
      await lockProfile(tx, claimant.profileId);
      await cover(tx, first, claimant);
    },
    () => act(claimant, 'claim', second),
  );
  expect(outcome).toBe('403 overlap');
});

it('sees that the claimant became unavailable while the claim waited', async () => {
  const [request, claimant] = [await app.postRequest(await app.instructor()), await app.verified()];
  const outcome = await behind(
    (tx) => tx.update(profiles).set({ available: false }).where(eq(profiles.id, claimant.profileId)),
    () => act(claimant, 'claim', request),
  );
  expect(outcome).toBe('403 unavailable');
});

it('sees that the class started while the claim waited', async () => {
  const [request, claimant] = [await app.postRequest(await app.instructor()), await app.verified()];
  app.clock.set(new Date(Date.parse(request.startsAt) - 1));
  const outcome = await behind(
    (tx) => lockRequest(tx, request.id),
    () => act(claimant, 'claim', request),
    () => app.clock.advance(1),
  );
  expect(outcome).toBe('410 request_closed');
});

it('tells a substitute who was confirmed while the cancellation waited', async () => {
  const [requester, claimant] = [await app.instructor(), await app.verified({ slots: [] })];
  const request = await app.postRequest(requester);
  await behind(
    (tx) => cover(tx, request, claimant),
    () => act(requester, 'cancel', request),
  );
  expect(await notificationKindsOf(claimant, request.id)).toEqual(['cancelled']);
});

it('refuses overlapping covers in the database itself', async () => {
  const [requester, claimant] = [await app.instructor(), await app.verified()];
  const [first, second] = await several(2, () => app.postRequest(requester));
  await cover(app.database.db, first, claimant);
  expect(await cover(app.database.db, second, claimant).catch(sqlStateOf)).toBe('23P01');
});

it('sweeps past a locked class rather than wait for it', async () => {
  const requester = await app.instructor();
  const [locked, free] = await several(2, () => app.postRequest(requester));
  app.clock.set(locked.startsAt);
  await app.database.transaction(async (tx) => {
    await lockRequest(tx, locked.id);
    await expireStartedRequests(app.services);
  });
  const versionOf = async ({ id }) => (await requester.get(`/requests/${id}`)).body.version;
  expect([await versionOf(locked), await versionOf(free)]).toEqual([1, 2]);
});

it('never deadlocks when neighbours post, claim, withdraw and cancel across each other', async () => {
  const people = await several(8, () => app.verified());
  const transaction = app.database.transaction;
  const deadlocks = [];
  const spy = vi.spyOn(app.database, 'transaction').mockImplementation((work) =>
    transaction((tx) =>
      work(tx).catch((error) => {
        if (sqlStateOf(error) === '40P01') deadlocks.push(error);
        throw error;
      }),
    ),
  );

  for (let round = 0; round < 5; round++) {
    const requests = await several(8, (n) => app.postRequest(people[n], hoursAhead(24 + 16 * round + 2 * n)));
    const outcomes = await several(8, async (n) => {
      const [theirs, alsoTheirs] = [requests[n ^ 1], requests[(n + 2) % 8]];
      return [
        await act(people[n], 'claim', theirs),
        await act(people[n], 'withdraw', theirs),
        await act(people[n], 'claim', alsoTheirs),
        await act(people[n], 'cancel', requests[n]),
      ];
    });
    expect(outcomes.flat().filter((outcome) => outcome >= '500')).toEqual([]);
  }
  spy.mockRestore();
  expect(deadlocks).toEqual([]);
});

it('deletes two accounts that cover each other at once, and leaves neither class open', async () => {
  const witness = await app.verified();
  for (let round = 0; round < 5; round++) {
    const pair = await several(2, () => app.verified());
    const requests = await several(2, (n) => app.postRequest(pair[n], hoursAhead(24 + 2 * n)));
    await several(2, (n) => act(pair[n], 'claim', requests[1 - n]));

    const answers = await several(2, (n) => pair[n].delete('/account'));
    expect(answers.map(outcomeOf)).toEqual(['204', '204']);
    expect((await witness.get('/requests')).body.items).toEqual([]);
  }
});
