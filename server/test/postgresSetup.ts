import type { TestProject } from 'vitest/node';
import { openPostgres } from '../src/database/postgres';
import { startCluster } from './cluster';

/** Starts one cluster for the run, with a migrated database that each test file copies. */
export default async function startSharedCluster(project: TestProject) {
  const cluster = await startCluster();
  try {
    const url = await cluster.createDatabase();
    await (await openPostgres(url)).close();
    project.provide('engine', {
      name: 'postgres',
      url: cluster.url,
      template: new URL(url).pathname.slice(1),
    });
    return cluster.destroy;
  } catch (error) {
    await cluster.destroy();
    throw error;
  }
}
