import { sql } from 'drizzle-orm';
import type { Queries } from '../database/database';

export async function pingDatabase(queries: Queries) {
  await queries.execute(sql`select 1`);
}
