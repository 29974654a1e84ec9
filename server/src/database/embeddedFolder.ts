import fs from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operatorError';

/** Room for the largest document and a new log segment. PostgreSQL stops dead if it cannot write its log. */
const RESERVE_MB = 32;
/** A folder that has this file holds a whole database. */
const VERSION_FILE = 'PG_VERSION';
const DRAFT = 'draft';

export const databaseFolderIn = (dataDir: string) => join(dataDir, 'database');

export const holdsDatabase = (folder: string) => fs.existsSync(join(folder, VERSION_FILE));

/**
 * Takes the folder for this process, and returns what releases it. The operating system keeps the lock, so
 * it lasts however busy the process is, and is released even by `kill -9`.
 */
export function lockFolder(folder: string) {
  const descriptor = fs.openSync(join(folder, 'lock'), 'a+');
  const release = () => fs.closeSync(descriptor);
  if (tryLock(descriptor)) return release;
  release();
  throw new OperatorError(`DATA_DIR ${folder} is in use by another Relève process. Stop that one first.`);
}

export function hasRoom(folder: string) {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize >= RESERVE_MB * 2 ** 20;
}

export function requireRoom(folder: string) {
  if (hasRoom(folder)) return;
  throw Object.assign(new Error(`less than ${RESERVE_MB} MB is free for ${folder}`), { code: 'ENOSPC' });
}

function flush(path: string) {
  const isFile = fs.statSync(path).isFile();
  // Windows cannot flush a folder.
  if (!isFile && process.platform === 'win32') return;
  const descriptor = fs.openSync(path, isFile ? 'r+' : 'r');
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}

const remove = (path: string) => fs.rmSync(path, { recursive: true, force: true });

/**
 * Has `create` write a database unless the folder holds one. The folder may be a mounted volume, which cannot be
 * renamed, so the files are drafted inside it and moved up, the version file last. If interrupted, it starts over.
 */
export async function ensureDatabase(folder: string, create: (draft: string) => Promise<void>) {
  const draft = join(folder, DRAFT);
  if (holdsDatabase(folder)) {
    remove(draft);
    return;
  }

  fs.mkdirSync(folder, { recursive: true });
  const leftovers = fs.readdirSync(folder).filter((name) => name !== DRAFT && name !== 'lost+found');
  if (leftovers.length > 0 && !fs.existsSync(draft)) throw new Error(`${folder} has no ${VERSION_FILE}`);
  for (const name of [...leftovers, DRAFT]) remove(join(folder, name));

  requireRoom(folder);
  await create(draft);
  for (const path of fs.readdirSync(draft, { recursive: true, encoding: 'utf8' })) flush(join(draft, path));
  const moveUp = (name: string) => fs.renameSync(join(draft, name), join(folder, name));
  for (const name of fs.readdirSync(draft)) if (name !== VERSION_FILE) moveUp(name);
  flush(folder);
  moveUp(VERSION_FILE);
  remove(draft);
  flush(folder);
}
