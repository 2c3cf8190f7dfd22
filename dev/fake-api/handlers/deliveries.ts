import { canReadRecord } from '../../../server/src/domain/access.ts';
import { ApiError } from '../../../server/src/domain/apiError.ts';
import { groupByKey } from '../../../server/src/domain/collections.ts';
import {
  applyReceipts,
  assertCanAddLines,
  assertCanVerifyDelivery,
  canVerifyDelivery,
} from '../../../server/src/domain/deliveryVerification.ts';
import { formatInstant } from '../../../server/src/domain/storeTime.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import { buildPage, type Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import { verificationBodySchema } from '../../../server/src/modules/deliveries/bodySchemas.ts';
import {
  deliveryQuerySchema,
  deliverySummarySchema,
  type Delivery,
  type DeliveryQuery,
  type DeliverySummary,
  type PendingDeliveryCount,
} from '../../../server/src/modules/deliveries/schemas.ts';
import { buildVerifiedFields } from '../fixtures/deliveries.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';

/** Returns the matching deliveries that the caller may read, newest first. */
export function filterDeliveries(
  { state, getCaller }: FakeRequest,
  filter: Partial<DeliveryQuery>,
): DeliverySummary[] {
  const caller = getCaller();
  const { store, member, status, from, to } = filter;
  return state.deliveries
    .filter(({ createdBy, storeId }) =>
      canReadRecord(caller, { memberId: createdBy, storeIds: [storeId] }),
    )
    .filter((delivery) => !store || delivery.storeId === store)
    .filter((delivery) => !member || delivery.createdBy === member)
    .filter((delivery) => !status || delivery.status === status)
    .filter(({ deliveryDate: date }) => date >= (from ?? date) && date <= (to ?? date))
    .sort(
      (first, second) =>
        second.deliveryDate.localeCompare(first.deliveryDate) || second.number - first.number,
    )
    .map((delivery) => ({
      ...deliverySummarySchema.parse(delivery),
      canVerify: delivery.status === 'submitted' && canVerifyDelivery(caller, delivery),
    }));
}

/** Returns the stored delivery as the caller sees it. */
export function getDeliveryDetail(request: FakeRequest, deliveryId: string): Delivery {
  const summaries = filterDeliveries(request, {});
  const summary = getRecord(summaries, deliveryId);
  return {
    ...summary,
    lines: getRecord(request.state.deliveries, deliveryId).lines,
    correctedDelivery: summaries.find(({ id }) => id === summary.correctsDeliveryId) ?? null,
    corrections: summaries.filter(({ correctsDeliveryId }) => correctsDeliveryId === deliveryId),
  };
}

export const deliveryHandlers: FakeHandlers = {
  listDeliveries(request): Page<DeliverySummary> {
    const query = parseInput(deliveryQuerySchema, request.query);
    const deliveries = filterDeliveries(request, query);
    const startIndex = deliveries.findIndex(({ number }) => number === query.cursor?.number) + 1;
    return buildPage(
      deliveries.slice(startIndex),
      query.limit,
      ({ deliveryDate, number }) => ({ deliveryDate, number }),
      (delivery) => delivery,
    );
  },

  getPendingDeliveryCount(request): PendingDeliveryCount {
    const deliveries = filterDeliveries(request, {}).filter(({ canVerify }) => canVerify);
    const stores = Array.from(
      groupByKey(deliveries, ({ storeId }) => storeId),
      ([storeId, storeDeliveries]) => ({ storeId, deliveryCount: storeDeliveries.length }),
    );
    return { deliveryCount: deliveries.length, stores };
  },

  getDelivery: (request) =>
    getDeliveryDetail(request, parseInput(idParamsSchema, request.params).id),

  verifyDelivery(request): Delivery {
    const { state, now, getCaller, publishEvent } = request;
    const body = parseInput(verificationBodySchema, request.body);
    const delivery = getRecord(state.deliveries, parseInput(idParamsSchema, request.params).id);
    const { id, storeId, verifiedBy, verifiedByName } = delivery;
    const verifier = getCaller().member;
    assertCanVerifyDelivery(getCaller(), delivery);

    // Unlike the server, the fake treats any second request by the verifier as a repeat.
    if (verifiedBy === verifier.id) return getDeliveryDetail(request, id);
    if (verifiedByName) {
      throw new ApiError('ALREADY_VERIFIED', `Delivery (${id}) is final`, {
        details: { verifiedByName },
      });
    }

    assertCanAddLines(delivery.lines, body.unlistedLines);
    const lines = [
      ...applyReceipts(delivery.lines, body.lines),
      ...body.unlistedLines.map((line) => ({ ...line, qtySent: '0' })),
    ];
    const verifiedAt = formatInstant(now, getRecord(state.stores, storeId).timezone);
    Object.assign(delivery, buildVerifiedFields({ verifier, verifiedAt, lines }));
    publishEvent({ type: 'delivery.changed', id, storeId });
    return getDeliveryDetail(request, id);
  },
};
