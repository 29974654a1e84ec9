import { sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';

export async function pingDatabase(db: DbClient) {
  await db.execute(sql`select 1`);
}
