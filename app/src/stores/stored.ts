import type { z } from 'zod';

/** What was stored, or null when it is missing, unreadable or not of this version's shape. */
export async function parseStored<Value>(
  reading: Promise<string | null>,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await reading) ?? ''));
  } catch {
    return null;
  }
}

/** Storage only mirrors what is in memory, so a full disk must not stop the app. */
export const bestEffort = (writing: Promise<unknown>): Promise<void> => writing.then(ignore, ignore);

const ignore = () => undefined;
