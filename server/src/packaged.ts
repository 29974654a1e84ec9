import { fileURLToPath } from 'node:url';

// This code runs from server/src/ or, bundled, from dist/chunks/.
const isSource = import.meta.url.endsWith('.ts');
const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_FOLDER = folder('../migrations');
export const WEB_FOLDER = folder(isSource ? '../../dist/web' : '../web');
