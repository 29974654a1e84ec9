import { HOUR_MS } from '@releve/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { everyRow } from '../../test/databases';
import { alertedTo, notificationsOf } from '../../test/notifications';
import { REVIEWER_EMAIL, SAMPLE_PROFILE } from '../../test/people';
import { notificationKindsOf } from '../../test/requests';
import { heardSoFar, socketOf } from '../../test/socket';
import { authenticate } from '../accounts/authenticate';
import { readRequest } from '../requests/repository';
import { suspendMember } from './suspension';

const app = useTestApp();

const reason = '<script>alert(1)</script> & "forged"\nBcc: other@example.org';
let reviewer, member, other;

beforeEach(async () => {
  [reviewer, member, other] = [
    await app.reviewer(),
    await app.verified({ email: 'a.sample@gmail.com' }),
    await app.verified(),
  ];
});

const act = (path: string, given = reason) => reviewer.post(`/review/${path}`, { reason: given });
const statusOf = async ({ id }) => (await readRequest(app.database.db, id)).status;
const actionsOn = async ({ profileId }) => (await reviewer.get(`/review/members/${profileId}`)).body.actions;
const recorded = (kind: string) => ({ kind, reason, reviewerEmail: REVIEWER_EMAIL, createdAt: START });

async function post(author, hours: number, substitute?, values = {}) {
  const startsAt = new Date(+app.clock.now() + hours * HOUR_MS).toISOString();
  const request = await app.postRequest(author, { startsAt, ...values });
  if (substitute) expect((await substitute.post(`/requests/${request.id}/claim`)).status).toBe(200);
  return request;
}

async function takeMails() {
  await app.housekeep();
  return app.takeMails();
}

async function expectReasonMailed(subject: string) {
  const mails = (await takeMails()).filter(({ text }) => text.includes(reason));
  expect(mails).toMatchObject([{ to: member.email, subject: expect.stringContaining(subject) }]);
  expect(mails[0].html).toContain('&lt;script&gt;');
  expect(JSON.stringify({ ...mails[0], text: '' })).not.toContain('<script>');
}

describe('revoking', () => {
  const revoke = async (given?) => {
    const { certifications } = (await member.get('/me')).body;
    return act(
      `certifications/${certifications.find(({ number }) => number === 'SAMPLE-1').id}/revoke`,
      given,
    );
  };

  it('hands back a cover within 12 hours, offers it again, and tells each person once', async () => {
    const tonight = await post(other, 2, member);
    const newcomer = await app.verified();
    for (const answer of [await revoke(), await revoke()]) {
      expect(answer.body).toMatchObject({ status: 'rejected', rejectReason: reason });
    }
    expect(outcomeOf(await revoke('Another reason'))).toBe('410 already_reviewed');

    await expectReasonMailed('Yoga certification revoked');
    expect(await notificationKindsOf(other, tonight.id)).toContain('withdrawn');
    expect(await notificationKindsOf(member, tonight.id)).toEqual(['new_nearby', 'unassigned']);
    expect(await alertedTo(app, tonight)).toContain(newcomer.profileId);
    expect(outcomeOf(await member.post(`/requests/${tonight.id}/claim`))).toBe('403 not_verified');
    expect(await actionsOn(member)).toMatchObject([{ ...recorded('revoke'), discipline: 'yoga' }]);
  });

  it('leaves what has started, what was posted, and what another certification backs', async () => {
    await app.certify(member, { number: 'SHORT', expiresOn: '2027-03-02' });
    await app.certify(member, { number: 'AQUA', discipline: 'aqua' });
    const kept = [
      await post(other, 1, member),
      await post(other, 24, member),
      await post(other, 72, member, { discipline: 'aqua' }),
      await post(member, 96, other),
    ];
    const unbacked = await post(other, 48, member);
    app.clock.advance(HOUR_MS);
    await revoke();
    expect(await Promise.all(kept.map(statusOf))).toEqual(kept.map(() => 'covered'));
    expect(await statusOf(unbacked)).toBe('open');
  });

  it('is not for a certification that awaits review', async () => {
    const { id } = await app.certify(member, { status: 'pending' });
    expect(outcomeOf(await act(`certifications/${id}/revoke`))).toBe('403 forbidden');
  });
});

