import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { databaseOn } from '../src/database/embedded';
import { startPglite } from '../src/database/pglite';
import { scratchFolder } from './processes';

/** Migrates one PGlite and saves its files, which load much faster than a new one is made. */
export default async function saveTemplate(project: TestProject) {
  const pglite = await startPglite();
  const database = await databaseOn(pglite);
  const dump = await pglite.dumpDataDir('none');
  await database.close();

  const folder = scratchFolder();
  const template = join(folder, 'template.tar');
  writeFileSync(template, Buffer.from(await dump.arrayBuffer()));
  project.provide('engine', { name: 'embedded', template });
  return () => rmSync(folder, { recursive: true });
}
