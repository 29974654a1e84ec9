import { sql } from 'drizzle-orm';
import { preparedRows } from '../database/prepared';

export const sendOnCommit = preparedRows<{ channel: string; payload: string }, unknown>(
  'send_on_commit',
  (value) => sql`select pg_notify(${value('channel')}, ${value('payload')})`,
);

export const sendAllOnCommit = preparedRows<{ channel: string; payloads: string[] }, unknown>(
  'send_all_on_commit',
  (value) =>
    sql`select pg_notify(${value('channel')}, payload) from unnest(${value('payloads')}::text[]) payload`,
);
