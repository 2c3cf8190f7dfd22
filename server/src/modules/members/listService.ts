import type { OrgDatabase } from '../../db/database.ts';
import { buildPage } from '../../http/pagination.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { findOpenShifts } from '../shifts/listRepository.ts';

import {
  countMembers,
  findAssignedStores,
  findMemberPage,
  getMemberListRow,
} from './listRepository.ts';
import { findPayRates, hasShifts } from './payRateRepository.ts';
import type { MemberDetail, MemberPage, MemberQuery } from './schemas.ts';
import { serializeMember, type MemberRelations } from './serializer.ts';

async function loadRelations(db: OrgDatabase, memberIds: string[]): Promise<MemberRelations> {
  if (memberIds.length === 0) return { stores: [], payRates: [], openShifts: [] };
  return {
    stores: await findAssignedStores(db, memberIds),
    payRates: await findPayRates(db, memberIds),
    openShifts: await findOpenShifts(db, memberIds),
  };
}

export async function listMembers(context: CallerContext, query: MemberQuery): Promise<MemberPage> {
  const { db } = context;
  const members = await findMemberPage(db, query);
  const memberIds = members.map(({ id }) => id);
  const relations = await loadRelations(db, memberIds);
  const page = buildPage(
    members,
    query.limit,
    ({ displayName, id }) => ({ displayName, id }),
    (member) => serializeMember(member, relations, context),
  );
  return { ...page, totalCount: await countMembers(db, query) };
}

export async function getMemberDetail(
  context: CallerContext,
  memberId: string,
): Promise<MemberDetail> {
  const { db } = context;
  const member = await getMemberListRow(db, memberId);
  return {
    ...serializeMember(member, await loadRelations(db, [memberId]), context),
    hasShifts: await hasShifts(db, memberId),
  };
}
