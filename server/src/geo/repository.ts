import { and, desc, eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { streets, type StreetRow } from '../database/tables/streets';
import { houseNumberText, type HouseNumber } from './streetPhrase';
import type { Town } from './townTable';

export interface StreetSearch {
  terms: string[];
  /** Each term may be only the start of a word, and the street's name may have more words. */
  loosely: boolean;
  number: HouseNumber | undefined;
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

function selectStreets(db: DbClient, { number }: StreetSearch) {
  const { commune, city, postcode, name, terms, lat, lng } = streets;
  return db.select({ commune, city, postcode, name, terms, lat, lng, house: houseOf(number) }).from(streets);
}

const hasTerms = ({ terms, loosely }: StreetSearch) =>
  loosely
    ? and(...terms.map((term) => sql`' ' || ${streets.terms} like ${`% ${term}%`}`))
    : eq(streets.terms, terms.join(' '));

/** Reads the streets of these towns only, so it takes no longer with the whole country loaded. */
export function streetsIn(
  db: DbClient,
  towns: { town: Town; postcode?: string }[],
  search: StreetSearch,
  count: number,
): Promise<Street[]> {
  const communes = towns.map(({ town }) => town.commune);
  const cities = towns.map(({ town }) => town.name);
  const postcodes = towns.map(({ postcode = '' }) => postcode);
  return selectStreets(db, search)
    .where(and(inArray(streets.commune, communes), hasTerms(search)))
    .orderBy(
      sql`array_position(${sql.param(communes)}::text[], ${streets.commune})`,
      // A typed postcode or former commune tells namesakes apart better than a house number does.
      desc(inArray(streets.postcode, postcodes)),
      desc(inArray(streets.city, cities)),
      sql`${houseOf(search.number)} is null`,
      sql`length(${streets.terms})`,
      streets.name,
      streets.postcode,
    )
    .limit(count);
}

/** The first streets of the index, whatever their town, whose terms are or begin with those searched. */
export function streetsAnywhere(db: DbClient, search: StreetSearch, count: number): Promise<Street[]> {
  return selectStreets(db, search)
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
