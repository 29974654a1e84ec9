import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operatorError';

/**
 * Takes the folder for this process, and returns what releases it. The operating system keeps the lock, so
 * it holds however busy its owner is, and goes with the owner even after `kill -9`.
 */
export function lockFolder(folder: string) {
  const descriptor = openSync(join(folder, 'lock'), 'a+');
  const release = () => closeSync(descriptor);
  if (tryLock(descriptor)) return release;
  release();
  throw new OperatorError(
    `DATA_DIR ${folder} is in use by another Relève process. Stop that one first, ` +
      'or set DATABASE_URL to share a PostgreSQL server.',
  );
}
