import type { Member, MemberDetail, MembersQuery, Page } from '@releve/core';
import { certificationsOf } from '../certifications/repository';
import { certificationOf } from '../certifications/view';
import { slicesByAge } from '../database/slices';
import { profiles } from '../database/tables/profiles';
import { photoUrlOf } from '../files/fileUrl';
import { pageOf, positionOf } from '../paging';
import type { Services } from '../services';
import { actionsOn, membersMatching, readMemberRow } from './memberRepository';

const dated = <Row extends { createdAt: Date }>({ createdAt, ...row }: Row) => ({
  ...row,
  createdAt: createdAt.toISOString(),
});

export async function listMembers(
  { database }: Services,
  { q, cursor, limit }: MembersQuery,
  abandoned: AbortSignal,
): Promise<Page<Member>> {
  const words = [...new Set(q?.split(/\s+/))];
  const rows = [];
  for await (const slice of slicesByAge(database.db, profiles, { after: positionOf(cursor) })) {
    rows.push(...(await membersMatching(database.db, slice, words, limit + 1)));
    if (rows.length > limit || abandoned.aborted) break;
  }
  const { items, nextCursor } = pageOf(rows, limit, ({ createdAt, id }) => ({ at: createdAt, id }));
  return { items: items.map(dated), nextCursor };
}

export async function readMember({ database: { db } }: Services, id: string): Promise<MemberDetail> {
  const { photoId, ...member } = await readMemberRow(db, id);
  return {
    ...dated(member),
    photoUrl: photoUrlOf(photoId),
    certifications: (await certificationsOf(db, id)).map(certificationOf),
    actions: (await actionsOn(db, id)).map(dated),
  };
}
