import { idSchema, type Page } from '@releve/core';
import { z } from 'zod';
import { invalidField } from './refusal';

/** Where a list stands: at an instant, then a whole number (such as Browse's distance), then an id. */
export interface Position {
  at: Date;
  rank?: number;
  id: string;
}

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().regex(/^\d{1,13}$/), z.string().regex(/^\d{1,9}$/), idSchema]));

export function positionOf(cursor: string | undefined): Required<Position> | undefined {
  if (cursor === undefined) return undefined;
  const parsed = cursorSchema.safeParse(cursor);
  if (!parsed.success) throw invalidField('cursor', 'invalid');
  const [epochMs, rank, id] = parsed.data;
  return { at: new Date(Number(epochMs)), rank: Number(rank), id };
}

/** Makes a page of rows fetched with `limit + 1`: the extra row only shows that the list goes on. */
export function pageOf<Row>(rows: Row[], limit: number, locate: (row: Row) => Position): Page<Row> {
  const last = rows[limit - 1];
  if (last === undefined || rows.length === limit) return { items: rows, nextCursor: null };
  const { at, rank = 0, id } = locate(last);
  return { items: rows.slice(0, limit), nextCursor: `${at.getTime()}_${rank}_${id}` };
}
