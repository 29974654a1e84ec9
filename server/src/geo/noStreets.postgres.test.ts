import { join } from 'node:path';
import { expect, it } from 'vitest';
import { addressLine, csvOf, useAddressFiles } from '../../test/addressFiles';
import { useTestApp } from '../../test/app';
import { spawnCommand, spawnServer } from '../../test/processes';

const app = useTestApp();
const { folder, write } = useAddressFiles(app);

it('tells the operator at each start that no streets are loaded, until some are', async () => {
  const storage = {
    DATA_DIR: join(folder, 'data'),
    ...(app.databaseUrl && { DATABASE_URL: app.databaseUrl }),
  };
  async function printedAtStart() {
    const server = await spawnServer(storage);
    await server.stop();
    return server.output();
  }
  expect(await printedAtStart()).toMatch(/No streets are loaded.*import-addresses/);

  const file = write(csvOf([addressLine('1', 'Rue Haute', 'ambronay', 46, 5.36)]));
  await spawnCommand(['import-addresses', file], storage).exited;
  expect(await printedAtStart()).not.toContain('No streets');
}, 120_000);
