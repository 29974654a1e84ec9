import { sql } from 'drizzle-orm';
import type { Queries } from '../database/database';

export async function sendOnCommit(tx: Queries, channel: string, payload: string) {
  await tx.execute(sql`select pg_notify(${channel}, ${payload})`);
}
