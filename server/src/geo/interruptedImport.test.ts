import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { addressLine, csvOf, useAddressFiles } from '../../test/addressFiles';
import { useTestApp } from '../../test/app';
import { spawnCommand } from '../../test/processes';
import { openDatabase } from '../database/open';
import { streets } from '../database/tables/streets';

const app = useTestApp();
const { folder, write } = useAddressFiles(app);

it('shows progress, and when killed keeps the files that it had finished and nothing of the next', async () => {
  const small = write(csvOf([addressLine('1', 'Rue Haute', 'ambronay', 46, 5.36)]), 'small.csv');
  const rows = Array.from({ length: 400_000 }, (_, row) =>
    addressLine(`${1 + (row % 100)}`, `Rue ${Math.floor(row / 100)}`, 'nantes', 47.2, -1.5),
  );
  const large = write(csvOf(rows), 'large.csv');
  const [dataDir, databaseUrl] = [join(folder, 'data'), app.databaseUrl];

  const command = spawnCommand(['import-addresses', small, large], {
    DATA_DIR: dataDir,
    ...(databaseUrl && { DATABASE_URL: databaseUrl }),
  });
  onTestFinished(() => void command.child.kill('SIGKILL'));
  await vi.waitUntil(() => /large\.csv: 2\d%, 100,000 rows read/.test(command.output()), {
    timeout: 150_000,
  });
  await command.stop('SIGKILL');

  const database = await openDatabase({ dataDir, databaseUrl });
  const kept = await database.db.select({ name: streets.name }).from(streets);
  await database.close();
  expect(kept).toEqual([{ name: 'Rue Haute' }]);
}, 240_000);
