import { ALL_ROLES } from '../../domain/access.ts';
import { defineAccountRoute, defineRoute } from '../../http/defineRoute.ts';
import { authTokensSchema } from '../auth/schemas.ts';

import {
  accountLanguageBodySchema,
  changePasswordBodySchema,
  membershipListSchema,
  switchOrganisationBodySchema,
} from './schemas.ts';
import {
  changePassword,
  listMemberships,
  setAccountLanguage,
  switchOrganisation,
} from './service.ts';

export const accountRoutes = [
  defineAccountRoute({
    operationId: 'changePassword',
    summary: "Changes the caller's password and ends the account's other auth sessions",
    method: 'post',
    path: '/me/password',
    body: changePasswordBodySchema,
    handleRequest: (context, { body, clientIp }) => changePassword(context, body, clientIp),
  }),
  defineAccountRoute({
    operationId: 'setAccountLanguage',
    summary: "Sets the language of the mail to the caller's account",
    method: 'post',
    path: '/me/language',
    body: accountLanguageBodySchema,
    handleRequest: (context, { body }) => setAccountLanguage(context, body.language),
  }),
  defineRoute({
    operationId: 'listMemberships',
    summary: "Lists the account's active, accepted memberships by organisation name",
    method: 'get',
    path: '/me/memberships',
    tags: ['Member'],
    roles: ALL_ROLES,
    reply: membershipListSchema,
    handleRequest: listMemberships,
  }),
  defineAccountRoute({
    operationId: 'switchOrganisation',
    summary: 'Starts an auth session for another membership; the client then ends the previous one',
    method: 'post',
    path: '/me/switch-organisation',
    body: switchOrganisationBodySchema,
    reply: authTokensSchema,
    handleRequest: (context, { body }) => switchOrganisation(context, body.orgId),
  }),
];
