import { and, eq, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedRows } from '../database/prepared';
import { fetchedVersions, type RequestRow } from '../database/tables/requests';

const writeFetches = preparedRows<{ profileId: string; ids: string[]; versions: number[] }, unknown>(
  'record_fetches',
  (value) => sql`
    insert into fetched_versions (profile_id, request_id, version)
    select ${value('profileId')}::uuid, id, fetched.version
    from unnest(${value('ids')}::uuid[], ${value('versions')}::int[]) as fetched(id, version)
    where (select terms_version from requests where requests.id = fetched.id) > coalesce(
      (select version from fetched_versions where profile_id = ${value('profileId')} and request_id = fetched.id), 1)
    order by id
    on conflict (profile_id, request_id) do update set version = excluded.version
      where fetched_versions.version < excluded.version`,
);

/** Writes only for terms that are new to this person, so that nearly every read stays a read. */
export async function recordFetches(
  db: DbClient,
  fetched: Pick<RequestRow, 'id' | 'version'>[],
  profileId: string,
) {
  const changed = fetched.filter(({ version }) => version > 1);
  if (changed.length === 0) return;
  await writeFetches(db, {
    profileId,
    ids: changed.map(({ id }) => id),
    versions: changed.map(({ version }) => version),
  });
}

export async function deleteFetchesOfStarted(db: DbClient, now: Date) {
  await db
    .delete(fetchedVersions)
    .where(sql`(select starts_at from requests where id = request_id) <= ${now.toISOString()}`);
}

/** The version that a claim is taken to mean when it names none: the last one fetched, or else the post's. */
export async function fetchedVersion(db: DbClient, id: string, profileId: string) {
  const [fetched] = await db
    .select({ version: fetchedVersions.version })
    .from(fetchedVersions)
    .where(and(eq(fetchedVersions.profileId, profileId), eq(fetchedVersions.requestId, id)));
  return fetched?.version ?? 1;
}
