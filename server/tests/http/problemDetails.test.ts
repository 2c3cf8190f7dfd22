import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { expect } from 'vitest';

import { routes } from '../../src/routes.ts';
import { test } from '../support/apiTest.ts';

function postJsonText(server, text) {
  return supertest(server.url).post('/auth/login').type('json').send(text);
}

test('names each invalid field in RFC 9457 problem details', async ({ anonymousClient }) => {
  const response = await anonymousClient.post('/auth/login', { email: 'maya', password: 42 });

  expect(response.status).toBe(400);
  expect(response.type).toBe('application/problem+json');
  expect(response.body).toEqual({
    type: 'about:blank',
    title: 'Bad Request',
    status: 400,
    detail: 'The request has invalid fields',
    code: 'VALIDATION_FAILED',
    errors: [
      { path: 'email', message: 'must be an email address' },
      { path: 'password', message: 'Invalid input: expected string, received number' },
    ],
  });
});

test('names the required fields when the body is missing', async ({ anonymousClient }) => {
  const { body } = await anonymousClient.post('/auth/login');

  expect(body.errors).toMatchObject([{ path: 'email' }, { path: 'password' }]);
});

test.for([
  { email: { id: 1 } },
  { email: 'a@example.com, b@example.com' },
  { email: 'a@example.com\nBcc: b@example.com' },
  { email: 'a\ud800@example.com' },
])('rejects the body %j', async (requestBody, { anonymousClient }) => {
  const { body } = await anonymousClient.post('/auth/forgot', requestBody);

  expect(body.errors).toMatchObject([{ path: 'email' }]);
});

test.for(['{"email":', 'null', '[]'])('rejects the JSON text %s', async (text, { server }) => {
  expect((await postJsonText(server, text)).body.code).toBe('VALIDATION_FAILED');
});

test('names the limit when the body exceeds 1 MB', async ({ server }) => {
  const { body } = await postJsonText(server, JSON.stringify({ email: 'x'.repeat(1024 * 1024) }));

  expect(body).toMatchObject({
    status: 413,
    code: 'REQUEST_TOO_LARGE',
    detail: 'The body exceeds 1048576 bytes (1 MB)',
  });
});

test.for([
  ['/clock-sessions/42/token', 'store'],
  ['/me/work-days?from=2026-02-30', 'from'],
  ['/me/work-days?from=2026-02-30&to=2026-03-01', 'from'],
  ['/me/work-days?from=2026-03-01&from=2026-03-02&to=2026-03-03', 'from'],
  ['/me/work-days?from=2026-03-02&to=2026-03-01', 'to'],
  ['/me/work-days?from=2023-03-01&to=2026-03-01', 'to'],
  ['/stores?limit=201', 'limit'],
  ['/stores?cursor=malformed', 'cursor'],
])('GET %s names the parameter %s', async ([url, path], { owner }) => {
  expect((await owner.get(url)).body).toMatchObject({ status: 400, errors: [{ path }] });
});

test('rejects malformed percent-encoding in the path', async ({ owner }) => {
  expect((await owner.get('/clock-sessions/%E0%A4/token')).body.code).toBe('VALIDATION_FAILED');
});

test('returns NOT_FOUND for an unknown route', async ({ anonymousClient }) => {
  expect((await anonymousClient.get('/unknown')).body.code).toBe('NOT_FOUND');
});

test('returns INVALID_TOKEN without an access token on every route that declares roles', async ({
  anonymousClient,
}) => {
  for (const { method, path } of routes.filter(({ roles }) => roles)) {
    const { body } = await anonymousClient[method](path.replace(/:\w+/g, randomUUID()));

    expect(body.code, `${method} ${path}`).toBe('INVALID_TOKEN');
  }
});
