import { dayIn } from '@releve/core';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { clientWith } from '../../test/client';
import { SAMPLE_PASSWORD, SAMPLE_REVIEWER, ZONE } from './samples';
import { seedSamples } from './seed';

const app = useTestApp();

it.each([
  ['just after midnight on 1 January', '2026-12-31T23:01:00Z'],
  ['just before midnight, on the eve of summer time', '2027-03-27T22:58:00Z'],
  ['in the hour that happens twice', '2027-10-31T01:30:00Z'],
  ['on a leap day’s afternoon', '2028-02-29T13:10:00Z'],
])('shows a real week %s', async (_, now) => {
  app.clock.set(now);
  await seedSamples({ ...app.services, reviewerEmails: new Set([SAMPLE_REVIEWER]) });

  for (const email of ['a@example.org', 'b@example.org']) {
    const { body } = await app.nobody.post('/auth/signin', { email, password: SAMPLE_PASSWORD });
    const list = async (path) => (await clientWith(app.url, body.accessToken).get(path)).body.items;
    expect((await list('/requests?coverable=true')).length).toBeGreaterThan(15);

    const [next] = await list('/me/covers?when=upcoming');
    expect(dayIn(next.startsAt, ZONE)).toBe(dayIn(now, ZONE));

    const past = await list('/me/covers?when=past');
    expect(new Set(past.map(({ startsAt }) => startsAt.slice(0, 7))).size).toBeGreaterThan(3);
    expect(new Set(past.map(({ paidAt }) => paidAt === null)).size).toBe(2);

    const inbox = await list('/me/notifications');
    expect([...new Set(inbox.map(({ kind }) => kind))].sort()).toEqual([
      'cancelled',
      'certification_reviewed',
      'changed',
      'cover_reminder',
      'covered',
      'new_nearby',
      'release_asked',
    ]);
    const dates = inbox.map(({ createdAt }) => Date.parse(createdAt));
    expect(dates).toEqual(dates.toSorted((one, other) => other - one));
    expect(dates[0]).toBeLessThanOrEqual(Date.parse(now));
    expect(new Set(inbox.map(({ readAt }) => readAt === null)).size).toBe(2);
  }
});
