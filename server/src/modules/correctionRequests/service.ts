import type { OrgDatabase } from '../../db/database.ts';
import { canReadRecord } from '../../domain/access.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import { formatMoney, getMinorUnit } from '../../domain/money.ts';
import { calculateWages } from '../../domain/wages.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { getHourlyRate } from '../members/payRateRepository.ts';
import { getOrganisation } from '../organisations/repository.ts';
import { getShift, type ShiftRow } from '../shifts/repository.ts';
import { serializeShiftState } from '../shifts/serializer.ts';

import {
  findCorrectionRequestPage,
  findReviewedShiftState,
  getCorrectionRequest,
  type CorrectionRequestRow,
} from './repository.ts';
import type {
  CorrectionRequest,
  CorrectionRequestDetail,
  CorrectionRequestQuery,
  WageChange,
} from './schemas.ts';
import { serializeCorrectionRequest } from './serializer.ts';

/** Owners read all requests. Everyone else, managers included, reads only their own. */
export async function listCorrectionRequests(
  { db, caller }: CallerContext,
  query: CorrectionRequestQuery,
): Promise<Page<CorrectionRequest>> {
  const member = caller.role === 'owner' ? query.member : caller.memberId;
  return buildPage(
    await findCorrectionRequestPage(db, { ...query, member }),
    query.limit,
    ({ id }) => ({ id }),
    serializeCorrectionRequest,
  );
}

export async function getReadableRequest(
  { db, caller }: CallerContext,
  requestId: string,
): Promise<CorrectionRequestRow> {
  const request = await getCorrectionRequest(db, requestId);
  if (!canReadRecord(caller, { memberId: request.memberId, storeIds: [] })) {
    throw createNotFoundError('Correction request', requestId);
  }
  return request;
}

async function calculateWageChange(
  db: OrgDatabase,
  { memberId, workDate, durationMinutes }: CorrectionRequest,
  shift: ShiftRow | null,
): Promise<WageChange> {
  const minorUnit = getMinorUnit((await getOrganisation(db)).currency);
  const hourlyRate = await getHourlyRate(db, memberId, workDate);
  const paidTimes =
    shift?.durationMinutes && shift.status !== 'void'
      ? [{ hourlyRate: shift.hourlyRate, durationMinutes: shift.durationMinutes }]
      : [];
  const before = calculateWages(paidTimes, minorUnit);
  const after = calculateWages([{ hourlyRate, durationMinutes }], minorUnit);
  return {
    before: formatMoney(before),
    after: formatMoney(after),
    difference: formatMoney(after.minus(before)),
  };
}

export async function getCorrectionRequestDetail(
  context: CallerContext,
  requestId: string,
): Promise<CorrectionRequestDetail> {
  const { db, caller } = context;
  const request = serializeCorrectionRequest(await getReadableRequest(context, requestId));
  if (request.status !== 'pending') {
    return { ...request, before: await findReviewedShiftState(db, requestId), wageChange: null };
  }

  const shift = request.shiftId ? await getShift(db, request.shiftId) : null;
  return {
    ...request,
    before: shift && serializeShiftState(shift),
    wageChange: caller.role === 'owner' ? await calculateWageChange(db, request, shift) : null,
  };
}
