import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { files } from '../database/tables/files';

type FileRow = typeof files.$inferSelect;

/** Returns the new file's id. */
export async function insertFile(tx: DbClient, file: Omit<FileRow, 'id'>): Promise<string> {
  const id = randomUUID();
  await tx.insert(files).values({ ...file, id });
  return id;
}

/** A file's description, with at most `length` bytes of its content from `offset`. */
export async function findFileSlice(db: DbClient, id: string, offset: number, length: number) {
  const [file] = await db
    .select({
      ownerId: files.ownerId,
      purpose: files.purpose,
      mediaType: files.mediaType,
      size: sql<number>`octet_length(${files.content})`,
      slice: sql<Buffer>`substr(${files.content}, ${offset + 1}, ${length})`,
    })
    .from(files)
    .where(eq(files.id, id));
  return file;
}

export async function deleteFile(tx: DbClient, id: string): Promise<void> {
  await tx.delete(files).where(eq(files.id, id));
}

export const countDocuments = (db: DbClient, ownerId: string): Promise<number> =>
  db.$count(files, and(eq(files.ownerId, ownerId), eq(files.purpose, 'document')));
