import type { ApiFailure } from '@/utils/apiFailure';

import type { DeliverySummary, SentLine } from './api';

export interface DraftLine extends Required<SentLine> {
  id: string;
}

/** A delivery that only this device has. This is a stored format: see store/persistence.ts. */
export interface Draft {
  id: string;
  /** The id under which the server stores the delivery. It makes the request idempotent. */
  deliveryId: string;
  memberId: string;
  storeId: string;
  correctedDelivery: Pick<DeliverySummary, 'id' | 'number'> | null;
  note: string;
  /** Oldest first. */
  lines: DraftLine[];
  status: 'editing' | 'queued' | 'failed';
  /** Why the last request failed. A `queued` draft has it while it waits for a retry. */
  failureCode: ApiFailure['code'] | null;
  createdAtMs: number;
}
