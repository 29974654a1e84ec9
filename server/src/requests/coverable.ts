import {
  cardBlockFor,
  endOf,
  epochMs,
  type Card,
  type Claimant,
  type Day,
  type Discipline,
} from '@releve/core';
import type { Narrowing, Search } from './browseRepository';

/** Asks the cover rules about the easiest class there can be: the soonest, in the zone where the day ends last. */
function couldEverCover(discipline: Discipline, claimant: Claimant, now: Date) {
  const startsAt = new Date(now.getTime() + 1);
  const easiest = { id: '', discipline, startsAt, durationMin: 0, timeZone: 'Etc/GMT+12', mine: false };
  return cardBlockFor(easiest, { ...claimant, commitments: [] }, now) === null;
}

const latestOf = (days: Day[]) => days.reduce((last, day) => (day > last ? day : last), '');

const lastDayFor = (discipline: Discipline, { certifications }: Claimant) =>
  latestOf(certifications.filter((held) => held.discipline === discipline).map((held) => held.expiresOn));

function freePeriodsOf({ commitments }: Claimant) {
  const [freeFrom, freeUntil]: [string[], string[]] = [[], []];
  let since = new Date(0);
  for (const held of commitments.toSorted((a, b) => epochMs(a.startsAt) - epochMs(b.startsAt))) {
    const [start, end] = [new Date(held.startsAt), endOf(held)];
    if (start > since) {
      freeFrom.push(since.toISOString());
      freeUntil.push(start.toISOString());
    }
    if (end > since) since = end;
  }
  return { freeFrom: [...freeFrom, since.toISOString()], freeUntil: [...freeUntil, 'infinity'] };
}

function narrowed(search: Search, claimant: Claimant, now: Date): Search & Narrowing {
  const disciplines = search.disciplines.filter((discipline) => couldEverCover(discipline, claimant, now));
  const lastDays = disciplines.map((discipline) => lastDayFor(discipline, claimant));
  const lastDay = latestOf(lastDays);
  return {
    ...search,
    disciplines,
    lastDays,
    to: lastDay < search.to ? lastDay : search.to,
    ...freePeriodsOf(claimant),
  };
}

/** The cover rules decide. SQL only narrows the search, which goes on if they refuse some of what it finds. */
export async function coverableCards(
  find: (search: Search) => Promise<Card[]>,
  wanted: Search,
  claimant: Claimant,
  now: Date,
) {
  let search = narrowed(wanted, claimant, now);
  const cards: Card[] = [];
  while (search.disciplines.length > 0 && cards.length < search.count) {
    const found = await find(search);
    cards.push(...found.filter((card) => cardBlockFor(card, claimant, now) === null));
    const last = found[search.count - 1];
    if (!last) break;
    const { startsAt, distanceM, id } = last;
    search = { ...search, earliest: startsAt, afterStart: startsAt, afterMetres: distanceM, afterId: id };
  }
  return cards;
}
