// The API as a process of its own, with no periodic job, reading the time from a file that the test writes.
import { readFileSync } from 'node:fs';
import { buildServer } from '../src/api/server';
import { readSettings } from '../src/config/settings';
import { createServices } from '../src/services';

const settings = readSettings({ LOG_LEVEL: 'error', ...process.env });
const now = () => new Date(readFileSync(process.env.CLOCK_FILE ?? '', 'utf8'));
const server = await buildServer(await createServices(settings, { now }), settings);
const url = await server.listen({ host: settings.host, port: settings.port });
process.stdout.write(`It is listening on ${url}\n`);