describe('suspending', () => {
  const suspend = () => act(`members/${member.profileId}/suspend`);
  const tryPosting = async (person) => outcomeOf(await person.post('/requests', app.newRequest()));

  it('cancels requests and hands back covers that are to come, and says why once', async () => {
    const requests = [
      await post(other, 1, member),
      await post(other, 3, member),
      await post(member, 5, other),
      await post(member, 7),
    ];
    app.clock.advance(HOUR_MS);
    for (const answer of [await suspend(), await suspend()]) expect(answer.body.suspended).toBe(true);

    expect(await Promise.all(requests.map(statusOf))).toEqual(['covered', 'open', 'cancelled', 'cancelled']);
    expect(await notificationKindsOf(other, requests[2].id)).toContain('cancelled');
    expect((await member.get('/me')).body.suspension).toEqual({
      reason,
      since: app.clock.now().toISOString(),
    });
    expect(await actionsOn(member)).toMatchObject([{ kind: 'suspend' }]);
    await expectReasonMailed('Your account is suspended');
  });

  it('stops alerts, their waiting mail and live classes, until the member is restored', async () => {
    await post(other, 2);
    const live = await socketOf(app.url, member);
    await suspend();
    expect(await alertedTo(app, await post(other, 4))).toEqual([]);
    expect((await heardSoFar(app, live, member)).map(({ type }) => type)).toEqual([
      'notification.new',
      'me.changed',
    ]);
    expect((await takeMails()).filter(({ to }) => to === member.email)).toHaveLength(1);

    expect((await act(`members/${member.profileId}/restore`)).body.suspended).toBe(false);
    const request = await post(other, 6);
    expect(await alertedTo(app, request)).toEqual([member.profileId]);
    expect(outcomeOf(await member.post(`/requests/${request.id}/claim`))).toBe('200');
    expect(await actionsOn(member)).toMatchObject([recorded('restore'), recorded('suspend')]);
    await expectReasonMailed('Your account is restored');
  });

  it('follows the mailbox, through a second account and through deletion', async () => {
    const [alias, neighbour] = [
      await app.instructor({ email: 'asample+2@googlemail.com' }),
      await app.instructor({ email: 'a.sample2@gmail.com' }),
    ];
    await suspend();
    expect([await tryPosting(alias), await tryPosting(neighbour)]).toEqual(['403 suspended', '201']);

    await member.delete('/account');
    const returning = await app.account(member.email);
    const { profile, suspension } = (await returning.put('/me/profile', SAMPLE_PROFILE)).body;
    expect(suspension).toEqual({ since: START, reason: null });
    expect(await tryPosting(returning)).toBe('403 suspended');

    await act(`members/${profile.id}/restore`);
    const later = await app.account('asample+3@gmail.com');
    await later.put('/me/profile', SAMPLE_PROFILE);
    for (const person of [returning, alias, later]) expect(await tryPosting(person)).toBe('201');
  });

  it("takes away a reviewer's role, which deleting the account does not bring back", async () => {
    const { profileId } = await app.instructor({ email: REVIEWER_EMAIL });
    await suspendMember(
      app.services,
      await authenticate(app.services, await other.token()),
      profileId,
      reason,
    );
    const { fileId } = await app.certify(member);
    expect(outcomeOf(await suspend())).toBe('403 suspended');
    expect(outcomeOf(await reviewer.get(`/files/${fileId}`))).toBe('403 forbidden');

    await reviewer.delete('/account');
    reviewer = await app.reviewer();
    expect(outcomeOf(await suspend())).toBe('403 forbidden');
    expect(outcomeOf(await reviewer.get(`/files/${fileId}`))).toBe('403 forbidden');
    await app.certify(member, { status: 'pending' });
    expect(await takeMails()).toEqual([]);
  });
});

describe('removing a class', () => {
  const typed = (word: string) =>
    Object.fromEntries(
      ['venueName', 'venueAddress', 'city', 'title', 'notes', 'privateNotes'].map((field) => [field, word]),
    );

  it('cancels it, and leaves its words in no table, notification or waiting mail', async () => {
    const request = await post(member, 24, other, typed('Insult'));
    const edit = app.newRequest(typed('Insult, edited'));
    expect((await member.put(`/requests/${request.id}?version=2`, edit)).status).toBe(200);
    await other.post(`/requests/${request.id}/claim?version=3`);
    await other.post(`/requests/${request.id}/report`, { reason: 'Rude' });
    await app.housekeep();

    const remove = async () => outcomeOf(await act(`requests/${request.id}/remove`));
    expect([await remove(), await remove()]).toEqual(['204', '204']);

    expect((await other.get(`/requests/${request.id}`)).body).toMatchObject({
      status: 'cancelled',
      removed: true,
    });
    expect(await notificationKindsOf(other, request.id)).toContain('cancelled');
    expect(await notificationsOf(member, 'removed')).toMatchObject([{ reason }]);
    expect(await actionsOn(member)).toMatchObject([recorded('remove')]);
    expect((await member.get('/me/timetable/suggestions')).body.items).toEqual([]);
    expect((await everyRow(app.database)).join()).not.toContain('Insult');
    const waiting = await app.takeMails();
    expect(waiting.length).toBeGreaterThan(0);
    expect(JSON.stringify(waiting)).not.toContain('Insult');
    await expectReasonMailed('Your class was removed');
  });

  it('keeps one that was taught in its substitute’s earnings', async () => {
    const { id } = await post(member, 1, other, typed('Insult'));
    app.clock.advance(3 * HOUR_MS);
    await act(`requests/${id}/remove`);
    expect((await other.get('/me/earnings?year=2027')).body.months[2].earnedCents).toBe(3500);
    expect((await everyRow(app.database)).join()).not.toContain('Insult');
  });
});

it('refuses an action with no reason, on nothing, or on oneself', async () => {
  const self = await app.instructor({ email: REVIEWER_EMAIL });
  const own = {
    'certifications/:id/revoke': (await app.certify(self)).id,
    'members/:id/suspend': self.profileId,
    'members/:id/restore': self.profileId,
    'requests/:id/remove': (await app.postRequest(self)).id,
  };
  for (const [path, id] of Object.entries(own)) {
    expect(outcomeOf(await act(path.replace(':id', id), ' \n'))).toBe('400 invalid');
    expect(outcomeOf(await act(path.replace(':id', crypto.randomUUID())))).toBe('404 not_found');
    expect(outcomeOf(await act(path.replace(':id', id)))).toBe('403 forbidden');
  }
});
