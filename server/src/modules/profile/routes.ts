import { ALL_ROLES } from '../../domain/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';

import { profileSchema } from './schemas.ts';
import { getProfile } from './service.ts';

export const profileRoutes = [
  defineRoute({
    operationId: 'getProfile',
    summary: "Returns the caller's membership, organisation and open shift",
    method: 'get',
    path: '/me',
    tags: ['Member', 'Shift'],
    roles: ALL_ROLES,
    reply: profileSchema,
    handleRequest: getProfile,
  }),
];
