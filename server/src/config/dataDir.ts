import { chmodSync, mkdirSync } from 'node:fs';
import { OperatorError } from '../operatorError';

/** Creates the folder if need be, and closes it to other users: it holds documents and sign-in codes. */
export function prepareDataDir(dataDir: string) {
  try {
    mkdirSync(dataDir, { recursive: true });
    chmodSync(dataDir, 0o700);
  } catch (cause) {
    throw new OperatorError(`DATA_DIR must be a folder of this user's own, which ${dataDir} is not.`, {
      cause,
    });
  }
}
