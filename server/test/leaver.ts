import { DAY_MS, HOUR_MS } from '@releve/core';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { certifications } from '../src/database/tables/certifications';
import { fetchedVersions } from '../src/database/tables/requests';
import { reports, staffActions, suspendedMailboxes } from '../src/database/tables/staff';
import { digestOf } from '../src/secrets';
import type { TestApp } from './app';
import { applyMove } from './requests';
import { PASSWORD, visitorOf } from './signIn';
import { sampleEntry, type Person } from './people';
import { formWith, plainPicture } from './uploads';

const PERSONAL = {
  email: 'leaver@example.org',
  firstName: 'LeaverFirst',
  lastName: 'LeaverLast',
  phone: '+33639980001',
  baseLabel: '7 impasse du Départ',
  baseLat: 48.861234,
};

const TYPED = { title: 'A title of their own', notes: 'Ring LeaverNotes', privateNotes: 'LeaverDoorCode' };
const DOCUMENT = { number: 'LeaverNumber', issuer: 'LeaverIssuer' };

const REASONS = { reported: 'LeaverReport', suspended: 'LeaverSuspension' };

/** Written as rows, since the leaver is neither staff nor to be shut out. */
async function addStaffRows({ database: { db }, clock }: TestApp, leaver: Person, other: Person) {
  const common = { reason: 'A reason', createdAt: clock.now() };
  await db.insert(reports).values([
    { ...common, kind: 'name_change', reportedId: leaver.profileId, reason: `Former → ${PERSONAL.lastName}` },
    {
      ...common,
      kind: 'name_change',
      reportedId: other.profileId,
      closedBy: leaver.userId,
      closedAt: clock.now(),
    },
  ]);
  await db.insert(staffActions).values([
    { ...common, kind: 'suspend', profileId: leaver.profileId, reason: REASONS.suspended },
    { ...common, kind: 'restore', profileId: other.profileId, reviewerId: leaver.userId },
  ]);
  await db.insert(suspendedMailboxes).values({ mailboxDigest: digestOf(leaver.email) });
}

/** Somebody with a row in every table that can hold one of theirs, and the `traces` that they leave there. */
export async function busyLeaver(app: TestApp) {
  const inHours = (hours: number) => ({
    startsAt: new Date(+app.clock.now() + hours * HOUR_MS).toISOString(),
  });
  const leaver = await app.verified(PERSONAL);
  const other = await app.verified();
  const post = async (author, hours, claimant?) => {
    const { id } = await app.postRequest(author, { ...inHours(hours), ...(author === leaver && TYPED) });
    if (claimant) expect((await claimant.post(`/requests/${id}/claim`)).status).toBe(200);
    return id;
  };
  const past = { posted: await post(leaver, 2, other), covered: await post(other, 5, leaver) };
  app.clock.advance(DAY_MS);
  const toCome = {
    open: await post(leaver, 30),
    posted: await post(leaver, 40, other),
    covered: await post(other, 2, leaver),
  };
  await leaver.post(`/requests/${await post(other, 50, leaver)}/withdraw`);
  await leaver.put(`/requests/${past.covered}/paid`, { paid: true });
  await leaver.put(`/me/timetable/${past.posted}`, sampleEntry(TYPED));
  await leaver.post('/requests/batch', { id: past.posted, requests: [app.newRequest(inHours(80))] });
  const seen = await post(other, 60);
  await leaver.post(`/requests/${seen}/seen`);
  await leaver.post(`/requests/${await post(await app.verified(), 70)}/block`);
  await (await app.verified()).post(`/requests/${toCome.open}/block`);
  const { db } = app.database;
  await db.insert(fetchedVersions).values({ profileId: leaver.profileId, requestId: seen, version: 1 });
  await db
    .update(certifications)
    .set({ reviewedBy: leaver.userId })
    .where(eq(certifications.profileId, other.profileId));
  await applyMove(app, toCome.open, { change: { payCents: 5000 } });
  await leaver.post(`/requests/${past.posted}/report`, { reason: REASONS.reported });
  await other.post(`/requests/${toCome.open}/report`, { reason: `${PERSONAL.firstName} was rude` });
  await addStaffRows(app, leaver, other);

  const photo = formWith(await plainPicture(8, 8).jpeg().toBuffer());
  expect((await leaver.put('/me/photo', photo)).status).toBe(200);
  await app.certify(leaver, { status: 'pending', ...DOCUMENT });
  await leaver.put('/account/password', { password: PASSWORD });
  await visitorOf(app).signIn(leaver.email, 'wrong');
  await visitorOf(app).requestCode(leaver.email);
  await app.housekeep();
  const typed = Object.values({ ...PERSONAL, ...TYPED, ...REASONS, ...DOCUMENT }).map(String);
  return { leaver, other, past, toCome, traces: [...typed, leaver.userId, leaver.profileId] };
}
