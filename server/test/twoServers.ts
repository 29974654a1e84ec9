import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { START, type TestApp } from './app';
import { engine } from './databases';
import { REVIEWER_EMAIL } from './people';
import { scratchFolder, spawnServer, type ServerProcess } from './processes';

const ENTRY = fileURLToPath(new URL('clockedServer.ts', import.meta.url));

/** Two real processes on the app's PostgreSQL database. The embedded engine has only the app itself. */
export function useTwoServers(app: TestApp) {
  const folder = scratchFolder();
  const clockFile = join(folder, 'clock');
  const urls: string[] = [];
  let processes: ServerProcess[] = [];

  function setClock(instant: string) {
    app.clock.set(instant);
    writeFileSync(clockFile, instant);
  }

  beforeAll(async () => {
    if (engine.name === 'embedded') return void urls.push(app.url, app.url);
    setClock(START);
    const settings = {
      DATABASE_URL: app.databaseUrl,
      CLOCK_FILE: clockFile,
      REVIEWER_EMAILS: REVIEWER_EMAIL,
    };
    processes = await Promise.all([spawnServer(settings, ENTRY), spawnServer(settings, ENTRY)]);
    urls.push(...processes.map(({ url }) => url));
  });
  beforeEach(() => setClock(START));
  afterAll(async () => {
    await Promise.all(processes.map((server) => server.stop()));
    rmSync(folder, { recursive: true });
  });
  return { urls, setClock };
}
