import type { Settings } from '../config/settings';
import type { Database } from './database';

/** Opens and migrates the database that the settings name, loading only that engine. */
export async function openDatabase(settings: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  return settings.databaseUrl
    ? (await import('./postgres')).openPostgres(settings.databaseUrl)
    : (await import('./embedded')).openEmbedded(settings.dataDir);
}
