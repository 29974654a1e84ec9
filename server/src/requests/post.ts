import { dayIn, endOf, startFault, type NewBatch, type NewRequest, type RequestDetail } from '@releve/core';
import { queueRound } from '../alerts/jobRepository';
import { accountSuspended, type CallerProfile } from '../caller';
import type { RequestRow } from '../database/tables/requests';
import { publishAll, requestChanged } from '../events/events';
import { timeZoneAt } from '../geo/timeZone';
import { lockProfile } from '../profiles/repository';
import { invalidFields, Refusal } from '../refusal';
import type { Services } from '../services';
import { detailsOf } from './detail';
import { cellOf } from './grid';
import { countPosts } from './postingLimit';
import { findPosted, insertPosted } from './repository';

/** A post with everything that the server derives from it. */
export function storedFormOf(post: NewRequest, timeZone: string) {
  return {
    ...post,
    timeZone,
    fineCell: cellOf(post, 'fine'),
    coarseCell: cellOf(post, 'coarse'),
    startsAt: new Date(post.startsAt),
    startsOn: dayIn(post.startsAt, timeZone),
    endsAt: endOf(post),
  };
}

const idInUse = () => new Refusal('id_in_use', 'Another request or batch has this id.');

export function isSamePost(earlier: RequestRow, post: NewRequest): boolean {
  const stored: Record<string, unknown> = { ...earlier, startsAt: earlier.startsAt.getTime() };
  const sent = { ...post, startsAt: new Date(post.startsAt).getTime() };
  return Object.entries(sent).every(([field, value]) => stored[field] === value);
}

interface Posting {
  posts: NewRequest[];
  batchId: string | null;
}

function checkStarts({ posts, batchId }: Posting, now: Date) {
  const faults = posts.flatMap(({ startsAt }, index) => {
    const fault = startFault(startsAt, now);
    return fault ? [[batchId ? `requests.${index}.startsAt` : 'startsAt', fault] as const] : [];
  });
  if (faults.length > 0) throw invalidFields(Object.fromEntries(faults));
}

/** Puts `rows` in the order of the posts, and refuses unless they are exactly those posts. */
function matchRows(rows: RequestRow[], { posts, batchId }: Posting, author: CallerProfile) {
  if (rows.length !== posts.length) throw idInUse();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return posts.map((post) => {
    const row = byId.get(post.id);
    if (row?.requesterId !== author.id || row.batchId !== batchId || !isSamePost(row, post)) throw idInUse();
    return row;
  });
}

/** Looks each venue's zone up once: a batch has many classes in a few venues. */
function storedFormsOf(posts: NewRequest[]) {
  const zones: Record<string, string> = {};
  return posts.map((post) => storedFormOf(post, (zones[`${post.lat} ${post.lng}`] ??= timeZoneAt(post))));
}

/** All or none. Sent again, it is answered whatever the time rules and limits now say, and alerts nobody. */
async function postAll(services: Services, author: CallerProfile, posting: Posting) {
  const { posts, batchId } = posting;
  const forms = storedFormsOf(posts);
  const { created, rows } = await services.database.transaction(async (tx) => {
    const profile = await lockProfile(tx, author.id);
    if (profile.suspendedAt) throw accountSuspended();
    const earlier = await findPosted(
      tx,
      posts.map(({ id }) => id),
      batchId,
    );
    if (earlier.length > 0) return { created: false, rows: matchRows(earlier, posting, author) };

    const now = services.now();
    checkStarts(posting, now);
    await countPosts(tx, profile, posts.length, now);
    const values = forms.map((form) => ({ ...form, batchId, requesterId: author.id, createdAt: now }));
    const rows = matchRows(await insertPosted(tx, values), posting, author);
    await publishAll(
      tx,
      rows.map((row) => ({ ...requestChanged(row), moreFollow: row !== rows.at(-1) })),
    );
    await queueRound(tx, 'posted', rows);
    return { created: true, rows };
  });
  return { created, items: await detailsOf(services, author, rows) };
}

export const postBatch = (services: Services, author: CallerProfile, { id, requests }: NewBatch) =>
  postAll(services, author, { posts: requests, batchId: id });

export async function postRequest(services: Services, author: CallerProfile, post: NewRequest) {
  const { created, items } = await postAll(services, author, { posts: [post], batchId: null });
  return { created, request: items[0] as RequestDetail };
}
