import { readFileSync } from 'node:fs';
import { readSettings } from '../src/config/settings';
import { openDatabase } from '../src/database/open';
import { buildServer } from '../src/http/server';
import { createLog } from '../src/logging';

// The API as a process of its own, with no periodic job, reading the time from a file that the test writes.
const settings = readSettings(process.env);
const server = await buildServer(
  {
    database: await openDatabase(settings),
    now: () => new Date(readFileSync(process.env.CLOCK_FILE ?? '', 'utf8')),
    log: createLog('error'),
    mailer: { send: () => Promise.reject(new Error('This process delivers no mail.')) },
    reviewerEmails: new Set(),
    publicUrl: () => '',
  },
  settings,
);
process.stdout.write(
  `It is listening on ${await server.listen({ host: settings.host, port: settings.port })}\n`,
);
