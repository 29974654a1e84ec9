import { rmSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../test/cluster';
import { engine } from '../../test/databases';
import { releasedDataDir } from '../../test/releases/dataDir';
import { openDatabase } from './open';

test('a database that a later release migrated is refused', async () => {
  const dataDir = releasedDataDir('0.1.0');
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const databaseUrl = engine.name === 'postgres' ? await createDatabase(engine.url) : undefined;
  const database = await openDatabase({ dataDir, databaseUrl });
  await database.db.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at)
    select 'later', max(created_at) + 1 from drizzle.__drizzle_migrations`);
  await database.close();

  await expect(openDatabase({ dataDir, databaseUrl })).rejects.toThrow('migrated by a later release');
});
