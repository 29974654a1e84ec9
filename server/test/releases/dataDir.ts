import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { scratchFolder } from '../processes';

/** A new DATA_DIR with the embedded files that this release wrote. They hold the same rows as its SQL dump. */
export function releasedDataDir(version: string) {
  const dataDir = scratchFolder();
  const input = brotliDecompressSync(readFileSync(new URL(`${version}.tar.br`, import.meta.url)));
  execFileSync('tar', ['-xf', '-', '-C', dataDir], { input });
  return dataDir;
}
