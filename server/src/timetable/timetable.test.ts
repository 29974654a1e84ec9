import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE_MS } from '@releve/core';
import { beforeEach, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { sampleEntry } from '../../test/people';
import { timetableEntries } from '../database/tables/timetable';

const app = useTestApp();
let owner;
beforeEach(async () => void (owner = await app.instructor()));

const save = (values = {}, id: string = randomUUID(), person = owner) =>
  person.put(`/me/timetable/${id}`, sampleEntry(values));
const timetable = async (person = owner) => (await person.get('/me/timetable')).body.items;

it("keeps an entry in its venue's zone, and replaces and removes it however often it is asked", async () => {
  const inReunion = { lat: -20.8789, lng: 55.4481, privateNotes: 'Door 1234' };
  const { body: entry } = await save(inReunion);
  expect(entry).toMatchObject({ ...sampleEntry(inReunion), timeZone: 'Indian/Reunion' });
  await save(inReunion, entry.id);
  expect(await timetable()).toEqual([entry]);

  await save({ weekday: 0 }, entry.id);
  expect(await timetable()).toMatchObject([{ weekday: 0, timeZone: 'Europe/Paris', privateNotes: null }]);

  expect((await owner.delete(`/me/timetable/${entry.id}`)).status).toBe(204);
  expect((await owner.delete(`/me/timetable/${entry.id}`)).status).toBe(204);
  expect(await timetable()).toEqual([]);
});

it('is out of reach of anyone else, even with its id', async () => {
  const { body: entry } = await save();
  const other = await app.instructor();
  expect(await timetable(other)).toEqual([]);
  await save({ payCents: 1 }, entry.id, other);
  await other.delete(`/me/timetable/${entry.id}`);
  expect(await timetable()).toEqual([entry]);
});

it('names each bad field', async () => {
  const { body } = await save({ weekday: 7, startMin: 1440, venueName: ' ' });
  expect(body.error.fields).toEqual({
    weekday: 'out_of_range',
    startMin: 'out_of_range',
    venueName: 'required',
  });
});

it('stops at its limit, also for saves made at once, and can still be edited', async () => {
  const answers = await Promise.all(Array.from({ length: LIMITS.timetableEntries + 2 }, () => save()));
  expect(answers.map(outcomeOf).filter((outcome) => outcome !== '200')).toEqual([
    '403 timetable_full',
    '403 timetable_full',
  ]);
  const [{ id }] = await timetable();
  expect((await save({ payCents: 1 }, id)).status).toBe(200);
});

it('goes with the account', async () => {
  await save();
  await owner.delete('/account');
  expect(await app.database.db.select().from(timetableEntries)).toEqual([]);
});

it('suggests each class that I posted once, as I last posted it', async () => {
  await app.postRequest(await app.instructor(), { venueName: 'Elsewhere' });
  await app.postRequest(owner, { startsAt: '2027-03-22T17:00:00Z' });
  app.clock.advance(MINUTE_MS);
  await app.postRequest(owner, { startsAt: '2027-03-29T16:00:00Z', payCents: 4000 });
  expect((await owner.get('/me/timetable/suggestions')).body.items).toMatchObject([
    { weekday: 1, startMin: 18 * 60, payCents: 4000 },
  ]);
});
