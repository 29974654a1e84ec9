import { epochMs, requestEditSchema, type Instant, type RequestEdit } from '@releve/core';
import type { RequestRow } from '../database/tables/requests';
import { digestOf } from '../secrets';

const FIELDS = requestEditSchema.keyof().options.toSorted();

/** Equal for two posts or requests that read the same, whatever their ids. */
export function digestOfPost(post: Omit<RequestEdit, 'startsAt'> & { startsAt: Instant }) {
  const values = { ...post, startsAt: epochMs(post.startsAt) };
  return digestOf(JSON.stringify(FIELDS.map((field) => values[field])));
}

export const digestAsPosted = (request: RequestRow) => request.postDigest ?? digestOfPost(request);
