import { DAY_MS, HOUR_MS } from '@releve/core';
import { expect, it, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { notificationsOf } from '../../test/notifications';
import { northOfParis } from '../../test/people';
import { several } from '../../test/several';
import { mailNotifications } from '../notifications/mailing';
import { remindOfExpiries, remindOfOpenRequests } from '../reminders/reminders';

const app = useTestApp();

it('holds the cap under concurrent posts, with no deadlock', async () => {
  const readers = await several(60, (index) => app.verified({ baseLat: northOfParis(index * 100).lat }));
  const authors = await several(40, () => app.verified({ slots: [] }));
  let attempts = 0;
  const { transaction } = app.database;
  const counting = vi
    .spyOn(app.database, 'transaction')
    .mockImplementation((work) => transaction((tx) => (attempts++, work(tx))));

  const posted = await Promise.all(authors.map((author) => app.postRequest(author)));
  counting.mockRestore();

  expect(attempts).toBe(authors.length);
  expect(posted.reduce((sum, { alertedCount }) => sum + alertedCount, 0)).toBe(readers.length * 20);
  for (const reader of readers) expect(await notificationsOf(reader, 'new_nearby')).toHaveLength(20);
});

it('posts while recipients delete their accounts', async () => {
  const readers = await several(20, () => app.verified());
  const author = await app.verified();
  const answers = await Promise.all(
    readers.flatMap((reader) => [author.post('/requests', app.newRequest()), reader.delete('/account')]),
  );
  expect(answers.map(({ status }) => status)).toEqual(readers.flatMap(() => [201, 204]));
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
