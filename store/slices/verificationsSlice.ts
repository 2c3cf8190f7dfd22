import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LineReceipt, VerificationLine } from '@/utils/verification';

import { api } from '../api/generatedApi';

/** What a member has entered for a delivery that is not confirmed yet. */
export interface PendingVerification {
  receiptsByLineId: Record<string, Partial<LineReceipt>>;
  unlistedLines: VerificationLine[];
}

/** By delivery id, then by member id, because members can share a phone. */
type VerificationsState = Record<string, Record<string, PendingVerification>>;

interface VerificationKey {
  deliveryId: string;
  memberId: string;
}

type VerificationAction<Payload> = PayloadAction<VerificationKey & Payload>;

const initialState: VerificationsState = {};

function getOrCreateVerification(
  state: VerificationsState,
  { deliveryId, memberId }: VerificationKey,
): PendingVerification {
  const verificationsByMemberId = (state[deliveryId] ??= {});
  return (verificationsByMemberId[memberId] ??= { receiptsByLineId: {}, unlistedLines: [] });
}

export const verificationsSlice = createSlice({
  name: 'verifications',
  initialState,
  reducers: {
    receiptsChanged: (
      state,
      { payload }: VerificationAction<Pick<PendingVerification, 'receiptsByLineId'>>,
    ) => {
      const { receiptsByLineId } = getOrCreateVerification(state, payload);
      for (const [lineId, changes] of Object.entries(payload.receiptsByLineId)) {
        receiptsByLineId[lineId] = { ...receiptsByLineId[lineId], ...changes };
      }
    },
    unlistedLineAdded: (state, { payload }: VerificationAction<{ line: VerificationLine }>) => {
      getOrCreateVerification(state, payload).unlistedLines.push(payload.line);
    },
    unlistedLineRemoved: (state, { payload }: VerificationAction<{ lineId: string }>) => {
      const verification = getOrCreateVerification(state, payload);
      verification.unlistedLines = verification.unlistedLines.filter(
        ({ id }) => id !== payload.lineId,
      );
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getDelivery.matchFulfilled, (state, { payload }) => {
      if (payload.status !== 'submitted') delete state[payload.id];
    });
  },
});

export const { receiptsChanged, unlistedLineAdded, unlistedLineRemoved } =
  verificationsSlice.actions;
