import { cardSchema } from '@releve/core';
import { beforeEach, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { idsOf } from '../../test/requests';

const app = useTestApp();
let author, caller;

const browse = async (query = '', person = caller) => (await person.get(`/requests?${query}`)).body;
const listed = async (query) => idsOf((await browse(query)).items);

beforeEach(async () => {
  [author, caller] = [await app.verified(), await app.instructor()];
});

it('gives the same card as the detail, marked for its author', async () => {
  const { id } = await app.postRequest(author, { lat: 48.9, precision: 'town' });
  for (const person of [caller, author]) {
    const card = cardSchema.parse((await person.get(`/requests/${id}`)).body);
    expect(await browse('', person)).toEqual({ items: [card], nextCursor: null });
    expect(card).toMatchObject({ distanceM: 4826, mine: person === author });
  }
});

it("follows the profile's radius unless given another", async () => {
  const near = await app.postRequest(author, { lat: 48.9 });
  const far = await app.postRequest(author, { lat: 49.2 });
  expect(await listed('')).toEqual([near.id]);
  expect(await listed('radiusKm=40')).toEqual([near.id, far.id]);
  expect(await listed('radiusKm=4')).toEqual([]);
});

it('filters by several disciplines', async () => {
  for (const discipline of ['yoga', 'aqua', 'body_pump']) await app.postRequest(author, { discipline });
  const { items } = await browse('discipline=aqua,body_pump');
  expect(items.map(({ discipline }) => discipline).sort()).toEqual(['aqua', 'body_pump']);
});

it('filters by pay and by what one can cover, and `me` names what one handed back twice', async () => {
  caller = await app.verified();
  const yoga = await app.postRequest(author, { payCents: 2999 });
  const aqua = await app.postRequest(author, { payCents: 3000, discipline: 'aqua' });
  expect(await listed('minPayCents=3000&coverable=false')).toEqual([aqua.id]);
  expect(await listed('coverable=true')).toEqual([yoga.id]);

  for (const action of ['claim', 'withdraw', 'claim', 'withdraw'])
    await caller.post(`/requests/${yoga.id}/${action}`);
  expect(await listed('coverable=true')).toEqual([]);
  expect((await caller.get('/me')).body.handedBackTwice).toEqual([yoga.id]);
});

it('files a class at 00:30 under its day at the venue', async () => {
  app.clock.set('2027-06-01T09:00:00Z');
  const { id } = await app.postRequest(author, { startsAt: '2027-06-14T22:30:00Z' });
  expect(await listed('from=2027-06-15&to=2027-06-15')).toEqual([id]);
  expect(await listed('to=2027-06-14')).toEqual([]);
  expect(await listed('from=2027-06-16')).toEqual([]);
  expect(await listed('from=1900-01-01&to=2999-12-31')).toEqual([id]);
});

it('drops a class at its start, before any sweep', async () => {
  const { id, startsAt } = await app.postRequest(author);
  app.clock.set(new Date(Date.parse(startsAt) - 1));
  expect(await listed('')).toEqual([id]);
  app.clock.advance(1);
  expect(await listed('')).toEqual([]);
});

it('continues after a card that has since been cancelled, and meets a class posted meanwhile', async () => {
  const at = (hour) => app.postRequest(author, { startsAt: `2027-03-05T${hour}:00:00Z` });
  const [first, last] = [await at(10), await at(12)];
  const { nextCursor } = await browse('limit=1');
  await author.post(`/requests/${first.id}/cancel`);
  const between = await at(11);
  expect(await listed(`cursor=${nextCursor}`)).toEqual([between.id, last.id]);
});

it.each([
  ['radiusKm', '0'],
  ['radiusKm', '101'],
  ['radiusKm', '1.5'],
  ['limit', '101'],
  ['minPayCents', '35.5'],
  ['minPayCents', '50001'],
  ['coverable', 'yes'],
  ['discipline', ''],
  ['from', '2027-02-30'],
  ['to', '2027-03-01&from=2027-03-02'],
  ['cursor', 'abc'],
  ['cursor', '99999999999999999_0_00000000-0000-0000-0000-000000000000'],
  ['cursor', '0_99999999999_00000000-0000-0000-0000-000000000000'],
])('refuses %s=%s by name', async (field, value) => {
  const { error } = await browse(`${field}=${value}`);
  expect([error.code, Object.keys(error.fields)]).toEqual(['invalid', [field]]);
});
