import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { inspectLink, NEW_PASSWORD, requestLinkMail, signIn } from '../support/auth.ts';
import { createTestMember, TEST_PASSWORD } from '../support/builders.ts';
import { runConcurrently } from '../support/concurrency.ts';

function changePassword(client, overrides = {}) {
  return client.post('/me/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
    ...overrides,
  });
}

describe('POST /me/password', () => {
  test.for([
    [NEW_PASSWORD, 200],
    [TEST_PASSWORD, 401],
  ])(
    'makes a sign-in with %s return %i',
    async ([password, expectedStatus], { server, employee }) => {
      await changePassword(employee);

      const response = await signIn(server, employee.email, password);

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('keeps the caller signed in', async ({ employee }) => {
    expect((await changePassword(employee)).status).toBe(204);

    expect((await employee.get('/me')).status).toBe(200);
  });

  test("ends the account's other auth sessions", async ({ employee, otherBusiness }) => {
    const otherMember = await createTestMember(otherBusiness.organisation, {
      email: employee.email,
    });

    await changePassword(employee);

    expect((await otherMember.get('/me')).body.code).toBe('INVALID_TOKEN');
  });

  test('cancels an unused reset link', async ({ server, employee }) => {
    const { token } = await requestLinkMail(server, employee.email);

    await changePassword(employee);

    const response = await inspectLink(server, token);
    expect(response.body.code).toBe('INVALID_LINK');
  });

  test('returns WRONG_PASSWORD, not a 401, for a wrong current password', async ({ employee }) => {
    const response = await changePassword(employee, { currentPassword: 'wrong-password' });

    expect(response.body).toMatchObject({
      status: 422,
      code: 'WRONG_PASSWORD',
      errors: [{ path: 'currentPassword' }],
    });
  });

  test.for([7, 129])('refuses a new password of %i characters', async (length, { employee }) => {
    const response = await changePassword(employee, { newPassword: 'x'.repeat(length) });

    expect(response.body).toMatchObject({
      code: 'VALIDATION_FAILED',
      errors: [{ path: 'newPassword' }],
    });
  });

  test('checks 10 of 30 concurrent wrong passwords', async ({ employee }) => {
    const responses = await runConcurrently(30, () =>
      changePassword(employee, { currentPassword: 'wrong' }),
    );

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      ...Array(20).fill('TOO_MANY_ATTEMPTS'),
      ...Array(10).fill('WRONG_PASSWORD'),
    ]);
  });

  test('requires an access token', async ({ anonymousClient }) => {
    expect((await changePassword(anonymousClient)).body.code).toBe('INVALID_TOKEN');
  });
});
