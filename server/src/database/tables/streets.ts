import { customType, doublePrecision, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Sorted by its bytes, so that an ordinary index finds a prefix whatever the database's locale. */
const searchKey = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** A street that crosses postcodes or arrondissements has a row for each stretch. */
export const streets = pgTable(
  'streets',
  {
    /** The INSEE code of the commune. */
    commune: text().notNull(),
    /** The commune's name, or its arrondissement's, or that of the former commune where the street lies. */
    city: text().notNull(),
    postcode: text().notNull(),
    name: text().notNull(),
    terms: searchKey().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The position of each house: `{"12 bis": "48.85,2.35"}`. */
    numbers: jsonb().$type<Record<string, string>>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.commune, table.name, table.city, table.postcode] }),
    index('streets_by_terms').on(table.terms, table.commune),
  ],
);
export type StreetRow = typeof streets.$inferSelect;
