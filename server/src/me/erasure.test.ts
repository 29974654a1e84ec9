import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CLOSE_UNAUTHENTICATED, HOUR_MS } from '@releve/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { everyRow } from '../../test/databases';
import { busyLeaver } from '../../test/leaver';
import { REVIEWER_EMAIL } from '../../test/people';
import { visitorOf } from '../../test/signIn';
import { socketOf } from '../../test/socket';
import { outboxMailer } from '../mailers/outbox';

const app = useTestApp();
const inHours = (hours: number) => ({ startsAt: new Date(+app.clock.now() + hours * HOUR_MS).toISOString() });

test("their mail leaves the outbox, and other people's stays, which names them only to confirm a cover", async () => {
  const { leaver, other } = await busyLeaver(app);
  const print = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => print.mockRestore());
  const { dataDir } = app.services;
  const mails = await app.takeMails();
  const lookalike = { to: `x.${leaver.email}`, subject: 'Sample', text: `"to": "${leaver.email}"` };
  for (const mail of [...mails, lookalike]) await outboxMailer(dataDir).send(mail);
  expect(new Set(mails.map(({ to }) => to))).toEqual(new Set([leaver.email, other.email, REVIEWER_EMAIL]));

  await leaver.delete('/account');

  const outbox = join(dataDir, 'outbox');
  const kept = readdirSync(outbox).map((name) => JSON.parse(readFileSync(join(outbox, name), 'utf8')));
  const toOther = mails.filter(({ to }) => to !== leaver.email);
  expect(new Set(kept)).toEqual(new Set([...toOther, lookalike]));
  expect(JSON.stringify(toOther.filter(({ subject }) => !subject.startsWith('Cover confirmed')))).not.toMatch(
    /leaver/i,
  );
});

test('the other party is told, and keeps their own history without the name', async () => {
  const { leaver, other, past, toCome } = await busyLeaver(app);
  await leaver.delete('/account');
  const detail = async (id: string) => (await other.get(`/requests/${id}`)).body;

  expect(await detail(toCome.open)).toMatchObject({ status: 'cancelled', requester: null });
  expect(await detail(toCome.posted)).toMatchObject({ status: 'cancelled', contact: null, notes: null });
  expect(await detail(toCome.covered)).toMatchObject({ status: 'open', substitute: null, contact: null });
  expect(await detail(past.posted)).toMatchObject({
    status: 'covered',
    myCover: true,
    requester: null,
    notes: null,
  });
  expect(await detail(past.covered)).toMatchObject({ status: 'covered', substitute: null, contact: null });
  expect((await other.get('/me/notifications')).body.items.slice(0, 2)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ kind: 'cancelled', requestId: toCome.posted }),
      expect.objectContaining({ kind: 'withdrawn', requestId: toCome.covered }),
    ]),
  );
});

test('its sessions and sockets end, and the address can start afresh', async () => {
  const leaver = await app.verified();
  const live = await socketOf(app.url, leaver);
  await leaver.delete('/account');
  expect(await live.closed).toBe(CLOSE_UNAUTHENTICATED);
  expect((await leaver.get('/me')).status).toBe(401);
  expect((await visitorOf(app).refresh(leaver.tokens.refreshToken)).status).toBe(401);
  expect((await (await app.account(leaver.email)).get('/me')).body).toMatchObject({
    profile: null,
    certifications: [],
  });
});

test("a reviewer's decisions outlive their account", async () => {
  const applicant = await app.instructor();
  const { id } = await app.certify(applicant, { status: 'pending' });
  const reviewer = await app.reviewer();
  await reviewer.post(`/review/certifications/${id}/approve`);
  expect((await reviewer.delete('/account')).status).toBe(204);
  expect((await applicant.get('/me')).body.certifications).toMatchObject([
    { status: 'approved', reviewedBy: null },
  ]);
  expect((await everyRow(app.database)).join()).not.toContain(REVIEWER_EMAIL);
});

test('calls that race with the deletion fail cleanly, and leave no class behind', async () => {
  const other = await app.verified();
  for (let round = 0; round < 10; round++) {
    const leaver = await app.verified();
    const { id } = await app.postRequest(other, inHours(24 + 2 * round));
    const answers = await Promise.all([
      leaver.post(`/requests/${id}/claim`),
      leaver.delete('/account'),
      leaver.post('/requests', app.newRequest(inHours(200))),
      leaver.get('/me'),
      leaver.put('/me/availability', { available: true, slots: [] }),
      visitorOf(app).refresh(leaver.tokens.refreshToken),
    ]);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  }
  const { items } = (await other.get('/requests')).body;
  expect(items.map((card) => card.mine)).toEqual(Array(10).fill(true));
});
