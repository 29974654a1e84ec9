import { DAY_MS, DISCIPLINES, HOUR_MS, MINUTE_MS } from '@releve/core';
import { describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { notificationsOf } from '../../test/notifications';
import type { Person } from '../../test/people';
import { sendEdit } from '../../test/requests';

const app = useTestApp();

const afterStart = (ms: number) => new Date(Date.parse(START) + ms);

async function remindersAt(
  instant: Date | string,
  person: Person,
  kind: 'still_open' | 'certification_expiring',
) {
  app.clock.set(instant);
  await app.housekeep();
  return notificationsOf(person, kind);
}

describe('a class that nobody covers', () => {
  it.each([
    ['a day ahead: two hours before', DAY_MS, 22 * HOUR_MS],
    ['four hours ahead: two hours before', 4 * HOUR_MS, 2 * HOUR_MS],
    ['three hours ahead: halfway', 3 * HOUR_MS, 90 * MINUTE_MS],
    ['thirty minutes ahead: halfway', 30 * MINUTE_MS, 15 * MINUTE_MS],
  ])('posted %s, once', async (_, leadMs, dueMs) => {
    const author = await app.verified();
    const { id } = await app.postRequest(author, { startsAt: afterStart(leadMs) });

    expect(await remindersAt(afterStart(dueMs - 1), author, 'still_open')).toEqual([]);
    expect(await remindersAt(afterStart(dueMs), author, 'still_open')).toMatchObject([{ request: { id } }]);
    expect(await remindersAt(afterStart(dueMs + MINUTE_MS), author, 'still_open')).toHaveLength(1);
  });

  it('is recalled again once put off to another day, but not for a higher pay', async () => {
    const author = await app.verified();
    const request = await app.postRequest(author);
    const countAt = async (hours) =>
      (await remindersAt(afterStart(hours * HOUR_MS), author, 'still_open')).length;

    expect(await countAt(22)).toBe(1);
    const raised = (await sendEdit(author, request, { payCents: 5000 })).body;
    expect(await countAt(23)).toBe(1);
    await sendEdit(author, raised, { startsAt: afterStart(2 * DAY_MS) });
    expect([await countAt(45), await countAt(46), await countAt(47)]).toEqual([1, 2, 2]);
  });

  it('is not one that is covered, cancelled or already started', async () => {
    const [author, substitute] = [await app.verified(), await app.verified()];
    await substitute.post(`/requests/${(await app.postRequest(author)).id}/claim`);
    await author.post(`/requests/${(await app.postRequest(author)).id}/cancel`);
    await app.postRequest(author, { startsAt: afterStart(23 * HOUR_MS) });

    expect(await remindersAt(afterStart(23 * HOUR_MS), author, 'still_open')).toEqual([]);
  });
});

describe('a certification about to end', () => {
  const remindersOn = (day: string, person: Person) =>
    remindersAt(`${day}T09:00Z`, person, 'certification_expiring');

  it('is recalled fourteen days before its last day, once', async () => {
    const person = await app.verified({ expiresOn: '2027-06-30' });

    expect(await remindersOn('2027-06-15', person)).toEqual([]);
    expect(await remindersOn('2027-06-16', person)).toMatchObject([
      { requestId: null, certification: { discipline: 'yoga', expiresOn: '2027-06-30' } },
    ]);
    expect(await remindersOn('2027-06-17', person)).toHaveLength(1);
  });

  it('is still recalled if the server was off that day, but not once it has ended', async () => {
    const [ending, ended] = [
      await app.verified({ expiresOn: '2027-06-30' }),
      await app.verified({ expiresOn: '2027-06-29' }),
    ];
    expect(await remindersOn('2027-06-30', ending)).toHaveLength(1);
    expect(await remindersOn('2027-06-30', ended)).toEqual([]);
  });

  it.each([
    ['an approved renewal', { expiresOn: '2029-06-30' }, 0],
    ['a pending renewal', { expiresOn: '2029-06-30', status: 'pending' }, 1],
    ['a later one in another discipline', { expiresOn: '2029-06-30', discipline: 'aqua' }, 1],
    ['a second one that ends the same day', { expiresOn: '2027-06-30' }, 1],
    [
      'a rejected one that ends sooner',
      { expiresOn: '2027-06-25', discipline: 'aqua', status: 'rejected' },
      1,
    ],
  ] as const)('beside %s', async (_, other, expected) => {
    const person = await app.verified({ expiresOn: '2027-06-30' });
    await app.certify(person, other);
    expect(await remindersOn('2027-06-20', person)).toHaveLength(expected);
  });

  it('is recalled for everyone in one run, however many they are', async () => {
    const people = [];
    for (let count = 0; count < 30; count++) {
      people.push(await app.verified({ disciplines: [...DISCIPLINES], expiresOn: '2027-03-10' }));
    }
    await app.housekeep();
    expect(await app.takeMails()).toHaveLength(people.length * DISCIPLINES.length);
  });
});
