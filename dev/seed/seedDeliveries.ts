import { generateId } from '../../server/src/db/ids.ts';
import { canManageStore } from '../../server/src/domain/access.ts';
import { hashContent } from '../../server/src/domain/contentHash.ts';
import type { SentLine } from '../../server/src/domain/deliveryLines.ts';
import {
  calculateVerificationResult,
  type LineReceipt,
} from '../../server/src/domain/deliveryVerification.ts';
import {
  addToInstant,
  getLocalDate,
  getStartOfLocalDay,
} from '../../server/src/domain/storeTime.ts';
import { upsertDeliveryLines } from '../../server/src/modules/deliveries/lineRepository.ts';
import {
  insertDelivery,
  lockDeliveryCounter,
  recordVerification,
} from '../../server/src/modules/deliveries/repository.ts';
import type { Delivery } from '../../server/src/modules/deliveries/schemas.ts';
import { saveProducts } from '../../server/src/modules/products/service.ts';

import { SEED_TIMEZONE } from './businesses.ts';
import { SAMPLE_PRODUCTS, SEED_PRODUCTS, type SeedProduct } from './products.ts';
import { HISTORY_DAY_COUNT, pickInteger, type SeedContext } from './seedContext.ts';

const NOTES = [
  'Chilled items are already in the fridge.',
  'Left by the back door.',
  'The driver was an hour late.',
];

const DISCREPANCIES = [
  { difference: -1, flagNote: 'One missing from the pallet' },
  { difference: -1, flagNote: '' },
  { difference: 0, flagNote: 'Packaging crushed in the van' },
  { difference: 2, flagNote: 'More than we ordered' },
];

interface DeliveryPlan {
  storeIndex: number;
  submittedAt: Date;
  status: Delivery['status'];
  /** Determines the values that the plan leaves open. */
  key: string;
  products?: SeedProduct[];
}

/** Each store has a morning delivery on about three days in five. */
function planPastDeliveries({ now, storeIds }: SeedContext): DeliveryPlan[] {
  const todayStart = getStartOfLocalDay(now, SEED_TIMEZONE);
  const plans: DeliveryPlan[] = [];
  for (let ageDays = HISTORY_DAY_COUNT; ageDays > 0; ageDays -= 1) {
    for (const storeIndex of storeIds.keys()) {
      const key = `delivery/${storeIndex}/${ageDays}`;
      if (pickInteger(key, 1, 5) > 3) continue;
      const minutes = pickInteger(`${key}/time`, 0, 300);
      plans.push({
        key,
        storeIndex,
        submittedAt: addToInstant(todayStart, { days: -ageDays, hours: 7, minutes }),
        status: pickInteger(`${key}/status`, 1, 8) === 1 ? 'discrepancy' : 'verified',
      });
    }
  }
  return plans;
}

function planRecentDeliveries(now: Date): DeliveryPlan[] {
  const plans = [
    { storeIndex: 2, ageMinutes: 303, status: 'verified' },
    { storeIndex: 1, ageMinutes: 278, status: 'discrepancy' },
    { storeIndex: 0, ageMinutes: 83, status: 'submitted' },
    { storeIndex: 0, ageMinutes: 12, status: 'submitted', products: SAMPLE_PRODUCTS },
  ] as const;
  return plans.map(({ ageMinutes, ...plan }) => ({
    ...plan,
    key: `delivery/recent/${ageMinutes}`,
    submittedAt: addToInstant(now, { minutes: -ageMinutes }),
  }));
}

function buildSentLines({ key, products }: DeliveryPlan): SentLine[] {
  const orderedProducts =
    products ?? SEED_PRODUCTS.filter(({ barcode }) => pickInteger(`${key}/${barcode}`, 1, 5) <= 2);
  return orderedProducts.map(({ orderQuantity, ...product }) => ({
    ...product,
    qtySent: String(orderQuantity * pickInteger(`${key}/${product.barcode}/quantity`, 1, 4)),
  }));
}

/** In a discrepancy the first line is short, and a few of the others differ too. */
function buildReceipt(
  { key, status }: DeliveryPlan,
  line: SentLine,
  lineIndex: number,
): LineReceipt {
  const discrepancyIndex = lineIndex === 0 ? 0 : pickInteger(`${key}/receipt/${lineIndex}`, 1, 25);
  const discrepancy = status === 'discrepancy' ? DISCREPANCIES[discrepancyIndex] : undefined;
  const { difference = 0, flagNote = '' } = discrepancy ?? {};
  return {
    qtyReceived: String(Number(line.qtySent) + difference),
    flagged: flagNote !== '',
    flagNote,
  };
}

async function seedDelivery(
  { db, storeIds, members }: SeedContext,
  plan: DeliveryPlan,
): Promise<void> {
  const { key, storeIndex, submittedAt, status } = plan;
  const storeId = storeIds[storeIndex];
  if (!storeId) return;
  const employees = members.filter(
    ({ role, storeIds: [homeStoreId], daysSinceLeaving }) =>
      role === 'employee' && homeStoreId === storeId && daysSinceLeaving === undefined,
  );
  const creator = employees[pickInteger(`${key}/creator`, 0, employees.length - 1)];
  const verifier = members.findLast((member) => canManageStore(member, storeId));
  if (!creator || !verifier) return;

  const sentLines = await saveProducts({ db, now: submittedAt }, buildSentLines(plan));
  const { id } = await insertDelivery(db, {
    id: generateId(),
    storeId,
    createdBy: creator.id,
    correctsDeliveryId: null,
    note: NOTES[pickInteger(`${key}/note`, 0, 11)] ?? '',
    submittedAt,
    deliveryDate: getLocalDate(submittedAt, SEED_TIMEZONE),
    lineCount: sentLines.length,
    submissionHash: hashContent(sentLines),
  });
  if (status === 'submitted') return upsertDeliveryLines(db, id, sentLines);

  const lines = sentLines.map((line, index) => ({ ...line, ...buildReceipt(plan, line, index) }));
  await upsertDeliveryLines(db, id, lines);
  await recordVerification(db, id, {
    ...calculateVerificationResult(lines),
    verifiedBy: verifier.id,
    verifiedAt: addToInstant(submittedAt, { minutes: pickInteger(`${key}/delay`, 15, 150) }),
    verificationHash: hashContent(lines),
  });
}

export async function seedDeliveries(context: SeedContext): Promise<void> {
  // Deliveries are numbered in the order of their insertion.
  const plans = [...planPastDeliveries(context), ...planRecentDeliveries(context.now)].sort(
    (first, second) => first.submittedAt.getTime() - second.submittedAt.getTime(),
  );
  await lockDeliveryCounter(context.db);
  for (const plan of plans) await seedDelivery(context, plan);
}
