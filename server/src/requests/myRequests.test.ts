import { HOUR_MS } from '@releve/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { requestRow, idsOf, insertRequests } from '../../test/requests';
import { socketOf } from '../../test/socket';
import { expireStartedRequests } from './expiry';

const app = useTestApp();
let requester, substitute;

function row(venueName, hoursFromNow, status, isTaken = status === 'covered') {
  const startsAt = new Date(Date.parse(START) + hoursFromNow * HOUR_MS).toISOString();
  return requestRow(app.newRequest({ venueName, startsAt }), {
    status,
    requesterId: requester.profileId,
    substituteId: isTaken ? substitute.profileId : null,
  });
}

const namesIn = async (person, path) => (await person.get(path)).body.items.map(({ venueName }) => venueName);

beforeEach(async () => {
  [requester, substitute] = [await app.instructor(), await app.verified()];
});

describe('with a class in every state', () => {
  beforeEach(() =>
    insertRequests(app.database.db, [
      row('open later', 9, 'open'),
      row('open soon', 1, 'open'),
      row('covered', 3, 'covered'),
      row('called off', 5, 'cancelled', true),
      row('starting uncovered', 0, 'open'),
      row('under way', -0.5, 'covered'),
      row('taught', -2, 'covered'),
      row('never covered', -4, 'expired'),
      row('called off before', -6, 'cancelled', true),
    ]),
  );

  it.each([
    ['open', ['open soon', 'open later']],
    ['covered', ['covered']],
    ['past', ['starting uncovered', 'under way', 'taught', 'never covered']],
    ['cancelled', ['called off', 'called off before']],
  ])('lists my %s requests, and only mine', async (segment, names) => {
    expect(await namesIn(requester, `/me/requests?segment=${segment}`)).toEqual(names);
    expect(await namesIn(substitute, `/me/requests?segment=${segment}`)).toEqual([]);
  });

  it.each([
    ['upcoming', ['under way', 'covered', 'called off']],
    ['past', ['taught']],
  ])('lists my %s covers, and only mine', async (when, names) => {
    expect(await namesIn(substitute, `/me/covers?when=${when}`)).toEqual(names);
    expect(await namesIn(requester, `/me/covers?when=${when}`)).toEqual([]);
  });

  it('moves a cover to the past at the minute it ends', async () => {
    const other = await app.verified();
    await insertRequests(app.database.db, [
      { ...row('ending', -1, 'covered'), substituteId: other.profileId },
    ]);
    expect(await namesIn(other, '/me/covers?when=upcoming')).toEqual([]);
    expect(await namesIn(other, '/me/covers?when=past')).toEqual(['ending']);
  });

  it('gives as commitments what is neither over, cancelled nor expired', async () => {
    const commitments = async (person) =>
      (await person.get('/me')).body.commitments.map(({ kind, venueName }) => `${kind}: ${venueName}`);
    expect(await commitments(substitute)).toEqual(['cover: under way', 'cover: covered']);
    expect(await commitments(requester)).toEqual(
      ['under way', 'open soon', 'covered', 'open later'].map((name) => `request: ${name}`),
    );
  });

  it('sweeps only the open class that has started, once, and tells its requester', async () => {
    const everything = () =>
      Promise.all(
        ['open', 'covered', 'past', 'cancelled'].map(
          async (segment) => (await requester.get(`/me/requests?segment=${segment}`)).body.items,
        ),
      );
    const before = (await everything()).flat();
    const live = await socketOf(app.url, requester);

    await Promise.all([expireStartedRequests(app.services), expireStartedRequests(app.services)]);
    await live.next('me.changed');
    expect((await everything()).flat()).toEqual(
      before.map((detail) =>
        detail.venueName === 'starting uncovered' ? { ...detail, status: 'expired', version: 2 } : detail,
      ),
    );
  });
});

it.each([
  ['open', 1],
  ['past', -1],
])(
  'pages through %s requests without gap or repeat, though many start together',
  async (segment, direction) => {
    const rows = [1, 1, 1, 1, 2, 2, 2, 3, 3].map((hours) => row('Sample studio', hours * direction, 'open'));
    await insertRequests(app.database.db, rows);
    const inOrder = rows.toSorted((a, b) => direction * (a.startsAt - b.startsAt || (a.id < b.id ? -1 : 1)));

    const pages = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await requester.get(`/me/requests?segment=${segment}&limit=3${cursor}`);
      pages.push(idsOf(body.items));
      cursor = body.nextCursor && `&cursor=${body.nextCursor}`;
    }
    expect(pages).toHaveLength(3);
    expect(pages.flat()).toEqual(idsOf(inOrder));
  },
);

it.each(['/me/requests?segment=all', '/me/covers?when=now', '/me/covers?cursor=1_2_3'])(
  'refuses %s',
  async (path) => {
    expect(outcomeOf(await requester.get(path))).toBe('400 invalid');
  },
);
