import { and, eq, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import { rowsOf, type DbClient } from '../database/database';
import { notifications } from '../database/tables/notifications';

/**
 * The requests that alerts name, and that have ended with the rest of their batch. It hops along the index from
 * one request to the next, and so reads neither every alert nor every past request.
 */
export const alertedRequestsEndedBy = (db: DbClient, moment: Date) =>
  rowsOf<{ id: string }>(
    db,
    sql`
      with recursive named(id) as (
        (select request_id from notifications where kind = 'new_nearby' order by 1 limit 1)
        union all
        select (select request_id from notifications where kind = 'new_nearby' and request_id > named.id order by 1 limit 1)
        from named where id is not null
      )
      select id from named join requests r using (id)
      where r.ends_at <= ${moment.toISOString()} and not exists (
        select from requests other where other.batch_id = r.batch_id and other.ends_at > ${moment.toISOString()})`,
  );

function deleteSome(tx: DbClient, condition: SQL | undefined, count: number) {
  const { id } = notifications;
  const some = tx.select({ id }).from(notifications).where(condition).limit(count);
  return tx
    .delete(notifications)
    .where(inArray(id, some.for('update', { skipLocked: true })))
    .returning({ id });
}

export const deleteAlertsNaming = (tx: DbClient, requestId: string, count: number) =>
  deleteSome(tx, and(eq(notifications.kind, 'new_nearby'), eq(notifications.requestId, requestId)), count);

export const deleteOthersUntil = (tx: DbClient, moment: Date, count: number) =>
  deleteSome(tx, and(ne(notifications.kind, 'new_nearby'), lte(notifications.createdAt, moment)), count);
