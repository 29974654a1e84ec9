import { sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedRows } from '../database/prepared';
import type { RequestRow } from '../database/tables/requests';

const writeOpening = preparedRows<
  {
    profileId: string;
    openedIds: string[];
    coverableIds: string[];
    alertRounds: number[];
    alertsOnly: boolean;
    now: Date;
  },
  unknown
>(
  'record_opening',
  (value) => sql`
    with read as (
      update notifications set read_at = ${value('now')}
      where profile_id = ${value('profileId')} and read_at is null
        and ${value('openedIds')}::uuid[] && (other_request_ids || request_id)
        and (kind = 'new_nearby' or not ${value('alertsOnly')})
    )
    insert into request_views (profile_id, request_id, alert_round)
    select ${value('profileId')}::uuid, * from unnest(${value('coverableIds')}::uuid[], ${value('alertRounds')}::int[])
    on conflict (request_id, profile_id) do update set alert_round = excluded.alert_round
      where request_views.alert_round < excluded.alert_round`,
);

/** Marks this person's notifications about the opened classes as read, and counts them once for each coverable one. */
export async function recordOpening(
  tx: DbClient,
  profileId: string,
  {
    opened,
    coverable,
    alertsOnly = false,
  }: { opened: RequestRow[]; coverable: RequestRow[]; alertsOnly?: boolean },
  now: Date,
) {
  await writeOpening(tx, {
    profileId,
    openedIds: opened.map(({ id }) => id),
    coverableIds: coverable.map(({ id }) => id),
    alertRounds: coverable.map(({ alertRound }) => alertRound),
    alertsOnly,
    now,
  });
}

const selectSeenCount = preparedRows<{ id: string }, { count: number }>(
  'seen_count',
  (value) => sql`select count(*)::int from request_views where request_id = ${value('id')}`,
);

export const seenCountOf = async (db: DbClient, id: string) =>
  (await selectSeenCount(db, { id })).at(0)?.count ?? 0;
