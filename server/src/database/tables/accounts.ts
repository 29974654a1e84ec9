import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';

export const users = pgTable('users', {
  id: randomId(),
  email: text().notNull().unique(),
  passwordHash: text(),
  createdAt: instant().notNull(),
});
