import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../src/cli.ts', import.meta.url));

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'releve-'));

/** Runs the `releve` command (or another `entry`) as a real process, with these settings and no others. */
export function spawnCommand(args: string[], settings: Record<string, string> = {}, entry = CLI) {
  const dataDir = settings.DATA_DIR ?? scratchFolder();
  const loader = entry.endsWith('.ts') ? ['--import', import.meta.resolve('tsx')] : [];
  const child = spawn(process.execPath, [...loader, entry, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    return code as number | null;
  });
  return {
    child,
    dataDir,
    exited,
    output: () => output,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** The address that the command prints once it listens. */
export const listeningUrl = (command: ReturnType<typeof spawnCommand>) =>
  new Promise<string>((resolve, reject) => {
    command.child.stdout.on('data', function lookForUrl() {
      const found = /is listening on (\S+)\n/.exec(command.output())?.[1];
      if (!found) return;
      command.child.stdout.off('data', lookForUrl);
      resolve(found);
    });
    void command.exited.then(() => reject(new Error(`The server did not start:\n${command.output()}`)));
  });

/** Starts `releve serve`, and resolves once it listens. */
export async function spawnServer(settings: Record<string, string> = {}, entry = CLI) {
  const command = spawnCommand(['serve'], settings, entry);
  return { ...command, url: await listeningUrl(command) };
}
export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
