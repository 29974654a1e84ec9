import { DAY_MS, LIMITS } from '@releve/core';
import { beforeEach, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { REVIEWER_EMAIL, SAMPLE_PROFILE } from '../../test/people';
import { applyMove } from '../../test/requests';

const app = useTestApp();

let reviewer, requester, reporter, request;

beforeEach(async () => {
  [reviewer, requester, reporter] = [await app.reviewer(), await app.instructor(), await app.verified()];
  request = await app.postRequest(requester, { notes: 'Rude words' });
});

const report = async (person, reason, { id } = request) =>
  outcomeOf(await person.post(`/requests/${id}/report`, { reason }));
const listed = async () => (await reviewer.get('/review/reports')).body.items;
const close = async ({ id }) => outcomeOf(await reviewer.post(`/review/reports/${id}/close`));

it('is about the class for anyone, and about the other party for each party', async () => {
  const stranger = await app.instructor();
  expect(await report(requester, 'Nobody')).toBe('403 own_request');
  await reporter.post(`/requests/${request.id}/claim`);
  await report(stranger, 'Spam');
  await report(requester, 'No-show');
  await report(reporter, 'Unpaid');

  const [author, substitute] = [{ id: requester.profileId }, { id: reporter.profileId }];
  const first = (await reviewer.get('/review/reports?limit=2')).body;
  const second = (await reviewer.get(`/review/reports?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items]).toMatchObject([
    { kind: 'request', reason: 'Spam', reporter: { id: stranger.profileId }, reported: author },
    { kind: 'substitute', reason: 'No-show', reporter: author, reported: substitute },
    { kind: 'requester', reason: 'Unpaid', reporter: substitute, reported: author },
  ]);
});

it('is refused, as is a block, once the class has passed from the substitute meant to another', async () => {
  const { coveredAt } = (await reporter.post(`/requests/${request.id}/claim`)).body;
  await reporter.post(`/requests/${request.id}/withdraw`);
  app.clock.advance(1);
  const next = (await (await app.verified()).post(`/requests/${request.id}/claim`)).body;
  const send = async (action, seen) =>
    outcomeOf(
      await requester.post(`/requests/${request.id}/${action}?coveredAt=${seen}`, { reason: 'Rude' }),
    );

  expect([await send('report', coveredAt), await send('block', coveredAt)]).toEqual(
    Array(2).fill('412 outdated'),
  );
  expect([await listed(), (await requester.get('/me/blocks')).body.items]).toEqual([[], []]);
  expect([await send('report', next.coveredAt), await send('block', next.coveredAt)]).toEqual(['204', '204']);
});

it('shows the text that was reported, whatever its author has made of it since', async () => {
  await report(reporter, 'Rude');
  await applyMove(app, request.id, { change: { notes: 'Kind words' } });
  expect(await listed()).toMatchObject([{ request: { notes: 'Rude words' } }]);
});

it('is sent and closed once, however often either is repeated, and deleted a year later', async () => {
  expect([await report(reporter, 'Spam'), await report(reporter, 'Spam')]).toEqual(['204', '204']);
  const [only, ...others] = await listed();
  expect(others).toEqual([]);
  expect([await close(only), await close(only), await report(reporter, 'Spam')]).toEqual([
    '204',
    '204',
    '204',
  ]);
  expect(await listed()).toEqual([]);

  await report(reporter, 'Still open');
  app.clock.advance(LIMITS.reports.keptDays * DAY_MS);
  await app.housekeep();
  expect((await reporter.get('/account/export')).body.reports).toMatchObject([{ reason: 'Still open' }]);
});

it('is hidden from the person reported, even a reviewer', async () => {
  await report(reporter, 'Secret complaint');
  const [aboutAnother] = await listed();
  const self = await app.instructor({ email: REVIEWER_EMAIL });
  await report(reporter, 'Secret complaint', await app.postRequest(self));
  expect(await listed()).toEqual([aboutAnother]);

  await reviewer.post(`/review/requests/${request.id}/remove`, { reason: 'Rude' });
  await app.housekeep();
  const seen: unknown[] = (await app.takeMails()).filter(({ to }) => to === requester.email);
  for (const path of ['/me', '/me/notifications', '/account/export', `/requests/${request.id}`]) {
    seen.push((await requester.get(path)).body);
  }
  for (const trace of ['Secret complaint', reporter.profileId, reporter.email]) {
    expect(JSON.stringify(seen)).not.toContain(trace);
  }
});

it('is limited by the day and by the number open, even when sent at once', async () => {
  const { perDay, open } = LIMITS.reports;
  for (let day = 0; day < open / perDay; day++) {
    await reporter.token();
    const outcomes = await Promise.all(
      Array.from({ length: perDay + 1 }, (_, nth) => report(reporter, `${day} ${nth}`)),
    );
    expect(outcomes.filter((outcome) => outcome !== '204')).toEqual(['429 rate_limited']);
    app.clock.advance(DAY_MS);
  }
  expect(await report(reporter, 'One more')).toBe('403 too_many_reports');
  await close((await listed())[0]);
  expect(await report(reporter, 'One more')).toBe('204');
});

it("is filed by a verified instructor's change of name, and replaced by the next", async () => {
  const rename = (person, lastName) => person.put('/me/profile', { ...SAMPLE_PROFILE, lastName });
  await rename(requester, 'Unverified');
  await rename(reporter, SAMPLE_PROFILE.lastName);
  expect(await listed()).toEqual([]);

  await rename(reporter, 'Second');
  const [asRead] = await listed();
  expect(asRead.reason).toBe('Sample Instructor → Sample Second');
  await rename(reporter, 'Third');
  expect(await close(asRead)).toBe('404 not_found');
  expect(await listed()).toMatchObject([
    {
      kind: 'name_change',
      reason: 'Sample Instructor → Sample Second → Sample Third',
      reporter: null,
      reported: { lastName: 'Third' },
    },
  ]);
  await close((await listed())[0]);
  await rename(reporter, 'Fourth');
  expect(await listed()).toMatchObject([{ reason: 'Sample Third → Sample Fourth' }]);
});
