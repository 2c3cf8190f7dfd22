import { canReadRecord, type Caller } from '../../domain/access.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import { groupByKey, sumField } from '../../domain/collections.ts';
import { canVerifyDelivery } from '../../domain/deliveryVerification.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { insertLiveEvent } from '../../live/repository.ts';
import type { CallerContext, OrgContext } from '../auth/callerService.ts';

import { findDeliveryLines } from './lineRepository.ts';
import { countSubmittedDeliveries, findDeliveryPage } from './listRepository.ts';
import { findCorrections, findDelivery, type DeliveryRow } from './repository.ts';
import type { Delivery, DeliveryQuery, DeliverySummary, PendingDeliveryCount } from './schemas.ts';
import { serializeDeliveryLine, serializeDeliverySummary } from './serializer.ts';

function canReadDelivery(caller: Caller, { createdBy, storeId }: DeliveryRow): boolean {
  return canReadRecord(caller, { memberId: createdBy, storeIds: [storeId] });
}

export async function findReadableDelivery(
  { db, caller }: CallerContext,
  deliveryId: string,
): Promise<DeliveryRow | undefined> {
  const delivery = await findDelivery(db, deliveryId);
  return delivery && canReadDelivery(caller, delivery) ? delivery : undefined;
}

/** Adds the lines, and the related deliveries that the caller may read. */
export async function loadDeliveryDetail(
  context: CallerContext,
  delivery: DeliveryRow,
): Promise<Delivery> {
  const { db, caller } = context;
  const { id, correctsDeliveryId } = delivery;
  const lines = await findDeliveryLines(db, id);
  const corrections = await findCorrections(db, id);
  const original = correctsDeliveryId && (await findReadableDelivery(context, correctsDeliveryId));
  return {
    ...serializeDeliverySummary(delivery, caller),
    lines: lines.map(serializeDeliveryLine),
    correctedDelivery: original ? serializeDeliverySummary(original, caller) : null,
    corrections: corrections
      .filter((correction) => canReadDelivery(caller, correction))
      .map((correction) => serializeDeliverySummary(correction, caller)),
  };
}

export async function getDeliveryDetail(
  context: CallerContext,
  deliveryId: string,
): Promise<Delivery> {
  const delivery = await findReadableDelivery(context, deliveryId);
  if (!delivery) throw createNotFoundError('Delivery', deliveryId);
  return loadDeliveryDetail(context, delivery);
}

export async function listDeliveries(
  { db, caller }: CallerContext,
  query: DeliveryQuery,
): Promise<Page<DeliverySummary>> {
  return buildPage(
    await findDeliveryPage(db, caller, query),
    query.limit,
    ({ deliveryDate, number }) => ({ deliveryDate, number }),
    (delivery) => serializeDeliverySummary(delivery, caller),
  );
}

export async function getPendingDeliveryCount({
  db,
  caller,
}: CallerContext): Promise<PendingDeliveryCount> {
  const counts = await countSubmittedDeliveries(db, caller);
  const verifiableCounts = counts.filter((count) => canVerifyDelivery(caller, count));
  const stores = Array.from(
    groupByKey(verifiableCounts, ({ storeId }) => storeId),
    ([storeId, storeCounts]) => ({
      storeId,
      deliveryCount: sumField(storeCounts, 'deliveryCount'),
    }),
  );
  return { deliveryCount: sumField(stores, 'deliveryCount'), stores };
}

/** Must be the last write of its transaction; see `insertLiveEvent`. */
export function publishDeliveryChange(
  { db, now }: OrgContext,
  { id, createdBy, storeId }: DeliveryRow,
): Promise<void> {
  return insertLiveEvent(
    db,
    { type: 'delivery.changed', id, memberId: createdBy, storeId, secondStoreId: null },
    now,
  );
}
