import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@releve/core';
import { describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { REVIEWER_EMAIL } from '../../test/people';
import { heardSoFar, socketOf } from '../../test/socket';
import { certificationForm } from '../../test/uploads';

const app = useTestApp();

const submit = async (person, fields = {}) =>
  (await person.post('/me/certifications', certificationForm(fields))).body.items;
const approve = (reviewer, { id }) => reviewer.post(`/review/certifications/${id}/approve`);
const reject = (reviewer, { id }, reason = 'Unreadable') =>
  reviewer.post(`/review/certifications/${id}/reject`, { reason });
const statusOf = async (person) => (await person.get('/me')).body.profile.verificationStatus;
const notificationsOf = async (person) => (await person.get('/me/notifications')).body.items;

async function pendingReview(fields = {}) {
  const [applicant, reviewer] = [await app.instructor({ lastName: 'Applicant' }), await app.reviewer()];
  const items = await submit(applicant, fields);
  return { applicant, reviewer, items, certification: items[0] };
}

describe('the queue', () => {
  it("lists the pending, oldest first, in pages, with the applicant's name", async () => {
    const { applicant, reviewer, items } = await pendingReview({ disciplines: 'yoga,hiit,aqua' });
    app.clock.advance(MINUTE_MS);
    const [latest] = await submit(applicant, { number: 'SAMPLE-2' });
    await app.certify(applicant);

    const first = (await reviewer.get('/review/certifications?limit=2')).body;
    const second = (await reviewer.get(`/review/certifications?limit=2&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([
      ...items.map(({ id }) => id).sort(),
      latest.id,
    ]);
    expect(second.nextCursor).toBeNull();
    expect(first.items[0].applicant).toEqual({ firstName: 'Sample', lastName: 'Applicant' });
  });

  it('tells reviewers when an applicant comes or goes', async () => {
    const [applicant, reviewer] = [await app.instructor(), await app.instructor({ email: REVIEWER_EMAIL })];
    const live = await socketOf(app.url, reviewer);
    await submit(applicant);
    expect(await heardSoFar(app, live, reviewer)).toEqual([{ type: 'review.changed' }]);
    await applicant.delete('/account');
    expect(await heardSoFar(app, live, reviewer)).toEqual([{ type: 'review.changed' }]);
  });
});

describe('a verdict', () => {
  it('of approval lets the applicant claim, and tells them at once', async () => {
    const { applicant, reviewer, certification } = await pendingReview();
    const live = await socketOf(app.url, applicant);
    expect((await approve(reviewer, certification)).body).toEqual({
      ...certification,
      status: 'approved',
      reviewedBy: reviewer.userId,
      reviewedAt: START,
    });
    await live.next('me.changed');
    expect((await live.next('notification.new')).notification).toMatchObject({
      kind: 'certification_reviewed',
      certification: { id: certification.id, status: 'approved' },
    });
    const { id } = await app.postRequest(await app.instructor());
    expect(outcomeOf(await applicant.post(`/requests/${id}/claim`))).toBe('200');
  });

  it('of approval is refused once the last day has ended at the applicant’s base', async () => {
    const { applicant, items } = await pendingReview({ disciplines: 'yoga,hiit', expiresOn: '2027-03-01' });
    app.clock.advance(14 * HOUR_MS - 1);
    const reviewer = await app.reviewer();
    expect(outcomeOf(await approve(reviewer, items[0]))).toBe('200');
    app.clock.advance(1);
    expect(outcomeOf(await approve(reviewer, items[0]))).toBe('200');
    expect(outcomeOf(await approve(reviewer, items[1]))).toBe('403 certification_expired');
    expect(await notificationsOf(await app.account(applicant.email))).toHaveLength(1);
    expect(outcomeOf(await reject(reviewer, items[1]))).toBe('200');
  });

  it('of rejection needs a reason, shows it, and allows the same upload again', async () => {
    const { applicant, reviewer, certification } = await pendingReview();
    expect((await reject(reviewer, certification, ' ')).body.error.fields).toEqual({ reason: 'required' });
    await reject(reviewer, certification, 'The name is cut off.');
    expect((await applicant.get('/me')).body).toMatchObject({
      profile: { verificationStatus: 'rejected' },
      certifications: [{ status: 'rejected', rejectReason: 'The name is cut off.' }],
    });
    expect(await submit(applicant)).toMatchObject([{ status: 'pending' }]);
    expect(await statusOf(applicant)).toBe('pending');
  });

  it('repeated changes nothing, and contradicted stands', async () => {
    const { applicant, reviewer, items } = await pendingReview({ disciplines: 'yoga,hiit' });
    const [approved, rejected] = [await approve(reviewer, items[0]), await reject(reviewer, items[1])];
    app.clock.advance(MINUTE_MS);
    expect((await approve(reviewer, items[0])).body).toEqual(approved.body);
    expect((await reject(reviewer, items[1])).body).toEqual(rejected.body);
    expect(outcomeOf(await reject(reviewer, items[0]))).toBe('410 already_reviewed');
    expect(outcomeOf(await approve(reviewer, items[1]))).toBe('410 already_reviewed');
    expect(outcomeOf(await reject(reviewer, items[1], 'Another reason'))).toBe('410 already_reviewed');
    expect(await notificationsOf(applicant)).toHaveLength(2);
  });

  it('is given once when two clash', async () => {
    for (let round = 0; round < 10; round++) {
      const { applicant, reviewer, certification } = await pendingReview();
      const answers = await Promise.all([approve(reviewer, certification), reject(reviewer, certification)]);
      expect(answers.map(outcomeOf).sort()).toEqual(['200', '410 already_reviewed']);
      expect(await statusOf(applicant)).toBe(answers[0].status === 200 ? 'verified' : 'rejected');
    }
  });

  it('leaves the right status when several of one applicant are given at once', async () => {
    for (let round = 0; round < 10; round++) {
      const { applicant, reviewer, items } = await pendingReview({ disciplines: 'yoga,hiit,aqua' });
      await Promise.all(items.map((certification) => reject(reviewer, certification)));
      expect(await statusOf(applicant)).toBe('rejected');
    }
  });

  it("is never one's own", async () => {
    const reviewer = await app.instructor({ email: REVIEWER_EMAIL });
    const [own] = await submit(reviewer);
    expect((await reviewer.get('/review/certifications')).body.items).toEqual([]);
    expect(outcomeOf(await approve(reviewer, own))).toBe('403 forbidden');
    expect(await statusOf(reviewer)).toBe('pending');
  });

  it('finds nothing to review once the applicant has gone', async () => {
    const { applicant, reviewer, certification } = await pendingReview();
    await applicant.delete('/account');
    expect(outcomeOf(await approve(reviewer, certification))).toBe('404 not_found');
    expect(outcomeOf(await approve(reviewer, { id: randomUUID() }))).toBe('404 not_found');
  });
});
