import supertest from 'supertest';
import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';

test('serves the set-password page with a policy that allows only same-origin scripts', async ({
  anonymousClient,
}) => {
  const { type, headers } = await anonymousClient.get('/set-password');

  expect(type).toBe('text/html');
  expect(headers['content-security-policy']).toContain("script-src 'self';");
});

test('lets webmail on another origin embed the logo', async ({ anonymousClient }) => {
  const { type, headers } = await anonymousClient.get('/logo.png');

  expect(type).toBe('image/png');
  expect(headers['cross-origin-resource-policy']).toBe('cross-origin');
});

test('forbids caching of API replies', async ({ employee }) => {
  expect((await employee.get('/me')).headers['cache-control']).toBe('no-store');
});

test('allows no browser origin by default', async ({ server }) => {
  const { headers } = await supertest(server.url).get('/health').set('Origin', 'https://a.example');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
