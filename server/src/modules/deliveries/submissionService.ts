import { ApiError, createFieldError } from '../../domain/apiError.ts';
import { hashContent } from '../../domain/contentHash.ts';
import { mergeSentLines } from '../../domain/deliveryLines.ts';
import { assertStoreNotArchived } from '../../domain/storeStatus.ts';
import { getLocalDate } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { saveProducts } from '../products/service.ts';
import { getStore } from '../stores/repository.ts';

import type { SubmissionBody } from './bodySchemas.ts';
import { upsertDeliveryLines } from './lineRepository.ts';
import { findDelivery, insertDelivery, lockDeliveryCounter } from './repository.ts';
import type { Delivery } from './schemas.ts';
import { findReadableDelivery, loadDeliveryDetail, publishDeliveryChange } from './service.ts';

async function assertCanCorrectDelivery(context: CallerContext, deliveryId: string): Promise<void> {
  if (await findReadableDelivery(context, deliveryId)) return;
  throw createFieldError(
    'CORRECTED_DELIVERY_NOT_FOUND',
    'correctsDeliveryId',
    `Delivery (${deliveryId}) was not found`,
  );
}

export async function submitDelivery(
  context: CallerContext,
  body: SubmissionBody,
): Promise<Delivery> {
  const { db, caller, now } = context;
  const { id, storeId, note, correctsDeliveryId } = body;
  const fields = { id, storeId, note, correctsDeliveryId, createdBy: caller.memberId };
  const lines = mergeSentLines(body.lines);
  const submissionHash = hashContent({ ...fields, lines });
  await lockDeliveryCounter(db);

  // A repeat is answered before its store is checked, because the store may have been archived since.
  const storedDelivery = await findDelivery(db, id);
  if (storedDelivery?.submissionHash === submissionHash) {
    return loadDeliveryDetail(context, storedDelivery);
  }
  if (storedDelivery) {
    throw new ApiError('DELIVERY_CONFLICT', `Delivery (${id}) exists with different content`);
  }

  const store = await getStore(db, storeId);
  assertStoreNotArchived(store);
  if (correctsDeliveryId) await assertCanCorrectDelivery(context, correctsDeliveryId);

  const delivery = await insertDelivery(db, {
    ...fields,
    submittedAt: now,
    deliveryDate: getLocalDate(now, store.timezone),
    lineCount: lines.length,
    submissionHash,
  });
  await upsertDeliveryLines(db, id, await saveProducts(context, lines));
  const detail = await loadDeliveryDetail(context, delivery);
  await publishDeliveryChange(context, delivery);
  return detail;
}
