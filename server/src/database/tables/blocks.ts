import { date, index, pgTable, smallint, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';
import { ofProfile } from './profiles';

/** A block works both ways, but only the blocker knows of it and can lift it. */
export const blocks = pgTable(
  'blocks',
  { id: randomId(), blockerId: ofProfile(), blockedId: ofProfile(), createdAt: instant().notNull() },
  (table) => [
    uniqueIndex('blocks_by_blocker').on(table.blockerId, table.blockedId),
    index('blocks_by_blocked').on(table.blockedId, table.blockerId),
  ],
);

/** How many blocks each person made on the last day (UTC) that they made one, lifted ones included. */
export const blockCounts = pgTable('block_counts', {
  profileId: ofProfile().primaryKey(),
  day: date().notNull(),
  made: smallint().notNull(),
});
