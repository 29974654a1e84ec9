import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { startTestApp } from '../../test/app';
import { createDatabase, queryOnce } from '../../test/cluster';
import { engine } from '../../test/databases';
import { notificationsOf } from '../../test/notifications';
import { openPostgres } from '../database/postgres';

it('ticks what 0.1 had approved, and keeps its two alerts of a day for one class', async () => {
  const databaseUrl = await createDatabase(engine.url);
  await queryOnce(
    databaseUrl,
    readFileSync(new URL('../../test/releases/0.1.0.sql', import.meta.url), 'utf8'),
  );
  await queryOnce(
    databaseUrl,
    `update profiles set disciplines = '{zumba}';
    insert into notifications (profile_id, kind, request_id, request_version, created_at)
    select profile_id, kind, request_id, 3, created_at from notifications where kind = 'new_nearby'`,
  );

  const app = await startTestApp({ database: await openPostgres(databaseUrl), databaseUrl });
  onTestFinished(app.close);

  // Their aqua certification is pending, and their pilates one rejected.
  const substitute = await app.account('substitute@example.org');
  expect((await substitute.get('/me')).body.profile.disciplines).toEqual(['zumba', 'yoga']);
  expect(await notificationsOf(substitute, 'new_nearby')).toHaveLength(6);
});
