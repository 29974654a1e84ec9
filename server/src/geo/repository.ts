import { and, desc, eq, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { profiles } from '../database/tables/profiles';
import { streets, type StreetRow } from '../database/tables/streets';
import { halvesOf, SHORTEST_BEGINNING } from './slips';
import { houseNumberText, type HouseNumber } from './streetPhrase';
import type { Town } from './townTable';

export interface StreetSearch {
  terms: string[];
  /** Each term may be only the start of a word, and the street's name may have more words. */
  loosely: boolean;
  number: HouseNumber | undefined;
}

export interface SearchedTown {
  town: Town;
  postcode?: string;
}

export type Street = Omit<StreetRow, 'numbers'> & {
  /** "lat,lng" of the house searched for, if it is known. */
  house: string | null;
};

// Communes record "12 bis" or "12 B" as they please.
const SAME_SUFFIX = new Map(Object.entries({ b: 'bis', bis: 'b', t: 'ter', ter: 't' }));

function houseOf(number: HouseNumber | undefined): SQL<string | null> {
  if (!number) return sql`null::text`;
  const other = { ...number, suffix: SAME_SUFFIX.get(number.suffix) ?? number.suffix };
  return sql`coalesce(${streets.numbers} ->> ${houseNumberText(number)}::text, ${streets.numbers} ->> ${houseNumberText(other)}::text)`;
}

function selectStreets(db: DbClient, number: HouseNumber | undefined) {
  const { commune, city, postcode, name, terms, lat, lng } = streets;
  return db.select({ commune, city, postcode, name, terms, lat, lng, house: houseOf(number) }).from(streets);
}

/** The longest rules out the most streets, so that the others are seldom tested. */
const longestFirst = (terms: string[]) => terms.toSorted((a, b) => b.length - a.length);

const beginsWord = (letters: string) =>
  or(like(streets.terms, `${letters}%`), like(streets.terms, `% ${letters}%`));

const hasTerms = ({ terms, loosely }: StreetSearch) =>
  loosely ? and(...longestFirst(terms).map(beginsWord)) : eq(streets.terms, terms.join(' '));

const communesOf = (towns: SearchedTown[]) => towns.map(({ town }) => town.commune);

/** Reads the streets of these towns only, so it takes no longer with the whole country loaded. */
function selectIn(
  db: DbClient,
  towns: SearchedTown[],
  condition: SQL | undefined,
  number: HouseNumber | undefined,
) {
  const communes = communesOf(towns);
  const cities = towns.map(({ town }) => town.name);
  const postcodes = towns.map(({ postcode = '' }) => postcode);
  return selectStreets(db, number)
    .where(and(inArray(streets.commune, communes), condition))
    .orderBy(
      sql`array_position(${sql.param(communes)}::text[], ${streets.commune})`,
      // A typed postcode or former commune tells namesakes apart better than a house number does.
      desc(inArray(streets.postcode, postcodes)),
      desc(inArray(streets.city, cities)),
      sql`${houseOf(number)} is null`,
      sql`length(${streets.terms})`,
      streets.name,
      streets.postcode,
    );
}

export const MOST_STRETCHES = 30;

export const streetsIn = (
  db: DbClient,
  towns: SearchedTown[],
  search: StreetSearch,
  count: number,
): Promise<Street[]> => selectIn(db, towns, hasTerms(search), search.number).limit(count);

/** The streets of these towns that have any of these `terms`. */
export async function streetsNamed(
  db: DbClient,
  towns: SearchedTown[],
  terms: string[],
  number: HouseNumber | undefined,
): Promise<Street[]> {
  if (terms.length === 0) return [];
  return selectIn(db, towns, inArray(streets.terms, terms), number).limit(MOST_STRETCHES);
}

function hasHalfOf(term: string) {
  const [head, tail] = halvesOf(term);
  // A letter or two are found everywhere, unless they must begin or end a word.
  return term.length < SHORTEST_BEGINNING
    ? or(beginsWord(head), like(streets.terms, `%${tail} %`), like(streets.terms, `%${tail}`))
    : or(like(streets.terms, `%${head}%`), like(streets.terms, `%${tail}%`));
}

/**
 * A rough sieve for the names in these towns that may be one slip away. A slip within a term leaves half of it.
 * One in a space, a little word or the street's type changes the terms, but leaves the first among the `pieces`.
 */
export function namesResembling(
  db: DbClient,
  towns: SearchedTown[],
  typed: { terms: string[]; pieces: string[] },
  count: number,
) {
  const hasFirstTerm = sql`split_part(${streets.terms}, ' ', 1) = any(${sql.param(typed.pieces)}::text[])`;
  return db
    .select({ name: streets.name, terms: streets.terms })
    .from(streets)
    .where(
      and(
        inArray(streets.commune, communesOf(towns)),
        or(and(...longestFirst(typed.terms).map(hasHalfOf)), hasFirstTerm),
      ),
    )
    .orderBy(sql`abs(length(${streets.terms}) - ${typed.terms.join(' ').length})`, streets.terms)
    .limit(count);
}

/** Whether any street is loaded: in these communes, or else at all. */
export async function hasStreets(db: DbClient, communes?: string[]): Promise<boolean> {
  const rows = await db
    .select({ commune: streets.commune })
    .from(streets)
    .where(communes && inArray(streets.commune, communes))
    // In the key's order, or the planner may scan the table in the hope of an early match.
    .orderBy(streets.commune, streets.name)
    .limit(1);
  return rows.length > 0;
}

/** The first streets of the index, whatever their town, whose terms are or begin with those searched. */
export function streetsAnywhere(db: DbClient, search: StreetSearch, count: number): Promise<Street[]> {
  return selectStreets(db, search.number)
    .where(search.loosely ? like(streets.terms, `${search.terms.join(' ')}%`) : hasTerms(search))
    .orderBy(streets.terms, streets.commune)
    .limit(count);
}

/** For each of these communes that has streets loaded, whether the one searched is among them. */
export async function communesHaving(db: DbClient, communes: string[], search: StreetSearch) {
  const rows = await db
    .select({ commune: streets.commune, hasStreet: sql<boolean>`bool_or(${hasTerms(search)})` })
    .from(streets)
    .where(inArray(streets.commune, communes))
    .groupBy(streets.commune);
  return new Map(rows.map(({ commune, hasStreet }) => [commune, hasStreet]));
}

export async function findBase(db: DbClient, profileId: string) {
  const [base] = await db
    .select({ label: profiles.baseLabel, lat: profiles.baseLat, lng: profiles.baseLng })
    .from(profiles)
    .where(eq(profiles.id, profileId));
  return base;
}

/** Adds streets, and houses to the streets already known. A row that would not change is not written. */
export async function mergeStreets(tx: DbClient, rows: StreetRow[]): Promise<void> {
  await tx.execute(sql`
    insert into streets
    select * from jsonb_populate_recordset(null::streets, ${JSON.stringify(rows)}::text::jsonb)
    on conflict (commune, name, city, postcode) do update
    set terms = excluded.terms, lat = excluded.lat, lng = excluded.lng, numbers = streets.numbers || excluded.numbers
    where not streets.numbers @> excluded.numbers
      or streets.terms <> excluded.terms
      or (streets.numbers = excluded.numbers and (streets.lat, streets.lng) <> (excluded.lat, excluded.lng))
  `);
}

/** Until this runs, the planner believes the table as small as it was. */
export async function analyseStreets(db: DbClient): Promise<void> {
  await db.execute(sql`analyze streets`);
}
