import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, orRequired } from './fields';
import { newRequestSchema } from './requests';

/** Lets a huge list be refused without checking each of its items. */
const cutPastLimit = (items: unknown): unknown =>
  Array.isArray(items) ? items.slice(0, LIMITS.batchSize + 1) : items;

const batchOf = <Item extends z.ZodType>(item: Item) =>
  z.preprocess(
    (items: z.input<Item>[]) => cutPastLimit(items),
    z.array(item, orRequired()).min(1, 'required').max(LIMITS.batchSize, 'too_long'),
  );

export const newBatchSchema = z
  .object({ id: idSchema, requests: batchOf(newRequestSchema) })
  .superRefine(({ requests }, context) => {
    requests.forEach(({ id }, index) => {
      if (requests.findIndex((other) => other.id === id) < index)
        context.addIssue({ code: 'custom', path: ['requests', index, 'id'], message: 'invalid' });
    });
  });
export type NewBatch = z.infer<typeof newBatchSchema>;

/** Naming the requests keeps a late copy of the call from cancelling one that has reopened since. */
export const batchCancellationSchema = z.object({ requestIds: batchOf(idSchema) });

/** How far a batch has got, for its requester. Cancelled requests count for nothing. */
export const batchProgressSchema = z.object({
  id: z.string(),
  firstDay: z.string(),
  lastDay: z.string(),
  classCount: z.number(),
  coveredCount: z.number(),
  openIds: z.array(z.string()),
});
export type BatchProgress = z.infer<typeof batchProgressSchema>;
