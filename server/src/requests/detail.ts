import { DISCIPLINES, hasStarted, isCertifiedFor, metresBetween, type RequestDetail } from '@releve/core';
import type { Instructor } from '../accounts/viewer';
import type { Queries } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { photoUrlOf } from '../files/fileUrl';
import type { Services } from '../services';
import { commonCardOf } from './classSummary';
import { readCoverBlock } from './coverBlock';
import { partiesById, type Party } from './partiesRepository';
import { readRequest } from './repository';

type Parties = ReadonlyMap<string | null, Party>;

const readParties = (queries: Queries, rows: RequestRow[]): Promise<Parties> =>
  partiesById(queries, [
    ...new Set(rows.flatMap((row) => [row.requesterId, row.substituteId]).filter((id) => id !== null)),
  ]);

/** Anyone sees the requester's first name and photo. The rest is between the two parties. */
function peopleOf(request: RequestRow, viewer: Instructor, parties: Parties) {
  const mine = request.requesterId === viewer.id;
  const myCover = request.substituteId === viewer.id;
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
  queries: Queries,
  request: RequestRow,
  { viewer, parties, now }: { viewer: Instructor; parties: Parties; now: Date },
): Promise<RequestDetail> {
  return {
    ...commonCardOf(request),
    ...peopleOf(request, viewer, parties),
    distanceM: metresBetween(viewer.base, request),
    status: request.status === 'open' && hasStarted(request, now) ? 'expired' : request.status,
    venueAddress: request.venueAddress,
    lat: request.lat,
    lng: request.lng,
    notes: request.notes,
    createdAt: request.createdAt.toISOString(),
    coveredAt: request.coveredAt?.toISOString() ?? null,
    cancelledAt: request.cancelledAt?.toISOString() ?? null,
    coverBlock: await readCoverBlock(queries, request, viewer.id, now),
  };
}

/** Operations call this after their commit, with the row as they left it, so it prolongs no lock. */
export async function detailOf({ database, now }: Services, viewer: Instructor, request: RequestRow) {
  const parties = await readParties(database.queries, [request]);
  return describe(database.queries, request, { viewer, parties, now: now() });
}

export async function detailsOf({ database, now }: Services, viewer: Instructor, rows: RequestRow[]) {
  const context = { viewer, parties: await readParties(database.queries, rows), now: now() };
  return Promise.all(rows.map((request) => describe(database.queries, request, context)));
}

export const showRequest = async (services: Services, viewer: Instructor, id: string) =>
  detailOf(services, viewer, await readRequest(services.database.queries, id));
