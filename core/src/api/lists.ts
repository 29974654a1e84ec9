import * as z from 'zod';
import { LIMITS } from '../limits';
import { integerSchema, queryInteger } from './fields';

export const pageQuerySchema = z.object({
  cursor: z.string().min(1).max(200).optional(),
  limit: queryInteger(integerSchema({ min: 1, max: LIMITS.pageSize.max })).default(LIMITS.pageSize.initial),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
