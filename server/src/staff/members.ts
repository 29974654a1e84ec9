import type { Member, MemberDetail, MembersQuery, Page } from '@releve/core';
import { certificationsOf } from '../certifications/repository';
import { certificationOf } from '../certifications/view';
import { photoUrlOf } from '../files/fileUrl';
import { pageOf, positionOf } from '../paging';
import { searchWordsOf } from '../profiles/searchText';
import type { Services } from '../services';
import { actionsOn, membersMatching, readMemberRow } from './memberRepository';

const dated = <Row extends { createdAt: Date }>({ createdAt, ...row }: Row) => ({
  ...row,
  createdAt: createdAt.toISOString(),
});

export async function listMembers(
  { database }: Services,
  { q, cursor, limit }: MembersQuery,
): Promise<Page<Member>> {
  const rows = await membersMatching(database.db, searchWordsOf(q ?? ''), positionOf(cursor), limit + 1);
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
