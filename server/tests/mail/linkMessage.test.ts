import { expect, test } from 'vitest';

import { buildLinkMessage } from '../../src/mail/linkMessage.ts';

const LINK_OPTIONS = {
  to: 'sam@example.com',
  language: 'en',
  publicUrl: 'https://awning.example',
  token: 'a-b_c',
};
const MEMBERSHIP = { displayName: '<i>Sam</i> {{token}}', organisationName: '<b>Deli</b> & Co' };

test('puts the token in the fragment of the link', () => {
  const { text, html } = buildLinkMessage(LINK_OPTIONS);

  expect(text).toContain('\nhttps://awning.example/set-password?lang=en#token=a-b_c\n');
  expect(html).toContain('href="https://awning.example/set-password?lang=en#token=a-b_c"');
});

test('escapes names in the HTML part', () => {
  const { html } = buildLinkMessage({ ...LINK_OPTIONS, membership: MEMBERSHIP });

  expect(html).toContain('Hi &lt;i&gt;Sam&lt;/i&gt; {{token}}, &lt;b&gt;Deli&lt;/b&gt; &amp; Co');
  expect(html).not.toMatch(/<[bi]>/);
});

test('leaves names unchanged in the subject and the text part', () => {
  const { subject, text } = buildLinkMessage({ ...LINK_OPTIONS, membership: MEMBERSHIP });

  expect(subject).toBe('Join <b>Deli</b> & Co on Awning');
  expect(text).toContain('Hi <i>Sam</i> {{token}}, <b>Deli</b> & Co');
});
