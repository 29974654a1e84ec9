import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, randomId } from '../columns';
import { accounts } from './accounts';

export const files = pgTable(
  'files',
  {
    id: randomId(),
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    purpose: text({ enum: ['photo', 'document'] }).notNull(),
    mediaType: text().notNull(),
    content: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('files_by_owner').on(table.ownerId)],
);
