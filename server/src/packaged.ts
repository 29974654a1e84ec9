import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Bundled, this code sits in dist/ beside both folders. From source, it sits in server/src/.
const isBundled = existsSync(beside('migrations'));

export const MIGRATIONS_FOLDER = beside(isBundled ? 'migrations' : '../migrations');
export const WEB_FOLDER = beside(isBundled ? 'web' : '../../dist/web');
