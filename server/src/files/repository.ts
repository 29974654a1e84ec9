import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { files } from '../database/tables/files';

export type FileRow = typeof files.$inferSelect;

/** Returns the new file's id. */
export async function insertFile(tx: Queries, file: Omit<FileRow, 'id'>): Promise<string> {
  const id = randomUUID();
  await tx.insert(files).values({ ...file, id });
  return id;
}

export async function findFile(queries: Queries, id: string): Promise<FileRow | undefined> {
  const [file] = await queries.select().from(files).where(eq(files.id, id));
  return file;
}

export async function deleteFile(tx: Queries, id: string): Promise<void> {
  await tx.delete(files).where(eq(files.id, id));
}

export const countDocuments = (queries: Queries, ownerId: string): Promise<number> =>
  queries.$count(files, and(eq(files.ownerId, ownerId), eq(files.purpose, 'document')));
