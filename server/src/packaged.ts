import { fileURLToPath } from 'node:url';

// This code runs from server/src/ or, bundled, from dist/chunks/.
const isSource = import.meta.url.endsWith('.ts');
const pathOf = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_FOLDER = pathOf('../migrations');
export const WEB_FOLDER = pathOf(isSource ? '../../dist/web' : '../web');
export const PDF_READER = pathOf(isSource ? 'files/pdfReader.js' : '../pdfReader.js');
export const TOWNS_FILE = pathOf(isSource ? '../../dist/towns.json' : '../towns.json');
