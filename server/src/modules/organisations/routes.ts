import { defineRoute } from '../../http/defineRoute.ts';

import { organisationChangesSchema, organisationSchema } from './schemas.ts';
import { editOrganisation } from './service.ts';

export const organisationRoutes = [
  defineRoute({
    operationId: 'editOrganisation',
    summary: "Changes the name or the first day of the week of the caller's organisation",
    method: 'patch',
    path: '/organisation',
    tags: ['Member'],
    roles: ['owner'],
    body: organisationChangesSchema,
    reply: organisationSchema,
    handleRequest: (context, { body }) => editOrganisation(context, body),
  }),
];
