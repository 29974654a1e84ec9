import { DAY_MS, HOUR_MS, MINUTE_MS } from '@releve/core';
import { and, eq } from 'drizzle-orm';
import { notifications } from '../src/database/tables/notifications';
import { requests } from '../src/database/tables/requests';
import type { Services } from '../src/services';
import { outcomeOf, type Answer } from './client';
import { peopleOf } from './people';
import { requestRow, insertRequests } from './requests';

/** Servers on one database, over which the claims of a race are spread. */
interface Track extends Pick<Services, 'database' | 'now'> {
  urls: string[];
}

/** How many races ended in each way. */
type Endings = Record<string, number>;

const CROWD = 50;

export const ONE_WINNER = `1 × 200, ${CROWD - 1} × 409 already_covered; the winner holds it; 1 notification`;
export const ONE_OF_TWO = '1 × 200, 1 × 403 overlap; 1 held';

function tally(texts: string[]): Endings {
  const counts: Endings = {};
  for (const text of texts.toSorted()) counts[text] = (counts[text] ?? 0) + 1;
  return counts;
}

const summaryOf = (answers: Answer[]) =>
  Object.entries(tally(answers.map(outcomeOf)))
    .map(([outcome, count]) => `${count} × ${outcome}`)
    .join(', ');

async function prepare(track: Track) {
  const people = peopleOf(track, track.urls[0]);
  const requester = await people.instructor();
  /** Each race has hours of its own, so that earlier wins are in nobody's way. */
  async function addRequest(race: number, minutesLater = 0) {
    const startsAt = new Date(firstStartMs + race * 2 * HOUR_MS + minutesLater * MINUTE_MS).toISOString();
    const row = requestRow(people.newRequest({ startsAt }), { requesterId: requester.profileId });
    await insertRequests(track.database.db, [row]);
    return row.id;
  }
  const firstStartMs = track.now().getTime() + DAY_MS;
  const urlFor = (turn: number) => track.urls[turn % track.urls.length];
  return { people, addRequest, urlFor, db: track.database.db };
}

/** Fifty people claim one class at once. */
export async function raceForOneRequest(track: Track, races: number): Promise<Endings> {
  const { people, addRequest, urlFor, db } = await prepare(track);
  const crowd = await Promise.all(Array.from({ length: CROWD }, () => people.verified()));
  const endings = [];
  for (let race = 0; race < races; race++) {
    const id = await addRequest(race);
    const answers = await Promise.all(
      crowd.map((person, place) => person.at(urlFor(race + place)).post(`/requests/${id}/claim`)),
    );
    const winner = crowd[answers.findIndex(({ status }) => status === 200)];
    const [{ substituteId }] = await db.select().from(requests).where(eq(requests.id, id));
    const holder = substituteId === winner?.profileId ? 'the winner' : 'no winner';
    const notified = await db.$count(notifications, eq(notifications.requestId, id));
    endings.push(`${summaryOf(answers)}; ${holder} holds it; ${notified} notification`);
  }
  return tally(endings);
}

/** One person claims two overlapping classes at once. */
export async function raceForOverlappingRequests(track: Track, races: number): Promise<Endings> {
  const { people, addRequest, urlFor, db } = await prepare(track);
  const claimant = await people.verified();
  const countHeld = () =>
    db.$count(requests, and(eq(requests.substituteId, claimant.profileId), eq(requests.status, 'covered')));
  const endings = [];
  for (let race = 0; race < races; race++) {
    const ids = [await addRequest(race), await addRequest(race, 30)];
    const heldBefore = await countHeld();
    const answers = await Promise.all(
      ids.map((id, place) => claimant.at(urlFor(race + place)).post(`/requests/${id}/claim`)),
    );
    endings.push(`${summaryOf(answers)}; ${(await countHeld()) - heldBefore} held`);
  }
  return tally(endings);
}
