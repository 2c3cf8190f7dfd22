import { mergeSentLines } from '../../../server/src/domain/deliveryLines.ts';
import { assertStoreNotArchived } from '../../../server/src/domain/storeStatus.ts';
import type { Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import { submissionBodySchema } from '../../../server/src/modules/deliveries/bodySchemas.ts';
import type { Delivery } from '../../../server/src/modules/deliveries/schemas.ts';
import { productQuerySchema, type Product } from '../../../server/src/modules/products/schemas.ts';
import { buildDelivery } from '../fixtures/deliveries.ts';
import { getRecord, type FakeHandlers } from '../handler.ts';

import { getDeliveryDetail } from './deliveries.ts';

export const deliverySubmissionHandlers: FakeHandlers = {
  submitDelivery(request): Delivery {
    const { state, now, getCaller, publishEvent } = request;
    const submission = parseInput(submissionBodySchema, request.body);
    const { id, storeId } = submission;
    // Unlike the server, the fake treats any second request with this id as a repeat.
    if (state.deliveries.some((delivery) => delivery.id === id))
      return getDeliveryDetail(request, id);

    const store = getRecord(state.stores, storeId);
    assertStoreNotArchived(store);
    state.deliveries.push(
      buildDelivery({
        ...submission,
        number: state.deliveries.length + 1,
        member: getCaller().member,
        store,
        submittedAt: now,
        lines: mergeSentLines(submission.lines),
      }),
    );
    publishEvent({ type: 'delivery.changed', id, storeId });
    return getDeliveryDetail(request, id);
  },

  /** Derives the products from the stored deliveries, and returns only the first page. */
  listProducts({ state, query }): Page<Product> {
    const filter = parseInput(productQuerySchema, query);
    const productsByBarcode = new Map<string, Product>();
    for (const { barcode, productName, unit } of state.deliveries.flatMap(({ lines }) => lines)) {
      if (filter.barcode && filter.barcode !== barcode) continue;
      const name = productName ?? productsByBarcode.get(barcode)?.name ?? null;
      productsByBarcode.set(barcode, { barcode, name, unit });
    }
    return {
      items: [...productsByBarcode.values()].reverse().slice(0, filter.limit),
      nextCursor: null,
    };
  },
};
