import { dayIn, endOf, startFault, type NewRequest } from '@releve/core';
import { queueRound } from '../alerts/jobRepository';
import type { CallerProfile } from '../caller';
import type { RequestRow } from '../database/tables/requests';
import { publish, requestChanged } from '../events/events';
import { timeZoneAt } from '../geo/timeZone';
import { lockProfile } from '../profiles/repository';
import { invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { detailOf } from './detail';
import { cellOf } from './grid';
import { countPosts } from './postingLimit';
import { findRequest, insertRequest } from './repository';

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

const idInUse = () => new Refusal('id_in_use', 'Another request has this id.');

function isSamePost(earlier: RequestRow, post: NewRequest): boolean {
  const stored: Record<string, unknown> = { ...earlier, startsAt: earlier.startsAt.getTime() };
  const sent = { ...post, startsAt: new Date(post.startsAt).getTime() };
  return Object.entries(sent).every(([field, value]) => stored[field] === value);
}

/** The same post sent again is answered, whatever the time rules and limits now say, and alerts nobody. */
export async function postRequest(services: Services, author: CallerProfile, post: NewRequest) {
  const timeZone = timeZoneAt(post);
  const { created, row } = await services.database.transaction(async (tx) => {
    const profile = await lockProfile(tx, author.id);
    const earlier = await findRequest(tx, post.id);
    if (earlier) {
      if (earlier.requesterId !== author.id || !isSamePost(earlier, post)) throw idInUse();
      return { created: false, row: earlier };
    }

    const now = services.now();
    const fault = startFault(post.startsAt, now);
    if (fault) throw invalidField('startsAt', fault);
    await countPosts(tx, profile, 1, now);
    const row = await insertRequest(tx, {
      ...storedFormOf(post, timeZone),
      requesterId: author.id,
      createdAt: now,
    });
    if (!row) throw idInUse();
    await publish(tx, requestChanged(row));
    await queueRound(tx, 'posted', [row]);
    return { created: true, row };
  });
  return { created, request: await detailOf(services, author, row) };
}
