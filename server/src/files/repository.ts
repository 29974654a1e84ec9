import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { files } from '../database/tables/files';

export type FileRow = typeof files.$inferSelect;

/** Returns the new file's id. */
export async function insertFile(tx: DbClient, file: Omit<FileRow, 'id'>): Promise<string> {
  const id = randomUUID();
  await tx.insert(files).values({ ...file, id });
  return id;
}

export async function findFile(db: DbClient, id: string): Promise<FileRow | undefined> {
  const [file] = await db.select().from(files).where(eq(files.id, id));
  return file;
}

export async function deleteFile(tx: DbClient, id: string): Promise<void> {
  await tx.delete(files).where(eq(files.id, id));
}

export const countDocuments = (db: DbClient, ownerId: string): Promise<number> =>
  db.$count(files, and(eq(files.ownerId, ownerId), eq(files.purpose, 'document')));
