import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import manifest from '../package.json';
import { ROOT } from './programs';
import { deriveTownTable } from './towns/table';
import { writeWebApp } from './web';

const DIST = join(ROOT, 'dist');
const NOT_SHIPPED = [
  '**/node_modules',
  '**/*.test.*',
  '**/*.tsbuildinfo',
  '*/test',
  'app/{ios,android,dist}',
];

async function buildServer() {
  await rm(join(DIST, 'chunks'), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/src/cli.ts', pdfReader: 'server/src/files/pdfReader.js' },
    outdir: DIST,
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  await rm(join(DIST, 'migrations'), { recursive: true, force: true });
  await cp(join(ROOT, 'server/migrations'), join(DIST, 'migrations'), { recursive: true });
}

async function buildWeb() {
  // Written aside, so that a failed build leaves the last good one in place.
  const draft = join(DIST, 'web.draft');
  await rm(draft, { recursive: true, force: true });
  await writeWebApp(draft);
  await rm(join(DIST, 'web'), { recursive: true, force: true });
  await rename(draft, join(DIST, 'web'));
}

async function buildTowns() {
  await writeFile(join(DIST, 'towns.json'), JSON.stringify(deriveTownTable()));
}

const TARGETS = [
  { name: 'towns', output: 'towns.json', sources: ['scripts/towns', 'server/src/geo'], build: buildTowns },
  { name: 'server', output: 'cli.js', sources: ['core', 'server'], build: buildServer },
  { name: 'web', output: 'web/index.html', sources: ['core', 'app', 'scripts'], build: buildWeb },
];

async function fingerprint(folders: string[]): Promise<string> {
  const patterns = [...folders.map((folder) => `${folder}/**`), 'package-lock.json', 'scripts/build.ts'];
  const hash = createHash('sha256');
  for (const file of (await glob(patterns, { cwd: ROOT, ignore: NOT_SHIPPED })).sort()) {
    hash.update(file).update(await readFile(join(ROOT, file)));
  }
  return hash.digest('hex');
}

const asked = process.argv.slice(2);
await mkdir(DIST, { recursive: true });
for (const target of TARGETS.filter(({ name }) => asked.length === 0 || asked.includes(name))) {
  const stamp = join(DIST, `${target.name}.stamp`);
  const current = await fingerprint(target.sources);
  const isFresh =
    existsSync(join(DIST, target.output)) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === current;
  if (isFresh) continue;
  // On standard error, because `npm pack` runs this and its callers read the file's name from standard output.
  console.error(`Building the ${target.name} bundle…`);
  await rm(stamp, { force: true });
  await target.build();
  await writeFile(stamp, current);
}
