import { useCallback, useMemo, useState } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useProfile } from '@/hooks/useProfile';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  receiptsChanged,
  unlistedLineAdded,
  unlistedLineRemoved,
  type PendingVerification,
} from '@/store/slices/verificationsSlice';
import type { Delivery, UnlistedLine } from '@/types/api';
import {
  isUncountedLine,
  UNLISTED_QTY_SENT,
  type LineReceipt,
  type VerificationLine,
} from '@/utils/verification';

export interface Verification {
  /** The delivery's lines, then the unlisted ones, with what the member has entered. */
  lines: VerificationLine[];
  /** Keeps its identity between renders. */
  updateLine: (lineId: string, changes: Partial<LineReceipt>) => void;
  /** Sets `qtyReceived` to `qtySent` on each uncounted line. */
  countRemainingLines: () => void;
  /** Defined from `countRemainingLines` until the next change of a line. */
  undoBulkCount: (() => void) | undefined;
  /** Returns the id of the new line. */
  addUnlistedLine: (line: UnlistedLine) => string;
  removeUnlistedLine: (lineId: string) => void;
}

function applyReceipts(
  listedLines: VerificationLine[],
  { receiptsByLineId, unlistedLines }: PendingVerification,
): VerificationLine[] {
  return [...listedLines, ...unlistedLines].map((line) => ({
    ...line,
    ...receiptsByLineId[line.id],
  }));
}

/** The member's counts for `delivery`. Each change is saved on the device. */
export function useVerification({ id: deliveryId, lines: listedLines }: Delivery): Verification {
  const dispatch = useAppDispatch();
  const { generateId } = useDevice();
  const memberId = useProfile().member.id;
  const key = useMemo(() => ({ deliveryId, memberId }), [deliveryId, memberId]);
  const verification = useAppSelector((state) => state.verifications[deliveryId]?.[memberId]);
  const lines = verification ? applyReceipts(listedLines, verification) : listedLines;
  const [bulkCountedLines, setBulkCountedLines] = useState<VerificationLine[]>();

  const updateLine = useCallback<Verification['updateLine']>(
    (lineId, changes) => {
      dispatch(receiptsChanged({ ...key, receiptsByLineId: { [lineId]: changes } }));
      setBulkCountedLines(undefined);
    },
    [dispatch, key],
  );

  function setQuantities(
    changedLines: VerificationLine[],
    getQuantity: (line: VerificationLine) => string | null,
  ): void {
    const receiptsByLineId = Object.fromEntries(
      changedLines.map((line) => [line.id, { qtyReceived: getQuantity(line) }]),
    );
    dispatch(receiptsChanged({ ...key, receiptsByLineId }));
  }

  return {
    lines,
    updateLine,
    countRemainingLines: () => {
      const uncountedLines = lines.filter(isUncountedLine);
      setQuantities(uncountedLines, ({ qtySent }) => qtySent);
      setBulkCountedLines(uncountedLines);
    },
    undoBulkCount:
      bulkCountedLines &&
      (() => {
        setQuantities(bulkCountedLines, () => null);
        setBulkCountedLines(undefined);
      }),
    addUnlistedLine: (fields) => {
      const line = {
        id: generateId(),
        productName: null,
        qtySent: UNLISTED_QTY_SENT,
        flagged: false,
        flagNote: '',
        ...fields,
      };
      dispatch(unlistedLineAdded({ ...key, line }));
      return line.id;
    },
    removeUnlistedLine: (lineId) => dispatch(unlistedLineRemoved({ ...key, lineId })),
  };
}
