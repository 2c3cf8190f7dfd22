import { definePublicRoute } from '../../http/defineRoute.ts';

import { inspectEmailLink, requestPasswordReset, setPassword } from './passwordService.ts';
import {
  authTokensSchema,
  credentialsSchema,
  emailLinkSchema,
  emailTokenBodySchema,
  forgotPasswordBodySchema,
  refreshTokenBodySchema,
  setPasswordBodySchema,
} from './schemas.ts';
import { refreshAuthSession, signIn, signOut } from './sessionService.ts';

export const authRoutes = [
  definePublicRoute({
    operationId: 'signIn',
    summary: "Starts an auth session for the account's most recently used membership",
    method: 'post',
    path: '/auth/login',
    body: credentialsSchema,
    reply: authTokensSchema,
    handleRequest: (dependencies, { body, clientIp }) => signIn(dependencies, body, clientIp),
  }),
  definePublicRoute({
    operationId: 'refreshAuthSession',
    summary: 'Exchanges a refresh token for a new pair of tokens',
    method: 'post',
    path: '/auth/refresh',
    body: refreshTokenBodySchema,
    reply: authTokensSchema,
    handleRequest: (dependencies, { body }) => refreshAuthSession(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'signOut',
    summary: 'Ends the auth session of a refresh token',
    method: 'post',
    path: '/auth/logout',
    body: refreshTokenBodySchema,
    handleRequest: (dependencies, { body }) => signOut(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'requestPasswordReset',
    summary: 'Emails a link if the address has an account; the reply is the same if it has none',
    method: 'post',
    path: '/auth/forgot',
    body: forgotPasswordBodySchema,
    handleRequest: (dependencies, { body, clientIp }) =>
      requestPasswordReset(dependencies, body.email, clientIp),
  }),
  definePublicRoute({
    operationId: 'inspectEmailLink',
    summary: 'Describes an emailed link without consuming its token',
    method: 'post',
    path: '/auth/inspect-link',
    body: emailTokenBodySchema,
    reply: emailLinkSchema,
    handleRequest: (dependencies, { body }) => inspectEmailLink(dependencies, body.token),
  }),
  definePublicRoute({
    operationId: 'setPassword',
    summary: 'Consumes an invitation or reset token and starts an auth session',
    method: 'post',
    path: '/auth/set-password',
    body: setPasswordBodySchema,
    reply: authTokensSchema,
    handleRequest: (dependencies, { body, clientIp }) => setPassword(dependencies, body, clientIp),
  }),
];
