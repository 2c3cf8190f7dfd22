import { ApiError } from '../../domain/apiError.ts';
import { hashContent } from '../../domain/contentHash.ts';
import {
  applyReceipts,
  assertCanAddLines,
  assertCanVerifyDelivery,
  calculateVerificationResult,
} from '../../domain/deliveryVerification.ts';
import { formatInstant } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { saveProducts } from '../products/service.ts';

import type { VerificationBody } from './bodySchemas.ts';
import { findDeliveryLines, upsertDeliveryLines } from './lineRepository.ts';
import { lockDelivery, recordVerification, type DeliveryRow } from './repository.ts';
import type { Delivery } from './schemas.ts';
import { loadDeliveryDetail, publishDeliveryChange } from './service.ts';

/** `lines` is matched by id, so its order is not part of the content. */
function hashVerification(verifiedBy: string, { lines, unlistedLines }: VerificationBody): string {
  const sortedLines = lines.toSorted((first, second) => first.id.localeCompare(second.id));
  return hashContent({ verifiedBy, sortedLines, unlistedLines });
}

function assertNotVerified({
  id,
  verifiedBy,
  verifiedByName,
  verifiedAt,
  timezone,
}: DeliveryRow): void {
  if (!verifiedAt || !verifiedByName) return;
  throw new ApiError(
    'ALREADY_VERIFIED',
    `Delivery (${id}) was verified by member (${verifiedBy})`,
    {
      details: { verifiedByName, verifiedAt: formatInstant(verifiedAt, timezone) },
    },
  );
}

export async function verifyDelivery(
  context: CallerContext,
  deliveryId: string,
  body: VerificationBody,
): Promise<Delivery> {
  const { db, caller, now } = context;
  const delivery = await lockDelivery(db, deliveryId);
  assertCanVerifyDelivery(caller, delivery);

  const verificationHash = hashVerification(caller.memberId, body);
  if (delivery.verificationHash === verificationHash) return loadDeliveryDetail(context, delivery);
  assertNotVerified(delivery);

  const listedLines = applyReceipts(await findDeliveryLines(db, deliveryId), body.lines);
  assertCanAddLines(listedLines, body.unlistedLines);
  const unlistedLines = await saveProducts(context, body.unlistedLines);
  const lines = [...listedLines, ...unlistedLines.map((line) => ({ ...line, qtySent: '0' }))];

  await upsertDeliveryLines(db, deliveryId, lines);
  const verifiedDelivery = await recordVerification(db, deliveryId, {
    ...calculateVerificationResult(lines),
    verifiedBy: caller.memberId,
    verifiedAt: now,
    verificationHash,
  });
  const detail = await loadDeliveryDetail(context, verifiedDelivery);
  await publishDeliveryChange(context, verifiedDelivery);
  return detail;
}
