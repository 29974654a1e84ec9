import { DAY_MS, HOUR_MS, MINUTE_MS } from '@releve/core';
import { describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { REVIEWER_EMAIL } from '../../test/people';
import { certificationForm, formWith, plainPicture } from '../../test/uploads';
import { mailReviewers } from './queue';

const app = useTestApp();

async function send(person, fields = {}) {
  const { items } = (await person.post('/me/certifications', certificationForm(fields))).body;
  return { id: items[0].fileUrl.split('/').at(-1), ids: items.map(({ id }) => id) };
}
const judge = async ({ id }, verdict) =>
  (await app.reviewer()).post(`/review/documents/${id}/verdict`, { approve: [], reject: [], ...verdict });
const meOf = async (person) => (await person.get('/me')).body;
const heldBy = async (person) =>
  (await meOf(person)).certifications.map(({ discipline, status }) => `${discipline} ${status}`).sort();

async function mailsTo(email) {
  await app.housekeep();
  return (await app.takeMails()).filter(({ to }) => to === email);
}
const reviewerSubjects = async () => (await mailsTo(REVIEWER_EMAIL)).map(({ subject }) => subject);

describe('the queue of documents', () => {
  it('has each once, oldest first, with what is pending of it, and none of one’s own', async () => {
    const [applicant, reviewer] = [await app.instructor(), await app.instructor({ email: REVIEWER_EMAIL })];
    const first = await send(applicant, { disciplines: 'yoga,hiit,aqua' });
    app.clock.advance(MINUTE_MS);
    const second = await send(applicant, { number: 'SAMPLE-2' });
    await send(reviewer);
    await reviewer.post(`/review/certifications/${first.ids[0]}/approve`);

    const page = (await reviewer.get('/review/documents?limit=1')).body;
    expect(page.items).toMatchObject([
      { id: first.id, createdAt: START, certifications: [{ discipline: 'aqua' }, { discipline: 'hiit' }] },
    ]);
    expect((await reviewer.get(`/review/documents?cursor=${page.nextCursor}`)).body).toMatchObject({
      items: [{ id: second.id, number: 'SAMPLE-2', applicant: { lastName: 'Instructor' } }],
      nextCursor: null,
    });
    expect((await reviewer.get('/review/documents/count')).body).toEqual({ count: 2 });
  });
});

describe('a verdict on a document', () => {
  it('is told in one notification and one mail, however often it is sent', async () => {
    const applicant = await app.instructor();
    const document = await send(applicant, { disciplines: 'yoga,pilates,hiit,aqua' });
    const verdict = {
      approve: document.ids.slice(0, 3),
      reject: document.ids.slice(3),
      reason: '<b>No pool</b>',
    };
    const { body } = await judge(document, verdict);
    app.clock.advance(MINUTE_MS);
    expect((await judge(document, verdict)).body).toEqual(body);

    expect(await heldBy(applicant)).toEqual([
      'aqua rejected',
      'hiit approved',
      'pilates approved',
      'yoga approved',
    ]);
    expect((await applicant.get('/me/notifications')).body.items).toMatchObject([
      { disciplines: { approved: ['hiit', 'pilates', 'yoga'], rejected: ['aqua'] } },
    ]);
    const mails = await mailsTo(applicant.email);
    expect(mails).toMatchObject([{ subject: 'Certification partly approved' }]);
    expect(mails[0].text).toMatch(/HIIT, Pilates, Yoga.*Aqua.*Reason: <b>No pool<\/b>/s);
    expect(mails[0].html).not.toContain('<b>No pool');
  });

  it('changes nothing when any part of it is refused', async () => {
    const applicant = await app.instructor();
    const document = await send(applicant, { disciplines: 'yoga,hiit' });
    const [yoga, hiit] = document.ids;
    const [foreign] = (await send(await app.instructor())).ids;
    await judge(document, { reject: [yoga], reason: 'Not listed' });

    expect(outcomeOf(await judge(document, { approve: [hiit, yoga] }))).toBe('410 already_reviewed');
    expect(outcomeOf(await judge(document, { approve: [hiit, foreign] }))).toBe('404 not_found');
    for (const [verdict, fields] of [
      [{}, { approve: 'required' }],
      [{ reject: [hiit], reason: ' ' }, { reason: 'required' }],
      [{ approve: [hiit], reject: [hiit], reason: 'Both' }, { reject: 'invalid' }],
    ]) {
      expect((await judge(document, verdict)).body.error.fields).toEqual(fields);
    }
    expect(await heldBy(applicant)).toEqual(['hiit pending', 'yoga rejected']);
  });
});

describe('the reviewers’ mail', () => {
  it('comes at once, then at most hourly, and only after an arrival', async () => {
    await send(await app.instructor(), { disciplines: 'yoga,hiit' });
    expect(await mailsTo(REVIEWER_EMAIL)).toMatchObject([
      { subject: '1 justificatif à vérifier', text: expect.stringContaining('example.org/app/review') },
    ]);
    await app.instructor({ email: REVIEWER_EMAIL, locale: 'en' });
    await send(await app.instructor());
    app.clock.advance(HOUR_MS - 1);
    expect(await reviewerSubjects()).toEqual([]);
    app.clock.advance(1);
    expect(await reviewerSubjects()).toEqual(['2 documents await review']);
    app.clock.advance(DAY_MS);
    expect(await reviewerSubjects()).toEqual([]);
  });

  it('is sent once when several runs meet several arrivals', async () => {
    const mails = await Promise.all(
      Array.from({ length: 4 }, async () => {
        await app.certify(await app.instructor(), { status: 'pending' });
        await mailReviewers(app.services);
        return app.takeMails();
      }),
    );
    expect(mails.flat()).toHaveLength(1);
  });

  it('does not pile up while mail cannot leave', async () => {
    for (let hour = 0; hour < 3; hour++) {
      await app.certify(await app.instructor(), { status: 'pending' });
      await mailReviewers(app.services);
      app.clock.advance(HOUR_MS);
    }
    expect(await reviewerSubjects()).toEqual(['3 justificatifs à vérifier']);
  });

  it('is dropped when only the reviewer’s own document is left', async () => {
    await send(await app.instructor({ email: REVIEWER_EMAIL }));
    const document = await send(await app.instructor());
    await mailReviewers(app.services);
    await judge(document, { approve: document.ids });
    expect(await reviewerSubjects()).toEqual([]);
  });
});

it('the usual wait is the median of the documents approved lately, once there are three', async () => {
  const applicant = await app.instructor();
  const usual = async () => (await applicant.get('/me/documents/wait')).body.usualMinutes;
  for (const [hours, disciplines] of [
    [1, 'yoga'],
    [50, 'yoga,hiit,aqua,pilates'],
    [3, 'yoga'],
  ] as const) {
    expect(await usual()).toBeNull();
    const document = await send(applicant, { disciplines, number: `SAMPLE-${hours}` });
    app.clock.advance(hours * HOUR_MS);
    await judge(document, { approve: document.ids });
  }
  expect(await usual()).toBe(180);
  app.clock.advance(30 * DAY_MS);
  expect(await usual()).toBeNull();
});

describe('deleting', () => {
  it('takes the file with its last certification, and is for its owner alone', async () => {
    const [owner, stranger] = [await app.instructor(), await app.instructor()];
    const { id, ids } = await send(owner, { disciplines: 'yoga,hiit' });
    await judge({ id }, { approve: [ids[0]] });
    expect(outcomeOf(await stranger.delete(`/me/certifications/${ids[0]}`))).toBe('403 forbidden');
    expect(outcomeOf(await stranger.delete(`/me/documents/${id}`))).toBe('403 forbidden');

    for (const [certificationId, status, fileStatus] of [
      [ids[0], 'pending', 200],
      [ids[1], 'none', 404],
      [ids[1], 'none', 404],
    ]) {
      expect(outcomeOf(await owner.delete(`/me/certifications/${certificationId}`))).toBe('204');
      expect((await meOf(owner)).profile.verificationStatus).toBe(status);
      expect((await owner.get(`/files/${id}`)).status).toBe(fileStatus);
    }
  });

  it('is refused until the end of a cover that nothing else backs', async () => {
    const owner = await app.instructor({ verificationStatus: 'verified' });
    const [spare, needed] = [await app.certify(owner), await app.certify(owner)];
    await app.certify(owner, { expiresOn: '2027-03-01' });
    await owner.post(`/requests/${(await app.postRequest(await app.instructor())).id}/claim`);

    expect(outcomeOf(await owner.delete(`/me/certifications/${spare.id}`))).toBe('204');
    expect(outcomeOf(await owner.delete(`/me/certifications/${needed.id}`))).toBe('403 in_use');
    app.clock.advance(DAY_MS + HOUR_MS - 1);
    expect(outcomeOf(await owner.delete(`/me/documents/${needed.fileId}`))).toBe('403 in_use');
    app.clock.advance(1);
    expect(outcomeOf(await owner.delete(`/me/documents/${needed.fileId}`))).toBe('204');
  });

  it('a revoked certification leaves the revocation on the member’s record', async () => {
    const [owner, reviewer] = [await app.instructor(), await app.reviewer()];
    const { id } = await app.certify(owner);
    await reviewer.post(`/review/certifications/${id}/revoke`, { reason: 'Forged' });
    expect(outcomeOf(await owner.delete(`/me/certifications/${id}`))).toBe('204');
    expect((await reviewer.get(`/review/members/${owner.profileId}`)).body).toMatchObject({
      certifications: [],
      actions: [{ kind: 'revoke', reason: 'Forged' }],
    });
  });

  it('a photo erases its file', async () => {
    const owner = await app.instructor();
    const { body } = await owner.put('/me/photo', formWith(await plainPicture(8, 8).png().toBuffer()));
    for (let time = 0; time < 2; time++)
      expect((await owner.delete('/me/photo')).body.profile.photoUrl).toBeNull();
    expect(outcomeOf(await owner.get(body.profile.photoUrl))).toBe('404 not_found');
  });
});

describe('replacing', () => {
  it('makes room in a full account, and can be sent twice', async () => {
    const owner = await app.instructor();
    for (let count = 0; count < 29; count++) await app.certify(owner);
    const old = await send(owner, { disciplines: 'hiit,aqua' });
    const fields = { disciplines: 'hiit', number: 'SAMPLE-2' };
    expect(outcomeOf(await owner.post('/me/certifications', certificationForm(fields)))).toBe(
      '403 too_many_documents',
    );

    const replacement = await send(owner, { ...fields, replaces: old.id });
    expect(await send(owner, { ...fields, replaces: old.id })).toEqual(replacement);
    expect((await heldBy(owner)).filter((held) => held !== 'yoga approved')).toEqual(['hiit pending']);
    expect(outcomeOf(await owner.get(`/files/${old.id}`))).toBe('404 not_found');
  });

  it.each([
    ['as long', '2030-01-01', ['hiit approved', 'hiit rejected', 'yoga approved']],
    ['less long', '2029-12-31', ['hiit approved', 'hiit rejected', 'yoga approved', 'yoga approved']],
  ])('of an approved document by one that lasts %s never shortens a right', async (_, expiresOn, held) => {
    const owner = await app.instructor();
    const disciplines = 'yoga,hiit';
    const old = await send(owner, { disciplines, expiresOn: '2030-01-01' });
    await judge(old, { approve: old.ids });
    const blurred = await send(owner, { disciplines, expiresOn, number: 'SAMPLE-2', replaces: old.id });
    const sharp = await send(owner, { disciplines, expiresOn, number: 'SAMPLE-3', replaces: blurred.id });
    expect(await heldBy(owner)).toEqual(['hiit approved', 'hiit pending', 'yoga approved', 'yoga pending']);

    await judge(sharp, { approve: [sharp.ids[0]], reject: [sharp.ids[1]], reason: 'Not listed' });
    expect(await heldBy(owner)).toEqual(held);
  });

  it('takes away neither an approval nor someone else’s document', async () => {
    const [owner, stranger] = [await app.instructor(), await app.instructor()];
    const old = await send(owner, { disciplines: 'yoga,hiit' });
    await judge(old, { approve: [old.ids[0]], reject: [old.ids[1]], reason: 'Not listed' });
    await send(stranger, { replaces: old.id });
    expect(await heldBy(owner)).toEqual(['hiit rejected', 'yoga approved']);
    await send(owner, { disciplines: 'hiit', replaces: old.id });
    expect(await heldBy(owner)).toEqual(['hiit pending', 'yoga approved']);
  });
});
