import { sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedRows } from '../database/prepared';
import type { RequestRow } from '../database/tables/requests';

interface Opening {
  couldCover: boolean;
  now: Date;
}

const writeOpening = preparedRows<Opening & { id: string; alertRound: number; profileId: string }, unknown>(
  'record_opening',
  (value) => sql`
    with read as (
      update notifications set read_at = ${value('now')}
      where profile_id = ${value('profileId')} and read_at is null
        and ${value('id')} = any(other_request_ids || request_id)
    )
    insert into request_views (request_id, profile_id, alert_round)
    select ${value('id')}::uuid, ${value('profileId')}::uuid, ${value('alertRound')}::int where ${value('couldCover')}
    on conflict (request_id, profile_id) do update set alert_round = excluded.alert_round
      where request_views.alert_round < excluded.alert_round`,
);

/** Marks this person's notifications about the class as read, and counts them once if they could cover it. */
export async function recordOpening(
  tx: DbClient,
  { id, alertRound }: RequestRow,
  profileId: string,
  opening: Opening,
) {
  await writeOpening(tx, { ...opening, id, alertRound, profileId });
}

const selectSeenCount = preparedRows<{ id: string }, { count: number }>(
  'seen_count',
  (value) => sql`select count(*)::int from request_views where request_id = ${value('id')}`,
);

export const seenCountOf = async (db: DbClient, id: string) =>
  (await selectSeenCount(db, { id })).at(0)?.count ?? 0;
