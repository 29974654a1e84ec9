import { DISCIPLINES, isCertifiedFor, metresBetween, type RequestDetail } from '@releve/core';
import { requireVisible } from '../blocks/operations';
import type { CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { photoUrlOf } from '../files/fileUrl';
import type { Services } from '../services';
import { commonCardOf, statusAt } from '../views/requestSummary';
import { readCoverBlock } from './coverBlock';
import { recordFetches } from './fetchedRepository';
import { partiesById, type Party } from './partiesRepository';
import { readRequest, withdrawalVersion } from './repository';
import { seenCountOf } from './seenRepository';

type Parties = ReadonlyMap<string | null, Party>;

const readParties = (db: DbClient, rows: RequestRow[]): Promise<Parties> =>
  partiesById(db, [
    ...new Set(rows.flatMap((row) => [row.requesterId, row.substituteId]).filter((id) => id !== null)),
  ]);

/** Anyone sees the requester's first name and photo. The rest is between the two parties. */
function peopleOf(request: RequestRow, caller: CallerProfile, parties: Parties) {
  const mine = request.requesterId === caller.id;
  const myCover = request.substituteId === caller.id;
  const requester = parties.get(request.requesterId);
  const substitute = mine || myCover ? parties.get(request.substituteId) : undefined;
  const otherParty = myCover ? requester : substitute;
  return {
    mine,
    myCover,
    requester: requester ? { firstName: requester.firstName, photoUrl: photoUrlOf(requester.photoId) } : null,
    substitute: substitute
      ? {
          firstName: substitute.firstName,
          lastName: substitute.lastName,
          photoUrl: photoUrlOf(substitute.photoId),
          certifiedDisciplines: DISCIPLINES.filter((discipline) =>
            isCertifiedFor({ ...request, discipline }, substitute.certifications),
          ),
        }
      : null,
    contact:
      otherParty && request.status === 'covered'
        ? { email: otherParty.email, phone: otherParty.phone }
        : null,
  };
}

async function describe(
  db: DbClient,
  request: RequestRow,
  { caller, parties, now }: { caller: CallerProfile; parties: Parties; now: Date },
): Promise<RequestDetail> {
  const people = peopleOf(request, caller, parties);
  const isParty = people.mine || people.myCover;
  const isTeaching = people.myCover && request.status === 'covered' && now < request.endsAt;
  return {
    ...commonCardOf(request),
    ...people,
    handedBack:
      !isParty && ((await withdrawalVersion(db, request.id, caller.id)) ?? 0) >= request.termsVersion,
    seenCount: people.mine ? await seenCountOf(db, request.id) : null,
    distanceM: metresBetween(caller.base, request),
    status: statusAt(request, now),
    venueAddress: request.venueAddress,
    lat: request.lat,
    lng: request.lng,
    notes: request.notes,
    privateNotes: people.mine || isTeaching ? request.privateNotes : null,
    releaseAskedAt:
      isParty && request.status === 'covered' ? (request.releaseAskedAt?.toISOString() ?? null) : null,
    paidAt: people.myCover ? (request.paidAt?.toISOString() ?? null) : null,
    createdAt: request.createdAt.toISOString(),
    coveredAt: request.coveredAt?.toISOString() ?? null,
    cancelledAt: request.cancelledAt?.toISOString() ?? null,
    removed: request.removedAt !== null,
    coverBlock: await readCoverBlock(db, request, caller.id, now),
  };
}

/** Operations call this after their commit, with the row as they left it, so it prolongs no lock. */
export async function detailOf({ database, now }: Services, caller: CallerProfile, request: RequestRow) {
  const parties = await readParties(database.db, [request]);
  return describe(database.db, request, { caller, parties, now: now() });
}

export async function detailsOf({ database, now }: Services, caller: CallerProfile, rows: RequestRow[]) {
  const context = { caller, parties: await readParties(database.db, rows), now: now() };
  return Promise.all(rows.map((request) => describe(database.db, request, context)));
}

export async function showRequest(services: Services, caller: CallerProfile, id: string) {
  const { db } = services.database;
  const request = await readRequest(db, id);
  await requireVisible(db, request, caller.id);
  if (request.termsVersion > 1) await recordFetches(db, [request], caller.id);
  return detailOf(services, caller, request);
}
