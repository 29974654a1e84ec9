import { rmSync } from 'node:fs';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { sendAlerts } from '../src/alerts/runner';
import { buildServer } from '../src/api/server';
import { readSettings } from '../src/config/settings';
import type { Database } from '../src/database/database';
import { JOBS } from '../src/housekeeping';
import { createLog } from '../src/logging';
import { sendNextMail } from '../src/delivery/send';
import { localMailer, type Mail } from '../src/mailers/mailer';
import { createServices } from '../src/services';
import { clientOf } from './client';
import { emptyTables, freshDatabase } from './databases';
import { peopleOf, REVIEWER_EMAIL } from './people';
import { scratchFolder } from './processes';

/** A Monday, 10:00 in Paris. */
export const START = '2027-03-01T09:00:00.000Z';

function stoppedClock() {
  let ms = Date.parse(START);
  return {
    now: () => new Date(ms),
    set: (instant: string | Date) => void (ms = new Date(instant).getTime()),
    advance: (byMs: number) => void (ms += byMs),
  };
}

/** The real server on a free port. Nothing happens by itself: the test moves the clock, jobs and mail. */
export async function startTestApp(given?: { database: Database; databaseUrl: string }) {
  const { database, databaseUrl } = given ?? (await freshDatabase());
  const clock = stoppedClock();
  const sent: Mail[] = [];
  const logLines: string[] = [];
  const settings = readSettings({
    DATA_DIR: scratchFolder(),
    REVIEWER_EMAILS: REVIEWER_EMAIL,
    // Lets a test choose its IP address with X-Forwarded-For.
    TRUST_PROXY: '127.0.0.1',
  });
  const services = await createServices(settings, {
    database,
    log: createLog('debug', { write: (line) => logLines.push(line) }),
    now: clock.now,
    mailer: localMailer((mail) => sent.push(mail)),
    publicUrl: () => 'https://releve.example.org',
  });
  const server = await buildServer(services, settings);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const people = peopleOf(services, url);

  return {
    ...people,
    /** Runs the rounds of alerts that are waiting. */
    sendAlerts: () => sendAlerts(services),
    /** Posts, and runs the post's round. */
    async postRequest(...post: Parameters<typeof people.postRequest>) {
      const request = await people.postRequest(...post);
      await sendAlerts(services);
      return request;
    },
    url,
    server,
    services,
    database,
    databaseUrl,
    clock,
    logLines,
    nobody: clientOf(url),
    /** Sends what is due, and returns the mails sent since the last call. */
    async takeMails() {
      while (await sendNextMail(services));
      return sent.splice(0);
    },
    /** Runs every periodic job once, with the rounds that wait before and after. */
    async housekeep() {
      await sendAlerts(services);
      for (const job of JOBS) await job.run(services);
      await sendAlerts(services);
    },
    async reset() {
      await emptyTables(database);
      clock.set(START);
      sent.length = logLines.length = 0;
    },
    async close() {
      await server.close();
      await database.close();
      rmSync(settings.dataDir, { recursive: true });
    },
  };
}
export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** One server for the file, with empty tables and the clock at `START` before each test. */
export function useTestApp() {
  const app = {} as TestApp;
  beforeAll(async () => void Object.assign(app, await startTestApp()));
  beforeEach(({ onTestFailed }) => {
    onTestFailed(
      () => void process.stderr.write(app.logLines.filter((line) => line.includes('"err"')).join('')),
    );
    return app.reset();
  });
  afterAll(() => app.close());
  return app;
}
