import { skipToken } from '@reduxjs/toolkit/query';

import { useGetMemberQuery } from '@/store/api/generatedApi';

/** Returns an ellipsis while the name loads. */
export function useMemberName(memberId: string | undefined): string | undefined {
  const { currentData: member } = useGetMemberQuery(memberId ? { id: memberId } : skipToken);
  return memberId ? (member?.displayName ?? '…') : undefined;
}
