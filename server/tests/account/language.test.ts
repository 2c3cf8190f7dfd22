import { describe, expect } from 'vitest';

import { MESSAGES_BY_LANGUAGE } from '../../public/set-password-messages.js';
import { receiveMail, test } from '../support/apiTest.ts';
import { buildInvitation, receiveInvitation, requestLinkMail } from '../support/auth.ts';
import { createTestOrganisation, generateEmail } from '../support/builders.ts';
import { editMember } from '../support/members.ts';

/** Returns the email of a Spanish account that belongs to another organisation. */
async function createSpanishAccount(server) {
  const { email } = await receiveInvitation(await createTestOrganisation(server), {
    language: 'es',
  });
  return email;
}

describe('POST /me/language', () => {
  test('sets the language of a reset mail', async ({ server, employee }) => {
    await employee.post('/me/language', { language: 'es' });

    const { subject } = await requestLinkMail(server, employee.email);

    expect(subject).toBe('Restablece tu contraseña de Awning');
  });

  test('leaves other accounts unchanged', async ({ server, owner, employee }) => {
    await employee.post('/me/language', { language: 'es' });

    const { subject } = await requestLinkMail(server, owner.email);

    expect(subject).toBe('Reset your Awning password');
  });

  test('rejects an unsupported language', async ({ employee }) => {
    const { body } = await employee.post('/me/language', { language: 'fr' });

    expect(body.code).toBe('VALIDATION_FAILED');
  });
});

describe('An invitation mail', () => {
  test('uses the chosen language for a new account', async ({ server, owner }) => {
    const { body } = await owner.post('/members', buildInvitation({ language: 'es' }));

    expect((await receiveMail(server, body.email)).subject).toMatch(/^Únete a /);
  });

  test('uses the language of an existing account', async ({ server, owner }) => {
    const email = await createSpanishAccount(server);

    await owner.post('/members', buildInvitation({ email, language: 'en' }));

    expect((await receiveMail(server, email)).subject).toMatch(/^Únete a /);
  });

  test('keeps the chosen language for a corrected address', async ({ server, owner }) => {
    const { body: member } = await owner.post('/members', buildInvitation({ language: 'es' }));
    const email = generateEmail();

    await editMember(owner, member, { email });

    expect((await receiveMail(server, email)).subject).toMatch(/^Únete a /);
  });

  test("does not reveal the language of the mistyped address's account", async ({
    server,
    owner,
  }) => {
    const invitation = buildInvitation({
      email: await createSpanishAccount(server),
      language: 'en',
    });
    const { body: member } = await owner.post('/members', invitation);
    const email = generateEmail();

    await editMember(owner, member, { email });

    expect((await receiveMail(server, email)).subject).toMatch(/^Join /);
  });
});

test('the set-password page has the same message keys in both languages', () => {
  const { en, es } = MESSAGES_BY_LANGUAGE;

  expect(Object.keys(es)).toEqual(Object.keys(en));
});
