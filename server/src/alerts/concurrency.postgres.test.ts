import { DAY_MS, HOUR_MS } from '@releve/core';
import { expect, it, onTestFinished } from 'vitest';
import { useTestApp } from '../../test/app';
import { notificationsOf } from '../../test/notifications';
import { northOfParis } from '../../test/people';
import { several } from '../../test/several';
import { useTwoServers } from '../../test/twoServers';
import { openPostgres } from '../database/postgres';
import { mailNotifications } from '../notifications/mailing';
import { remindOfExpiries, remindOfOpenRequests } from '../reminders/reminders';
import { sendAlerts, startAlertRounds } from './runner';

const app = useTestApp();
const servers = useTwoServers(app);

it('holds the cap while two processes post and several run the rounds', async () => {
  const readers = await several(60, (index) => app.verified({ baseLat: northOfParis(index * 100).lat }));
  const authors = await several(40, () => app.verified({ slots: [] }));
  const otherPool = { database: await openPostgres(app.databaseUrl), now: app.clock.now };
  onTestFinished(otherPool.database.close);

  await several(authors.length, async (index) => {
    await authors[index].at(servers.urls[index % 2]).post('/requests', app.newRequest());
    if (index % 5 === 0) await sendAlerts(index % 2 === 0 ? app.services : otherPool);
  });
  await app.sendAlerts();

  for (const reader of readers) {
    const alerts = await notificationsOf(reader, 'new_nearby');
    expect([alerts.length, new Set(alerts.map(({ requestId }) => requestId)).size]).toEqual([20, 20]);
  }
});

it('runs rounds while their recipients delete their accounts', async () => {
  const [author, staying] = [await app.verified(), await app.verified()];
  const leavers = await several(20, () => app.verified());
  onTestFinished(await startAlertRounds(app.services));

  const answers = await Promise.all(
    leavers.flatMap((leaver) => [author.post('/requests', app.newRequest()), leaver.delete('/account')]),
  );
  await app.sendAlerts();

  expect(answers.map(({ status }) => status)).toEqual(leavers.flatMap(() => [201, 204]));
  expect(await notificationsOf(staying, 'new_nearby')).toHaveLength(20);
  expect(app.logLines.filter((line) => line.includes('"err"'))).toEqual([]);
});

it('gives and mails each reminder once when several processes run the jobs together', async () => {
  const people = await several(25, () => app.verified({ slots: [], expiresOn: '2027-03-10' }));
  await Promise.all(people.map((person) => app.postRequest(person)));
  app.clock.advance(DAY_MS - HOUR_MS);

  const jobs = [remindOfOpenRequests, remindOfExpiries, mailNotifications];
  for (let round = 0; round < 2; round++)
    await several(9, (index) => jobs[index % jobs.length](app.services));

  const mails = await app.takeMails();
  for (const person of people) {
    expect((await person.get('/me')).body.unreadCount).toBe(2);
    expect(mails.filter(({ to }) => to === person.email)).toHaveLength(2);
  }
});
