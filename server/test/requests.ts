import { newRequestSchema, type Notification, type Page, type RequestDetail } from '@releve/core';
import type { DbClient } from '../src/database/database';
import { requests } from '../src/database/tables/requests';
import { moveRequest, type Move } from '../src/requests/move';
import { storedFormOf } from '../src/requests/post';
import { lockRequest, type RequestValues } from '../src/requests/repository';
import type { Services } from '../src/services';
import type { Client } from './client';

/** The row for a body from `newRequest`, in any state and at any date: no rule or limit of posting applies. */
export const requestRow = (body: unknown, values: Partial<RequestValues> = {}): RequestValues => ({
  ...storedFormOf(newRequestSchema.parse(body), values.timeZone ?? 'Europe/Paris'),
  createdAt: new Date(0),
  ...values,
});

export async function insertRequests(db: DbClient, rows: RequestValues[]) {
  if (rows.length > 0) await db.insert(requests).values(rows);
}

/** Edits a class from the detail that its requester last saw. */
export const sendEdit = (requester: Pick<Client, 'put'>, seen: RequestDetail, change: object) =>
  requester.put(`/requests/${seen.id}?version=${seen.version}`, { ...seen, ...change });

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

/** The kinds of this person's notifications about one class, oldest first. */
export async function notificationKindsOf(person: Pick<Client, 'get'>, requestId: string): Promise<string[]> {
  const { items }: Page<Notification> = (await person.get('/me/notifications?limit=100')).body;
  return items
    .filter((notification) => notification.requestId === requestId)
    .map(({ kind }) => kind)
    .reverse();
}

/** Moves a request, whatever the rules say. */
export const applyMove = ({ services: { database, now } }: { services: Services }, id: string, move: Move) =>
  database.transaction(async (tx) => moveRequest(tx, await lockRequest(tx, id), move, now()));
