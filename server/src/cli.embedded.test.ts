import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../test/cluster';
import { spawnCommand } from '../test/processes';

async function run(args: string[], settings?: Record<string, string>) {
  const command = spawnCommand(args, settings);
  return { code: await command.exited, output: command.output() };
}

test('--help lists the commands and settings', async () => {
  expect(await run(['--help'])).toEqual({
    code: 0,
    output: expect.stringMatching(/import-addresses[^]*SMTP_URL/),
  });
});

test.each([
  [[], 'Name a command.'],
  [['start'], 'There is no command "start".'],
  [['serve', '--port=80'], 'There is no option "port".'],
  [['serve', '80'], 'serve takes no argument.'],
  [['import-addresses'], 'import-addresses needs at least one file.'],
])('%j is refused with the usage', async (args, problem) => {
  expect(await run(args)).toEqual({ code: 1, output: expect.stringContaining(`${problem}\n\nUsage`) });
});

async function takenPort() {
  const port = await freePort();
  const squatter = createServer().listen(port, '127.0.0.1');
  await once(squatter, 'listening');
  onTestFinished(() => void squatter.close());
  return String(port);
}

test.each([
  ['LOG_LEVEL', async () => 'loud'],
  ['PORT', takenPort],
  ['DATA_DIR', async () => import.meta.filename],
  ['DATABASE_URL', async () => `postgres://releve:secret@127.0.0.1:${await freePort()}/releve`],
])('a wrong %s stops the start, with its name and no stack', async (name, value) => {
  const { code, output } = await run(['serve'], { [name]: await value() });
  expect([code, output]).toEqual([1, expect.stringContaining(name)]);
  expect(output).not.toMatch(/^\s+at |secret/m);
});
