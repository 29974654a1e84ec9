import { and, eq, lt } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { fetchedVersions, type RequestRow } from '../database/tables/requests';

export async function recordFetch(db: DbClient, { id, version }: RequestRow, profileId: string) {
  await db
    .insert(fetchedVersions)
    .values({ profileId, requestId: id, version })
    .onConflictDoUpdate({
      target: [fetchedVersions.profileId, fetchedVersions.requestId],
      set: { version },
      setWhere: lt(fetchedVersions.version, version),
    });
}

/** Fetches are recorded only once the terms have changed, so the first version stands for all before. */
export async function fetchedVersion(db: DbClient, id: string, profileId: string) {
  const [fetched] = await db
    .select({ version: fetchedVersions.version })
    .from(fetchedVersions)
    .where(and(eq(fetchedVersions.profileId, profileId), eq(fetchedVersions.requestId, id)));
  return fetched?.version ?? 1;
}
