import { ALL_ROLES } from '../../domain/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';

import {
  correctionRequestBodySchema,
  correctionRequestDetailSchema,
  correctionRequestPageSchema,
  correctionRequestQuerySchema,
  correctionRequestSchema,
  rejectionBodySchema,
} from './schemas.ts';
import { getCorrectionRequestDetail, listCorrectionRequests } from './service.ts';
import {
  createCorrectionRequest,
  reviewCorrectionRequest,
  withdrawCorrectionRequest,
} from './writeService.ts';

export const correctionRequestRoutes = [
  defineRoute({
    operationId: 'listCorrectionRequests',
    summary:
      "Lists correction requests, newest first: all for an owner, otherwise the caller's own",
    method: 'get',
    path: '/correction-requests',
    tags: ['CorrectionRequest'],
    roles: ALL_ROLES,
    query: correctionRequestQuerySchema,
    reply: correctionRequestPageSchema,
    handleRequest: (context, { query }) => listCorrectionRequests(context, query),
  }),
  defineRoute({
    operationId: 'getCorrectionRequest',
    summary: 'Returns a correction request with the times that it replaces',
    method: 'get',
    path: '/correction-requests/:id',
    tags: ['CorrectionRequest', 'Member', 'Shift'],
    roles: ALL_ROLES,
    params: idParamsSchema,
    reply: correctionRequestDetailSchema,
    handleRequest: (context, { params }) => getCorrectionRequestDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'createCorrectionRequest',
    summary: "Asks an owner to correct one of the caller's shifts or to add a missed shift",
    method: 'post',
    path: '/correction-requests',
    tags: ['CorrectionRequest'],
    roles: ALL_ROLES,
    body: correctionRequestBodySchema,
    reply: correctionRequestSchema,
    status: 201,
    handleRequest: (context, { body }) => createCorrectionRequest(context, body),
  }),
  defineRoute({
    operationId: 'withdrawCorrectionRequest',
    summary: "Deletes the caller's own pending request",
    method: 'delete',
    path: '/correction-requests/:id',
    tags: ['CorrectionRequest'],
    roles: ALL_ROLES,
    params: idParamsSchema,
    handleRequest: (context, { params }) => withdrawCorrectionRequest(context, params.id),
  }),
  defineRoute({
    operationId: 'approveCorrectionRequest',
    summary: 'Applies a pending request as an audited shift edit or manual shift',
    method: 'post',
    path: '/correction-requests/:id/approve',
    tags: ['CorrectionRequest', 'Shift'],
    roles: ['owner'],
    params: idParamsSchema,
    reply: correctionRequestDetailSchema,
    handleRequest: (context, { params }) =>
      reviewCorrectionRequest(context, params.id, { status: 'approved', reviewNote: null }),
  }),
  defineRoute({
    operationId: 'rejectCorrectionRequest',
    summary: 'Rejects a pending request with a note for the requester',
    method: 'post',
    path: '/correction-requests/:id/reject',
    tags: ['CorrectionRequest'],
    roles: ['owner'],
    params: idParamsSchema,
    body: rejectionBodySchema,
    reply: correctionRequestDetailSchema,
    handleRequest: (context, { params, body }) =>
      reviewCorrectionRequest(context, params.id, { status: 'rejected', reviewNote: body.note }),
  }),
];
