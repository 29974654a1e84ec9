import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, type RequestDetail } from '@releve/core';
import { beforeEach, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import type { Answer, Client } from '../../test/client';
import { sendEdit } from '../../test/requests';
import { several } from '../../test/several';
import { useTwoServers } from '../../test/twoServers';

const app = useTestApp();
const { urls } = useTwoServers(app);

const RACES = 24;

/** The requester calls one process. The others, and the requester's second phone, call the other. */
let requester: Client, secondPhone: Client, substitute: Client, rival: Client;
beforeEach(async () => {
  const people = await several(3, () => app.verified());
  requester = people[0].at(urls[0]);
  [secondPhone, substitute, rival] = people.map((person) => person.at(urls[1]));
});

type Call = (seen: RequestDetail) => Promise<Answer>;

const action =
  (person: Client, name: string): Call =>
  ({ id, version }) =>
    person.post(`/requests/${id}/${name}?version=${version}`);
const postpone: Call = (seen) =>
  sendEdit(requester, seen, { startsAt: new Date(Date.parse(seen.startsAt) + 30 * MINUTE_MS) });

/** After `setUp`, sends both calls at once. Each race must end as if one of them had come first. */
async function race(setUp: Call[], calls: [Call, Call], serialEndings: [string, string]) {
  for (let round = 0; round < RACES; round++) {
    const startsAt = new Date(Date.parse(START) + DAY_MS + round * 2 * HOUR_MS).toISOString();
    let seen = await app.postRequest(requester, { startsAt });
    for (const call of setUp) seen = (await call(seen)).body;
    // Each call in turn is held back a little, so that both orders occur.
    const answers = await Promise.all(
      calls.map((call, place) => pause(place === round % 2 ? round / 4 : 0).then(() => call(seen))),
    );
    const final = (await requester.get(`/requests/${seen.id}`)).body;
    const ending = `${answers.map(({ status }) => status).join(' ')}: ${final.status}`;
    expect(serialEndings).toContain(final.startsAt === startsAt ? ending : `${ending}, postponed`);
    expect(final.version - seen.version).toBe(answers.filter(({ status }) => status === 200).length);
  }
}

const covered = () => [action(substitute, 'claim')];
const releaseAsked = () => [...covered(), action(substitute, 'ask-release')];

it('a claim and a change of time', () =>
  race([], [action(substitute, 'claim'), postpone], ['200 412: covered', '412 200: open, postponed']));

it('a claim with no version and a change of time', () =>
  race(
    [],
    [({ id }) => substitute.post(`/requests/${id}/claim`), postpone],
    ['200 412: covered', '412 200: open, postponed'],
  ));

it('a claim and a change of notes', () =>
  race(
    [],
    [action(substitute, 'claim'), (seen) => sendEdit(requester, seen, { notes: 'Room 2' })],
    ['200 412: covered', '200 200: covered'],
  ));

it('two edits', () =>
  race(
    covered(),
    [(seen) => sendEdit(secondPhone, seen, { payCents: 5000 }), postpone],
    ['200 412: covered', '412 200: open, postponed'],
  ));

it('a cancellation and an edit', () =>
  race(
    covered(),
    [action(secondPhone, 'cancel'), postpone],
    ['200 410: cancelled', '200 200: cancelled, postponed'],
  ));

it('a withdrawal and an edit', () =>
  race(covered(), [action(substitute, 'withdraw'), postpone], ['200 412: open', '403 200: open, postponed']));

it('a rival’s claim and an edit that reopens the class', () =>
  race(
    covered(),
    [action(rival, 'claim'), postpone],
    ['409 200: open, postponed', '412 200: open, postponed'],
  ));

it('a rival’s claim and a reopening', () =>
  race(
    releaseAsked(),
    [action(rival, 'claim'), action(requester, 'reopen')],
    ['409 200: open', '200 200: covered'],
  ));

it('a cancellation and a reopening', () =>
  race(
    releaseAsked(),
    [action(secondPhone, 'cancel'), action(requester, 'reopen')],
    ['200 410: cancelled', '200 200: cancelled'],
  ));
