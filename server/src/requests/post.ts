import { dayIn, endOf, isSameClass, startFault, type NewBatch, type NewRequest } from '@releve/core';
import { queueRound } from '../alerts/jobRepository';
import { accountSuspended, type CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { ProfileRow } from '../database/tables/profiles';
import type { RequestRow } from '../database/tables/requests';
import { publishAll, requestChanged } from '../events/events';
import { timeZoneAt } from '../geo/timeZone';
import { lockProfile } from '../profiles/repository';
import { invalidFields, Refusal } from '../refusal';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { findBatch, insertBatch, openOrCoveredDuring } from './batchRepository';
import { detailOf, detailsOf } from './detail';
import { cellOf } from './grid';
import { digestAsPosted, digestOfPost } from './postDigest';
import { countPosts } from './postingLimit';
import { findRequests, insertPosted } from './repository';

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
type StoredForm = ReturnType<typeof storedFormOf>;

/** Looks each venue's zone up once: a batch has many classes in a few venues. */
function storedFormsOf(posts: NewRequest[]) {
  const zones: Record<string, string> = {};
  return posts.map((post) => storedFormOf(post, (zones[`${post.lat} ${post.lng}`] ??= timeZoneAt(post))));
}

const idInUse = () => new Refusal('id_in_use', 'Another request or batch has this id.');

function requestAmong(rows: RequestRow[], id: string) {
  const request = rows.find((row) => row.id === id);
  if (!request) throw new Error('A posted request is missing.');
  return request;
}

async function lockRequester(tx: DbClient, { id }: CallerProfile) {
  const requester = await lockProfile(tx, id);
  if (requester.suspendedAt) throw accountSuspended();
  return requester;
}

/** The requests that these very posts have already made. An id that was used for anything else is refused. */
async function findRepeats(tx: DbClient, requester: ProfileRow, forms: StoredForm[]) {
  const byId = new Map(forms.map((form) => [form.id, form]));
  const rows = await findRequests(tx, [...byId.keys()]);
  for (const row of rows) {
    const form = byId.get(row.id);
    if (!form || row.requesterId !== requester.id || digestAsPosted(row) !== digestOfPost(form))
      throw idInUse();
  }
  return rows;
}

interface Posting {
  forms: StoredForm[];
  batchId: string | null;
  startFieldOf: (form: StoredForm) => string;
}

async function createRequests(
  tx: DbClient,
  requester: ProfileRow,
  { forms, batchId, startFieldOf }: Posting,
  now: Date,
) {
  const faults = forms.flatMap((form) => {
    const fault = startFault(form.startsAt, now);
    return fault ? [[startFieldOf(form), fault] as const] : [];
  });
  if (faults.length > 0) throw invalidFields(Object.fromEntries(faults));
  await countPosts(tx, requester, forms.length, now);

  const values = forms.map((form) => ({ ...form, batchId, requesterId: requester.id, createdAt: now }));
  const inserted = await insertPosted(tx, values);
  if (inserted.length < forms.length) throw idInUse();
  const rows = forms.map(({ id }) => requestAmong(inserted, id));
  await publishAll(
    tx,
    rows.map((row) => ({ ...requestChanged(row), moreFollow: row !== rows.at(-1) })),
  );
  await queueRound(tx, 'posted', rows);
  return rows;
}

/** Sent again, a post is answered whatever the time rules and limits now say, and alerts nobody. */
export async function postRequest(services: Services, caller: CallerProfile, post: NewRequest) {
  const posting = { forms: storedFormsOf([post]), batchId: null, startFieldOf: () => 'startsAt' };
  const { created, rows } = await services.database.transaction(async (tx) => {
    const requester = await lockRequester(tx, caller);
    const repeats = await findRepeats(tx, requester, posting.forms);
    if (repeats.length > 0) return { created: false, rows: repeats };
    return { created: true, rows: await createRequests(tx, requester, posting, services.now()) };
  });
  return { created, request: await detailOf(services, caller, requestAmong(rows, post.id)) };
}

/** The request is this very class: it has the same start, or was posted just so and has moved since. */
const isPostOf = (request: RequestRow, form: StoredForm) =>
  isSameClass(request, form) &&
  (request.startsAt.getTime() === form.startsAt.getTime() || digestAsPosted(request) === digestOfPost(form));

/** By the id of each post, the request that the requester already has for that class. */
async function findAlreadyPosted(tx: DbClient, requester: ProfileRow, forms: StoredForm[]) {
  const posted = new Map((await findRepeats(tx, requester, forms)).map((row) => [row.id, row]));
  let candidates = (await openOrCoveredDuring(tx, requester.id, forms)).filter(({ id }) => !posted.has(id));
  for (const form of forms.filter(({ id }) => !posted.has(id))) {
    const request = candidates.find((candidate) => isPostOf(candidate, form));
    if (!request) continue;
    posted.set(form.id, request);
    candidates = candidates.filter((candidate) => candidate !== request);
  }
  return posted;
}

/** Posts the classes that are not posted yet, all or none. The requester's lock makes two devices take turns. */
export async function postBatch(services: Services, caller: CallerProfile, { id, requests }: NewBatch) {
  const forms = storedFormsOf(requests);
  const digest = digestOf(forms.map((form) => form.id + digestOfPost(form)).join());
  const startFieldOf = (form: StoredForm) => `requests.${forms.indexOf(form)}.startsAt`;

  const { created, rows, requestIds } = await services.database.transaction(async (tx) => {
    const requester = await lockRequester(tx, caller);
    const earlier = await findBatch(tx, id);
    if (earlier?.profileId === requester.id && earlier.digest === digest)
      return {
        created: false,
        rows: await findRequests(tx, earlier.requestIds),
        requestIds: earlier.requestIds,
      };

    const posted = await findAlreadyPosted(tx, requester, forms);
    const requestIds = forms.map((form) => (posted.get(form.id) ?? form).id);
    if (!(await insertBatch(tx, { id, profileId: requester.id, digest, requestIds }))) throw idInUse();
    const posting = { forms: forms.filter((form) => !posted.has(form.id)), batchId: id, startFieldOf };
    const created = posting.forms.length > 0;
    const added = created ? await createRequests(tx, requester, posting, services.now()) : [];
    return { created, rows: [...posted.values(), ...added], requestIds };
  });
  const inOrder = requestIds.map((requestId) => requestAmong(rows, requestId));
  return { created, items: await detailsOf(services, caller, inOrder) };
}
